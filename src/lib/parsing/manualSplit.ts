import type { ParsedCode } from '../parseCodes';
import { parseListNumber } from './listNumbers';
import { getTokenEnd, isUsedMarker, type Token } from './tokenize';

export interface LocatedCode extends ParsedCode {
  lineIndex: number;
}

const WHITESPACE = /\s+/g;

function isContent({ kind }: Token): boolean {
  return (
    kind === 'text' ||
    kind === 'metadata' ||
    kind === 'punctuation' ||
    kind === 'colon'
  );
}

/** Splits `tokens` after each word, so that every part has one word and the markers that belong to it. */
function splitAtSpaces(tokens: Token[]): Token[][] {
  const parts: Token[][] = [];
  let part: Token[] = [];
  let contentEnd: number | null = null;
  let isStruck = false;
  for (const token of tokens) {
    const isOpeningMarker =
      token.kind === 'listNumber' ||
      token.kind === 'checkbox' ||
      (token.kind === 'strikethrough' && !isStruck);
    if (
      contentEnd !== null &&
      (isContent(token) ? token.start > contentEnd : isOpeningMarker)
    ) {
      parts.push(part);
      part = isStruck ? [{ ...token, kind: 'strikethrough' }] : [];
      contentEnd = null;
    }
    part.push(token);
    if (isContent(token)) {
      contentEnd = getTokenEnd(token);
    } else if (token.kind === 'strikethrough') {
      isStruck = !isStruck;
    }
  }
  parts.push(part);
  return parts;
}

/** Takes each line or each word as a code, without the list number, bullets and used markers at its ends. */
export function splitManually(
  lines: string[],
  tokenLines: Token[][],
  splitMode: 'line' | 'space',
): LocatedCode[] {
  const codes: LocatedCode[] = [];
  let listNumber: number | null = null;
  tokenLines.forEach((tokens, lineIndex) => {
    const line = lines[lineIndex] ?? '';
    for (const part of splitMode === 'line'
      ? [tokens]
      : splitAtSpaces(tokens)) {
      let start: number | null = null;
      let end = 0;
      let hasLeadingMarker = false;
      let hasTrailingMarker = false;
      for (const token of part) {
        if (isContent(token)) {
          start ??= token.start;
          hasTrailingMarker = false;
          end = getTokenEnd(token);
        } else if (token.kind === 'listNumber' && start === null) {
          listNumber = parseListNumber(token);
        } else if (
          token.kind === 'listNumber' ||
          (token.start === end && start !== null && token.text.startsWith('*'))
        ) {
          // A number after the text, and an asterisk that touches it, are part of it.
          end = getTokenEnd(token);
        } else if (isUsedMarker(token)) {
          hasLeadingMarker ||= start === null;
          hasTrailingMarker = true;
        }
      }
      if (start === null) {
        continue;
      }
      const isUsed = hasLeadingMarker || hasTrailingMarker;
      const text = line.slice(start, end).replace(WHITESPACE, ' ');
      for (const value of splitMode === 'line' ? [text] : text.split(' ')) {
        codes.push({ value, listNumber, isUsed, lineIndex });
        listNumber = null;
      }
    }
  });
  return codes;
}
