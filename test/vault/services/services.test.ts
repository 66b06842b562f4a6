import { RowNotFoundError } from '../../../src/storage/errors';
import { InvalidInputError, VaultStateError } from '../../../src/vault/errors';
import { readVaultContents } from '../../support/vaultBackup';
import { readRows, runSql } from '../../support/vaultDatabase';
import {
  addTestService,
  createCode,
  createCodes,
  createDetails,
  createEmptyVault,
  createVaultFixture,
  readCodeValues,
  relaunchAndUnlock,
} from '../../support/vaultFixture';

test('a saved service returns after a relaunch with its details and counts', async () => {
  const { vault, platform } = await createEmptyVault();
  const { serviceId } = await addTestService(
    vault,
    [createCode('1111', { isUsed: true }), createCode('2222')],
    { accountLabel: 'Admin', notes: 'Work', lowThreshold: 0 },
  );

  const relaunchedVault = await relaunchAndUnlock(platform);

  expect(await relaunchedVault.loadServices()).toEqual([
    {
      id: serviceId,
      name: 'Example Mail',
      accountLabel: 'Admin',
      notes: 'Work',
      hasUnreadableDetails: false,
      searchText: 'example mail\nadmin\nwork',
      lowThreshold: 0,
      remainingCount: 1,
      totalCount: 2,
    },
  ]);
});

test('an edit changes the details and keeps the codes', async () => {
  const { vault, serviceId } = await createVaultFixture({
    unusedCount: 1,
    notes: 'Old note',
  });

  await vault.updateService(serviceId, createDetails({ name: 'Git Host' }));

  expect(await readVaultContents(vault)).toEqual([
    {
      name: 'Git Host',
      accountLabel: null,
      notes: null,
      lowThreshold: null,
      codes: [[1, 'code-0001', 'unused', null]],
    },
  ]);
});

test('deleting a service deletes its codes and no others', async () => {
  const { vault, database, serviceId } = await createVaultFixture();
  const other = await addTestService(vault, createCodes(1, 'other'));

  await vault.deleteService(serviceId);

  expect(await readRows(database, 'codes')).toHaveLength(1);
  expect(await readCodeValues(vault, other.serviceId)).toEqual(['other-0001']);
});

test('an edit of a deleted service is rejected', async () => {
  const { vault, serviceId } = await createVaultFixture();
  await vault.deleteService(serviceId);

  await expect(vault.updateService(serviceId, createDetails())).rejects.toThrow(
    RowNotFoundError,
  );
});

test.each([
  ['an empty name', { name: '' }],
  ['a name of 61 characters', { name: 'a'.repeat(61) }],
  ['an account label of 81 characters', { accountLabel: 'a'.repeat(81) }],
  ['notes of 501 characters', { notes: 'a'.repeat(501) }],
  ['a threshold of -1', { lowThreshold: -1 }],
  ['a threshold of 2.5', { lowThreshold: 2.5 }],
  ['a threshold of 11', { lowThreshold: 11 }],
])('rejects %s, which an export could not restore', async (_, overrides) => {
  const { vault } = await createEmptyVault();

  await expect(
    vault.addService(createDetails(overrides), createCodes(1)),
  ).rejects.toThrow(InvalidInputError);
});

test.each([
  ['no code', []],
  ['51 codes', createCodes(51)],
  ['a duplicate', [createCode('1234 5678'), createCode('1234-5678')]],
  ['a code of 3 characters', [createCode('123')]],
])('saves no service with %s', async (_, codes) => {
  const { vault } = await createEmptyVault();

  await expect(vault.addService(createDetails(), codes)).rejects.toThrow(
    InvalidInputError,
  );

  expect(await vault.loadServices()).toEqual([]);
});

test('holds at most 1,000 services', async () => {
  const { vault, database } = await createEmptyVault();
  await runSql(
    database,
    `WITH RECURSIVE ids (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids LIMIT 999)
     INSERT INTO services (id, name, createdAt, updatedAt) SELECT id, '', 0, 0 FROM ids`,
  );
  await vault.addService(createDetails(), createCodes(1));

  await expect(
    vault.addService(createDetails(), createCodes(1)),
  ).rejects.toThrow(VaultStateError);
});

test('stores SQL metacharacters in user text exactly', async () => {
  const { vault } = await createEmptyVault();
  const text = `'); DROP TABLE codes; -- "?" %_\\ $1 \u0000`;

  await addTestService(vault, [createCode(text)], {
    name: text,
    accountLabel: text,
    notes: text,
  });

  expect(await readVaultContents(vault)).toEqual([
    {
      name: text,
      accountLabel: text,
      notes: text,
      lowThreshold: null,
      codes: [[1, text, 'unused', null]],
    },
  ]);
});

test('treats SQL metacharacters in an id as data', async () => {
  const { vault } = await createVaultFixture();

  await vault.deleteService("' OR '1' = '1");

  expect(await vault.loadServices()).toHaveLength(1);
});
