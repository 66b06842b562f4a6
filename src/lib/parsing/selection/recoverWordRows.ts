import type { Candidate } from '../candidates/findCandidates';
import { hasDigit, isPronounceable } from '../classifyText';
import type { Token } from '../tokens/tokenizeLine';
import { FUNCTION_WORDS } from '../vocabulary';
import { createRowCode, readRow, replaceLines } from './rows';
import type { Row } from './rows';

const MIN_WORD_ROW_COUNT = 3;
const WORD_CODE = /^[A-Za-z]{3,}(?:[ -][A-Za-z]{3,}){1,7}(?:[ -]\d{1,4})?$/;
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

/** Returns the longest run of consecutive rows that have the same number of words. */
function findLongestRun(tokenLines: Token[][]): Row[] {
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
  return longestRun;
}

/** Recovers codes that consist of words, if the text has no other codes. */
export function recoverWordRows(
  candidates: Candidate[],
  tokenLines: Token[][],
): Candidate[] {
  const longestRun = findLongestRun(tokenLines);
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
    longestRun.map((row) => createRowCode(row, row.texts)),
  );
}
