import type { ScreenGuard } from '../ScreenGuard';
import NativeScreenGuard from './specs/NativeScreenGuard';

export function createNativeScreenGuard(): ScreenGuard {
  return {
    async ensureProtection() {
      const areScreenshotsBlocked = await NativeScreenGuard.ensureProtection();
      return { areScreenshotsBlocked };
    },
  };
}
