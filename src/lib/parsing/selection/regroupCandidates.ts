import type { Candidate } from '../candidates/findCandidates';
import { MAX_GROUP_LENGTH } from '../candidates/joinGroups';
import { getCodePattern } from '../codePattern';
import type { ListProfile } from './listProfile';

const LONG_WORDS = /^[a-z]{6,}(?: [a-z]{6,}){1,2}$/;

/** Splits `4821 9034 7712 6501` in two when the other rows are like `1938 2746`. */
function splitByPattern(candidate: Candidate, pattern: string): Candidate[] {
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

/** Splits the only candidate if it is two or three long words, since no other line suggests a phrase. */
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

/** Returns whether `previous` and `candidate` are groups of one code of `list` with a separator between them. */
function isContinuation(
  previous: Candidate,
  candidate: Candidate,
  list: ListProfile,
): boolean {
  return (
    previous.lineIndex === candidate.lineIndex &&
    candidate.position === 'row' &&
    candidate.listNumber === null &&
    !list.countsByLine.has(candidate.lineIndex) &&
    `${list.pattern} `.startsWith(`${previous.pattern} ${candidate.pattern} `)
  );
}

function joinCandidates(first: Candidate, second: Candidate): Candidate {
  return {
    ...first,
    value: `${first.value} ${second.value}`,
    pattern: `${first.pattern} ${second.pattern}`,
    kind: 'code',
    isUsed: first.isUsed || second.isUsed,
  };
}

/** Joins or splits the `candidates` that then have the pattern of `list`. */
export function regroupCandidates(
  candidates: Candidate[],
  list: ListProfile | null,
): Candidate[] {
  if (!list) {
    return splitLongWords(candidates);
  }
  if (list.codeCount < 2) {
    return candidates;
  }
  const result: Candidate[] = [];
  for (const candidate of candidates) {
    const previous = result.at(-1);
    if (previous && isContinuation(previous, candidate, list)) {
      result[result.length - 1] = joinCandidates(previous, candidate);
    } else if (
      list.codeLength > MAX_GROUP_LENGTH &&
      candidate.pattern.startsWith(`${list.pattern} `)
    ) {
      result.push(...splitByPattern(candidate, list.pattern));
    } else {
      result.push(candidate);
    }
  }
  return result;
}
