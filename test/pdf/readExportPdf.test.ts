import { PDFDocument } from 'pdf-lib';
import { TEST_PDF_PASSWORD } from '../../dev/credentials';
import { MAX_RESTORE_FILE_BYTES } from '../../src/lib/limits';
import { MAX_ATTACHMENT_BYTES } from '../../src/pdf/attachment';
import { inspectExportPdf, readExportPdf } from '../../src/pdf/readExportPdf';
import {
  createEncryptedPdf,
  createPdf,
  createVaultExport,
  crypto,
} from './exportFixtures';

const VALID_JSON = JSON.stringify({
  format: 'sparekey-export',
  version: 1,
  ...createVaultExport(),
});

async function createUnencryptedPdf(
  useObjectStreams: boolean,
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.addPage();
  return document.save({ useObjectStreams });
}

/** Creates a file of the largest accepted size whose cross-reference offset points at `pattern`. */
function createRepeatingFile(prefix: string, pattern: string): Uint8Array {
  const header = '%PDF-1.7\n';
  const bytes = Buffer.alloc(MAX_RESTORE_FILE_BYTES);
  const tail = `\nstartxref\n${header.length}\n%%EOF`;
  bytes.fill(pattern, bytes.write(header + prefix));
  bytes.write(tail, bytes.length - tail.length);
  return bytes;
}

async function readStatus(bytes: Uint8Array): Promise<string> {
  return (await readExportPdf(bytes, TEST_PDF_PASSWORD, crypto)).status;
}

test('recognises an export without its password', async () => {
  expect(await inspectExportPdf(await createPdf())).toBe('encrypted');
});

test('reports a wrong password', async () => {
  expect(await readExportPdf(await createPdf(), 'testpass9', crypto)).toEqual({
    status: 'wrongPassword',
  });
});

test.each<[string, string, () => Uint8Array | Promise<Uint8Array>]>([
  ['an empty file', 'notPdf', () => new Uint8Array(0)],
  ['a text file', 'notPdf', () => Buffer.from('4821 9034\n7712 6501')],
  ['an unencrypted PDF', 'notExport', () => createUnencryptedPdf(false)],
  ['a PDF with object streams', 'notExport', () => createUnencryptedPdf(true)],
  [
    'an encrypted PDF without attachments',
    'notExport',
    () => createEncryptedPdf({}),
  ],
  [
    'the first 100 bytes of an export',
    'damaged',
    async () => (await createPdf()).subarray(0, 100),
  ],
  [
    'an export without its last byte',
    'damaged',
    async () => (await createPdf()).subarray(0, -1),
  ],
  [
    'an export with a gap in the middle',
    'damaged',
    async () => {
      const bytes = await createPdf();
      return Buffer.concat([bytes.subarray(0, 5000), bytes.subarray(6000)]);
    },
  ],
  ['25 MB of digits', 'damaged', () => createRepeatingFile('', '1')],
  [
    '25 MB of subsections',
    'damaged',
    () => createRepeatingFile('xref\n', '0 0\n'),
  ],
  [
    '25 MB of nested arrays',
    'damaged',
    () => createRepeatingFile('xref\ntrailer\n<< /Root ', '['),
  ],
  [
    'a cyclic Prev chain',
    'damaged',
    () => createRepeatingFile('xref\ntrailer\n<< /Prev 9 >>', ' '),
  ],
])(
  'reports %s as %s, with or without a password',
  async (_description, expectedStatus, createFile) => {
    const bytes = await createFile();

    expect(await inspectExportPdf(bytes)).toBe(expectedStatus);
    expect(await readStatus(bytes)).toBe(expectedStatus);
  },
);

test('reports an export with altered attachment ciphertext as damaged', async () => {
  const bytes = Buffer.from(await createPdf());
  const streamOffset = bytes.indexOf(
    'stream\n',
    bytes.indexOf('/Type /EmbeddedFile'),
  );
  bytes.fill(0, streamOffset + 100, streamOffset + 132);

  expect(await readStatus(bytes)).toBe('damaged');
});

test('reports an encrypted PDF with another attachment as notExport', async () => {
  expect(
    await readStatus(await createEncryptedPdf({ 'invoice.json': VALID_JSON })),
  ).toBe('notExport');
});

test('finds a compressed attachment among others', async () => {
  const bytes = await createEncryptedPdf({
    'notes.txt': 'text',
    'sparekey-export.json': VALID_JSON,
  });

  expect(await readExportPdf(bytes, TEST_PDF_PASSWORD, crypto)).toEqual({
    status: 'success',
    vaultExport: createVaultExport(),
  });
});

test('reports an attachment that inflates past the limit as damaged', async () => {
  const paddedJson = Buffer.alloc(MAX_ATTACHMENT_BYTES + 1, ' ');
  paddedJson.write(VALID_JSON);

  expect(
    await readStatus(
      await createEncryptedPdf({ 'sparekey-export.json': paddedJson }),
    ),
  ).toBe('damaged');
});

test.each([
  ['{"format":"sparekey-export","version":2,"vaults":[]}', 'newerFormat'],
  ['{"format":"other","version":1}', 'notExport'],
  ['{"format":"sparekey-export","version":"1"}', 'damaged'],
  ['{"format":"sparekey-export","version":1}', 'damaged'],
  ['{"format":"sparekey-export"', 'damaged'],
])('reports the attachment %s as %s', async (json, expectedStatus) => {
  expect(
    await readStatus(
      await createEncryptedPdf({ 'sparekey-export.json': json }),
    ),
  ).toBe(expectedStatus);
});
