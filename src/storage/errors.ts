export class RowNotFoundError extends Error {
  constructor(table: string, id: string | number) {
    super(`Table ${table} has no row with id ${id}`);
    this.name = 'RowNotFoundError';
  }
}

/** Recognises the message of SQLITE_FULL, which drivers pass on without its code. */
export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('disk is full');
}
