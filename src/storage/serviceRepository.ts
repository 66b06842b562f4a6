import type { CodeCounts } from '../lib/service';
import type { Database, SqlStatement } from '../platform/Database';
import { RowNotFoundError } from './errors';
import { buildInsert, buildUpdate } from './statements';

/** `name`, `accountLabel` and `notes` are encrypted. */
export interface ServiceRecord {
  id: string;
  name: string;
  accountLabel: string | null;
  notes: string | null;
  lowThreshold: number | null;
  lowAlertSentAt: number | null;
  createdAt: number;
  updatedAt: number;
}

export type CountedService = ServiceRecord & CodeCounts;

const TOTAL_COUNT = 'SELECT COUNT(*) FROM codes WHERE serviceId = services.id';
const REMAINING_COUNT = `${TOTAL_COUNT} AND status = 'unused'`;
const SELECT_COUNTED_SERVICES = `
  SELECT *, (${TOTAL_COUNT}) AS totalCount, (${REMAINING_COUNT}) AS remainingCount
  FROM services`;

export function readServices(database: Database): Promise<CountedService[]> {
  return database.query({ sql: SELECT_COUNTED_SERVICES });
}

export async function readService(
  database: Database,
  id: string,
): Promise<CountedService> {
  const [service] = await database.query<CountedService>({
    sql: `${SELECT_COUNTED_SERVICES} WHERE id = ?`,
    params: [id],
  });
  if (!service) {
    throw new RowNotFoundError('services', id);
  }
  return service;
}

export async function countServices(database: Database): Promise<number> {
  const [row] = await database.query<{ serviceCount: number }>({
    sql: 'SELECT COUNT(*) AS serviceCount FROM services',
  });
  return row?.serviceCount ?? 0;
}

export function buildInsertService(service: ServiceRecord): SqlStatement {
  return buildInsert('services', service);
}

export function buildUpdateService(
  id: string,
  changes: Partial<ServiceRecord>,
): SqlStatement {
  return buildUpdate('services', id, changes);
}

/** The foreign key deletes the service's codes. */
export function buildDeleteService(id: string): SqlStatement {
  return { sql: 'DELETE FROM services WHERE id = ?', params: [id] };
}

/** Re-arms the alert of each service that is above its threshold under `vaultThreshold`. */
export function buildResetLowAlerts(vaultThreshold: number): SqlStatement {
  return {
    sql: `UPDATE services SET lowAlertSentAt = NULL
      WHERE lowAlertSentAt IS NOT NULL
        AND (${REMAINING_COUNT}) > COALESCE(lowThreshold, ?)`,
    params: [vaultThreshold],
  };
}
