export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** One SQLite file. Rejections carry SQLite's error message. */
export interface Database {
  /**
   * Opens or creates the file with `foreign_keys` and `secure_delete` on.
   * Safe to call again, also after a failure.
   */
  open(): Promise<void>;
  query<Row>(statement: SqlStatement): Promise<Row[]>;
  /** Runs `statements` (at least one) in a single transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  /** Closes and deletes the file and its journal, even if it is corrupt or missing. */
  deleteFile(): Promise<void>;
}
