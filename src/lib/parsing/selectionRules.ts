import { MIN_CODE_LENGTH } from '../limits';
import type { Candidate } from './candidates';
import { hasDigit, isCapitalized, isPronounceable } from './classifyText';
import {
  fitsAlphabet,
  getListDistance,
  hasMetadataHeading,
  type Reference,
} from './reference';
import { CODE_LABEL, isKnownWord } from './vocabulary';

/** From this many codes of one pattern, a capitalised word next to them is a heading. */
export const MIN_UNIFORM_LIST_COUNT = 3;

function isNumberedRow(candidate: Candidate, list: Reference): boolean {
  return list.isNumbered && candidate.listNumber !== null;
}

export function hasListPattern(candidate: Candidate, list: Reference): boolean {
  const { value, pattern, kind } = candidate;
  if (pattern !== list.pattern || kind === 'code') {
    return pattern === list.pattern;
  }
  if (kind === 'word') {
    return fitsAlphabet(value, list);
  }
  // A random code can look like a name, and a notes app capitalises the first letter.
  return (
    list.hasLowercase &&
    fitsAlphabet(value.toLowerCase(), list) &&
    !isKnownWord(value) &&
    (isNumberedRow(candidate, list) ||
      (list.hasUppercase && !isCapitalized(value)) ||
      value.includes('-') ||
      hasDigit(value) ||
      !isPronounceable(value) ||
      (getListDistance(candidate.lineIndex, list) === 0 &&
        candidate.position === 'row' &&
        list.hasUppercase))
  );
}

/** A code in a sentence outside the list is an example. */
export function isRegularCode(candidate: Candidate, list: Reference): boolean {
  if (candidate.position !== 'sentence') {
    return true;
  }
  const distance = getListDistance(candidate.lineIndex, list);
  return (
    distance === 0 ||
    (distance === 1 &&
      candidate.kind === 'code' &&
      CODE_LABEL.test(candidate.label))
  );
}

/** Decides on code-like text whose pattern differs from that of `list`. */
export function isIrregularCode(
  candidate: Candidate,
  list: Reference,
): boolean {
  const { position, value, lineIndex } = candidate;
  const isList = list.count > 1;
  if (position === 'row') {
    return !hasMetadataHeading(candidate);
  }
  if (position === 'sentence' || list.countsByLine.has(lineIndex)) {
    return position === 'field' && isNumberedRow(candidate, list);
  }
  const distance = getListDistance(candidate.lineIndex, list);
  return (
    distance === 0 ||
    isNumberedRow(candidate, list) ||
    (distance === 1 &&
      candidate.label === '' &&
      hasDigit(value) &&
      Math.abs(value.length - list.codeLength) <= 1) ||
    (!isList && candidate.hasColon)
  );
}

/** Decides on a word or a too-short entry. `isPlainList` means that no line has prose. */
export function isIrregularWord(
  candidate: Candidate,
  list: Reference,
  isPlainList: boolean,
): boolean {
  const { position, value, lineIndex } = candidate;
  if (isNumberedRow(candidate, list) && !value.includes(' ')) {
    return candidate.label === '' ? position === 'row' : position === 'field';
  }
  if (position !== 'row') {
    return false;
  }
  const distance = getListDistance(candidate.lineIndex, list);
  // Groups of letters are a mistyped or incomplete code if they start like the others.
  if (value.includes(' ')) {
    return (
      distance <= 1 &&
      lineIndex > list.firstLineIndex &&
      fitsAlphabet(value, list) &&
      list.pattern.startsWith(`${value.indexOf(' ')} `)
    );
  }
  // One word beside one code on each line is a note or a column of names.
  if (list.countsByLine.get(lineIndex) === 1 && list.countsByLine.size > 1) {
    return false;
  }
  const isUppercaseHeading =
    list.count >= MIN_UNIFORM_LIST_COUNT &&
    lineIndex < list.firstLineIndex &&
    value.length >= MIN_CODE_LENGTH &&
    value !== value.toLowerCase();
  return (
    (isPlainList && !isUppercaseHeading) ||
    distance === 0 ||
    (distance === 1 && value.length < MIN_CODE_LENGTH)
  );
}
