import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { MAX_CODES_TEXT_BYTES } from './limits';
import { parseCodes } from './parseCodes';
import type { ParsedCode } from './parseCodes';
import type { CodesInput } from './serviceDraft';
import { sortByListNumber } from './sortByListNumber';

export interface PreviewRow extends ParsedCode {
  key: string;
}

export interface CodesPreview {
  /** The codes to save, in saving order. */
  rows: PreviewRow[];
  /** The lines that the parser skipped, and the rows that the user removed. */
  skippedRows: PreviewRow[];
}

export const EMPTY_CODES_INPUT: CodesInput = {
  text: '',
  splitMode: 'auto',
  inclusionOverrides: {},
};

export function isCodesTextTooLarge(text: string): boolean {
  return (
    text.length > MAX_CODES_TEXT_BYTES ||
    utf8fromStringLoose(text).length > MAX_CODES_TEXT_BYTES
  );
}

/**
 * A key survives edits elsewhere in the text. It includes the number of equal
 * values, so an override never passes to a duplicate when its row is edited away.
 */
function assignKeys(codes: ParsedCode[], prefix: string): PreviewRow[] {
  const counts = new Map<string, number>();
  const occurrences = codes.map(({ value }) => {
    const occurrence = (counts.get(value) ?? 0) + 1;
    counts.set(value, occurrence);
    return occurrence;
  });
  return codes.map((code, index) => ({
    ...code,
    key: [
      prefix,
      occurrences[index],
      counts.get(code.value),
      code.value,
    ].join(),
  }));
}

export function previewCodes({
  text,
  splitMode,
  inclusionOverrides,
}: CodesInput): CodesPreview {
  const { codes, skippedLines } = parseCodes(text, splitMode);
  const lines = skippedLines.map((value) => ({
    value,
    listNumber: null,
    isUsed: false,
  }));
  const candidates = [
    ...assignKeys(codes, 'code'),
    ...assignKeys(lines, 'line'),
  ];
  const isIncluded = (row: PreviewRow, index: number): boolean =>
    inclusionOverrides[row.key] ?? index < codes.length;
  return {
    rows: sortByListNumber(candidates.filter(isIncluded)),
    skippedRows: candidates.filter((row, index) => !isIncluded(row, index)),
  };
}
