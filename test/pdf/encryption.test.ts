import { PDFDocument, PDFRawStream } from 'pdf-lib';
import {
  OTHER_TEST_PDF_PASSWORD,
  TEST_PDF_PASSWORD,
} from '../../dev/credentials';
import { readExportPdf } from '../../src/pdf/readExportPdf';
import { readPdfText } from '../support/readPdfText';
import {
  createPdf,
  createService,
  createVaultExport,
  crypto,
} from './exportFixtures';

test('pdf.js rejects the file without a password', async () => {
  await expect(readPdfText(await createPdf())).rejects.toThrow(
    'No password given',
  );
});

test('pdf.js rejects a wrong password', async () => {
  await expect(
    readPdfText(await createPdf(), OTHER_TEST_PDF_PASSWORD),
  ).rejects.toThrow('Incorrect Password');
});

describe.each([
  ['accented', 'pässwörd-ñ'],
  ['decomposed', 'pässwörd-ñ'.normalize('NFD')],
  ['Cyrillic and CJK', 'пароль密码비밀'],
  ['full-width', 'Ｆｕｌｌｗｉｄｔｈ９'],
  ['emoji', '🔑❤️ key\u00a0ring'],
  ['longer than 127 bytes', 'é'.repeat(80)],
])('a password that is %s', (_description, password) => {
  test('opens the file in pdf.js', async () => {
    const bytes = await createPdf({ password });

    expect(await readPdfText(bytes, password)).toContain('4821 9034');
  });

  test.each(['NFC', 'NFD'])('restores when typed in %s', async (form) => {
    const bytes = await createPdf({ password });

    const result = await readExportPdf(bytes, password.normalize(form), crypto);

    expect(result.status).toBe('success');
  });
});

test('rejects a password that normalises to the empty password', async () => {
  await expect(createPdf({ password: '\u00ad'.repeat(8) })).rejects.toThrow(
    'password must not be empty',
  );
});

test('leaves no user text, label or stream readable in the bytes', async () => {
  const service = createService({
    accountLabel: 'me@example.com',
    notes: 'In the safe',
  });
  const bytes = await createPdf({ vaultExport: createVaultExport([service]) });
  const fileText = Buffer.from(bytes).toString('latin1').toLowerCase();

  const leakedTexts = [
    'Example Mail',
    'me@example.com',
    'In the safe',
    '4821 9034',
    TEST_PDF_PASSWORD,
    'Backup codes',
    'sparekey-export',
    'D:2027',
    '> Tj\nET',
    'beginbfchar',
  ].filter((text) => {
    const utf16 = Buffer.from(text, 'utf16le').swap16();
    const encodings = [
      text,
      Buffer.from(text).toString('hex'),
      utf16.toString('latin1'),
      utf16.toString('hex'),
    ];
    return encodings.some((encoded) =>
      fileText.includes(encoded.toLowerCase()),
    );
  });

  expect(leakedTexts).toEqual([]);
});

test('encrypts each stream with its own IV', async () => {
  const { context } = await PDFDocument.load(await createPdf(), {
    ignoreEncryption: true,
    updateMetadata: false,
  });

  const ivs = context
    .enumerateIndirectObjects()
    .flatMap(([, object]) =>
      object instanceof PDFRawStream
        ? Buffer.from(object.contents).toString('hex', 0, 16)
        : [],
    );

  // One page, one attachment, and three streams for each of three fonts.
  expect(new Set(ivs).size).toBe(11);
});
