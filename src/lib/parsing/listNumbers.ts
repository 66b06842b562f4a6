import type { Token } from './tokenize';

const BARE_NUMBER = /^\d\d?$/;
const MAX_BARE_NUMBER = 99;
const DIGITS = /\d+/;
const MIN_GROUP_LENGTH = 3;
const MIN_SEQUENCE_SHARE = 0.6;
/** `-1234 5678` and `1-1234 5678`: a bullet or number that touches its code. */
const ATTACHED_BULLET = /^[-+*](?=[A-Za-z\d])/;
const ATTACHED_NUMBER = /^(\d{1,3})[- ](?=[A-Za-z\d]{2})/;
const MIN_ATTACHED_ROW_COUNT = 3;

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

/** Returns whether `tokens` count rows: most are consecutive, or they ascend from a single digit. */
function isSequence(tokens: Token[]): boolean {
  const numbers = tokens.map(parseListNumber);
  const numberSet = new Set(numbers);
  const runLength = getLongestRunLength(numberSet);
  const isConsecutive =
    runLength >= numberSet.size * MIN_SEQUENCE_SHARE &&
    (runLength > 2 || (runLength === 2 && numberSet.has(1)));
  const isAscending =
    numbers.length > 1 &&
    tokens[0]?.text.length === 1 &&
    numbers.every((number, index) => number > (numbers[index - 1] ?? -1));
  return isConsecutive || isAscending;
}

/** Separates bullets and numbers from their codes when enough of `lines` show that they are not part of them. */
export function detachListMarkers(lines: string[]): string[] {
  const bulletCount = lines.filter((line) => ATTACHED_BULLET.test(line)).length;
  if (
    bulletCount >= MIN_ATTACHED_ROW_COUNT ||
    (bulletCount > 1 && bulletCount === lines.filter(Boolean).length)
  ) {
    return lines.map((line) => line.replace(ATTACHED_BULLET, '- '));
  }
  const numbers = lines
    .filter((line) => ATTACHED_NUMBER.test(line))
    .map((line) => parseInt(line, 10));
  if (
    numbers.length >= MIN_ATTACHED_ROW_COUNT &&
    numbers.every((number, index) => number === index + 1)
  ) {
    return lines.map((line) => line.replace(ATTACHED_NUMBER, '$1. '));
  }
  return lines;
}

/** `78.` in `12 34 56 78.` ends a code and numbers nothing. */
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

/**
 * Turns numbers without punctuation into list numbers, in place: `1 0771 4460` starts with one,
 * and `12 3456 7890` does only among rows 11 and 13.
 */
export function resolveListNumbers(tokenLines: Token[][]): void {
  const bareNumbers: Token[] = [];
  for (const tokens of tokenLines) {
    tokens.forEach((token, index) => {
      if (token.kind === 'listNumber') {
        restoreFinalGroup(token, tokens[index - 1], tokens[index + 1]);
      } else if (token.text.length <= 2 && BARE_NUMBER.test(token.text)) {
        const next = tokens[index + 1];
        const isFollowedByText = next?.kind === 'text';
        const isInsideCode = isFollowedByText
          ? next.text.length < MIN_GROUP_LENGTH
          : tokens[index - 1]?.kind === 'text' &&
            DIGITS.test(tokens[index - 1]?.text ?? '');
        if (!isInsideCode) {
          bareNumbers.push(token);
        }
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
