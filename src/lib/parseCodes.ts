import { findCandidates } from './parsing/candidates/findCandidates';
import type { Candidate } from './parsing/candidates/findCandidates';
import { listSkippedLines } from './parsing/listSkippedLines';
import {
  isLongText,
  removeProseFromLongText,
  splitLongText,
} from './parsing/longText';
import { findListProfile } from './parsing/selection/listProfile';
import { recoverListRows } from './parsing/selection/recoverListRows';
import { recoverWordRows } from './parsing/selection/recoverWordRows';
import { regroupCandidates } from './parsing/selection/regroupCandidates';
import {
  listRejectedCandidates,
  selectCodes,
} from './parsing/selection/selectCodes';
import { splitManually } from './parsing/splitManually';
import { detachListMarkers } from './parsing/text/detachListMarkers';
import {
  normalizeCharacters,
  removeInvisibleCharacters,
} from './parsing/text/normalizeText';
import { removeMarkup } from './parsing/text/removeMarkup';
import { joinWrappedCodes, repairSeparators } from './parsing/text/repairLines';
import { rewriteTableRows } from './parsing/text/rewriteTableRows';
import { tokenizeLines } from './parsing/tokens/tokenizeLines';

export type SplitMode = 'auto' | 'line' | 'space';

export interface ParsedCode {
  value: string;
  /** The number printed before the code. */
  listNumber: number | null;
  isUsed: boolean;
}

interface ParseResult {
  /** In reading order, with duplicates and entries of invalid length. */
  codes: ParsedCode[];
  /** The lines without a code, and code-like text left out of the other lines. */
  skippedLines: string[];
}

export interface LocatedCode extends ParsedCode {
  lineIndex: number;
}

interface Selection {
  codes: LocatedCode[];
  /** Text that could have been a code and was not selected. */
  rejectedCandidates: Candidate[];
}

function selectAutomatically(text: string): Selection {
  const repairedText = repairSeparators(text);
  const rewrittenLines = rewriteTableRows(repairedText.split('\n'));
  const lines = detachListMarkers(rewrittenLines);
  const tokenLines = tokenizeLines(lines);
  const { candidates, isPlainList } = findCandidates(tokenLines);
  const withWordRows = recoverWordRows(candidates, tokenLines);
  const list = findListProfile(withWordRows);
  const regrouped = regroupCandidates(withWordRows, list);
  const withListRows = recoverListRows(regrouped, tokenLines, list);
  const codes = selectCodes(withListRows, list, isPlainList);
  return {
    codes,
    rejectedCandidates: listRejectedCandidates(withListRows, codes),
  };
}

function selectInMode(text: string, splitMode: SplitMode): Selection {
  if (isLongText(text)) {
    return { codes: splitLongText(text, splitMode), rejectedCandidates: [] };
  }
  if (splitMode === 'auto') {
    return selectAutomatically(text);
  }
  return { codes: splitManually(text, splitMode), rejectedCandidates: [] };
}

/** Finds the backup codes in pasted `text`. docs/code-parsing.md describes the rules. */
export function parseCodes(
  text: string,
  splitMode: SplitMode = 'auto',
): ParseResult {
  const isAutomatic = splitMode === 'auto';
  const visibleText = removeInvisibleCharacters(text);
  // Every later step keeps the line count, so a `lineIndex` refers to `sourceText`.
  const sourceText = isAutomatic ? joinWrappedCodes(visibleText) : visibleText;
  const normalizedText = normalizeCharacters(sourceText);
  const plainText = isAutomatic
    ? removeProseFromLongText(removeMarkup(normalizedText))
    : normalizedText;
  const { codes, rejectedCandidates } = selectInMode(plainText, splitMode);
  return {
    codes: codes.map(({ value, listNumber, isUsed }) => ({
      value,
      listNumber,
      isUsed,
    })),
    skippedLines: listSkippedLines(sourceText, codes, rejectedCandidates),
  };
}
