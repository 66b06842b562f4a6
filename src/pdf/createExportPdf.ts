import { PDFContext, PDFWriter } from 'pdf-lib';
import { MAX_RESTORE_FILE_BYTES } from '../lib/limits';
import type { VaultExport } from '../lib/vaultExport';
import type { CryptoProvider } from '../platform/CryptoProvider';
import type { FontLoader } from '../platform/FontLoader';
import { compressStreams } from './file/compression';
import { registerCatalog } from './file/registerCatalog';
import { registerPages } from './layout/registerPages';
import type { PdfLabels } from './PdfLabels';
import { createProgressReporter, yieldToUi } from './progress';
import { encryptDocument } from './security/encryptDocument';
import { loadTypesetter } from './text/loadTypesetter';

/** Reserves 4 MB for the dictionaries and cross-reference table of the largest vault. */
const MAX_STREAM_BYTES = MAX_RESTORE_FILE_BYTES - 4 * 1024 * 1024;
const WRITTEN_OBJECTS_PER_YIELD = 100;

export interface ExportPdfOptions {
  vaultExport: VaultExport;
  password: string;
  labels: PdfLabels;
  crypto: CryptoProvider;
  fontLoader: FontLoader;
  /** Receives 0 to 1, never decreasing. Throwing aborts the export with that error. */
  onProgress: (fraction: number) => void;
}

/** Builds the encrypted PDF in memory. docs/export-format.md specifies the file. */
export async function createExportPdf({
  vaultExport,
  password,
  labels,
  crypto,
  fontLoader,
  onProgress,
}: ExportPdfOptions): Promise<Uint8Array> {
  const context = PDFContext.create();
  const typesetter = await loadTypesetter(fontLoader);

  const pageTreeRef = await registerPages(
    context,
    vaultExport,
    typesetter,
    labels,
    createProgressReporter(onProgress, 0, 0.75),
  );
  registerCatalog(context, pageTreeRef, vaultExport, labels);
  await compressStreams(
    context,
    MAX_STREAM_BYTES,
    createProgressReporter(onProgress, 0.75, 0.85),
  );
  await encryptDocument(
    context,
    password,
    crypto,
    createProgressReporter(onProgress, 0.85, 0.95),
  );

  const bytes = await PDFWriter.forContext(
    context,
    WRITTEN_OBJECTS_PER_YIELD,
  ).serializeToBuffer();
  if (bytes.length > MAX_RESTORE_FILE_BYTES) {
    throw new Error(
      `The export has ${bytes.length} bytes, and restore accepts ${MAX_RESTORE_FILE_BYTES}`,
    );
  }
  await yieldToUi();
  onProgress(1);
  return bytes;
}
