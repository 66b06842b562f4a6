import { MAX_LOW_THRESHOLD } from '../lib/limits';
import { runBestEffort } from '../lib/runBestEffort';
import { LOW_THRESHOLD_OPTIONS } from '../lib/settings';
import type { Preferences, Settings } from '../lib/settings';
import { buildResetLowAlerts } from '../storage/serviceRepository';
import {
  buildUpdateSettings,
  readSettings,
  writeSettings,
} from '../storage/settingsRepository';
import type { SettingsRecord } from '../storage/settingsRepository';
import { runUnlocked } from './context';
import type { VaultContext } from './context';
import { InvalidInputError } from './errors';

/** Leaves out the key material, which must not reach the store. */
export function toSettings(record: SettingsRecord): Settings {
  return {
    autoLockSeconds: record.autoLockSeconds,
    clipboardClearSeconds: record.clipboardClearSeconds,
    lowThreshold: record.lowThreshold,
    notificationsEnabled: record.notificationsEnabled,
    biometricState: record.biometricState,
    lastExportedAt: record.lastExportedAt,
    isExportReminderDue: record.isExportReminderDue,
  };
}

export function updatePreferences(
  context: VaultContext,
  changes: Partial<Preferences>,
): Promise<void> {
  return runUnlocked(context, () => {
    const statements = [buildUpdateSettings(changes)];
    const { lowThreshold } = changes;
    if (lowThreshold !== undefined) {
      if (!LOW_THRESHOLD_OPTIONS.includes(lowThreshold)) {
        throw new InvalidInputError(
          `lowThreshold must be 1 to ${MAX_LOW_THRESHOLD}, received ${lowThreshold}`,
        );
      }
      statements.push(buildResetLowAlerts(lowThreshold));
    }
    return context.platform.database.executeBatch(statements);
  });
}

export function dismissExportReminder(context: VaultContext): Promise<void> {
  return runUnlocked(context, () =>
    writeSettings(context.platform.database, { isExportReminderDue: false }),
  );
}

/** Opens the system's permission dialog without waiting for the answer. Never rejects. */
export async function requestAlertPermission({
  platform: { database, notifier },
}: VaultContext): Promise<void> {
  const settings = await runBestEffort(() => readSettings(database));
  if (settings?.notificationsEnabled) {
    void runBestEffort(() => notifier.requestPermission());
  }
}
