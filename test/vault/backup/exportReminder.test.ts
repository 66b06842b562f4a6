import { STUB_PDF } from '../../support/vaultBackup';
import {
  createCodes,
  createDetails,
  createVaultFixture,
  readVaultSettings,
} from '../../support/vaultFixture';
import type { VaultFixture } from '../../support/vaultFixture';

const NEVER_EXPORTED = { lastExportedAt: null, isExportReminderDue: true };

test('saving all services records the date and ends the reminder', async () => {
  const { vault } = await createVaultFixture();

  await vault.savePdf(STUB_PDF);

  expect(await readVaultSettings(vault)).toMatchObject({
    lastExportedAt: 1_800_000_000_000,
    isExportReminderDue: false,
  });
});

test('saving a selection keeps the reminder', async () => {
  const { vault } = await createVaultFixture();

  await vault.savePdf({ ...STUB_PDF, hasAllServices: false });

  expect(await readVaultSettings(vault)).toMatchObject(NEVER_EXPORTED);
});

test('cancelling the dialog keeps the reminder', async () => {
  const { vault, pdfExporter } = await createVaultFixture();
  pdfExporter.outcome = 'cancelled';

  expect(await vault.savePdf(STUB_PDF)).toBe('cancelled');
  expect(await readVaultSettings(vault)).toMatchObject(NEVER_EXPORTED);
});

test('a failed save keeps the reminder', async () => {
  const { vault, pdfExporter } = await createVaultFixture();
  pdfExporter.outcome = 'failed';

  await expect(vault.savePdf(STUB_PDF)).rejects.toThrow('Could not write');

  expect(await readVaultSettings(vault)).toMatchObject(NEVER_EXPORTED);
});

test('dismissing the reminder records no export', async () => {
  const { vault } = await createVaultFixture();

  await vault.dismissExportReminder();

  expect(await readVaultSettings(vault)).toMatchObject({
    lastExportedAt: null,
    isExportReminderDue: false,
  });
});

test.each<[string, boolean, (fixture: VaultFixture) => Promise<unknown>]>([
  [
    'addService',
    true,
    ({ vault }) => vault.addService(createDetails(), createCodes(1)),
  ],
  [
    'addCodes',
    true,
    ({ vault, serviceId }) => vault.addCodes(serviceId, createCodes(1, 'new')),
  ],
  [
    'replaceCodes',
    true,
    ({ vault, serviceId }) => vault.replaceCodes(serviceId, createCodes(1)),
  ],
  [
    'markCodeUsed',
    false,
    ({ vault, codeIds }) => vault.markCodeUsed(codeIds[0]),
  ],
  [
    'updateService',
    false,
    ({ vault, serviceId }) => vault.updateService(serviceId, createDetails()),
  ],
])('after %s, isExportReminderDue is %s', async (_, expected, runUseCase) => {
  const fixture = await createVaultFixture();
  await fixture.vault.savePdf(STUB_PDF);

  await runUseCase(fixture);

  const settings = await readVaultSettings(fixture.vault);
  expect(settings.isExportReminderDue).toBe(expected);
});
