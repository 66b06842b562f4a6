import type { Token } from './tokenizeLine';

const BARE_NUMBER = /^\d\d?$/;
const MAX_BARE_NUMBER = 99;
const DIGITS = /\d+/;
const MIN_GROUP_LENGTH = 3;
const MIN_SEQUENCE_FRACTION = 0.6;

export function parseListNumber(token: Token): number {
  return Number(DIGITS.exec(token.text)?.[0]);
}

function getLongestRunLength(numbers: Set<number>): number {
  let longestLength = 0;
  let length = 0;
  for (let number = 0; number <= MAX_BARE_NUMBER; number += 1) {
    length = numbers.has(number) ? length + 1 : 0;
    longestLength = Math.max(longestLength, length);
  }
  return longestLength;
}

/** Returns whether `tokens` are row numbers: most are consecutive, or they ascend from a single digit. */
function isSequence(tokens: Token[]): boolean {
  const numbers = tokens.map(parseListNumber);
  const numberSet = new Set(numbers);
  const runLength = getLongestRunLength(numberSet);
  const isConsecutive =
    runLength >= numberSet.size * MIN_SEQUENCE_FRACTION &&
    (runLength > 2 || (runLength === 2 && numberSet.has(1)));
  const isAscending =
    numbers.length > 1 &&
    tokens[0]?.text.length === 1 &&
    numbers.every((number, index) => number > (numbers[index - 1] ?? -1));
  return isConsecutive || isAscending;
}

/** Turns a list number `token` into text, in place, if it ends a code like `78.` in `12 34 56 78.` */
function restoreFinalGroup(
  token: Token,
  previous: Token | undefined,
  next: Token | undefined,
): void {
  const digits = token.text.slice(0, -1);
  if (
    previous?.kind === 'text' &&
    DIGITS.exec(token.text)?.[0] === digits &&
    (digits.length > 2 ||
      (previous.text.length === digits.length &&
        DIGITS.test(previous.text) &&
        !DIGITS.test(next?.text ?? '')))
  ) {
    token.kind = 'text';
    token.text = digits;
  }
}

/** Returns whether the short number between `previous` and `next` is one group of a code, as in `12 34 56`. */
function isInsideCode(
  previous: Token | undefined,
  next: Token | undefined,
): boolean {
  if (next?.kind === 'text') {
    return next.text.length < MIN_GROUP_LENGTH;
  }
  return previous?.kind === 'text' && DIGITS.test(previous.text);
}

/**
 * Decides, in place, which numbers of `tokenLines` are list numbers. A number without
 * punctuation is one only in a sequence: the `12` of `12 3456 7890` between rows 11 and 13.
 */
export function resolveListNumbers(tokenLines: Token[][]): void {
  const bareNumbers: Token[] = [];
  for (const tokens of tokenLines) {
    tokens.forEach((token, index) => {
      const previous = tokens[index - 1];
      const next = tokens[index + 1];
      if (token.kind === 'listNumber') {
        restoreFinalGroup(token, previous, next);
      } else if (
        BARE_NUMBER.test(token.text) &&
        !isInsideCode(previous, next)
      ) {
        bareNumbers.push(token);
      }
    });
  }
  const hasOtherText = tokenLines.some((tokens) =>
    tokens.some((token) => token.kind === 'text' && token.text.length > 2),
  );
  if (hasOtherText && isSequence(bareNumbers)) {
    for (const token of bareNumbers) {
      token.kind = 'listNumber';
    }
  }
}
