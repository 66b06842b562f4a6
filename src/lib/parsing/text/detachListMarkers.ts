/** `-1234 5678` and `1-1234 5678`: a bullet or number that touches its code. */
const ATTACHED_BULLET = /^[-+*](?=[A-Za-z\d])/;
const ATTACHED_NUMBER = /^(\d{1,3})[- ](?=[A-Za-z\d]{2})/;
const MIN_ATTACHED_ROW_COUNT = 3;

function hasAttachedBullets(lines: string[]): boolean {
  const bulletCount = lines.filter((line) => ATTACHED_BULLET.test(line)).length;
  return (
    bulletCount >= MIN_ATTACHED_ROW_COUNT ||
    (bulletCount > 1 && bulletCount === lines.filter(Boolean).length)
  );
}

function hasAttachedNumbers(lines: string[]): boolean {
  const numbers = lines
    .filter((line) => ATTACHED_NUMBER.test(line))
    .map((line) => parseInt(line, 10));
  return (
    numbers.length >= MIN_ATTACHED_ROW_COUNT &&
    numbers.every((number, index) => number === index + 1)
  );
}

/**
 * Trims `untrimmedLines`, and puts a space after a bullet or number that touches
 * its code. One such line proves nothing, since a code can start with either.
 */
export function detachListMarkers(untrimmedLines: string[]): string[] {
  const lines = untrimmedLines.map((line) => line.trim());
  if (hasAttachedBullets(lines)) {
    return lines.map((line) => line.replace(ATTACHED_BULLET, '- '));
  }
  if (hasAttachedNumbers(lines)) {
    return lines.map((line) => line.replace(ATTACHED_NUMBER, '$1. '));
  }
  return lines;
}
