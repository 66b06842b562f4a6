import { useEffect } from 'react';
import { usePlatform } from '../contexts/AppContext';
import { lockIfIdle, updateForeground } from '../store/sessionThunks';
import { useAppDispatch, useAppSelector } from './useStore';

const IDLE_CHECK_INTERVAL_MS = 500;

/** Tracks the foreground state, and locks the app once it has been idle for too long. */
export function useAutoLock(): void {
  const { lifecycle } = usePlatform();
  const dispatch = useAppDispatch();
  const isUnlocked = useAppSelector(
    ({ session }) => session.phase === 'unlocked',
  );

  useEffect(() => {
    dispatch(updateForeground(lifecycle.getState() === 'active'));
    return lifecycle.subscribeToState((state) =>
      dispatch(updateForeground(state === 'active')),
    );
  }, [dispatch, lifecycle]);

  useEffect(() => {
    if (!isUnlocked) {
      return undefined;
    }
    const interval = setInterval(
      () => dispatch(lockIfIdle()),
      IDLE_CHECK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [dispatch, isUnlocked]);
}
