import { exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { open } from 'react-native-nitro-sqlite';
import { createNativeDatabase } from '../../../src/platform/native/createNativeDatabase';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  LibraryDirectoryPath: '/Library',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));

const connection = {
  executeAsync: jest.fn(),
  executeBatchAsync: jest.fn(),
  close: jest.fn(),
};

async function openDatabase() {
  const database = createNativeDatabase();
  await database.open();
  return database;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  (open as jest.Mock).mockReturnValue(connection);
  jest.mocked(exists).mockResolvedValue(true);
});

describe('open', () => {
  test.each([
    ['ios', '/Library/Application Support/vault'],
    ['android', '/files/vault'],
  ] as const)(
    'uses a directory excluded from backup on %s',
    async (platform, expectedPath) => {
      jest.replaceProperty(Platform, 'OS', platform);

      await openDatabase();

      expect(mkdir).toHaveBeenCalledWith(expectedPath, {
        NSURLIsExcludedFromBackupKey: true,
      });
      expect(open).toHaveBeenCalledWith({
        name: 'sparekey.sqlite',
        location: 'vault',
      });
    },
  );

  test('turns foreign_keys and secure_delete on', async () => {
    await openDatabase();

    expect(connection.executeAsync.mock.calls).toEqual([
      ['PRAGMA foreign_keys = ON'],
      ['PRAGMA secure_delete = ON'],
    ]);
  });

  test('shares one connection between concurrent calls', async () => {
    const database = createNativeDatabase();

    await Promise.all([database.open(), database.open()]);

    expect(open).toHaveBeenCalledTimes(1);
  });

  test('succeeds after a failed attempt', async () => {
    const database = createNativeDatabase();
    jest.mocked(open).mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });

    await expect(database.open()).rejects.toThrow('unable to open');
    await expect(database.open()).resolves.toBeUndefined();
  });
});

describe('query', () => {
  test('binds the parameters and resolves the rows', async () => {
    const database = await openDatabase();
    connection.executeAsync.mockResolvedValue({
      rows: { _array: [{ id: 'a' }] },
    });

    const rows = await database.query({ sql: 'SELECT ? AS id', params: ['a'] });

    expect(connection.executeAsync).toHaveBeenLastCalledWith('SELECT ? AS id', [
      'a',
    ]);
    expect(rows).toEqual([{ id: 'a' }]);
  });

  test('rejects before open', async () => {
    await expect(
      createNativeDatabase().query({ sql: 'SELECT 1' }),
    ).rejects.toThrow('database sparekey.sqlite is not open');
  });
});

describe('executeBatch', () => {
  test('runs the statements as one batch', async () => {
    const database = await openDatabase();

    await database.executeBatch([
      { sql: 'DELETE FROM a WHERE id = ?', params: [1] },
      { sql: 'DELETE FROM b' },
    ]);

    expect(connection.executeBatchAsync).toHaveBeenCalledWith([
      { query: 'DELETE FROM a WHERE id = ?', params: [1] },
      { query: 'DELETE FROM b' },
    ]);
  });

  test('omits an empty parameter list, which would skip the statement', async () => {
    const database = await openDatabase();

    await database.executeBatch([{ sql: 'DELETE FROM b', params: [] }]);

    expect(connection.executeBatchAsync).toHaveBeenCalledWith([
      { query: 'DELETE FROM b' },
    ]);
  });

  test("rejects with SQLite's message", async () => {
    const database = await openDatabase();
    connection.executeBatchAsync.mockRejectedValue(
      new Error('database or disk is full'),
    );

    await expect(
      database.executeBatch([{ sql: 'DELETE FROM b' }]),
    ).rejects.toThrow('database or disk is full');
  });
});

describe('deleteFile', () => {
  test('waits for queued work before it closes the connection', async () => {
    const database = await openDatabase();
    const events: string[] = [];
    connection.executeBatchAsync.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      events.push('batch');
    });
    connection.close.mockImplementation(() => events.push('close'));

    await Promise.all([
      database.executeBatch([{ sql: 'DELETE FROM b' }]),
      database.deleteFile(),
    ]);

    expect(events).toEqual(['batch', 'close']);
  });

  test('removes the directory of a corrupt file', async () => {
    const database = createNativeDatabase();
    connection.executeAsync.mockRejectedValue(
      new Error('file is not a database'),
    );
    await expect(database.open()).rejects.toThrow('file is not a database');

    await database.deleteFile();

    expect(connection.close).toHaveBeenCalledTimes(1);
    expect(unlink).toHaveBeenCalledWith('/Library/Application Support/vault');
  });

  test('removes nothing if the directory is missing', async () => {
    jest.mocked(exists).mockResolvedValue(false);

    await createNativeDatabase().deleteFile();

    expect(unlink).not.toHaveBeenCalled();
  });

  test('makes the next open create a connection', async () => {
    const database = await openDatabase();
    await database.deleteFile();

    await database.open();

    expect(open).toHaveBeenCalledTimes(2);
  });
});
