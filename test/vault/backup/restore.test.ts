import { readFileSync } from 'node:fs';
import { PDFDocument } from 'pdf-lib';
import { TEST_PDF_PASSWORD } from '../../../dev/credentials';
import { summarizeExport } from '../../../src/lib/summarizeExport';
import { VaultLockedError, VaultStateError } from '../../../src/vault/errors';
import {
  createPdfWithAttachment,
  createVaultExport,
} from '../../pdf/exportFixtures';
import { pauseNextCall } from '../../support/pauseNextCall';
import {
  exportVault,
  pickFile,
  readVaultContents,
  restoreIntoNewVault,
} from '../../support/vaultBackup';
import { damageColumn, readTables } from '../../support/vaultDatabase';
import {
  createEmptyVault,
  createVaultFixture,
  readVaultSettings,
} from '../../support/vaultFixture';

const EXPORT_V1 = readFileSync('test/fixtures/export-v1.pdf');

test('restores a version 1 export', async () => {
  const { vault } = await restoreIntoNewVault(EXPORT_V1);

  expect(await readVaultContents(vault)).toEqual([
    {
      name: 'Example Mail',
      accountLabel: 'me@example.com',
      notes: 'Personal\nRecovery phone ends in 42',
      lowThreshold: null,
      codes: [
        [1, '4821 9034', 'used', 1798804800000],
        [2, '7712 6501', 'unused', null],
        [3, '1938 2746', 'unused', null],
        [4, '5560 3187', 'unused', null],
      ],
    },
    {
      name: 'Git Host',
      accountLabel: null,
      notes: null,
      lowThreshold: 1,
      codes: [
        [1, 'a1b2c-3d4e5', 'used', null],
        [2, 'f6a7b-8c9d0', 'unused', null],
        [4, '0e1f2-a3b4c', 'unused', null],
      ],
    },
  ]);
});

test("takes the export's date as the last export", async () => {
  const { vault } = await restoreIntoNewVault(EXPORT_V1);

  expect(await readVaultSettings(vault)).toMatchObject({
    lastExportedAt: 1799496000000,
    isExportReminderDue: false,
  });
});

test('requests the notification permission and sends no alert', async () => {
  const { notifier } = await restoreIntoNewVault(EXPORT_V1);

  expect(notifier.requestCount).toBe(1);
  expect(notifier.messages).toEqual([]);
});

test('rejects a vault that is not empty', async () => {
  const { vault, database } = await createVaultFixture();
  const tables = await readTables(database);

  await expect(vault.restoreVault(createVaultExport())).rejects.toThrow(
    VaultStateError,
  );

  expect(await readTables(database)).toEqual(tables);
});

test('skips and reports a code that was unreadable at export', async () => {
  const source = await createVaultFixture({ unusedCount: 2 });
  await damageColumn(source.database, 'codes', source.codeIds[0], 'value');
  const { bytes } = await exportVault(source.vault);

  const { vault, vaultExport } = await restoreIntoNewVault(bytes);

  expect(summarizeExport(vaultExport).unreadableCodeCount).toBe(1);
  expect(await readVaultContents(vault)).toMatchObject([
    { codes: [[2, 'code-0002', 'unused', null]] },
  ]);
});

test('keeps the codes of a service whose name was unreadable at export', async () => {
  const source = await createVaultFixture({ unusedCount: 1 });
  await damageColumn(source.database, 'services', source.serviceId, 'name');
  const { bytes } = await exportVault(source.vault);

  const { vault } = await restoreIntoNewVault(bytes);

  expect(await readVaultContents(vault)).toMatchObject([
    { name: 'Unnamed service', codes: [[1, 'code-0001', 'unused', null]] },
  ]);
});

test.each<[string, string, () => Uint8Array | Promise<Uint8Array>]>([
  ['a text file', 'notPdf', () => Buffer.from('4821 9034')],
  ['another PDF', 'notExport', async () => (await PDFDocument.create()).save()],
  ['a truncated file', 'damaged', () => EXPORT_V1.subarray(0, 20_000)],
  [
    'a newer format',
    'newerFormat',
    () => createPdfWithAttachment({ version: 2 }),
  ],
  [
    'an invalid attachment',
    'damaged',
    () => createPdfWithAttachment({ version: 1, services: 'none' }),
  ],
  ['a file over 25 MB', 'tooLarge', () => new Uint8Array(26_214_401)],
])('reports %s as %s and changes nothing', async (_, status, createFile) => {
  const { vault, database, filePicker } = await createEmptyVault();
  const tables = await readTables(database);
  const uri = await pickFile(filePicker, await createFile());

  expect(await vault.openExportFile(uri, TEST_PDF_PASSWORD)).toEqual({
    status,
  });
  expect(await readTables(database)).toEqual(tables);
});

test('reports a wrong password and changes nothing', async () => {
  const { vault, database, filePicker } = await createEmptyVault();
  const tables = await readTables(database);
  const uri = await pickFile(filePicker, EXPORT_V1);

  expect(await vault.openExportFile(uri, `${TEST_PDF_PASSWORD}!`)).toEqual({
    status: 'wrongPassword',
  });
  expect(await readTables(database)).toEqual(tables);
});

test('recognises an encrypted file before the password is typed', async () => {
  const { vault, filePicker } = await createEmptyVault();
  const uri = await pickFile(filePicker, EXPORT_V1);

  expect(await vault.inspectExportFile(uri)).toBe('encrypted');
});

test('reports a file that cannot be opened', async () => {
  const { vault } = await createEmptyVault();

  expect(await vault.inspectExportFile('content://missing')).toBe('unreadable');
});

test('a lock while the file is opened discards its contents', async () => {
  const { vault, filePicker } = await createEmptyVault();
  const uri = await pickFile(filePicker, EXPORT_V1);
  const read = pauseNextCall(filePicker, 'readFile');
  const opening = vault.openExportFile(uri, TEST_PDF_PASSWORD);
  await read.called;

  vault.lockVault();
  read.resume();

  await expect(opening).rejects.toThrow(VaultLockedError);
});
