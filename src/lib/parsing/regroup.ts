import type { Candidate } from './candidates';
import { getCodePattern } from './codePattern';
import type { Reference } from './reference';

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

/** Corrects the rows whose spaces the rest of the list shows to be misleading. */
export function regroupCandidates(
  candidates: Candidate[],
  { pattern, count, countsByLine }: Reference,
): Candidate[] {
  if (count < 3 || !pattern.includes(' ')) {
    return candidates;
  }
  const result: Candidate[] = [];
  for (const candidate of candidates) {
    const previous = result[result.length - 1];
    if (
      previous?.lineIndex === candidate.lineIndex &&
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
    } else if (candidate.pattern.startsWith(`${pattern} `)) {
      result.push(...splitRepeats(candidate, pattern));
    } else {
      result.push(candidate);
    }
  }
  return result;
}
