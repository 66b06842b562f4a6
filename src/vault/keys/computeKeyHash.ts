import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { CryptoProvider } from '../../platform/CryptoProvider';

/** Identifies a random 32-byte key, so that a stale key store entry is never used. */
export function computeKeyHash(
  crypto: CryptoProvider,
  key: Uint8Array,
): string {
  return toBase64(
    crypto.deriveHkdfKey(key, utf8fromString('sparekey/v1/keyHash')),
  );
}
