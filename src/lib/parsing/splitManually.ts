import type { LocatedCode } from '../parseCodes';
import { detachListMarkers } from './text/detachListMarkers';
import { parseListNumber } from './tokens/listNumbers';
import { getTokenEnd, isUsedMarker } from './tokens/tokenizeLine';
import type { Token } from './tokens/tokenizeLine';
import { tokenizeLines } from './tokens/tokenizeLines';

interface Part {
  /** Empty if the tokens are markers only. */
  text: string;
  listNumber: number | null;
  isUsed: boolean;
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

/** Returns the text of `line` that `tokens` cover, without the list number, bullets and used markers at its ends. */
function readPart(tokens: Token[], line: string): Part {
  let listNumber: number | null = null;
  let start: number | null = null;
  let end = 0;
  let hasLeadingMarker = false;
  let hasTrailingMarker = false;
  for (const token of tokens) {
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
  return {
    text: start === null ? '' : line.slice(start, end).replace(WHITESPACE, ' '),
    listNumber,
    isUsed: hasLeadingMarker || hasTrailingMarker,
  };
}

/** Takes each line or each word of `text` as a code. */
export function splitManually(
  text: string,
  splitMode: 'line' | 'space',
): LocatedCode[] {
  const isLineMode = splitMode === 'line';
  const lines = detachListMarkers(text.split('\n'));
  const codes: LocatedCode[] = [];
  // A number on a line of its own applies to the next code.
  let listNumber: number | null = null;
  tokenizeLines(lines).forEach((tokens, lineIndex) => {
    for (const partTokens of isLineMode ? [tokens] : splitAtSpaces(tokens)) {
      const part = readPart(partTokens, lines[lineIndex] ?? '');
      listNumber = part.listNumber ?? listNumber;
      if (part.text === '') {
        continue;
      }
      for (const value of isLineMode ? [part.text] : part.text.split(' ')) {
        codes.push({ value, listNumber, isUsed: part.isUsed, lineIndex });
        listNumber = null;
      }
    }
  });
  return codes;
}
