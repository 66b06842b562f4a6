import { MIN_CODE_LENGTH } from '../../limits';
import { hasDigit } from '../classifyText';
import type { TextKind } from '../classifyText';
import { getCodePattern } from '../codePattern';
import { parseListNumber } from '../tokens/listNumbers';
import type { Token } from '../tokens/tokenizeLine';
import { FUNCTION_WORDS } from '../vocabulary';
import { applyUsedLines } from './applyUsedLines';
import { readEntries } from './readEntries';
import type { Entry } from './readEntries';

/** Where a candidate stands on its line. */
type Position =
  /** On a line without prose. */
  | 'row'
  /** On a line with prose, at its start, after a label or in a table cell. */
  | 'field'
  /** Anywhere else on a line with prose. */
  | 'sentence';

/** Text that may be a code. */
export interface Candidate {
  value: string;
  kind: TextKind;
  /** The result of `getCodePattern` for `value`. */
  pattern: string;
  listNumber: number | null;
  isUsed: boolean;
  lineIndex: number;
  position: Position;
  /** The words before it on its line. */
  label: string;
  /** Whether a colon or dash separates `label` from it. */
  hasColon: boolean;
  /** The previous line, if it has only words. */
  heading: string;
}

const SHORT_NUMBER = /^\d{1,5}$/;
const SENTENCE_END = /[!?]+$/;
const MAX_FIELD_WORD_COUNT = 4;
const MAX_LABEL_WORD_COUNT = 3;
const MIN_NAME_LIST_COUNT = 3;

/** Returns whether a line of `entries` has words that are not entries of a list. */
function hasProse(entries: Entry[], tokens: Token[]): boolean {
  const hasMetadata = tokens.some(({ kind }) => kind === 'metadata');
  const hasCode = entries.some(({ kind }) => kind === 'code');
  return entries.some(
    ({ kind, isWholeCell, isLabel }) =>
      kind === 'address' ||
      (kind !== 'code' && (!isWholeCell || isLabel || hasMetadata)) ||
      (kind === 'caption' && hasCode),
  );
}

/** Returns the words directly before `entries[index]`. */
function getLabel(entries: Entry[], index: number): string {
  const words: string[] = [];
  for (let offset = 1; offset <= MAX_LABEL_WORD_COUNT; offset += 1) {
    const entry = entries[index - offset];
    if (!entry || (entry.kind === 'code' && !entry.isLabel)) {
      break;
    }
    words.unshift(entry.value);
  }
  return words.join(' ');
}

export function createCandidate(
  { value, kind, listNumber, isUsed }: Omit<Entry, 'isWholeCell' | 'isLabel'>,
  lineIndex: number,
  heading = '',
): Candidate {
  return {
    value,
    kind,
    pattern: getCodePattern(value),
    listNumber,
    isUsed,
    lineIndex,
    position: 'row',
    label: '',
    hasColon: false,
    heading,
  };
}

/** `isValue` means that `entry` fills the cell after a label or number; `isOnlyWord`, that the rest of its line is codes. */
function isPossibleCode(
  entry: Entry,
  isValue: boolean,
  isOnlyWord: boolean,
): boolean {
  if (entry.kind === 'code') {
    return entry.value.length >= MIN_CODE_LENGTH || isValue;
  }
  if (entry.kind === 'address' || entry.isLabel) {
    return false;
  }
  return entry.isWholeCell ? entry.kind === 'word' || isValue : isOnlyWord;
}

/** Returns the candidates of a line that has prose. */
function findEmbeddedCandidates(
  entries: Entry[],
  lineIndex: number,
): Candidate[] {
  const words = entries.filter(({ kind }) => kind !== 'code');
  const isSentence =
    words.length > 1 && words.some(({ value }) => FUNCTION_WORDS.has(value));
  const candidates: Candidate[] = [];
  entries.forEach((entry, index) => {
    const hasColon = entries[index - 1]?.isLabel === true;
    const isValue =
      entry.isWholeCell && (hasColon || entry.listNumber !== null);
    if (!isPossibleCode(entry, isValue, words.length === 1)) {
      return;
    }
    const isField =
      index === 0 ||
      hasColon ||
      isValue ||
      (!isSentence &&
        (entry.isWholeCell || words.length <= MAX_FIELD_WORD_COUNT));
    const value = entry.isWholeCell
      ? entry.value
      : entry.value.replace(SENTENCE_END, '');
    // Next to words, a short number is more often a year or a count.
    const kind = SHORT_NUMBER.test(value) ? 'word' : entry.kind;
    const candidate = createCandidate({ ...entry, value, kind }, lineIndex);
    candidate.position = isField ? 'field' : 'sentence';
    candidate.label = getLabel(entries, index);
    candidate.hasColon = hasColon;
    candidates.push(candidate);
  });
  return candidates;
}

/** Reclassifies, in place, names with a number as codes if there are several: `Tiger44`, `Marble17`, `Window93`. A single `Office365` stays a name. */
function reclassifyNumberedNames(candidates: Candidate[]): void {
  const names = candidates.filter(
    ({ kind, position, value }) =>
      kind === 'caption' && position === 'row' && hasDigit(value),
  );
  if (new Set(names.map(({ value }) => value)).size >= MIN_NAME_LIST_COUNT) {
    for (const name of names) {
      name.kind = 'code';
    }
  }
}

/** Returns the candidates of all lines in reading order, and whether no line has prose. */
export function findCandidates(tokenLines: Token[][]): {
  candidates: Candidate[];
  isPlainList: boolean;
} {
  const entryLines = tokenLines.map(readEntries);
  applyUsedLines(tokenLines, entryLines);
  const candidates: Candidate[] = [];
  let isPlainList = true;
  let heading = '';
  // List numbers that ended the preceding lines. A single one numbers the next entry;
  // several are a column that was copied apart from its codes, and are ignored.
  let pendingNumbers: number[] = [];
  tokenLines.forEach((tokens, lineIndex) => {
    const lastToken = tokens[tokens.length - 1];
    if (!lastToken) {
      return;
    }
    const entries = entryLines[lineIndex] ?? [];
    if (entries[0]) {
      if (pendingNumbers.length === 1) {
        entries[0].listNumber ??= pendingNumbers[0] ?? null;
      }
      pendingNumbers = [];
    }
    if (hasProse(entries, tokens)) {
      isPlainList = false;
      candidates.push(...findEmbeddedCandidates(entries, lineIndex));
    } else {
      for (const entry of entries) {
        candidates.push(createCandidate(entry, lineIndex, heading));
      }
    }
    const hasCode = entries.some(({ kind }) => kind === 'code');
    heading = hasCode ? '' : getLabel(entries, entries.length);
    if (lastToken.kind === 'listNumber') {
      pendingNumbers.push(parseListNumber(lastToken));
    }
  });
  reclassifyNumberedNames(candidates);
  return { candidates, isPlainList };
}
