import type { Clock } from '../../src/platform/Clock';

const INITIAL_UPTIME_MS = 3_600_000;

/** Follows `Date.now()`, and so Jest's fake timers, plus adjustable offsets. */
export class FakeClock implements Clock {
  monotonicOffsetMs = INITIAL_UPTIME_MS - Date.now();
  epochOffsetMs = 0;

  getMonotonicMs(): number {
    return Date.now() + this.monotonicOffsetMs;
  }

  getEpochMs(): number {
    return Date.now() + this.epochOffsetMs;
  }

  /** Passes time without running timers, as in a suspended process. */
  advanceTime(durationMs: number): void {
    this.monotonicOffsetMs += durationMs;
    this.epochOffsetMs += durationMs;
  }

  /** Changes the wall clock only, as the user can in the system settings. */
  setDate(epochMs: number): void {
    this.epochOffsetMs = epochMs - Date.now();
  }

  rebootDevice(): void {
    this.monotonicOffsetMs = -Date.now();
  }
}
