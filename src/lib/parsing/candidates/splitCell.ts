import { MIN_CODE_LENGTH } from '../../limits';
import { classifyText, isSingleCase } from '../classifyText';
import { getCodePattern } from '../codePattern';
import { FUNCTION_WORDS, isKnownWord } from '../vocabulary';
import { joinGroups, MAX_GROUP_LENGTH } from './joinGroups';
import type { Segment } from './joinGroups';

const PHRASE = /^[A-Za-z][a-z]+(?: [a-z]{2,})+$/;
const MIN_RECOVERY_PHRASE_WORD_COUNT = 12;
const CODE_WORD = /\bcodes?$/;
const LETTER = /[A-Za-z]/;

/** Returns whether all `segments` are codes side by side, of which some may look like words. */
function isCodeSeries(segments: Segment[]): boolean {
  const words = segments.filter((segment) => segment.kind !== 'code');
  const isShortEntry =
    segments.length > 2 &&
    words.length === 1 &&
    words[0] !== segments[0] &&
    words.every(
      ({ kind, value }) => kind === 'word' && value.length < MIN_CODE_LENGTH,
    );
  if (isShortEntry) {
    return true;
  }
  if (
    words.some(
      ({ kind, value }) => kind !== 'word' || value.length <= MAX_GROUP_LENGTH,
    )
  ) {
    return false;
  }
  const patterns = new Set(
    segments
      .filter(({ kind, value }) => kind === 'code' && LETTER.test(value))
      .map(({ value }) => getCodePattern(value)),
  );
  return (
    words.every(({ value }) => patterns.has(getCodePattern(value))) ||
    segments.every(({ value }) => value.includes('-'))
  );
}

/** Joins `texts` such as `correct horse battery staple`. Returns null for a sentence or heading. */
function readPhrase(texts: string[]): Segment | null {
  const value = texts.join(' ');
  if (!PHRASE.test(value) || texts.some((text) => FUNCTION_WORDS.has(text))) {
    return null;
  }
  if (texts.length >= MIN_RECOVERY_PHRASE_WORD_COUNT) {
    return { value, kind: 'code' };
  }
  const isHeading =
    !isSingleCase(value) || texts.every(isKnownWord) || CODE_WORD.test(value);
  return isHeading ? null : { value, kind: 'word' };
}

/** Splits a cell, the `texts` between two separators, into codes and words. */
export function splitCell(texts: string[]): Segment[] {
  if (texts.length === 1) {
    return texts.map((value) => ({ value, kind: classifyText(value) }));
  }
  const segments = joinGroups(texts);
  if (segments.length === 1) {
    return segments;
  }
  if (isCodeSeries(segments)) {
    return segments.map(({ value }) => ({ value, kind: 'code' }));
  }
  const phrase = readPhrase(texts);
  return phrase ? [phrase] : segments;
}
