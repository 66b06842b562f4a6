/** `generic` covers iris sensors and phones with several kinds of sensor. */
export type BiometricType = 'fingerprint' | 'face' | 'generic';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export type BiometricStoreStatus = 'success' | 'cancelled' | 'failed';

export type BiometricReadResult =
  | { status: 'success'; key: Uint8Array }
  | { status: 'cancelled' | 'failed' | 'invalidated' };

/** Holds the biometric slot: a key that only the enrolled biometrics can read. */
export interface Biometrics {
  /** Resolves null if no strong biometric is enrolled. */
  getAvailableType(): Promise<BiometricType | null>;
  /** Replaces any existing entry. May show `prompt`. */
  storeKey(
    key: Uint8Array,
    prompt: BiometricPrompt,
  ): Promise<BiometricStoreStatus>;
  /** `invalidated` means that the entry is missing or can never be read again. */
  readKey(prompt: BiometricPrompt): Promise<BiometricReadResult>;
  /** Also resolves if there is no entry. */
  deleteKey(): Promise<void>;
}
