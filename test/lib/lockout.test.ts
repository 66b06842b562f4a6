import {
  getLockoutDurationMs,
  getRemainingAttemptCount,
} from '../../src/lib/lockout';

test.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [10, 960_000],
  [11, 1_800_000],
  [5000, 1_800_000],
])('%i failures lock out for %i ms', (failedAttemptCount, expected) => {
  expect(getLockoutDurationMs(failedAttemptCount)).toBe(expected);
});

test.each([
  [0, 5],
  [4, 1],
  [9, 1],
])('%i failures leave %i attempts', (failedAttemptCount, expected) => {
  expect(getRemainingAttemptCount(failedAttemptCount)).toBe(expected);
});
