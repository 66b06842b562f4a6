import type { Candidate } from './candidates';
import { hasDigit, isPronounceable } from './classifyText';
import { createRowCandidate, readRow, replaceLines, type Row } from './rows';
import type { Token } from './tokenize';
import { FUNCTION_WORDS } from './vocabulary';

const MIN_WORD_ROW_COUNT = 3;
const WORD_CODE = /^[A-Za-z]{3,}(?:[ -][A-Za-z]{3,}){1,7}(?:[ -]\d{1,4})?$/;
const DIGIT_CODE = /\d{5}|\d\D/;
const WORD_SEPARATOR = /[ -]/;

/** Returns the number of words of a row such as `Arrow Hat Bamboo`, or 0 for any other row. */
function countCodeWords(row: Row | null): number {
  const value = row?.texts.join(' ') ?? '';
  const words = WORD_CODE.test(value)
    ? value.toLowerCase().split(WORD_SEPARATOR)
    : [];
  const isProse = words.some(
    (word) =>
      FUNCTION_WORDS.has(word) ||
      word === 'codes' ||
      !(hasDigit(word) || isPronounceable(word)),
  );
  return isProse ? 0 : words.length;
}

/** Recovers word-based codes: consecutive rows with one word count, in text that has no other codes. */
export function recoverWordRows(
  candidates: Candidate[],
  tokenLines: Token[][],
): Candidate[] {
  // Most text has a code with digits, which settles the question without reading the rows.
  if (
    candidates.some(
      ({ kind, value }) => kind === 'code' && DIGIT_CODE.test(value),
    )
  ) {
    return candidates;
  }
  let longestRun: Row[] = [];
  let run: Row[] = [];
  let runWordCount = 0;
  tokenLines.forEach((tokens, lineIndex) => {
    const row = readRow(tokens, lineIndex);
    const wordCount = countCodeWords(row);
    if (wordCount !== runWordCount) {
      run = [];
      runWordCount = wordCount;
    }
    if (row && wordCount > 0) {
      run.push(row);
      longestRun = run.length > longestRun.length ? run : longestRun;
    }
  });
  const lineIndexes = new Set(longestRun.map(({ lineIndex }) => lineIndex));
  const hasOtherCodes = candidates.some(
    ({ kind, position, lineIndex }) =>
      (kind === 'code' || (kind === 'word' && position === 'row')) &&
      !lineIndexes.has(lineIndex),
  );
  if (longestRun.length < MIN_WORD_ROW_COUNT || hasOtherCodes) {
    return candidates;
  }
  return replaceLines(
    candidates,
    longestRun.map((row) => createRowCandidate(row, row.texts, true)),
  );
}
