import * as nodeCrypto from 'node:crypto';
import { PDFDocument, PDFWriter } from 'pdf-lib';
import { TEST_PDF_PASSWORD } from '../../dev/credentials';
import { createFileFontLoader } from '../../dev/fakes/createFileFontLoader';
import type {
  ExportedCode,
  ExportedService,
  VaultExport,
} from '../../src/lib/vaultExport';
import { createExportPdf } from '../../src/pdf/createExportPdf';
import type { ExportPdfOptions } from '../../src/pdf/createExportPdf';
import { encryptDocument } from '../../src/pdf/security/encryptDocument';
import { createOpenSslCrypto } from '../../src/platform/createOpenSslCrypto';
import { createPdfLabels } from '../../src/translations/createPdfLabels';
import { i18n } from '../../src/translations/i18n';

export const crypto = createOpenSslCrypto(nodeCrypto);
export const fontLoader = createFileFontLoader();
export const labels = createPdfLabels(i18n.t);

export function createCode(
  overrides: Partial<ExportedCode> = {},
): ExportedCode {
  return {
    value: '4821 9034',
    position: 1,
    listNumber: null,
    status: 'unused',
    usedAt: null,
    ...overrides,
  };
}

export function createCodes(
  count: number,
  getValue: (position: number) => string,
): ExportedCode[] {
  return Array.from({ length: count }, (_, index) =>
    createCode({ value: getValue(index + 1), position: index + 1 }),
  );
}

export function createService(
  overrides: Partial<ExportedService> = {},
): ExportedService {
  return {
    name: 'Example Mail',
    accountLabel: null,
    notes: null,
    hasUnreadableDetails: false,
    lowThreshold: null,
    codes: [createCode()],
    ...overrides,
  };
}

export function createVaultExport(services = [createService()]): VaultExport {
  return {
    exportedAt: new Date(2027, 0, 9, 12).getTime(),
    lowThreshold: 3,
    services,
  };
}

export function createPdf(
  options: Partial<ExportPdfOptions> = {},
): Promise<Uint8Array> {
  return createExportPdf({
    vaultExport: createVaultExport(),
    password: TEST_PDF_PASSWORD,
    labels,
    crypto,
    fontLoader,
    onProgress: () => undefined,
    ...options,
  });
}

/** Creates a revision 6 PDF that the app did not lay out. pdf-lib deflates each attachment. */
export async function createEncryptedPdf(
  attachments: Record<string, string | Uint8Array>,
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.addPage();
  for (const [fileName, contents] of Object.entries(attachments)) {
    await document.attach(Buffer.from(contents), fileName);
  }
  await document.flush();
  await encryptDocument(document.context, TEST_PDF_PASSWORD, crypto, () =>
    Promise.resolve(),
  );
  return PDFWriter.forContext(document.context, Infinity).serializeToBuffer();
}

/** Creates a PDF whose export attachment has `properties` and the right `format`. */
export function createPdfWithAttachment(
  properties: object,
): Promise<Uint8Array> {
  return createEncryptedPdf({
    'sparekey-export.json': JSON.stringify({
      format: 'sparekey-export',
      ...properties,
    }),
  });
}
