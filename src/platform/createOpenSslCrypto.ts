import { concatBytes } from '../lib/bytes';
import { GCM_TAG_BYTES } from './CryptoProvider';
import type { CryptoProvider, HashAlgorithm } from './CryptoProvider';

const DERIVED_KEY_BYTES = 32;

type CbcAlgorithm = 'aes-128-cbc' | 'aes-256-cbc';

interface Cipher {
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
  setAutoPadding(hasPadding: boolean): unknown;
}

interface GcmCipher extends Cipher {
  setAAD(associatedData: Uint8Array): unknown;
  getAuthTag(): Uint8Array;
}

interface GcmDecipher extends Cipher {
  setAAD(associatedData: Uint8Array): unknown;
  setAuthTag(authTag: Uint8Array): unknown;
}

/** The calls that react-native-quick-crypto and node:crypto have in common. */
export interface OpenSslModule {
  randomBytes(byteCount: number): Uint8Array;
  createHash(algorithm: HashAlgorithm): {
    update(data: Uint8Array): { digest(): Uint8Array };
  };
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterationCount: number,
    byteCount: number,
    algorithm: HashAlgorithm,
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  hkdfSync(
    algorithm: HashAlgorithm,
    keyMaterial: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    byteCount: number,
  ): Uint8Array | ArrayBuffer;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): GcmCipher;
  createCipheriv(
    algorithm: CbcAlgorithm,
    key: Uint8Array,
    iv: Uint8Array,
  ): Cipher;
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    iv: Uint8Array,
  ): GcmDecipher;
  createDecipheriv(
    algorithm: CbcAlgorithm,
    key: Uint8Array,
    iv: Uint8Array,
  ): Cipher;
}

function getCbcAlgorithm(key: Uint8Array): CbcAlgorithm {
  return key.length === 16 ? 'aes-128-cbc' : 'aes-256-cbc';
}

/** Both modules return Buffers, whose `slice` aliases memory instead of copying it. */
function toPlainBytes(buffer: Uint8Array): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

export function createOpenSslCrypto(openSsl: OpenSslModule): CryptoProvider {
  return {
    getRandomBytes: (byteCount) => toPlainBytes(openSsl.randomBytes(byteCount)),

    computeHash: (algorithm, data) =>
      toPlainBytes(openSsl.createHash(algorithm).update(data).digest()),

    derivePbkdf2Key: (password, salt, iterationCount) =>
      new Promise((resolve, reject) => {
        openSsl.pbkdf2(
          password,
          salt,
          iterationCount,
          DERIVED_KEY_BYTES,
          'sha256',
          (error, key) => {
            if (key) {
              resolve(toPlainBytes(key));
            } else {
              reject(error ?? new Error('pbkdf2 returned no key'));
            }
          },
        );
      }),

    deriveHkdfKey: (keyMaterial, info) =>
      new Uint8Array(
        openSsl.hkdfSync(
          'sha256',
          keyMaterial,
          new Uint8Array(0),
          info,
          DERIVED_KEY_BYTES,
        ),
      ),

    encryptGcm(plaintext, { key, iv, associatedData }) {
      const cipher = openSsl.createCipheriv('aes-256-gcm', key, iv);
      cipher.setAAD(associatedData);
      return concatBytes(
        cipher.update(plaintext),
        cipher.final(),
        cipher.getAuthTag(),
      );
    },

    decryptGcm(data, { key, iv, associatedData }) {
      // setAuthTag also accepts truncated tags, so the length is enforced here.
      const tagOffset = data.length - GCM_TAG_BYTES;
      if (tagOffset < 0) {
        return null;
      }
      const decipher = openSsl.createDecipheriv('aes-256-gcm', key, iv);
      decipher.setAAD(associatedData);
      decipher.setAuthTag(data.subarray(tagOffset));
      const plaintext = decipher.update(data.subarray(0, tagOffset));
      try {
        decipher.final();
      } catch {
        return null;
      }
      return toPlainBytes(plaintext);
    },

    encryptCbc(plaintext, { key, iv, hasPadding }) {
      const cipher = openSsl.createCipheriv(getCbcAlgorithm(key), key, iv);
      cipher.setAutoPadding(hasPadding);
      return concatBytes(cipher.update(plaintext), cipher.final());
    },

    decryptCbc(data, { key, iv, hasPadding }) {
      const decipher = openSsl.createDecipheriv(getCbcAlgorithm(key), key, iv);
      decipher.setAutoPadding(hasPadding);
      return concatBytes(decipher.update(data), decipher.final());
    },
  };
}
