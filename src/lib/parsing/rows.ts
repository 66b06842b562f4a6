import type { Candidate } from './candidates';
import { getCodePattern } from './codePattern';
import { parseListNumber } from './listNumbers';
import { isUsedMarker, type Token } from './tokenize';

/** A line whose text has no separator inside. */
export interface Row {
  texts: string[];
  listNumber: number | null;
  isUsed: boolean;
  lineIndex: number;
}

function isContent({ kind }: Token): boolean {
  return kind === 'text' || kind === 'metadata';
}

export function readRow(tokens: Token[], lineIndex: number): Row | null {
  const startIndex = tokens.findIndex(isContent);
  if (startIndex < 0) {
    return null;
  }
  const rest = tokens.slice(startIndex);
  const length = rest.findIndex((token) => !isContent(token));
  const markers = length < 0 ? [] : rest.splice(length);
  if (markers.some((token) => isContent(token) || token.kind === 'colon')) {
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

export function createRowCandidate(
  row: Row,
  texts: string[],
  isCode: boolean,
): Candidate {
  const value = texts.join(' ');
  return {
    value,
    kind: isCode ? 'code' : 'word',
    pattern: getCodePattern(value),
    listNumber: isCode ? row.listNumber : null,
    isUsed: row.isUsed,
    lineIndex: row.lineIndex,
    position: isCode ? 'row' : 'sentence',
    label: '',
    hasColon: false,
    heading: '',
  };
}

/** Puts `replacements` in place of the `candidates` of their lines. Both are in reading order. */
export function replaceLines(
  candidates: Candidate[],
  replacements: Candidate[],
): Candidate[] {
  const result: Candidate[] = [];
  const replacedLineIndexes = new Set(
    replacements.map(({ lineIndex }) => lineIndex),
  );
  const pending = [...replacements].reverse();
  for (const candidate of candidates) {
    let next = pending.at(-1);
    while (next && next.lineIndex <= candidate.lineIndex) {
      result.push(next);
      pending.pop();
      next = pending.at(-1);
    }
    if (!replacedLineIndexes.has(candidate.lineIndex)) {
      result.push(candidate);
    }
  }
  return result.concat(pending.reverse());
}
