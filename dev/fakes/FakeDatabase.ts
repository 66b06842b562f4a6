import type { Database as SqlJsDatabase, SqlJsStatic, Statement } from 'sql.js';
import type { Database, SqlStatement } from '../../src/platform/Database';

export const IO_ERROR = 'disk I/O error';
export const DISK_FULL_ERROR = 'database or disk is full';

/** Real SQLite (sql.js) in memory, with injectable failures. */
export class FakeDatabase implements Database {
  /** Called after each change to the file. */
  onChange: (() => void) | null = null;
  private connection: SqlJsDatabase | null = null;
  private fileBytes: Uint8Array | null = null;
  /** Compiling SQL through sql.js's JavaScript glue would dominate the benchmark. */
  private readonly statements = new Map<string, Statement>();
  private isFileOutdated = false;
  private failure: { remainingStatementCount: number; message: string } | null =
    null;

  constructor(private readonly sqlJs: SqlJsStatic) {}

  async open(): Promise<void> {
    this.connection ??= new this.sqlJs.Database(this.fileBytes);
    this.applyPragmas();
  }

  async query<Row>({ sql, params }: SqlStatement): Promise<Row[]> {
    const statement = this.prepareStatement(sql);
    try {
      statement.bind(params);
      const columns = statement.getColumnNames();
      const rows: Row[] = [];
      while (statement.step()) {
        const values = statement.get();
        const row: Record<string, unknown> = {};
        columns.forEach((column, index) => {
          row[column] = values[index];
        });
        rows.push(row as Row);
      }
      return rows;
    } finally {
      statement.reset();
    }
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    const connection = this.getConnection();
    connection.run('BEGIN');
    try {
      for (const { sql, params } of [...statements, { sql: 'COMMIT' }]) {
        this.throwIfFailureIsDue();
        this.prepareStatement(sql).run(params);
      }
    } catch (error) {
      connection.run('ROLLBACK');
      throw error;
    }
    this.isFileOutdated = true;
    this.onChange?.();
  }

  async deleteFile(): Promise<void> {
    this.throwIfFailureIsDue();
    this.setFileBytes(null);
  }

  /** Fails the write statement that follows `skippedCount` successful ones. COMMIT counts as one. */
  failWrite(skippedCount = 0, message = IO_ERROR): void {
    this.failure = { remainingStatementCount: skippedCount, message };
  }

  /** Disarms `failWrite`. Returns whether its failure was still pending. */
  cancelFailure(): boolean {
    const wasPending = this.failure !== null;
    this.failure = null;
    return wasPending;
  }

  /** The raw file, or null if there is none. */
  getFileBytes(): Uint8Array | null {
    if (this.connection && this.isFileOutdated) {
      // export() reopens the connection, which frees its statements and resets its pragmas.
      this.statements.clear();
      this.fileBytes = this.connection.export();
      this.isFileOutdated = false;
      this.applyPragmas();
    }
    return this.fileBytes;
  }

  /** Replaces the file and closes the connection. */
  setFileBytes(bytes: Uint8Array | null): void {
    this.statements.clear();
    this.connection?.close();
    this.connection = null;
    this.isFileOutdated = false;
    this.fileBytes = bytes && Uint8Array.from(bytes);
    this.onChange?.();
  }

  private prepareStatement(sql: string): Statement {
    const statement =
      this.statements.get(sql) ?? this.getConnection().prepare(sql);
    this.statements.set(sql, statement);
    return statement;
  }

  private applyPragmas(): void {
    this.getConnection().run(
      'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
    );
  }

  private getConnection(): SqlJsDatabase {
    if (!this.connection) {
      throw new Error('The database is not open');
    }
    return this.connection;
  }

  private throwIfFailureIsDue(): void {
    if (!this.failure) {
      return;
    }
    const { remainingStatementCount, message } = this.failure;
    if (remainingStatementCount === 0) {
      this.failure = null;
      throw new Error(message);
    }
    this.failure.remainingStatementCount -= 1;
  }
}
