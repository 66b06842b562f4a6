export interface Clock {
  /** Milliseconds since boot, sleep included. The user cannot change it. */
  getMonotonicMs(): number;
  /** Wall-clock time, for the dates that the user sees. */
  getEpochMs(): number;
}
