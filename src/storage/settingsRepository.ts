import type { Settings } from '../lib/settings';
import type { Database, SqlStatement } from '../platform/Database';
import { RowNotFoundError } from './errors';
import { buildInsert, buildUpdate } from './statements';

const SETTINGS_ROW_ID = 1;

/** Base64 values. */
export interface PinRecord {
  pinSalt: string;
  pinHash: string;
  pinSlot: string;
}

export interface AttemptRecord {
  failedAttemptCount: number;
  /** Monotonic time, or null without a lockout. */
  lockoutStartMs: number | null;
  lockoutDurationMs: number;
}

export interface SettingsRecord extends Settings, PinRecord, AttemptRecord {
  deviceSecretHash: string;
  dataKeyHash: string;
}

type BooleanColumn = 'notificationsEnabled' | 'isExportReminderDue';
type SettingsRow = Omit<SettingsRecord, BooleanColumn> &
  Record<BooleanColumn, number>;

export async function readSettings(
  database: Database,
): Promise<SettingsRecord> {
  const [row] = await database.query<SettingsRow>({
    sql: 'SELECT * FROM settings',
  });
  if (!row) {
    throw new RowNotFoundError('settings', SETTINGS_ROW_ID);
  }
  return {
    ...row,
    notificationsEnabled: row.notificationsEnabled === 1,
    isExportReminderDue: row.isExportReminderDue === 1,
  };
}

export function buildInsertSettings(settings: SettingsRecord): SqlStatement {
  return buildInsert('settings', { id: SETTINGS_ROW_ID, ...settings });
}

export function buildUpdateSettings(
  changes: Partial<SettingsRecord>,
): SqlStatement {
  return buildUpdate('settings', SETTINGS_ROW_ID, changes);
}

export function writeSettings(
  database: Database,
  changes: Partial<SettingsRecord>,
): Promise<void> {
  return database.executeBatch([buildUpdateSettings(changes)]);
}
