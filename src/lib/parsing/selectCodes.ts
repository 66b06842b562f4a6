import { MIN_CODE_LENGTH } from '../limits';
import type { Candidate } from './candidates';
import { hasDigit, isCapitalized, isSingleCase } from './classifyText';
import { hasMetadataLabel, type Reference } from './reference';
import {
  hasListPattern,
  isIrregularCode,
  isIrregularWord,
  isRegularCode,
  MIN_UNIFORM_LIST_COUNT,
} from './selectionRules';
import { CODE_LABEL, isKnownWord } from './vocabulary';

/** Text that differs from the list and occurs this often is a column value or an icon name. */
const MIN_REPETITION_COUNT = 3;

/** `Abc`: a too-short entry whose first letter the keyboard has capitalised. */
function isShortName({ value }: Candidate): boolean {
  return (
    value.length < MIN_CODE_LENGTH &&
    isCapitalized(value) &&
    !isKnownWord(value)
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
          (hasDigit(value)
            ? hasColon || listNumber !== null
            : hasColon && CODE_LABEL.test(label)),
  );
}

function countValues(candidates: Candidate[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { value } of candidates) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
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
  const rows = candidates.filter(
    ({ kind, position }) => kind !== 'caption' && position === 'row',
  );
  const wordRows = rows.filter(
    ({ kind, lineIndex }) =>
      kind === 'word' && !list.countsByLine.has(lineIndex),
  );
  const isWordList = wordRows.length > Math.max(list.count, 2);
  const isMixedList = rows.length > list.count * 2;
  const isTypedList =
    isPlainList &&
    (list.count < MIN_UNIFORM_LIST_COUNT ||
      wordRows.some(({ pattern }) => pattern !== list.pattern));
  const valueCounts = countValues(candidates);
  return candidates.filter((candidate) => {
    if (hasMetadataLabel(candidate)) {
      return false;
    }
    if (hasListPattern(candidate, list)) {
      return isRegularCode(candidate, list);
    }
    const valueCount = valueCounts.get(candidate.value) ?? 0;
    if (valueCount >= MIN_REPETITION_COUNT && list.count > 1 && !isWordList) {
      return false;
    }
    if (
      candidate.kind === 'code' &&
      candidate.value.length >= MIN_CODE_LENGTH
    ) {
      return isIrregularCode(candidate, list);
    }
    if (candidate.kind !== 'caption' || isShortName(candidate)) {
      return (
        (isWordList && candidate.position === 'row') ||
        isIrregularWord(candidate, list, isPlainList || isMixedList)
      );
    }
    return isTypedList && isTypedCaption(candidate);
  });
}
