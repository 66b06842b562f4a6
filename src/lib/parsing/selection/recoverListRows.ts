import type { Candidate } from '../candidates/findCandidates';
import { hasDigit, isCapitalized, isPronounceable } from '../classifyText';
import { getCodePattern } from '../codePattern';
import type { Token } from '../tokens/tokenizeLine';
import { INTERFACE_WORDS } from '../vocabulary';
import { fitsAlphabet, getListDistance } from './listProfile';
import type { ListProfile } from './listProfile';
import { createRowCode, createRowNote, readRow, replaceLines } from './rows';
import type { Row } from './rows';

function isInsideList(row: Row, list: ListProfile): boolean {
  return (
    (row.lineIndex > list.firstLineIndex &&
      row.lineIndex < list.lastLineIndex) ||
    (list.isNumbered && row.listNumber !== null)
  );
}

/** Returns whether `groups`, which have the pattern of the list, are nevertheless a heading or button. */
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
function matchRow(row: Row, list: ListProfile): Candidate[] {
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
  const code = createRowCode(row, groups);
  return notes.length > 0 ? [code, createRowNote(row, notes)] : [code];
}

/** Recovers the rows in or next to `list` that have its pattern and were read as words or as a date. */
export function recoverListRows(
  candidates: Candidate[],
  tokenLines: Token[][],
  list: ListProfile | null,
): Candidate[] {
  if (!list || list.codeCount < 2) {
    return candidates;
  }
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
  return replaceLines(candidates, recovered);
}
