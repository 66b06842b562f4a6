import { LONG_TEST_PIN, TEST_PIN } from '../../../dev/credentials';
import type { FakeDatabase } from '../../../dev/fakes/FakeDatabase';
import { damageColumn, runSql } from '../../support/vaultDatabase';
import { createLockedVault, relaunchVault } from '../../support/vaultFixture';

test('a database without its keys stays a locked vault', async () => {
  const { platform, keyStore } = await createLockedVault();
  keyStore.deviceSecret = null;

  const vault = await relaunchVault(platform);

  expect(await vault.launchVault()).toBe('locked');
  expect((await vault.getLockStatus()).isKeyAvailable).toBe(false);
});

describe('keys without a database', () => {
  async function launchWithoutDatabase() {
    const fixture = await createLockedVault({ hasBiometrics: true });
    const leftoverSecret = fixture.keyStore.deviceSecret;
    fixture.database.setFileBytes(null);
    const vault = await relaunchVault(fixture.platform);
    return { ...fixture, vault, leftoverSecret };
  }

  test('lead to onboarding and stay until setup', async () => {
    const { vault, keyStore, leftoverSecret } = await launchWithoutDatabase();

    expect(await vault.launchVault()).toBe('noVault');
    expect(keyStore.deviceSecret).toBe(leftoverSecret);
  });

  test('are replaced by setup', async () => {
    const { vault, keyStore, biometrics, leftoverSecret } =
      await launchWithoutDatabase();

    await vault.setUpVault(LONG_TEST_PIN);

    expect(keyStore.deviceSecret).not.toEqual(leftoverSecret);
    expect(biometrics.key).toBeNull();
  });
});

describe.each<[string, string, (database: FakeDatabase) => unknown]>([
  [
    'a file that is not SQLite',
    'databaseUnreadable',
    (database) => database.setFileBytes(new Uint8Array(8192).fill(7)),
  ],
  [
    'a truncated file',
    'databaseUnreadable',
    (database) =>
      database.setFileBytes(database.getFileBytes()!.slice(0, 4096)),
  ],
  [
    'a missing settings row',
    'databaseUnreadable',
    (database) => runSql(database, 'DELETE FROM settings'),
  ],
  [
    'a missing settings table',
    'databaseUnreadable',
    (database) => runSql(database, 'DROP TABLE settings'),
  ],
  [
    'a newer schema',
    'databaseNewer',
    (database) => runSql(database, 'UPDATE settings SET schemaVersion = 999'),
  ],
])('%s', (_, expectedStatus, alterDatabase) => {
  async function launchAlteredDatabase() {
    const fixture = await createLockedVault();
    await alterDatabase(fixture.database);
    const vault = await relaunchVault(fixture.platform);
    return { ...fixture, vault };
  }

  test(`launches as ${expectedStatus}`, async () => {
    const { vault } = await launchAlteredDatabase();

    expect(await vault.launchVault()).toBe(expectedStatus);
  });

  test('is not overwritten by a launch or a setup', async () => {
    const { vault, database, keyStore } = await launchAlteredDatabase();
    const { deviceSecret } = keyStore;
    const deleteFile = jest.spyOn(database, 'deleteFile');
    const executeBatch = jest.spyOn(database, 'executeBatch');

    await vault.launchVault();
    await expect(vault.setUpVault(LONG_TEST_PIN)).rejects.toThrow();

    expect(deleteFile).not.toHaveBeenCalled();
    expect(executeBatch).not.toHaveBeenCalled();
    expect(keyStore.deviceSecret).toBe(deviceSecret);
  });

  test('is replaced by a new vault after a wipe', async () => {
    const { vault } = await launchAlteredDatabase();

    await vault.wipeVault();
    await vault.setUpVault(LONG_TEST_PIN);

    expect(await vault.loadServices()).toEqual([]);
  });
});

test('a database that fails to open once launches on retry', async () => {
  const { vault, database } = await createLockedVault();
  jest.spyOn(database, 'open').mockRejectedValueOnce(new Error('I/O error'));

  const statuses = [await vault.launchVault(), await vault.launchVault()];

  expect(statuses).toEqual(['databaseUnreadable', 'locked']);
});

test('a damaged PIN slot does not count the right PIN as wrong', async () => {
  const { vault, database } = await createLockedVault();
  await damageColumn(database, 'settings', 1, 'pinSlot');

  expect(await vault.unlockWithPin(TEST_PIN)).toEqual({
    status: 'keyUnavailable',
  });
  expect((await vault.getLockStatus()).attempts.remainingAttemptCount).toBe(5);
});
