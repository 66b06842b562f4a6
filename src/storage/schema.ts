import type { Database, SqlStatement } from '../platform/Database';
import { MIGRATIONS } from './migrations';
import { buildInsertSettings } from './settingsRepository';
import type { SettingsRecord } from './settingsRepository';

export type SchemaStatus = 'absent' | 'current' | 'newer';

function buildVersionUpdate(schemaVersion: number): SqlStatement {
  return {
    sql: 'UPDATE settings SET schemaVersion = ?',
    params: [schemaVersion],
  };
}

function buildMigrations(migrations: string[][]): SqlStatement[] {
  return migrations.flat().map((sql) => ({ sql }));
}

export async function hasSchema(database: Database): Promise<boolean> {
  const tables = await database.query({
    sql: "SELECT name FROM sqlite_master WHERE type = 'table'",
  });
  return tables.length > 0;
}

/** The tables and the settings row commit together, so tables imply a vault. */
export function createSchema(
  database: Database,
  settings: SettingsRecord,
): Promise<void> {
  return database.executeBatch([
    ...buildMigrations(MIGRATIONS),
    buildInsertSettings(settings),
    buildVersionUpdate(MIGRATIONS.length),
  ]);
}

/** Upgrades an older schema in one transaction. Throws if the database is corrupt. */
export async function migrateSchema(
  database: Database,
  migrations = MIGRATIONS,
): Promise<SchemaStatus> {
  if (!(await hasSchema(database))) {
    return 'absent';
  }
  const [row] = await database.query<{ schemaVersion: number }>({
    sql: 'SELECT schemaVersion FROM settings',
  });
  if (!row) {
    throw new Error('The settings table has no row');
  }
  if (row.schemaVersion > migrations.length) {
    return 'newer';
  }
  if (row.schemaVersion < migrations.length) {
    await database.executeBatch([
      ...buildMigrations(migrations.slice(row.schemaVersion)),
      buildVersionUpdate(migrations.length),
    ]);
  }
  return 'current';
}
