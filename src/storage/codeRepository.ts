import type { CodeStatus } from '../lib/service';
import type { Database, SqlStatement } from '../platform/Database';
import { RowNotFoundError } from './errors';
import { buildInsert, buildUpdate } from './statements';

/** `value` is encrypted. */
export interface CodeRecord {
  id: string;
  serviceId: string;
  value: string;
  position: number;
  listNumber: number | null;
  status: CodeStatus;
  usedAt: number | null;
  createdAt: number;
}

export function readCodes(
  database: Database,
  serviceId: string,
): Promise<CodeRecord[]> {
  return database.query({
    sql: 'SELECT * FROM codes WHERE serviceId = ? ORDER BY position',
    params: [serviceId],
  });
}

export async function readCode(
  database: Database,
  id: string,
): Promise<CodeRecord> {
  const [code] = await database.query<CodeRecord>({
    sql: 'SELECT * FROM codes WHERE id = ?',
    params: [id],
  });
  if (!code) {
    throw new RowNotFoundError('codes', id);
  }
  return code;
}

export function buildInsertCode(code: CodeRecord): SqlStatement {
  return buildInsert('codes', code);
}

export function buildUpdateCode(
  id: string,
  changes: Pick<CodeRecord, 'status' | 'usedAt'>,
): SqlStatement {
  return buildUpdate('codes', id, changes);
}

export function buildDeleteCode(id: string): SqlStatement {
  return { sql: 'DELETE FROM codes WHERE id = ?', params: [id] };
}

export function buildDeleteCodesOfService(serviceId: string): SqlStatement {
  return { sql: 'DELETE FROM codes WHERE serviceId = ?', params: [serviceId] };
}
