import type { Clock } from '../Clock';
import NativeMonotonicClock from './specs/NativeMonotonicClock';

export function createNativeClock(): Clock {
  return {
    getMonotonicMs: () => NativeMonotonicClock.getMonotonicMs(),
    getEpochMs: () => Date.now(),
  };
}
