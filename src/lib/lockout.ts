const ATTEMPTS_BEFORE_LOCKOUT = 5;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 30 * 60_000;

/** Returns 0 while `failedAttemptCount` is too low for a lockout. */
export function getLockoutDurationMs(failedAttemptCount: number): number {
  const doublingCount = failedAttemptCount - ATTEMPTS_BEFORE_LOCKOUT;
  if (doublingCount < 0) {
    return 0;
  }
  return Math.min(FIRST_LOCKOUT_MS * 2 ** doublingCount, MAX_LOCKOUT_MS);
}

/** The number of failures that start the next lockout. */
export function getRemainingAttemptCount(failedAttemptCount: number): number {
  return Math.max(ATTEMPTS_BEFORE_LOCKOUT - failedAttemptCount, 1);
}
