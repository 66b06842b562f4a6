import { createCandidate } from '../candidates/findCandidates';
import type { Candidate } from '../candidates/findCandidates';
import { parseListNumber } from '../tokens/listNumbers';
import { isUsedMarker } from '../tokens/tokenizeLine';
import type { Token } from '../tokens/tokenizeLine';

/** A line whose text has no separator inside. */
export interface Row {
  texts: string[];
  listNumber: number | null;
  isUsed: boolean;
  lineIndex: number;
}

function isRowText({ kind }: Token): boolean {
  return kind === 'text' || kind === 'metadata';
}

/** Returns null if `tokens` have no text, or a separator or colon divides it. */
export function readRow(tokens: Token[], lineIndex: number): Row | null {
  const startIndex = tokens.findIndex(isRowText);
  if (startIndex < 0) {
    return null;
  }
  const rest = tokens.slice(startIndex);
  const length = rest.findIndex((token) => !isRowText(token));
  const markers = length < 0 ? [] : rest.splice(length);
  if (markers.some((token) => isRowText(token) || token.kind === 'colon')) {
    return null;
  }
  const number = tokens[startIndex - 1];
  return {
    texts: rest.map(({ text }) => text),
    listNumber: number?.kind === 'listNumber' ? parseListNumber(number) : null,
    isUsed: tokens.some(isUsedMarker),
    lineIndex,
  };
}

export function createRowCode(row: Row, texts: string[]): Candidate {
  const { listNumber, isUsed, lineIndex } = row;
  const value = texts.join(' ');
  return createCandidate(
    { value, kind: 'code', listNumber, isUsed },
    lineIndex,
  );
}

/** Creates the candidate for the words that follow the code of `row`. */
export function createRowNote(row: Row, texts: string[]): Candidate {
  return {
    ...createRowCode(row, texts),
    kind: 'word',
    listNumber: null,
    position: 'sentence',
  };
}

/** Substitutes `replacements` for the `candidates` of their lines, in reading order. */
export function replaceLines(
  candidates: Candidate[],
  replacements: Candidate[],
): Candidate[] {
  const lineIndexes = new Set(replacements.map(({ lineIndex }) => lineIndex));
  return candidates
    .filter(({ lineIndex }) => !lineIndexes.has(lineIndex))
    .concat(replacements)
    .sort((first, second) => first.lineIndex - second.lineIndex);
}
