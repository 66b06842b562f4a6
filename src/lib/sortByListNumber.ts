import type { ParsedCode } from './parseCodes';

/**
 * Orders a batch by its printed numbers, which a two-column list interleaves.
 * Unnumbered codes follow in reading order. A repeated number means that the
 * batch holds several lists, which keep their reading order.
 */
export function sortByListNumber<Code extends ParsedCode>(
  codes: Code[],
): Code[] {
  const numberedCodes = codes.filter((code) => code.listNumber !== null);
  const listNumbers = new Set(numberedCodes.map((code) => code.listNumber));
  if (listNumbers.size < numberedCodes.length) {
    return codes;
  }
  return [
    ...numberedCodes.sort(
      (first, second) => (first.listNumber ?? 0) - (second.listNumber ?? 0),
    ),
    ...codes.filter((code) => code.listNumber === null),
  ];
}
