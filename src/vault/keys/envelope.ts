import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { concatBytes } from '../../lib/bytes';
import { GCM_TAG_BYTES } from '../../platform/CryptoProvider';
import type { CryptoProvider } from '../../platform/CryptoProvider';

const IV_BYTES = 12;

/** Where a value is stored. It is authenticated, so a moved value fails to decrypt. */
export type ValueLocation = `${string}/${string}/${string}`;

/** Returns base64 of the IV, the AES-256-GCM ciphertext and the tag. */
export function encryptEnvelope(
  crypto: CryptoProvider,
  key: Uint8Array,
  location: ValueLocation,
  plaintext: Uint8Array,
): string {
  const iv = crypto.getRandomBytes(IV_BYTES);
  const associatedData = utf8fromString(location);
  return toBase64(
    concatBytes(iv, crypto.encryptGcm(plaintext, { key, iv, associatedData })),
  );
}

function decodeEnvelope(envelope: string): Uint8Array | null {
  try {
    return fromBase64(envelope);
  } catch {
    return null;
  }
}

/** Returns null if `envelope` is damaged, or belongs to another key or location. */
export function decryptEnvelope(
  crypto: CryptoProvider,
  key: Uint8Array,
  location: ValueLocation,
  envelope: string,
): Uint8Array | null {
  const bytes = decodeEnvelope(envelope);
  if (!bytes || bytes.length < IV_BYTES + GCM_TAG_BYTES) {
    return null;
  }
  return crypto.decryptGcm(bytes.subarray(IV_BYTES), {
    key,
    iv: bytes.subarray(0, IV_BYTES),
    associatedData: utf8fromString(location),
  });
}
