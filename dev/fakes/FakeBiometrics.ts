import type {
  BiometricPrompt,
  BiometricReadResult,
  Biometrics,
  BiometricStoreStatus,
  BiometricType,
} from '../../src/platform/Biometrics';

export type BiometricOutcome = BiometricReadResult['status'];

export class FakeBiometrics implements Biometrics {
  availableType: BiometricType | null = 'fingerprint';
  /** The outcome of each prompt. `invalidated` destroys the key, then reverts to `success`. */
  outcome: BiometricOutcome = 'success';
  key: Uint8Array | null = null;
  readonly prompts: BiometricPrompt[] = [];

  async getAvailableType(): Promise<BiometricType | null> {
    return this.availableType;
  }

  async storeKey(
    key: Uint8Array,
    prompt: BiometricPrompt,
  ): Promise<BiometricStoreStatus> {
    const status = this.showPrompt(prompt);
    if (status === 'success') {
      this.key = Uint8Array.from(key);
    }
    return status;
  }

  async readKey(prompt: BiometricPrompt): Promise<BiometricReadResult> {
    const status = this.showPrompt(prompt);
    if (!this.key) {
      return { status: 'invalidated' };
    }
    return status === 'success'
      ? { status, key: Uint8Array.from(this.key) }
      : { status };
  }

  async deleteKey(): Promise<void> {
    this.key = null;
  }

  private showPrompt(prompt: BiometricPrompt): BiometricStoreStatus {
    this.prompts.push(prompt);
    if (this.outcome === 'invalidated') {
      this.key = null;
      this.outcome = 'success';
    }
    return this.outcome;
  }
}
