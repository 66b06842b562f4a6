import { findCandidates, type Candidate } from './parsing/candidates';
import { detachListMarkers, resolveListNumbers } from './parsing/listNumbers';
import { splitManually, type LocatedCode } from './parsing/manualSplit';
import { removeMarkup } from './parsing/markup';
import {
  normalizeCharacters,
  removeInvisibleCharacters,
} from './parsing/normalizeText';
import { findReference } from './parsing/reference';
import { regroupCandidates } from './parsing/regroup';
import { joinWrappedCodes, repairSeparators } from './parsing/repairLines';
import { selectCodes } from './parsing/selectCodes';
import { findSymbolCodeLengths, isSymbolCode } from './parsing/symbolCodes';
import { rewriteTableRows } from './parsing/table';
import { tokenizeLine, type Token } from './parsing/tokenize';

export type SplitMode = 'auto' | 'line' | 'space';

export interface ParsedCode {
  value: string;
  /** The number printed before the code. */
  listNumber: number | null;
  isUsed: boolean;
}

export interface ParseResult {
  /** In reading order, with duplicates and entries of invalid length. */
  codes: ParsedCode[];
  /** The lines without a code, and code-like text left out of the other lines. */
  skippedLines: string[];
}

interface Selection {
  codes: LocatedCode[];
  rejected: Candidate[];
  /** The lines as tokenized; a line that was joined to the previous one is empty. */
  lines: string[];
}

/** A table rule or a list number that stands on its own line. */
const LAYOUT_LINE = /^(?:[-=_|+: ]{3,}|\d\d?[.:)])$/;

function trimLines(lines: string[]): string[] {
  return lines.map((line) => line.trim());
}

function tokenizeLines(lines: string[]): Token[][] {
  const symbolCodeLengths = findSymbolCodeLengths(lines);
  const tokenLines = lines.map((line): Token[] =>
    isSymbolCode(line, symbolCodeLengths)
      ? [{ kind: 'text', text: line, start: 0 }]
      : tokenizeLine(line),
  );
  resolveListNumbers(tokenLines);
  return tokenLines;
}

function selectAutomatically(text: string): Selection {
  const rows = rewriteTableRows(
    repairSeparators(removeMarkup(text)).split('\n'),
  );
  const lines = joinWrappedCodes(detachListMarkers(trimLines(rows)));
  const { candidates, isPlainList } = findCandidates(tokenizeLines(lines));
  const reference = findReference(candidates);
  const regroupedCandidates = reference
    ? regroupCandidates(candidates, reference)
    : candidates;
  const codes = selectCodes(regroupedCandidates, reference, isPlainList);
  const codeSet = new Set(codes);
  const rejected = regroupedCandidates.filter(
    (candidate) => candidate.kind !== 'caption' && !codeSet.has(candidate),
  );
  return { codes, rejected, lines };
}

function selectManually(text: string, splitMode: 'line' | 'space'): Selection {
  const lines = detachListMarkers(trimLines(text.split('\n')));
  const codes = splitManually(lines, tokenizeLines(lines), splitMode);
  return { codes, rejected: [], lines };
}

function listSkippedLines(
  sourceLines: string[],
  { codes, rejected, lines }: Selection,
): string[] {
  const hasCode = sourceLines.map(() => false);
  for (const { lineIndex } of codes) {
    hasCode[lineIndex] = true;
  }
  const skippedLines: string[] = [];
  const listedValues = new Set<string>();
  let rejectedIndex = 0;
  sourceLines.forEach((sourceLine, lineIndex) => {
    const line = sourceLine.trim();
    const isJoined =
      lines[lineIndex] === '' && hasCode[lineIndex - 1] && !line.includes('<');
    if (isJoined && line !== '') {
      hasCode[lineIndex] = true;
    }
    if (!hasCode[lineIndex] && line !== '' && !LAYOUT_LINE.test(line)) {
      skippedLines.push(line);
    }
    for (
      ;
      rejected[rejectedIndex]?.lineIndex === lineIndex;
      rejectedIndex += 1
    ) {
      const value = rejected[rejectedIndex]?.value ?? '';
      if (hasCode[lineIndex] && !listedValues.has(value)) {
        listedValues.add(value);
        skippedLines.push(value);
      }
    }
  });
  return skippedLines;
}

/** Finds the backup codes in pasted `text`. docs/code-parsing.md describes the rules. */
export function parseCodes(
  text: string,
  splitMode: SplitMode = 'auto',
): ParseResult {
  const visibleText = removeInvisibleCharacters(text);
  const normalizedText = normalizeCharacters(visibleText);
  const selection =
    splitMode === 'auto'
      ? selectAutomatically(normalizedText)
      : selectManually(normalizedText, splitMode);
  return {
    codes: selection.codes.map(({ value, listNumber, isUsed }) => ({
      value,
      listNumber,
      isUsed,
    })),
    skippedLines: listSkippedLines(visibleText.split('\n'), selection),
  };
}
