import fc from 'fast-check';
import { TEST_PDF_PASSWORD } from '../../dev/credentials';
import { MAX_RESTORE_FILE_BYTES } from '../../src/lib/limits';
import type {
  ExportedCode,
  ExportedService,
  VaultExport,
} from '../../src/lib/vaultExport';
import { readExportPdf } from '../../src/pdf/readExportPdf';
import { readPdfContents } from '../support/readPdfText';
import {
  createCodes,
  createPdf,
  createService,
  createVaultExport,
  crypto,
} from './exportFixtures';

/** Any UTF-16 unit, so that control characters and lone surrogates occur. */
const unitArbitrary = fc.oneof(
  fc.constantFrom(...'aZ0 -\n"\\()<>é楽カ한'),
  fc.integer({ min: 0, max: 0xffff }).map((unit) => String.fromCharCode(unit)),
  fc.constantFrom('\ud83d', '\udd11'),
);

function createTextArbitrary(
  minLength: number,
  maxLength: number,
): fc.Arbitrary<string | null> {
  return fc.option(
    fc.string({ unit: unitArbitrary, minLength, maxLength, size: 'max' }),
  );
}

const timestampArbitrary = fc.integer({ min: 0, max: 4_000_000_000_000 });

const codeArbitrary: fc.Arbitrary<ExportedCode> = fc
  .record({
    value: createTextArbitrary(4, 64),
    position: fc.integer({ min: 1, max: 10_000 }),
    listNumber: fc.option(fc.maxSafeNat()),
    status: fc.constantFrom('unused', 'used'),
    usedAt: fc.option(timestampArbitrary),
  })
  .map((code) => (code.status === 'used' ? code : { ...code, usedAt: null }));

const serviceArbitrary: fc.Arbitrary<ExportedService> = fc.record({
  name: createTextArbitrary(1, 60),
  accountLabel: createTextArbitrary(1, 80),
  notes: createTextArbitrary(1, 500),
  hasUnreadableDetails: fc.boolean(),
  lowThreshold: fc.option(fc.integer({ min: 0, max: 10 })),
  codes: fc.uniqueArray(codeArbitrary, {
    selector: (code) => code.position,
    maxLength: 50,
  }),
});

const vaultExportArbitrary: fc.Arbitrary<VaultExport> = fc.record({
  exportedAt: timestampArbitrary,
  lowThreshold: fc.integer({ min: 1, max: 10 }),
  services: fc.array(serviceArbitrary, { maxLength: 5 }),
});

test('reads back exactly what was exported', async () => {
  await fc.assert(
    fc.asyncProperty(vaultExportArbitrary, async (vaultExport) => {
      const bytes = await createPdf({ vaultExport });

      expect(await readExportPdf(bytes, TEST_PDF_PASSWORD, crypto)).toEqual({
        status: 'success',
        vaultExport,
      });
    }),
    { seed: 20270109, numRuns: 25 },
  );
});

test('reads back the largest vault, from a file within the restore limit', async () => {
  const services = Array.from({ length: 1000 }, () =>
    createService({
      name: 'n'.repeat(60),
      accountLabel: 'a'.repeat(80),
      notes: '密'.repeat(500),
      codes: createCodes(50, () =>
        Buffer.from(crypto.getRandomBytes(48)).toString('base64'),
      ),
    }),
  );
  const vaultExport = createVaultExport(services);

  const bytes = await createPdf({ vaultExport });

  expect(bytes.length).toBeLessThan(MAX_RESTORE_FILE_BYTES);
  expect(await readExportPdf(bytes, TEST_PDF_PASSWORD, crypto)).toEqual({
    status: 'success',
    vaultExport,
  });
}, 180_000);

test('pdf.js extracts the versioned attachment', async () => {
  const vaultExport = createVaultExport([
    createService({ name: 'Bank 🔑', notes: 'First\nSecond' }),
  ]);

  const { attachments } = await readPdfContents(
    await createPdf({ vaultExport }),
    TEST_PDF_PASSWORD,
  );

  expect(JSON.parse(attachments['sparekey-export.json'])).toEqual({
    format: 'sparekey-export',
    version: 1,
    ...vaultExport,
  });
});
