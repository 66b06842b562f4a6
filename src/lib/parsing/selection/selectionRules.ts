import { MIN_CODE_LENGTH } from '../../limits';
import type { Candidate } from '../candidates/findCandidates';
import { hasDigit, isCapitalized, isPronounceable } from '../classifyText';
import { CODE_LABEL, isKnownWord } from '../vocabulary';
import {
  fitsAlphabet,
  getListDistance,
  hasMetadataHeading,
} from './listProfile';
import type { ListProfile } from './listProfile';

/** From this many codes of one pattern, a capitalised word next to them is a heading. */
export const MIN_UNIFORM_LIST_COUNT = 3;

function isNumberedRow(candidate: Candidate, list: ListProfile): boolean {
  return list.isNumbered && candidate.listNumber !== null;
}

/** Returns whether `candidate` has the group lengths of `list` and, if it reads as a word, its alphabet. */
export function hasListPattern(
  candidate: Candidate,
  list: ListProfile,
): boolean {
  const { value, pattern, kind } = candidate;
  if (pattern !== list.pattern) {
    return false;
  }
  if (kind === 'code') {
    return true;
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

/** Returns whether a `candidate` with the pattern of `list` is a code. In a sentence outside the list, it is an example. */
export function isRegularCode(
  candidate: Candidate,
  list: ListProfile,
): boolean {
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

/** Returns whether a code-like `candidate` without the pattern of `list` is a code. */
export function isIrregularCode(
  candidate: Candidate,
  list: ListProfile,
): boolean {
  const { position, value, lineIndex } = candidate;
  if (position === 'row') {
    return !hasMetadataHeading(candidate);
  }
  if (position === 'sentence' || list.countsByLine.has(lineIndex)) {
    return position === 'field' && isNumberedRow(candidate, list);
  }
  const distance = getListDistance(lineIndex, list);
  return (
    distance === 0 ||
    isNumberedRow(candidate, list) ||
    (distance === 1 &&
      candidate.label === '' &&
      hasDigit(value) &&
      Math.abs(value.length - list.codeLength) <= 1) ||
    (list.codeCount === 1 && candidate.hasColon)
  );
}

/** Returns whether a word or too-short `candidate` is a code. With `allowsAnyRow`, it need not be next to `list`. */
export function isIrregularWord(
  candidate: Candidate,
  list: ListProfile,
  allowsAnyRow: boolean,
): boolean {
  const { position, value, lineIndex } = candidate;
  if (isNumberedRow(candidate, list) && !value.includes(' ')) {
    return candidate.label === '' ? position === 'row' : position === 'field';
  }
  if (position !== 'row') {
    return false;
  }
  const distance = getListDistance(lineIndex, list);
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
    list.codeCount >= MIN_UNIFORM_LIST_COUNT &&
    lineIndex < list.firstLineIndex &&
    value.length >= MIN_CODE_LENGTH &&
    value !== value.toLowerCase();
  return (
    (allowsAnyRow && !isUppercaseHeading) ||
    distance === 0 ||
    (distance === 1 && value.length < MIN_CODE_LENGTH)
  );
}
