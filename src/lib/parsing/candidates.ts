import { MIN_CODE_LENGTH } from '../limits';
import { hasDigit, type TextKind } from './classifyText';
import { getCodePattern } from './codePattern';
import { parseListNumber } from './listNumbers';
import { readEntries, type Entry } from './readEntries';
import type { Token } from './tokenize';
import { applyUsedLines } from './usedLines';
import { FUNCTION_WORDS } from './vocabulary';

export type Position =
  /** The line has no words besides. */
  | 'row'
  /** Starts the line, follows a label or fills a table cell. */
  | 'field'
  | 'sentence';

/** Text that may be a code. */
export interface Candidate {
  value: string;
  kind: TextKind;
  pattern: string;
  listNumber: number | null;
  isUsed: boolean;
  lineIndex: number;
  position: Position;
  /** The words before it on its line. */
  label: string;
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

function createCandidate(
  { value, kind, listNumber, isUsed }: Entry,
  lineIndex: number,
  heading: string,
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
    const candidate = createCandidate({ ...entry, value, kind }, lineIndex, '');
    candidate.position = isField ? 'field' : 'sentence';
    candidate.label = getLabel(entries, index);
    candidate.hasColon = hasColon;
    candidates.push(candidate);
  });
  return candidates;
}

/** One `Office365` is a name, and a list of `Monkey44` and the like is codes. Changes `candidates` in place. */
function promoteNumberedNames(candidates: Candidate[]): void {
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

/** Returns the candidates of all lines in reading order, and whether any line has prose. */
export function findCandidates(tokenLines: Token[][]): {
  candidates: Candidate[];
  isPlainList: boolean;
} {
  const entryLines = tokenLines.map(readEntries);
  applyUsedLines(tokenLines, entryLines);
  const candidates: Candidate[] = [];
  let isPlainList = true;
  let heading = '';
  // The numbers on the preceding lines. Several in a row are a column that was copied apart from its codes.
  let danglingNumbers: number[] = [];
  tokenLines.forEach((tokens, lineIndex) => {
    const lastToken = tokens[tokens.length - 1];
    if (!lastToken) {
      return;
    }
    const entries = entryLines[lineIndex] ?? [];
    if (entries[0]) {
      if (danglingNumbers.length === 1) {
        entries[0].listNumber ??= danglingNumbers[0] ?? null;
      }
      danglingNumbers = [];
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
      danglingNumbers.push(parseListNumber(lastToken));
    }
  });
  promoteNumberedNames(candidates);
  return { candidates, isPlainList };
}
