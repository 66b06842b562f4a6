import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { Biometrics } from '../Biometrics';
import { hasErrorCode } from './hasErrorCode';
import NativeKeystore from './specs/NativeKeystoreAndroid';

function getFailureStatus(error: unknown): 'cancelled' | 'failed' {
  return hasErrorCode(error, 'cancelled') ? 'cancelled' : 'failed';
}

export function createNativeBiometrics(): Biometrics {
  return {
    async getAvailableType() {
      const sensors = await NativeKeystore.getBiometricSensors();
      const [sensor] = sensors;
      if (sensor === undefined) {
        return null;
      }
      // Android does not report which of several sensors is enrolled.
      if (sensors.length > 1) {
        return 'generic';
      }
      return sensor === 'fingerprint' || sensor === 'face' ? sensor : 'generic';
    },

    async storeKey(key, { title, cancelLabel }) {
      try {
        await NativeKeystore.writeBiometricSecret(
          toBase64(key),
          title,
          cancelLabel,
        );
        return 'success';
      } catch (error) {
        return getFailureStatus(error);
      }
    },

    async readKey({ title, cancelLabel }) {
      try {
        const key = await NativeKeystore.readBiometricSecret(
          title,
          cancelLabel,
        );
        return { status: 'success', key: fromBase64(key) };
      } catch (error) {
        return hasErrorCode(error, 'invalidated')
          ? { status: 'invalidated' }
          : { status: getFailureStatus(error) };
      }
    },

    deleteKey: () => NativeKeystore.deleteBiometricSecret(),
  };
}
