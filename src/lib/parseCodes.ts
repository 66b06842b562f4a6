export type SplitMode = 'auto' | 'line' | 'space';

export interface ParsedCode {
  value: string;
  listNumber: number | null;
  isUsed: boolean;
}

export interface ParseResult {
  codes: ParsedCode[];
  skippedLines: string[];
}

const SEPARATORS: Record<SplitMode, RegExp> = {
  auto: /[\r\n\t,]/,
  line: /[\r\n]/,
  space: /[\s,]/,
};

export function parseCodes(
  text: string,
  splitMode: SplitMode = 'auto',
): ParseResult {
  const codes = text
    .split(SEPARATORS[splitMode])
    .map((value) => value.trim())
    .filter((value) => value !== '')
    .map((value) => ({ value, listNumber: null, isUsed: false }));
  return { codes, skippedLines: [] };
}
