import type { Candidate } from '../candidates/findCandidates';
import { CODE_LABEL, METADATA_LABEL } from '../vocabulary';

/** Describes the list of codes: the code-like candidates that have the most frequent pattern. */
export interface ListProfile {
  pattern: string;
  /** The number of distinct values with `pattern`. */
  codeCount: number;
  /** The number of characters of a code with `pattern`. */
  codeLength: number;
  hasLowercase: boolean;
  hasUppercase: boolean;
  hasSymbols: boolean;
  isNumbered: boolean;
  firstLineIndex: number;
  lastLineIndex: number;
  /** The number of codes with `pattern`, by line index. */
  countsByLine: Map<number, number>;
}

const SYMBOL = /[^A-Za-z\d -]/;
const MIN_SENTENCE_CODE_LENGTH = 6;

export function hasMetadataLabel({ label }: Candidate): boolean {
  return METADATA_LABEL.test(label);
}

export function hasMetadataHeading({ heading }: Candidate): boolean {
  return METADATA_LABEL.test(heading);
}

/** Returns the number of lines from `lineIndex` to `list`, or 0 inside it. */
export function getListDistance(lineIndex: number, list: ListProfile): number {
  return Math.max(
    list.firstLineIndex - lineIndex,
    lineIndex - list.lastLineIndex,
    0,
  );
}

/** Returns whether `value` uses only the classes of characters that occur in `list`. */
export function fitsAlphabet(value: string, list: ListProfile): boolean {
  return (
    (list.hasSymbols || !SYMBOL.test(value)) &&
    (list.hasLowercase || value === value.toUpperCase()) &&
    (list.hasUppercase || value === value.toLowerCase())
  );
}

/** Returns the code-like `candidates` outside sentences, or those inside when there is no list. */
function findLikelyCodes(candidates: Candidate[]): Candidate[] {
  const codes = candidates.filter(
    (candidate) => candidate.kind === 'code' && !hasMetadataLabel(candidate),
  );
  const likelyCodes = codes.filter(
    (code) => code.position !== 'sentence' && !hasMetadataHeading(code),
  );
  const [firstCode] = likelyCodes;
  if (!firstCode) {
    return codes.filter(
      ({ position, value }) =>
        position !== 'sentence' || value.length >= MIN_SENTENCE_CODE_LENGTH,
    );
  }
  // A code after `Your key is` takes precedence over one shorter code-like text elsewhere.
  const labelledCodes = codes.filter(
    ({ label, value }) =>
      value.length > firstCode.value.length && CODE_LABEL.test(label),
  );
  return likelyCodes.length === 1 && labelledCodes.length > 0
    ? labelledCodes
    : likelyCodes;
}

/** Returns the pattern with the most distinct values, and their count. A tie goes to the longer code. */
function findMostFrequentPattern(
  likelyCodes: Candidate[],
): [string, number] | null {
  const seenValues = new Set<string>();
  const counts = new Map<string, number>();
  let bestCode: Candidate | null = null;
  let maxCount = 0;
  for (const code of likelyCodes) {
    if (seenValues.has(code.value)) {
      continue;
    }
    seenValues.add(code.value);
    const count = (counts.get(code.pattern) ?? 0) + 1;
    counts.set(code.pattern, count);
    if (
      count > maxCount ||
      (count === maxCount && code.value.length > (bestCode?.value.length ?? 0))
    ) {
      bestCode = code;
      maxCount = count;
    }
  }
  return bestCode && [bestCode.pattern, maxCount];
}

/** Returns null if none of `candidates` is code-like. */
export function findListProfile(candidates: Candidate[]): ListProfile | null {
  const likelyCodes = findLikelyCodes(candidates);
  const mostFrequent = findMostFrequentPattern(likelyCodes);
  if (!mostFrequent) {
    return null;
  }
  const [pattern, codeCount] = mostFrequent;
  const listCodes = likelyCodes.filter((code) => code.pattern === pattern);
  const characters = listCodes.map(({ value }) => value).join('');
  const countsByLine = new Map<number, number>();
  for (const { lineIndex } of listCodes) {
    countsByLine.set(lineIndex, (countsByLine.get(lineIndex) ?? 0) + 1);
  }
  return {
    pattern,
    codeCount,
    codeLength: listCodes[0]?.value.length ?? 0,
    hasLowercase: characters !== characters.toUpperCase(),
    hasUppercase: characters !== characters.toLowerCase(),
    hasSymbols: SYMBOL.test(characters),
    isNumbered: listCodes.some(({ listNumber }) => listNumber !== null),
    firstLineIndex: listCodes[0]?.lineIndex ?? 0,
    lastLineIndex: listCodes[listCodes.length - 1]?.lineIndex ?? 0,
    countsByLine,
  };
}
