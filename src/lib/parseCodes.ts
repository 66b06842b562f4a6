import { findCandidates, type Candidate } from './parsing/candidates';
import { detachListMarkers, resolveListNumbers } from './parsing/listNumbers';
import {
  isLongText,
  removeProseLines,
  splitLongText,
} from './parsing/longText';
import { splitManually, type LocatedCode } from './parsing/manualSplit';
import { removeMarkup } from './parsing/markup';
import {
  normalizeCharacters,
  removeInvisibleCharacters,
} from './parsing/normalizeText';
import { recoverListRows } from './parsing/recoverListRows';
import { recoverWordRows } from './parsing/recoverWordRows';
import { findReference } from './parsing/reference';
import { regroupCandidates } from './parsing/regroup';
import { joinWrappedCodes, repairSeparators } from './parsing/repairLines';
import { selectCodes } from './parsing/selectCodes';
import { listSkippedLines } from './parsing/skippedLines';
import { rewriteTableRows } from './parsing/table';
import type { Token } from './parsing/tokenize';
import { tokenizeLines } from './parsing/tokenizeLines';
import { isKnownWord } from './parsing/vocabulary';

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
}

function trimLines(lines: string[]): string[] {
  return lines.map((line) => line.trim());
}

function readTokens(lines: string[]): Token[][] {
  const tokenLines = tokenizeLines(lines);
  resolveListNumbers(tokenLines);
  return tokenLines;
}

function selectAutomatically(text: string): Selection {
  const rows = rewriteTableRows(repairSeparators(text).split('\n'));
  const lines = detachListMarkers(trimLines(rows));
  const tokenLines = readTokens(lines);
  const found = findCandidates(tokenLines);
  let candidates = recoverWordRows(found.candidates, tokenLines);
  const reference = findReference(candidates);
  candidates = regroupCandidates(candidates, reference);
  if (reference && reference.count > 1) {
    candidates = recoverListRows(candidates, tokenLines, reference);
  }
  const codes = selectCodes(candidates, reference, found.isPlainList);
  const codeSet = new Set(codes);
  const rejected = candidates.filter(
    (candidate) => !codeSet.has(candidate) && !isKnownWord(candidate.value),
  );
  return { codes, rejected };
}

function selectFromText(text: string, splitMode: SplitMode): Selection {
  if (isLongText(text)) {
    return { codes: splitLongText(text, splitMode), rejected: [] };
  }
  if (splitMode === 'auto') {
    return selectAutomatically(text);
  }
  const lines = detachListMarkers(trimLines(text.split('\n')));
  const codes = splitManually(lines, readTokens(lines), splitMode);
  return { codes, rejected: [] };
}

function removePageText(text: string): string {
  const plainText = removeMarkup(text);
  return isLongText(plainText) ? removeProseLines(plainText) : plainText;
}

/** Finds the backup codes in pasted `text`. docs/code-parsing.md describes the rules. */
export function parseCodes(
  text: string,
  splitMode: SplitMode = 'auto',
): ParseResult {
  const isAutomatic = splitMode === 'auto';
  const visibleText = removeInvisibleCharacters(text);
  // Every later step keeps the line count, so a line index refers to this text.
  const sourceText = isAutomatic ? joinWrappedCodes(visibleText) : visibleText;
  const normalizedText = normalizeCharacters(sourceText);
  const { codes, rejected } = selectFromText(
    isAutomatic ? removePageText(normalizedText) : normalizedText,
    splitMode,
  );
  return {
    codes: codes.map((code) => ({
      value: code.value,
      listNumber: code.listNumber,
      isUsed: code.isUsed,
    })),
    skippedLines: listSkippedLines(sourceText.split('\n'), codes, rejected),
  };
}
