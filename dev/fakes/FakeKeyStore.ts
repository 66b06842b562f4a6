import type { KeyStore } from '../../src/platform/KeyStore';

export class FakeKeyStore implements KeyStore {
  deviceSecret: Uint8Array | null = null;
  hasSecureHardware = true;
  shouldFailNextRead = false;

  async readDeviceSecret(): Promise<Uint8Array | null> {
    if (this.shouldFailNextRead) {
      this.shouldFailNextRead = false;
      throw new Error('The key store did not respond');
    }
    return this.deviceSecret && Uint8Array.from(this.deviceSecret);
  }

  async writeDeviceSecret(secret: Uint8Array): Promise<void> {
    this.deviceSecret = Uint8Array.from(secret);
  }

  async deleteDeviceSecret(): Promise<void> {
    this.deviceSecret = null;
  }

  async isHardwareBacked(): Promise<boolean> {
    return this.hasSecureHardware;
  }
}
