import { useRef, useState } from 'react';
import { VaultLockedError } from '../vault/errors';

export interface Action<Parameters extends unknown[] = []> {
  run: (...parameters: Parameters) => void;
  isRunning: boolean;
  /** Whether the last run rejected. A lock is not a failure. */
  hasFailed: boolean;
}

/** Runs `task` at most once at a time, so that a double tap acts once. */
export function useAction<Parameters extends unknown[]>(
  task: (...parameters: Parameters) => Promise<unknown>,
  onFailure?: () => void,
): Action<Parameters> {
  // Two taps can arrive before the state renders.
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  async function runTask(parameters: Parameters): Promise<void> {
    isRunningRef.current = true;
    setStatus('running');
    try {
      await task(...parameters);
      setStatus('idle');
    } catch (error) {
      if (error instanceof VaultLockedError) {
        setStatus('idle');
      } else {
        setStatus('failed');
        onFailure?.();
      }
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    run: (...parameters) => {
      if (!isRunningRef.current) {
        void runTask(parameters);
      }
    },
    isRunning: status === 'running',
    hasFailed: status === 'failed',
  };
}
