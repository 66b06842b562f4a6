import { TEST_PDF_PASSWORD } from '../../dev/credentials';
import type { FakeFilePicker } from '../../dev/fakes/FakeFilePicker';
import { createPdfLabels } from '../../src/translations/createPdfLabels';
import { i18n } from '../../src/translations/i18n';
import type { ExportRequest } from '../../src/vault/backup/exportPdf';
import type { Vault } from '../../src/vault/createVault';
import { createEmptyVault, readCodeValues } from './vaultFixture';

/** A stub for the result of `exportPdf` where the bytes do not matter. */
export const STUB_PDF = {
  bytes: new Uint8Array(),
  fileName: 'Sparekey.pdf',
  exportedAt: 1_800_000_000_000,
  hasAllServices: true,
};

/** Exports all services unless `overrides` selects some. */
export async function exportVault(
  vault: Vault,
  overrides: Partial<ExportRequest> = {},
) {
  const services = await vault.loadServices();
  return vault.exportPdf({
    serviceIds: services.map(({ id }) => id),
    password: TEST_PDF_PASSWORD,
    labels: createPdfLabels(i18n.t),
    onProgress: () => undefined,
    ...overrides,
  });
}

export async function pickFile(filePicker: FakeFilePicker, bytes: Uint8Array) {
  filePicker.chooseFile = async () => bytes;
  return (await filePicker.pickFile('pdf'))!;
}

export async function restoreIntoNewVault(bytes: Uint8Array) {
  const fixture = await createEmptyVault();
  const uri = await pickFile(fixture.filePicker, bytes);
  const file = await fixture.vault.openExportFile(uri, TEST_PDF_PASSWORD);
  if (file.status !== 'success') {
    throw new Error(`openExportFile resolved ${file.status}`);
  }
  await fixture.vault.restoreVault(file.vaultExport);
  return { ...fixture, vaultExport: file.vaultExport };
}

/** Each code is `[displayNumber, value, status, usedAt]`. */
export async function readVaultContents(vault: Vault) {
  const services = await vault.loadServices();
  return Promise.all(
    services.map(async ({ id, name, accountLabel, notes, lowThreshold }) => {
      const values = await readCodeValues(vault, id);
      const codes = (await vault.loadCodes(id)).map((code, index) => [
        code.displayNumber,
        values[index],
        code.status,
        code.usedAt,
      ]);
      return { name, accountLabel, notes, lowThreshold, codes };
    }),
  );
}
