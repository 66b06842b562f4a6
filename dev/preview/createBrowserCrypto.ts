import { cbc, gcm } from '@noble/ciphers/aes.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import type { CryptoProvider } from '../../src/platform/CryptoProvider';

const HASHES = { sha256, sha384, sha512 };
const KEY_BYTES = 32;

/** The phone's algorithms on synchronous libraries, which WebCrypto is not. */
export function createBrowserCrypto(): CryptoProvider {
  return {
    getRandomBytes: (byteCount) => randomBytes(byteCount),
    computeHash: (algorithm, data) => HASHES[algorithm](data),
    async derivePbkdf2Key(password, salt, iterations) {
      const key = await crypto.subtle.importKey(
        'raw',
        password.slice(),
        'PBKDF2',
        false,
        ['deriveBits'],
      );
      const parameters = {
        name: 'PBKDF2',
        hash: 'SHA-256',
        salt: salt.slice(),
        iterations,
      };
      return new Uint8Array(
        await crypto.subtle.deriveBits(parameters, key, KEY_BYTES * 8),
      );
    },
    deriveHkdfKey: (keyMaterial, info) =>
      hkdf(sha256, keyMaterial, undefined, info, KEY_BYTES),
    encryptGcm: (plaintext, { key, iv, associatedData }) =>
      gcm(key, iv, associatedData).encrypt(plaintext),
    decryptGcm(data, { key, iv, associatedData }) {
      try {
        return gcm(key, iv, associatedData).decrypt(data);
      } catch {
        return null;
      }
    },
    encryptCbc: (plaintext, { key, iv, hasPadding }) =>
      cbc(key, iv, { disablePadding: !hasPadding }).encrypt(plaintext),
    decryptCbc: (data, { key, iv, hasPadding }) =>
      cbc(key, iv, { disablePadding: !hasPadding }).decrypt(data),
  };
}
