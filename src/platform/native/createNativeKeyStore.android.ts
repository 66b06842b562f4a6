import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { KeyStore } from '../KeyStore';
import NativeKeystore from './specs/NativeKeystoreAndroid';

export function createNativeKeyStore(): KeyStore {
  return {
    async readDeviceSecret() {
      const secret = await NativeKeystore.readDeviceSecret();
      return secret === null ? null : fromBase64(secret);
    },

    writeDeviceSecret: (secret) =>
      NativeKeystore.writeDeviceSecret(toBase64(secret)),

    deleteDeviceSecret: () => NativeKeystore.deleteDeviceSecret(),

    isHardwareBacked: () => NativeKeystore.isHardwareBacked(),
  };
}
