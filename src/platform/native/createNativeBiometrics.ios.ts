import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Biometrics } from '../Biometrics';
import { hasErrorCode } from './hasErrorCode';

const SERVICE = 'app.sparekey.biometric-slot';
const ACCOUNT = 'vault';

function getFailureStatus(error: unknown): 'cancelled' | 'failed' {
  return hasErrorCode(error, ERROR_CODE.AUTH_CANCELED) ? 'cancelled' : 'failed';
}

export function createNativeBiometrics(): Biometrics {
  return {
    async getAvailableType() {
      switch (await getSupportedBiometryType()) {
        case null:
          return null;
        case BIOMETRY_TYPE.FACE_ID:
          return 'face';
        case BIOMETRY_TYPE.TOUCH_ID:
          return 'fingerprint';
        default:
          return 'generic';
      }
    },

    // The Keychain prompts on reads only.
    async storeKey(key) {
      try {
        await setGenericPassword(ACCOUNT, toBase64(key), {
          service: SERVICE,
          accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
          accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        });
        return 'success';
      } catch (error) {
        return getFailureStatus(error);
      }
    },

    async readKey({ title, cancelLabel }) {
      try {
        const entry = await getGenericPassword({
          service: SERVICE,
          authenticationPrompt: { title, cancel: cancelLabel },
        });
        // The Keychain reports an entry of an earlier enrolment as missing.
        return entry
          ? { status: 'success', key: fromBase64(entry.password) }
          : { status: 'invalidated' };
      } catch (error) {
        return { status: getFailureStatus(error) };
      }
    },

    async deleteKey() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
