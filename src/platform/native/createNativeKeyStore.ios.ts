import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyStore } from '../KeyStore';

const SERVICE = 'app.sparekey.device-secret';
const ACCOUNT = 'vault';

export function createNativeKeyStore(): KeyStore {
  return {
    async readDeviceSecret() {
      const entry = await getGenericPassword({ service: SERVICE });
      return entry ? fromBase64(entry.password) : null;
    },

    async writeDeviceSecret(secret) {
      await setGenericPassword(ACCOUNT, toBase64(secret), {
        service: SERVICE,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      });
    },

    async deleteDeviceSecret() {
      await resetGenericPassword({ service: SERVICE });
    },

    // The Secure Enclave protects the Keychain on every supported iPhone.
    isHardwareBacked: () => Promise.resolve(true),
  };
}
