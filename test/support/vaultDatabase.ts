import type { Database, SqlValue } from '../../src/platform/Database';

type Row = Record<string, SqlValue>;

export function runSql(database: Database, sql: string, ...params: SqlValue[]) {
  return database.executeBatch([{ sql, params }]);
}

export function readRows(database: Database, table: string) {
  return database.query<Row>({ sql: `SELECT * FROM ${table} ORDER BY rowid` });
}

export async function readTables(database: Database) {
  return {
    settings: await readRows(database, 'settings'),
    services: await readRows(database, 'services'),
    codes: await readRows(database, 'codes'),
  };
}

export async function readColumn(
  database: Database,
  table: string,
  id: string | number,
  column: string,
) {
  const rows = await readRows(database, table);
  return rows.find((row) => row.id === id)![column];
}

export function writeColumn(
  database: Database,
  table: string,
  id: string | number,
  column: string,
  value: SqlValue,
) {
  const sql = `UPDATE ${table} SET ${column} = ? WHERE id = ?`;
  return runSql(database, sql, value, id);
}

/** Flips one bit of the ciphertext in an encrypted column. */
export async function damageColumn(
  database: Database,
  table: string,
  id: string | number,
  column: string,
) {
  const envelope = await readColumn(database, table, id, column);
  const bytes = Buffer.from(String(envelope), 'base64');
  bytes[12] ^= 1;
  await writeColumn(database, table, id, column, bytes.toString('base64'));
}
