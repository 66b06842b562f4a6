import type { Candidate } from './candidates';
import { METADATA_LABEL } from './vocabulary';

/** The most frequent pattern among the code-like candidates, and what is known about its list. */
export interface Reference {
  pattern: string;
  /** The number of distinct values with `pattern`. */
  count: number;
  hasLowercase: boolean;
  hasUppercase: boolean;
  isNumbered: boolean;
  /** No code stands outside a sentence. */
  isFromSentences: boolean;
  firstLineIndex: number;
  lastLineIndex: number;
  /** The number of codes with `pattern`, by line index. */
  countsByLine: Map<number, number>;
}

const MIN_SENTENCE_CODE_LENGTH = 6;

export function hasMetadataLabel({ label }: Candidate): boolean {
  return label !== '' && METADATA_LABEL.test(label);
}

export function hasMetadataHeading({ heading }: Candidate): boolean {
  return heading !== '' && METADATA_LABEL.test(heading);
}

/** Returns the most reliable class of code-like `candidates` that is not empty. */
function findAnchors(candidates: Candidate[]): Candidate[] {
  const codes = candidates.filter(
    (candidate) => candidate.kind === 'code' && !hasMetadataLabel(candidate),
  );
  const classes = [
    (code: Candidate) =>
      code.position !== 'sentence' && !hasMetadataHeading(code),
    (code: Candidate) =>
      code.position !== 'sentence' ||
      code.value.length >= MIN_SENTENCE_CODE_LENGTH,
  ];
  const isAnchor = classes.find((isMember) => codes.some(isMember));
  return isAnchor ? codes.filter(isAnchor) : [];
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
    hasLowercase: characters !== characters.toUpperCase(),
    hasUppercase: characters !== characters.toLowerCase(),
    isNumbered: members.some(({ listNumber }) => listNumber !== null),
    isFromSentences: members.every(({ position }) => position === 'sentence'),
    firstLineIndex: members[0]?.lineIndex ?? 0,
    lastLineIndex: members[members.length - 1]?.lineIndex ?? 0,
    countsByLine,
  };
}
