// Runs `qpdf --check` on a fresh export and on the version 1 fixture.
import { execFileSync } from 'node:child_process';
import * as nodeCrypto from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ExportedService } from '../src/lib/vaultExport';
import { createExportPdf } from '../src/pdf/createExportPdf';
import { createOpenSslCrypto } from '../src/platform/createOpenSslCrypto';
import { createPdfLabels } from '../src/translations/createPdfLabels';
import { i18n } from '../src/translations/i18n';
import { NON_ASCII_TEST_PDF_PASSWORD, TEST_PDF_PASSWORD } from './credentials';
import { createFileFontLoader } from './fakes/createFileFontLoader';

const FIXTURE_PATH = 'test/fixtures/export-v1.pdf';
/** Together these use every font and the placeholder. */
const SERVICE_NAMES = [
  'Example Mail',
  'Τράπεζα Почта',
  '楽天カード',
  '微信支付',
  '카카오뱅크',
  'Bank 🔑',
];

function createService(name: string): ExportedService {
  return {
    name,
    accountLabel: 'me@example.com',
    notes: null,
    hasUnreadableDetails: false,
    lowThreshold: null,
    codes: Array.from({ length: 10 }, (_, index) => ({
      value: nodeCrypto.randomBytes(5).toString('hex'),
      position: index + 1,
      listNumber: null,
      status: index < 3 ? 'used' : 'unused',
      usedAt: null,
    })),
  };
}

/** Throws on a qpdf error or warning. */
function checkFile(path: string, password: string): void {
  execFileSync('qpdf', [`--password=${password}`, '--check', path], {
    stdio: 'inherit',
  });
}

async function checkFreshExport(): Promise<void> {
  const bytes = await createExportPdf({
    vaultExport: {
      exportedAt: Date.now(),
      lowThreshold: 3,
      services: SERVICE_NAMES.map(createService),
    },
    password: NON_ASCII_TEST_PDF_PASSWORD,
    labels: createPdfLabels(i18n.t),
    crypto: createOpenSslCrypto(nodeCrypto),
    fontLoader: createFileFontLoader(),
    onProgress: () => undefined,
  });

  const outputDirectory = await mkdtemp(join(tmpdir(), 'sparekey-'));
  try {
    const path = join(outputDirectory, 'export.pdf');
    await writeFile(path, bytes);
    checkFile(path, NON_ASCII_TEST_PDF_PASSWORD);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

checkFile(FIXTURE_PATH, TEST_PDF_PASSWORD);
// An unhandled rejection exits with a non-zero status.
void checkFreshExport();
