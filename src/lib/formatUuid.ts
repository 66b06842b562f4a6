import { toHex } from '@exodus/bytes/hex.js';

export const UUID_BYTES = 16;

/** Formats 16 random bytes as a version 4 UUID. */
export function formatUuid(randomBytes: Uint8Array): string {
  const hex = toHex(randomBytes);
  const variant = '89ab'.charAt(parseInt(hex.charAt(16), 16) % 4);
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `4${hex.slice(13, 16)}`,
    `${variant}${hex.slice(17, 20)}`,
    hex.slice(20),
  ].join('-');
}
