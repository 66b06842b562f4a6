export interface ScreenProtection {
  /** False on an iOS version where only the app switcher overlay applies. */
  areScreenshotsBlocked: boolean;
}

export interface ScreenGuard {
  /** Rejects unless screen protection is in force. Safe to call again. */
  ensureProtection(): Promise<ScreenProtection>;
}
