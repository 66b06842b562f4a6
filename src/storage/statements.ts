import type { SqlStatement, SqlValue } from '../platform/Database';

type Table = 'settings' | 'services' | 'codes';

/** Keys are column names, which come from record types and never from input. */
type Columns<Row> = { [Column in keyof Row]: SqlValue | boolean };

function getParams<Row>(row: Columns<Row>): SqlValue[] {
  return Object.values<SqlValue | boolean>(row).map((value) =>
    typeof value === 'boolean' ? Number(value) : value,
  );
}

export function buildInsert<Row>(
  table: Table,
  row: Columns<Row>,
): SqlStatement {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return {
    sql: `INSERT INTO ${table} (${columns.join()}) VALUES (${placeholders.join()})`,
    params: getParams(row),
  };
}

export function buildUpdate<Row>(
  table: Table,
  id: string | number,
  changes: Columns<Row>,
): SqlStatement {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return {
    sql: `UPDATE ${table} SET ${assignments.join()} WHERE id = ?`,
    params: [...getParams(changes), id],
  };
}
