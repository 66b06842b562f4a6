import { MIN_CODE_LENGTH } from '../limits';
import type { Candidate } from './candidates';
import { hasDigit, isPronounceable, isSingleCase } from './classifyText';
import {
  hasMetadataHeading,
  hasMetadataLabel,
  type Reference,
} from './reference';
import { CODE_LABEL, isKnownWord } from './vocabulary';

/** From this many codes of one pattern, a capitalised word next to them is a heading. */
const MIN_UNIFORM_LIST_COUNT = 3;
const USER_NAME = /^[a-z]{4,}[._-]?\d{1,4}$/;

/** Returns the number of lines between `candidate` and the list, or 0 inside it. */
function getListDistance({ lineIndex }: Candidate, list: Reference): number {
  return Math.max(
    list.firstLineIndex - lineIndex,
    lineIndex - list.lastLineIndex,
    0,
  );
}

function isNumberedRow(candidate: Candidate, list: Reference): boolean {
  return list.isNumbered && candidate.listNumber !== null;
}

function hasListPattern(candidate: Candidate, list: Reference): boolean {
  const { value, pattern, kind } = candidate;
  if (pattern !== list.pattern || kind === 'code') {
    return pattern === list.pattern;
  }
  if (kind === 'word') {
    return (
      (list.hasLowercase || value === value.toUpperCase()) &&
      (list.hasUppercase || value === value.toLowerCase())
    );
  }
  // A random code can look like a name, and a notes app capitalises the first letter.
  return (
    list.hasLowercase &&
    !isKnownWord(value) &&
    (isNumberedRow(candidate, list) ||
      value.includes('-') ||
      hasDigit(value) ||
      !isPronounceable(value) ||
      (getListDistance(candidate, list) === 0 &&
        candidate.position === 'row' &&
        list.hasUppercase))
  );
}

/** A code in a sentence outside the list is an example. */
function isRegularCode(candidate: Candidate, list: Reference): boolean {
  if (candidate.position !== 'sentence') {
    return true;
  }
  const distance = getListDistance(candidate, list);
  return (
    distance === 0 ||
    (distance === 1 &&
      candidate.kind === 'code' &&
      CODE_LABEL.test(candidate.label))
  );
}

function isIrregularCode(candidate: Candidate, list: Reference): boolean {
  const { position, value, lineIndex } = candidate;
  const isList = list.count > 1;
  if (position === 'row') {
    const isUserName =
      isList &&
      lineIndex < list.firstLineIndex &&
      candidate.heading !== '' &&
      USER_NAME.test(value);
    return !isUserName && !hasMetadataHeading(candidate);
  }
  if (position === 'sentence' || list.countsByLine.has(lineIndex)) {
    return position === 'field' && isNumberedRow(candidate, list);
  }
  const distance = getListDistance(candidate, list);
  return (
    distance === 0 ||
    isNumberedRow(candidate, list) ||
    (distance === 1 && candidate.label === '') ||
    (!isList && candidate.hasColon)
  );
}

function isIrregularWord(
  candidate: Candidate,
  list: Reference,
  isPlainList: boolean,
): boolean {
  const { position, value, lineIndex } = candidate;
  if (isNumberedRow(candidate, list)) {
    return candidate.label === '' ? position === 'row' : position === 'field';
  }
  if (position !== 'row') {
    return false;
  }
  const distance = getListDistance(candidate, list);
  if (value.includes(' ')) {
    return (
      distance === 0 && list.pattern.includes(' ') && !isPronounceable(value)
    );
  }
  // One word beside one code on each line is a note or a column of names.
  if (list.countsByLine.get(lineIndex) === 1 && list.countsByLine.size > 1) {
    return false;
  }
  return (
    isPlainList ||
    distance === 0 ||
    (distance === 1 && list.count > 1 && value.length < MIN_CODE_LENGTH)
  );
}

function isTypedCaption({ value, position }: Candidate): boolean {
  return position === 'row' && (isSingleCase(value) || !isKnownWord(value));
}

/** Selects from text in which nothing looks random: a list of words, phrases or short numbers. */
function selectWords(
  candidates: Candidate[],
  isPlainList: boolean,
): Candidate[] {
  if (isPlainList) {
    return candidates;
  }
  return candidates.filter(
    ({ kind, position, listNumber, hasColon, label, value }) =>
      position === 'row'
        ? kind !== 'caption' || listNumber !== null
        : kind !== 'caption' &&
          hasColon &&
          (CODE_LABEL.test(label) || hasDigit(value)),
  );
}

/** Returns the `candidates` that are codes. `isPlainList` means that no line has prose. */
export function selectCodes(
  candidates: Candidate[],
  list: Reference | null,
  isPlainList: boolean,
): Candidate[] {
  if (!list) {
    return selectWords(candidates, isPlainList);
  }
  const wordRowCount = candidates.filter(
    ({ kind, position, lineIndex }) =>
      kind === 'word' &&
      position === 'row' &&
      !list.countsByLine.has(lineIndex),
  ).length;
  const isWordList = wordRowCount > list.count && wordRowCount > 2;
  const isTypedList = isPlainList && list.count < MIN_UNIFORM_LIST_COUNT;
  return candidates.filter((candidate) => {
    if (hasMetadataLabel(candidate)) {
      return false;
    }
    if (hasListPattern(candidate, list)) {
      return isRegularCode(candidate, list);
    }
    if (candidate.kind === 'code') {
      return isIrregularCode(candidate, list);
    }
    if (candidate.kind === 'word') {
      return (
        (isWordList && candidate.position === 'row') ||
        isIrregularWord(candidate, list, isPlainList)
      );
    }
    return isTypedList && isTypedCaption(candidate);
  });
}
