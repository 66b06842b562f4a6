/** The vault was locked before the operation started or while it ran. */
export class VaultLockedError extends Error {
  constructor() {
    super('The vault is locked');
    this.name = 'VaultLockedError';
  }
}

/** A caller passed a value that the screens' validation rejects. */
export class InvalidInputError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'InvalidInputError';
  }
}

/** The operation does not apply to the vault in its current state. */
export class VaultStateError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'VaultStateError';
  }
}

export class KeyStoreError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'KeyStoreError';
  }
}
