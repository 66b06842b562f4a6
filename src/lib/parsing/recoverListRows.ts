import type { Candidate } from './candidates';
import { hasDigit, isCapitalized, isPronounceable } from './classifyText';
import { getCodePattern } from './codePattern';
import { fitsAlphabet, getListDistance, type Reference } from './reference';
import { createRowCandidate, readRow, replaceLines, type Row } from './rows';
import type { Token } from './tokenize';
import { INTERFACE_WORDS } from './vocabulary';

function isInsideList(row: Row, list: Reference): boolean {
  return (
    (row.lineIndex > list.firstLineIndex &&
      row.lineIndex < list.lastLineIndex) ||
    (list.isNumbered && row.listNumber !== null)
  );
}

/** Returns whether `groups`, which have the pattern of the list, are words all the same. */
function isCaption(
  groups: string[],
  hasNote: boolean,
  isInside: boolean,
): boolean {
  const value = groups.join(' ');
  if (hasDigit(value) || value.includes('-')) {
    return false;
  }
  if (groups.some((group) => INTERFACE_WORDS.has(group.toLowerCase()))) {
    return true;
  }
  return (
    !isInside &&
    isPronounceable(value) &&
    (hasNote || isCapitalized(groups[0] ?? ''))
  );
}

/** Reads `row` as a code of `list` and an optional note. */
function matchRow(row: Row, list: Reference): Candidate[] {
  const isInside = isInsideList(row, list);
  const groupCount = list.pattern.split(' ').length;
  const groups = row.texts.slice(0, groupCount);
  const notes = row.texts.slice(groupCount);
  const value = groups.join(' ');
  if (
    (!isInside && getListDistance(row.lineIndex, list) > 1) ||
    getCodePattern(value) !== list.pattern ||
    !fitsAlphabet(value, list) ||
    isCaption(groups, notes.length > 0, isInside) ||
    notes.some((note) => hasDigit(note) || !isPronounceable(note))
  ) {
    return [];
  }
  const code = createRowCandidate(row, groups, true);
  return notes.length > 0
    ? [code, createRowCandidate(row, notes, false)]
    : [code];
}

/** Recovers the rows in or next to `list` that have its pattern and were read as words or as a date. */
export function recoverListRows(
  candidates: Candidate[],
  tokenLines: Token[][],
  list: Reference,
): Candidate[] {
  const matchedLineIndexes = new Set(
    candidates
      .filter(
        ({ pattern, kind, position }) =>
          pattern === list.pattern &&
          (kind === 'code' || (kind === 'word' && position === 'row')),
      )
      .map(({ lineIndex }) => lineIndex),
  );
  const recovered = tokenLines.flatMap((tokens, lineIndex) => {
    const row = matchedLineIndexes.has(lineIndex)
      ? null
      : readRow(tokens, lineIndex);
    return row ? matchRow(row, list) : [];
  });
  return recovered.length > 0
    ? replaceLines(candidates, recovered)
    : candidates;
}
