import {
  getLockoutDurationMs,
  getRemainingAttemptCount,
} from '../../lib/lockout';
import { runBestEffort } from '../../lib/runBestEffort';
import type { DevicePlatform } from '../../platform/DevicePlatform';
import { writeSettings } from '../../storage/settingsRepository';
import type { AttemptRecord } from '../../storage/settingsRepository';

export interface AttemptStatus {
  hasFailedAttempts: boolean;
  remainingAttemptCount: number;
  /** Monotonic time, or null without a lockout. */
  lockoutEndMs: number | null;
}

const NO_LOCKOUT = { lockoutStartMs: null, lockoutDurationMs: 0 };

export const NO_FAILED_ATTEMPTS: AttemptRecord = {
  failedAttemptCount: 0,
  ...NO_LOCKOUT,
};

function toAttemptStatus({
  failedAttemptCount,
  lockoutStartMs,
  lockoutDurationMs,
}: AttemptRecord): AttemptStatus {
  return {
    hasFailedAttempts: failedAttemptCount > 0,
    remainingAttemptCount: getRemainingAttemptCount(failedAttemptCount),
    lockoutEndMs:
      lockoutStartMs === null ? null : lockoutStartMs + lockoutDurationMs,
  };
}

function findLockoutChange(
  { lockoutStartMs, lockoutDurationMs }: AttemptRecord,
  nowMs: number,
): Partial<AttemptRecord> | null {
  if (lockoutStartMs === null) {
    return null;
  }
  const hasRebooted = nowMs < lockoutStartMs;
  if (hasRebooted) {
    return { lockoutStartMs: nowMs };
  }
  return nowMs >= lockoutStartMs + lockoutDurationMs ? NO_LOCKOUT : null;
}

/** Restarts the lockout after a reboot, and clears it once it has expired. */
export async function refreshAttemptStatus(
  { clock, database }: DevicePlatform,
  record: AttemptRecord,
): Promise<AttemptStatus> {
  const change = findLockoutChange(record, clock.getMonotonicMs());
  if (change) {
    await runBestEffort(() => writeSettings(database, change));
  }
  return toAttemptStatus({ ...record, ...change });
}

/** Counts an attempt as failed. It precedes the check, so killing the app gains nothing. */
export async function recordAttempt(
  { clock, database }: DevicePlatform,
  record: AttemptRecord,
): Promise<AttemptStatus> {
  const failedAttemptCount = record.failedAttemptCount + 1;
  const lockoutDurationMs = getLockoutDurationMs(failedAttemptCount);
  const nextRecord = {
    failedAttemptCount,
    lockoutStartMs: lockoutDurationMs > 0 ? clock.getMonotonicMs() : null,
    lockoutDurationMs,
  };
  await writeSettings(database, nextRecord);
  return toAttemptStatus(nextRecord);
}

/** A failed reset does not fail the unlock. */
export async function resetAttempts({
  database,
}: DevicePlatform): Promise<void> {
  await runBestEffort(() => writeSettings(database, NO_FAILED_ATTEMPTS));
}
