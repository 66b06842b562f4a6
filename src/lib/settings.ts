import { MAX_LOW_THRESHOLD } from './limits';

export interface Preferences {
  autoLockSeconds: number;
  clipboardClearSeconds: number;
  lowThreshold: number;
  notificationsEnabled: boolean;
}

/** `invalidated` lasts until the user renews or declines biometric unlock. */
export type BiometricState = 'disabled' | 'enabled' | 'invalidated';

/** The settings that hold no secret. */
export interface Settings extends Preferences {
  biometricState: BiometricState;
  /** When all services were last saved as a PDF, in epoch milliseconds. */
  lastExportedAt: number | null;
  isExportReminderDue: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  autoLockSeconds: 60,
  clipboardClearSeconds: 20,
  lowThreshold: 3,
  notificationsEnabled: true,
  biometricState: 'disabled',
  lastExportedAt: null,
  isExportReminderDue: false,
};

export const AUTO_LOCK_OPTIONS = [30, 60, 120, 300];
export const CLIPBOARD_CLEAR_OPTIONS = [10, 20, 30];
export const LOW_THRESHOLD_OPTIONS = Array.from(
  { length: MAX_LOW_THRESHOLD },
  (_, index) => index + 1,
);
