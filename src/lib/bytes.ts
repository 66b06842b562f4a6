export function concatBytes(...parts: Uint8Array[]): Uint8Array {
  const result = new Uint8Array(
    parts.reduce((byteCount, part) => byteCount + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

/** Compares in time that does not depend on the position of the first difference. */
export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  const difference = first.reduce(
    (bits, byte, index) => bits | (byte ^ (second[index] ?? 0)),
    first.length ^ second.length,
  );
  return difference === 0;
}
