import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { open } from 'react-native-nitro-sqlite';
import type { NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { Database, SqlStatement } from '../Database';
import { removeDirectory } from './removeDirectory';

const FILE_NAME = 'sparekey.sqlite';
const DIRECTORY_NAME = 'vault';

/** Mirrors how nitro-sqlite resolves `location`; see RNNitroSQLite_DatabaseLocation in Info.plist. */
function getDirectoryPath(): string {
  return Platform.OS === 'android'
    ? `${DocumentDirectoryPath}/${DIRECTORY_NAME}`
    : `${String(LibraryDirectoryPath)}/Application Support/${DIRECTORY_NAME}`;
}

export function createNativeDatabase(): Database {
  let connection: NitroSQLiteConnection | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  // Operations run one at a time, because close() throws while one is pending.
  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  function getConnection(): NitroSQLiteConnection {
    if (!connection) {
      throw new Error(`database ${FILE_NAME} is not open`);
    }
    return connection;
  }

  return {
    open: () =>
      enqueue(async () => {
        await mkdir(getDirectoryPath(), { NSURLIsExcludedFromBackupKey: true });
        connection ??= open({ name: FILE_NAME, location: DIRECTORY_NAME });
        await connection.executeAsync('PRAGMA foreign_keys = ON');
        await connection.executeAsync('PRAGMA secure_delete = ON');
      }),

    query: <Row>({ sql, params }: SqlStatement) =>
      enqueue(async () => {
        const { rows } = await getConnection().executeAsync(sql, params);
        return rows._array as Row[];
      }),

    executeBatch: (statements) =>
      enqueue(async () => {
        await getConnection().executeBatchAsync(
          statements.map(({ sql, params }) => ({
            query: sql,
            // nitro-sqlite takes an empty array for a list of zero executions.
            params: params?.length ? params : undefined,
          })),
        );
      }),

    deleteFile: () =>
      enqueue(async () => {
        connection?.close();
        connection = null;
        await removeDirectory(getDirectoryPath());
      }),
  };
}
