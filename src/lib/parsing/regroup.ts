import type { Candidate } from './candidates';
import { getCodePattern } from './codePattern';
import { MAX_GROUP_LENGTH } from './joinGroups';
import type { Reference } from './reference';

const MIN_LIST_COUNT = 2;
const LONG_WORDS = /^[a-z]{6,}(?: [a-z]{6,}){1,2}$/;

/** Splits `4821 9034 7712 6501` in two when the other rows are like `1938 2746`. */
function splitRepeats(candidate: Candidate, pattern: string): Candidate[] {
  const groups = candidate.value.split(' ');
  const groupCount = pattern.split(' ').length;
  const values: string[] = [];
  for (let index = 0; index < groups.length; index += groupCount) {
    values.push(groups.slice(index, index + groupCount).join(' '));
  }
  if (values.some((value) => getCodePattern(value) !== pattern)) {
    return [candidate];
  }
  return values.map((value, index) => ({
    ...candidate,
    value,
    pattern,
    listNumber: index === 0 ? candidate.listNumber : null,
  }));
}

/** Splits a lone line of two or three long words, which no other line shows to be a phrase. */
function splitLongWords(candidates: Candidate[]): Candidate[] {
  const [candidate] = candidates;
  if (
    !candidate ||
    candidates.length > 1 ||
    !LONG_WORDS.test(candidate.value)
  ) {
    return candidates;
  }
  return candidate.value.split(' ').map((value) => ({ ...candidate, value }));
}

/** Corrects the rows whose spaces the rest of the list shows to be misleading. */
export function regroupCandidates(
  candidates: Candidate[],
  reference: Reference | null,
): Candidate[] {
  if (!reference) {
    return splitLongWords(candidates);
  }
  const { pattern, count, codeLength, countsByLine } = reference;
  if (count < MIN_LIST_COUNT) {
    return candidates;
  }
  const result: Candidate[] = [];
  for (const candidate of candidates) {
    const previous = result[result.length - 1];
    if (
      previous?.lineIndex === candidate.lineIndex &&
      candidate.position === 'row' &&
      candidate.listNumber === null &&
      !countsByLine.has(candidate.lineIndex) &&
      `${pattern} `.startsWith(`${previous.pattern} ${candidate.pattern} `)
    ) {
      result[result.length - 1] = {
        ...previous,
        value: `${previous.value} ${candidate.value}`,
        pattern: `${previous.pattern} ${candidate.pattern}`,
        kind: 'code',
        isUsed: previous.isUsed || candidate.isUsed,
      };
    } else if (
      codeLength > MAX_GROUP_LENGTH &&
      candidate.pattern.startsWith(`${pattern} `)
    ) {
      result.push(...splitRepeats(candidate, pattern));
    } else {
      result.push(candidate);
    }
  }
  return result;
}
