export const GCM_TAG_BYTES = 16;

export type HashAlgorithm = 'sha256' | 'sha384' | 'sha512';

export interface GcmParameters {
  key: Uint8Array;
  iv: Uint8Array;
  associatedData: Uint8Array;
}

export interface CbcParameters {
  /** 16 bytes select AES-128 and 32 bytes select AES-256. */
  key: Uint8Array;
  iv: Uint8Array;
  /** Whether PKCS#7 padding is added on encryption and removed on decryption. */
  hasPadding: boolean;
}

export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  computeHash(algorithm: HashAlgorithm, data: Uint8Array): Uint8Array;
  /** PBKDF2-SHA256 with a 32-byte output, computed off the JavaScript thread. */
  derivePbkdf2Key(
    password: Uint8Array,
    salt: Uint8Array,
    iterationCount: number,
  ): Promise<Uint8Array>;
  /** HKDF-SHA256 with an empty salt and a 32-byte output. */
  deriveHkdfKey(keyMaterial: Uint8Array, info: Uint8Array): Uint8Array;
  /** AES-256-GCM. Returns the ciphertext followed by the 16-byte tag. */
  encryptGcm(plaintext: Uint8Array, parameters: GcmParameters): Uint8Array;
  /** Reverses `encryptGcm`. Returns null if `data` fails authentication. */
  decryptGcm(data: Uint8Array, parameters: GcmParameters): Uint8Array | null;
  encryptCbc(plaintext: Uint8Array, parameters: CbcParameters): Uint8Array;
  /** Throws if the length or the padding of `data` is invalid. */
  decryptCbc(data: Uint8Array, parameters: CbcParameters): Uint8Array;
}
