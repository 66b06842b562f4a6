import { useCallback, useSyncExternalStore } from 'react';
import { usePlatform } from '../contexts/AppContext';

const TICK_MS = 250;

/** The whole seconds until monotonic time `endMs`; 0 once it has passed or if it is null. */
export function useCountdown(endMs: number | null): number {
  const { clock, lifecycle } = usePlatform();

  const subscribe = useCallback(
    (onTick: () => void) => {
      if (endMs === null) {
        return () => undefined;
      }
      const interval = setInterval(onTick, TICK_MS);
      const unsubscribe = lifecycle.subscribeToState(onTick);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [endMs, lifecycle],
  );

  return useSyncExternalStore(subscribe, () =>
    endMs === null
      ? 0
      : Math.max(Math.ceil((endMs - clock.getMonotonicMs()) / 1000), 0),
  );
}
