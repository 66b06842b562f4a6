import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes } from '../../lib/bytes';
import type { CryptoProvider } from '../../platform/CryptoProvider';

const MAX_PASSWORD_BYTES = 127;
const MIN_ROUND_COUNT = 64;
const BLOCK_REPEAT_COUNT = 64;

/** RFC 3454 table C.1.2. */
const NON_ASCII_SPACES = /[\u00a0\u1680\u2000-\u200b\u202f\u205f\u3000]/g;
/** RFC 3454 table B.1. */
const IGNORED_CHARACTERS =
  /\u00ad|\u034f|\u1806|[\u180b-\u180d]|\u200c|\u200d|\u2060|[\ufe00-\ufe0f]|\ufeff/g;

/** Applies the mapping and normalisation of SASLprep, and prohibits no character. */
export function normalizePassword(password: string): string {
  return password
    .replace(NON_ASCII_SPACES, ' ')
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFKC');
}

export function encodePassword(password: string): Uint8Array {
  return utf8fromStringLoose(password).subarray(0, MAX_PASSWORD_BYTES);
}

/**
 * ISO 32000-2 algorithm 2.B. `userEntry` is the U string when hashing the owner
 * password, and empty when hashing the user password.
 */
export function hashPassword(
  crypto: CryptoProvider,
  password: Uint8Array,
  salt: Uint8Array,
  userEntry: Uint8Array = new Uint8Array(0),
): Uint8Array {
  let hash = crypto.computeHash(
    'sha256',
    concatBytes(password, salt, userEntry),
  );
  let lastByte = 0;
  for (
    let roundCount = 0;
    roundCount < MIN_ROUND_COUNT || lastByte > roundCount - 32;
    roundCount++
  ) {
    const block = concatBytes(password, hash, userEntry);
    const ciphertext = crypto.encryptCbc(
      concatBytes(...new Array<Uint8Array>(BLOCK_REPEAT_COUNT).fill(block)),
      {
        key: hash.subarray(0, 16),
        iv: hash.subarray(16, 32),
        hasPadding: false,
      },
    );
    // 256 mod 3 is 1, so the byte sum has the remainder of the 128-bit integer.
    const remainder =
      ciphertext.subarray(0, 16).reduce((sum, byte) => sum + byte, 0) % 3;
    const algorithm =
      remainder === 0 ? 'sha256' : remainder === 1 ? 'sha384' : 'sha512';
    hash = crypto.computeHash(algorithm, ciphertext);
    lastByte = ciphertext[ciphertext.length - 1] ?? 0;
  }
  return hash.subarray(0, 32);
}
