import {
  formatCountdown,
  formatDate,
  formatShortDate,
} from '../../src/lib/formatTime';

// The wording follows the machine's locale, so only the year is asserted.
const JANUARY_2027 = new Date(2027, 0, 9).getTime();
const DECEMBER_2027 = new Date(2027, 11, 31).getTime();
const JANUARY_2028 = new Date(2028, 0, 1).getTime();

test('a full date has the year', () => {
  expect(formatDate(JANUARY_2027)).toContain('2027');
});

test('a short date of the current year omits the year', () => {
  expect(formatShortDate(JANUARY_2027, DECEMBER_2027)).not.toContain('2027');
});

test('a short date of an earlier year has the year', () => {
  expect(formatShortDate(DECEMBER_2027, JANUARY_2028)).toContain('2027');
});

test.each([
  [5, '0:05'],
  [87, '1:27'],
  [1800, '30:00'],
])('a countdown of %i s reads %s', (totalSeconds, expected) => {
  expect(formatCountdown(totalSeconds)).toBe(expected);
});
