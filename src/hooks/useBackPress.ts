import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../contexts/AppContext';

/** Takes over Android's Back button while `onBackPress` is set. */
export function useBackPress(onBackPress: (() => void) | null): void {
  const { lifecycle } = usePlatform();
  const isEnabled = onBackPress !== null;
  const handleBackPress = useEffectEvent(() => onBackPress?.());

  useEffect(
    () =>
      isEnabled
        ? lifecycle.subscribeToBackPress(() => handleBackPress())
        : undefined,
    [isEnabled, lifecycle],
  );
}
