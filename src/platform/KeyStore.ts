/** Holds the device secret under the hardware-backed key store, without a prompt. */
export interface KeyStore {
  /** Resolves null if there is no entry. Never creates or deletes one. */
  readDeviceSecret(): Promise<Uint8Array | null>;
  /** Replaces any existing entry. */
  writeDeviceSecret(secret: Uint8Array): Promise<void>;
  /** Also resolves if there is no entry. */
  deleteDeviceSecret(): Promise<void>;
  isHardwareBacked(): Promise<boolean>;
}
