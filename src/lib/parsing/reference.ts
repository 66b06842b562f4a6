import type { Candidate } from './candidates';
import { CODE_LABEL, METADATA_LABEL } from './vocabulary';

/** The most frequent pattern among the code-like candidates, and what is known about its list. */
export interface Reference {
  pattern: string;
  /** The number of distinct values with `pattern`. */
  count: number;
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
  return label !== '' && METADATA_LABEL.test(label);
}

export function hasMetadataHeading({ heading }: Candidate): boolean {
  return heading !== '' && METADATA_LABEL.test(heading);
}

/** Returns the number of lines from `lineIndex` to `list`, or 0 inside it. */
export function getListDistance(lineIndex: number, list: Reference): number {
  return Math.max(
    list.firstLineIndex - lineIndex,
    lineIndex - list.lastLineIndex,
    0,
  );
}

/** Returns whether `value` uses only the classes of characters that occur in `list`. */
export function fitsAlphabet(value: string, list: Reference): boolean {
  return (
    (list.hasSymbols || !SYMBOL.test(value)) &&
    (list.hasLowercase || value === value.toUpperCase()) &&
    (list.hasUppercase || value === value.toLowerCase())
  );
}

/** Returns the code-like `candidates` outside sentences, or those inside when there is no list. */
function findAnchors(candidates: Candidate[]): Candidate[] {
  const codes = candidates.filter(
    (candidate) => candidate.kind === 'code' && !hasMetadataLabel(candidate),
  );
  const anchors = codes.filter(
    (code) => code.position !== 'sentence' && !hasMetadataHeading(code),
  );
  const [firstAnchor] = anchors;
  if (!firstAnchor) {
    return codes.filter(
      ({ position, value }) =>
        position !== 'sentence' || value.length >= MIN_SENTENCE_CODE_LENGTH,
    );
  }
  // `Your key is …` outweighs one shorter code-like text elsewhere.
  const announcedCodes = codes.filter(
    ({ label, value }) =>
      value.length > firstAnchor.value.length && CODE_LABEL.test(label),
  );
  return anchors.length === 1 && announcedCodes.length > 0
    ? announcedCodes
    : anchors;
}

/** Returns the pattern with the most distinct values; a tie goes to the longer code. */
function findTopPattern(anchors: Candidate[]): [string, number] | null {
  const seenValues = new Set<string>();
  const counts = new Map<string, number>();
  let top: Candidate | null = null;
  let topCount = 0;
  for (const anchor of anchors) {
    if (seenValues.has(anchor.value)) {
      continue;
    }
    seenValues.add(anchor.value);
    const count = (counts.get(anchor.pattern) ?? 0) + 1;
    counts.set(anchor.pattern, count);
    if (
      count > topCount ||
      (count === topCount && anchor.value.length > (top?.value.length ?? 0))
    ) {
      top = anchor;
      topCount = count;
    }
  }
  return top && [top.pattern, topCount];
}

export function findReference(candidates: Candidate[]): Reference | null {
  const anchors = findAnchors(candidates);
  const topPattern = findTopPattern(anchors);
  if (!topPattern) {
    return null;
  }
  const [pattern, count] = topPattern;
  const members = anchors.filter((anchor) => anchor.pattern === pattern);
  const characters = members.map(({ value }) => value).join('');
  const countsByLine = new Map<number, number>();
  for (const { lineIndex } of members) {
    countsByLine.set(lineIndex, (countsByLine.get(lineIndex) ?? 0) + 1);
  }
  return {
    pattern,
    count,
    codeLength: members[0]?.value.length ?? 0,
    hasLowercase: characters !== characters.toUpperCase(),
    hasUppercase: characters !== characters.toLowerCase(),
    hasSymbols: SYMBOL.test(characters),
    isNumbered: members.some(({ listNumber }) => listNumber !== null),
    firstLineIndex: members[0]?.lineIndex ?? 0,
    lastLineIndex: members[members.length - 1]?.lineIndex ?? 0,
    countsByLine,
  };
}
