import { MIN_CODE_LENGTH } from '../../limits';
import type { Candidate } from '../candidates/findCandidates';
import { hasDigit, isCapitalized, isSingleCase } from '../classifyText';
import { CODE_LABEL, isKnownWord } from '../vocabulary';
import { hasMetadataLabel } from './listProfile';
import type { ListProfile } from './listProfile';
import {
  hasListPattern,
  isIrregularCode,
  isIrregularWord,
  isRegularCode,
  MIN_UNIFORM_LIST_COUNT,
} from './selectionRules';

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

/** Returns whether a caption in a typed list is an entry, unlike a heading such as `Codes`. */
function isTypedCaption({ value, position }: Candidate): boolean {
  return position === 'row' && (isSingleCase(value) || !isKnownWord(value));
}

/** Returns whether `candidate` is a code, in text that has prose and nothing code-like. */
function isWordCode(candidate: Candidate): boolean {
  const { kind, position, listNumber, hasColon, label, value } = candidate;
  if (position === 'row') {
    return kind !== 'caption' || listNumber !== null;
  }
  if (kind === 'caption') {
    return false;
  }
  return hasDigit(value)
    ? hasColon || listNumber !== null
    : hasColon && CODE_LABEL.test(label);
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
  list: ListProfile | null,
  isPlainList: boolean,
): Candidate[] {
  if (!list) {
    return isPlainList ? candidates : candidates.filter(isWordCode);
  }
  const rows = candidates.filter(
    ({ kind, position }) => kind !== 'caption' && position === 'row',
  );
  const wordRows = rows.filter(
    ({ kind, lineIndex }) =>
      kind === 'word' && !list.countsByLine.has(lineIndex),
  );
  // Words outnumber the code-like rows, so the words are codes too.
  const isWordList = wordRows.length > Math.max(list.codeCount, 2);
  // Fewer than half of the rows have the pattern, so it does not rule out the others.
  const isMixedList = rows.length > list.codeCount * 2;
  // A service issues uniform codes, so the user typed this list.
  const isTypedList =
    isPlainList &&
    (list.codeCount < MIN_UNIFORM_LIST_COUNT ||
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
    if (
      valueCount >= MIN_REPETITION_COUNT &&
      list.codeCount > 1 &&
      !isWordList
    ) {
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

/** Returns the `candidates` that are neither `codes` nor known words. */
export function listRejectedCandidates(
  candidates: Candidate[],
  codes: Candidate[],
): Candidate[] {
  const codeSet = new Set(codes);
  return candidates.filter(
    (candidate) => !codeSet.has(candidate) && !isKnownWord(candidate.value),
  );
}
