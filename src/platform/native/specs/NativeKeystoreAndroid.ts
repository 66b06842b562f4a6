import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

/**
 * Secrets are in base64. The biometric calls reject with the code `cancelled`,
 * `invalidated` or `failed`.
 */
export interface Spec extends TurboModule {
  readDeviceSecret(): Promise<string | null>;
  writeDeviceSecret(secret: string): Promise<void>;
  deleteDeviceSecret(): Promise<void>;
  isHardwareBacked(): Promise<boolean>;
  /** Resolves the phone's sensor types, or none unless a strong biometric is enrolled. */
  getBiometricSensors(): Promise<string[]>;
  readBiometricSecret(title: string, cancelLabel: string): Promise<string>;
  writeBiometricSecret(
    secret: string,
    title: string,
    cancelLabel: string,
  ): Promise<void>;
  deleteBiometricSecret(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeystoreAndroid');
