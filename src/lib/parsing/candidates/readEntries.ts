import { hasDigit } from '../classifyText';
import type { TextKind } from '../classifyText';
import { parseListNumber } from '../tokens/listNumbers';
import type { Token } from '../tokens/tokenizeLine';
import { splitCell } from './splitCell';

/** A code or word of a line, with the markers that apply to it. */
export interface Entry {
  value: string;
  kind: TextKind;
  listNumber: number | null;
  isUsed: boolean;
  /** Its cell, the text between two separators, holds only this entry or only codes. */
  isWholeCell: boolean;
  /** A colon follows, or a dash and a code. */
  isLabel: boolean;
}

const NUMBERED_LABEL = /(?:code|key)s?[_-]?\d{0,2}$/i;
const SPACED_DASH_GROUP = /^[A-Za-z\d]{3,5}$/;

/** Returns whether `tokens[index]` is the dash of `4821 - 9034`, unlike that of `4821 9034 - 7712 6501`. */
function isInnerDash(tokens: Token[], index: number): boolean {
  const left = tokens[index - 1];
  const right = tokens[index + 1];
  return (
    left?.kind === 'text' &&
    right?.kind === 'text' &&
    left.text.length === right.text.length &&
    SPACED_DASH_GROUP.test(left.text) &&
    SPACED_DASH_GROUP.test(right.text) &&
    tokens[index - 2]?.kind !== 'text' &&
    tokens[index + 2]?.kind !== 'text'
  );
}

/** Returns whether `tokens[index]` is the dash of `google - 4821 9034`. */
function isLabelDash(tokens: Token[], index: number): boolean {
  const left = tokens[index - 1]?.text ?? '';
  const right = tokens[index + 1]?.text ?? '';
  return (
    index === 1 &&
    tokens[index]?.text === '-' &&
    !hasDigit(left) &&
    hasDigit(right) &&
    left.length !== right.length
  );
}

/** Splits the `tokens` of one line into cells, and attaches list numbers and used markers to their entries. */
export function readEntries(tokens: Token[]): Entry[] {
  const entries: Entry[] = [];
  let texts: string[] = [];
  let listNumber: number | null = null;
  let isNextUsed = false;
  let isStruck = false;
  // Set once a used marker precedes its code, as in `USED 4821 9034`.
  let hasLeadingMarkers = false;
  let lastCode: Entry | undefined;

  const flushCell = (isLabel: boolean): void => {
    const segments = splitCell(texts);
    const isWholeCell =
      segments.length === 1 || segments.every(({ kind }) => kind === 'code');
    for (const segment of segments) {
      const { value } = segment;
      const kind =
        isLabel && NUMBERED_LABEL.test(value) ? 'caption' : segment.kind;
      const isUsed = isNextUsed || isStruck;
      const entry = { value, kind, listNumber, isUsed, isWholeCell, isLabel };
      entries.push(entry);
      if (kind === 'code' || (kind === 'word' && isWholeCell && !isLabel)) {
        // A word after a code is a note, unless its length suggests another code.
        const isNote =
          kind === 'word' &&
          lastCode !== undefined &&
          lastCode.value.length !== value.length;
        lastCode = isNote ? lastCode : entry;
        listNumber = null;
        isNextUsed = false;
      }
    }
    texts = [];
  };

  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    if (!token) {
      break;
    }
    if (token.kind === 'text') {
      texts.push(token.text);
      continue;
    }
    if (token.text === '-' && isInnerDash(tokens, index)) {
      index += 1;
      texts.push(`${texts.pop() ?? ''} - ${tokens[index]?.text ?? ''}`);
      continue;
    }
    const followsText = texts.length > 0;
    if (followsText) {
      flushCell(token.kind === 'colon' || isLabelDash(tokens, index));
    }
    if (token.kind === 'listNumber') {
      // In `1. USED  6. 4821 9034` the marker belongs to row 1.
      isNextUsed = isNextUsed && listNumber === null;
      listNumber = parseListNumber(token);
      lastCode = undefined;
    } else if (token.kind === 'colon') {
      // In `"code": …` a quote stands between the label and its colon.
      const label = entries[entries.length - 1];
      if (label && tokens[index - 2]?.kind === 'text') {
        label.isLabel = true;
      }
    } else if (token.kind === 'strikethrough') {
      isStruck = !isStruck;
    } else if (token.kind === 'checkbox') {
      isNextUsed = true;
    } else if (token.kind === 'usedMarker') {
      // In `not used` and `can be used` the word is part of a sentence.
      if (followsText && entries[entries.length - 1] !== lastCode) {
        continue;
      }
      if (lastCode && !hasLeadingMarkers) {
        lastCode.isUsed = true;
      } else {
        isNextUsed = true;
        hasLeadingMarkers ||= listNumber === null;
      }
    }
  }
  if (texts.length > 0) {
    flushCell(false);
  }
  if (isNextUsed && lastCode) {
    lastCode.isUsed = true;
  }
  return entries;
}
