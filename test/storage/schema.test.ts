import { MIGRATIONS } from '../../src/storage/migrations';
import { migrateSchema } from '../../src/storage/schema';
import {
  readColumn,
  readRows,
  readTables,
  runSql,
  writeColumn,
} from '../support/vaultDatabase';
import {
  createFixedDatePlatform,
  createVaultFixture,
} from '../support/vaultFixture';

const LATER_MIGRATIONS = [
  ...MIGRATIONS,
  ['ALTER TABLE services ADD COLUMN rank INTEGER NOT NULL DEFAULT 1'],
  ['UPDATE services SET rank = rank + 1', 'CREATE TABLE tags (id TEXT)'],
];

describe('migrateSchema', () => {
  test('reports an empty database as absent', async () => {
    const { database } = await createFixedDatePlatform();
    await database.open();

    expect(await migrateSchema(database)).toBe('absent');
  });

  test('writes nothing to a current schema', async () => {
    const { database } = await createVaultFixture();
    const executeBatch = jest.spyOn(database, 'executeBatch');

    expect(await migrateSchema(database)).toBe('current');
    expect(executeBatch).not.toHaveBeenCalled();
  });

  test('runs each pending migration once, in order', async () => {
    const { database, serviceId } = await createVaultFixture();

    await migrateSchema(database, LATER_MIGRATIONS);
    await migrateSchema(database, LATER_MIGRATIONS);

    expect(await readColumn(database, 'services', serviceId, 'rank')).toBe(2);
  });

  test('reports a schema that a later release migrated as newer', async () => {
    const { database } = await createVaultFixture();
    await migrateSchema(database, LATER_MIGRATIONS);

    expect(await migrateSchema(database)).toBe('newer');
  });

  test.each([0, 1, 2, 3, 4])(
    'changes nothing when statement %i fails',
    async (statementIndex) => {
      const { database } = await createVaultFixture();
      const tables = await readTables(database);
      database.failWrite(statementIndex);

      await expect(migrateSchema(database, LATER_MIGRATIONS)).rejects.toThrow(
        'disk I/O',
      );

      expect(await readTables(database)).toEqual(tables);
    },
  );
});

describe('the schema', () => {
  test('rejects a code of an unknown service', async () => {
    const { database, codeIds } = await createVaultFixture();

    await expect(
      writeColumn(database, 'codes', codeIds[0], 'serviceId', 'unknown'),
    ).rejects.toThrow('FOREIGN KEY');
  });

  test('rejects an unknown code status', async () => {
    const { database, codeIds } = await createVaultFixture();

    await expect(
      writeColumn(database, 'codes', codeIds[0], 'status', 'expired'),
    ).rejects.toThrow('CHECK');
  });

  test("deletes a service's codes with it", async () => {
    const { database } = await createVaultFixture();

    await runSql(database, 'DELETE FROM services');

    expect(await readRows(database, 'codes')).toEqual([]);
  });
});
