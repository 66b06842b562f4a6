import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { MOTION_MS } from '../theme/tokens';

/** A value that follows `target`. It jumps when the system asks for reduced motion. */
export function useAnimatedTarget(
  target: number,
  initialValue = target,
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: MOTION_MS }));
  }, [target, value]);
  return value;
}
