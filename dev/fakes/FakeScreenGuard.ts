import type {
  ScreenGuard,
  ScreenProtection,
} from '../../src/platform/ScreenGuard';

export class FakeScreenGuard implements ScreenGuard {
  areScreenshotsBlocked = true;
  shouldFailNextCall = false;

  async ensureProtection(): Promise<ScreenProtection> {
    if (this.shouldFailNextCall) {
      this.shouldFailNextCall = false;
      throw new Error('Screen protection is not in force');
    }
    return { areScreenshotsBlocked: this.areScreenshotsBlocked };
  }
}
