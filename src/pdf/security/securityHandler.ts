// The standard security handler of ISO 32000-2 section 7.6.4, revision 6.
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { areBytesEqual, concatBytes } from '../../lib/bytes';
import type {
  CbcParameters,
  CryptoProvider,
} from '../../platform/CryptoProvider';
import { encodePassword, hashPassword, normalizePassword } from './password';

export const SECURITY_REVISION = 6;
export const FILE_KEY_BYTES = 32;
/** The P entry with every permission granted. */
export const ALL_PERMISSIONS = -4;

const BLOCK_BYTES = 16;
const HASH_BYTES = 32;
const SALT_BYTES = 8;

export interface PasswordSlot {
  /** The U or O string: hash, validation salt, key salt. */
  verifier: Uint8Array;
  /** The UE or OE string. */
  wrappedKey: Uint8Array;
}

function getKeyWrapParameters(key: Uint8Array): CbcParameters {
  return { key, iv: new Uint8Array(BLOCK_BYTES), hasPadding: false };
}

/** Algorithm 8, or algorithm 9 when `userEntry` is given. */
function createPasswordSlot(
  crypto: CryptoProvider,
  fileKey: Uint8Array,
  password: string,
  userEntry?: Uint8Array,
): PasswordSlot {
  const passwordBytes = encodePassword(password);
  const validationSalt = crypto.getRandomBytes(SALT_BYTES);
  const keySalt = crypto.getRandomBytes(SALT_BYTES);
  const hash = hashPassword(crypto, passwordBytes, validationSalt, userEntry);
  const wrappingKey = hashPassword(crypto, passwordBytes, keySalt, userEntry);
  return {
    verifier: concatBytes(hash, validationSalt, keySalt),
    wrappedKey: crypto.encryptCbc(fileKey, getKeyWrapParameters(wrappingKey)),
  };
}

/**
 * The standard requires a normalised password, but pdf.js, qpdf and poppler
 * hash the input unchanged. The user slot holds the normalised form and the
 * owner slot the typed form, so that both kinds of reader accept `password`.
 */
export function createPasswordSlots(
  crypto: CryptoProvider,
  fileKey: Uint8Array,
  password: string,
): { user: PasswordSlot; owner: PasswordSlot } {
  const normalizedPassword = normalizePassword(password);
  if (normalizedPassword === '') {
    throw new Error('password must not be empty after normalisation');
  }
  const user = createPasswordSlot(crypto, fileKey, normalizedPassword);
  const owner = createPasswordSlot(crypto, fileKey, password, user.verifier);
  return { user, owner };
}

/** Algorithm 10: the Perms string for `ALL_PERMISSIONS` and encrypted metadata. */
export function encryptPermissions(
  crypto: CryptoProvider,
  fileKey: Uint8Array,
): Uint8Array {
  const block = concatBytes(
    new Uint8Array(8).fill(0xff),
    utf8fromString('Tadb'),
    crypto.getRandomBytes(4),
  );
  new DataView(block.buffer).setInt32(0, ALL_PERMISSIONS, true);
  // One CBC block with a zero IV equals the ECB block that the standard specifies.
  return crypto.encryptCbc(block, getKeyWrapParameters(fileKey));
}

/** Algorithm 2.A for the user password. Returns null if `password` is wrong. */
export function unwrapFileKey(
  crypto: CryptoProvider,
  { verifier, wrappedKey }: PasswordSlot,
  password: string,
): Uint8Array | null {
  const passwordBytes = encodePassword(normalizePassword(password));
  const keySaltOffset = HASH_BYTES + SALT_BYTES;
  const validationSalt = verifier.subarray(HASH_BYTES, keySaltOffset);
  const keySalt = verifier.subarray(keySaltOffset, keySaltOffset + SALT_BYTES);

  const hash = hashPassword(crypto, passwordBytes, validationSalt);
  if (!areBytesEqual(hash, verifier.subarray(0, HASH_BYTES))) {
    return null;
  }
  const wrappingKey = hashPassword(crypto, passwordBytes, keySalt);
  return crypto.decryptCbc(wrappedKey, getKeyWrapParameters(wrappingKey));
}

/** Algorithm 1.A: a random IV followed by the AES-256-CBC ciphertext. */
export function encryptData(
  crypto: CryptoProvider,
  fileKey: Uint8Array,
  plaintext: Uint8Array,
): Uint8Array {
  const iv = crypto.getRandomBytes(BLOCK_BYTES);
  return concatBytes(
    iv,
    crypto.encryptCbc(plaintext, { key: fileKey, iv, hasPadding: true }),
  );
}

/** Reverses `encryptData`. Throws if the length or padding of `data` is invalid. */
export function decryptData(
  crypto: CryptoProvider,
  fileKey: Uint8Array,
  data: Uint8Array,
): Uint8Array {
  return crypto.decryptCbc(data.subarray(BLOCK_BYTES), {
    key: fileKey,
    iv: data.subarray(0, BLOCK_BYTES),
    hasPadding: true,
  });
}
