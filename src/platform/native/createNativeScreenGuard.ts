import { AppState } from 'react-native';
import type { ScreenGuard } from '../ScreenGuard';
import NativeScreenGuard from './specs/NativeScreenGuard';

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'background') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export function createNativeScreenGuard(): ScreenGuard {
  return {
    async ensureProtection() {
      // On Android, a React context created in the background has no activity
      // to check until it resumes.
      if (AppState.currentState === 'background') {
        await waitForForeground();
      }
      const areScreenshotsBlocked = await NativeScreenGuard.ensureProtection();
      return { areScreenshotsBlocked };
    },
  };
}
