import { TEST_PDF_PASSWORD } from '../../dev/credentials';
import type { ExportedService } from '../../src/lib/vaultExport';
import { readPdfContents, readPdfText } from '../support/readPdfText';
import {
  createCode,
  createCodes,
  createPdf,
  createService,
  createVaultExport,
  labels,
} from './exportFixtures';

async function printPages(services: ExportedService[]): Promise<string[]> {
  const bytes = await createPdf({ vaultExport: createVaultExport(services) });
  return (await readPdfContents(bytes, TEST_PDF_PASSWORD)).pages;
}

async function printService(
  overrides: Partial<ExportedService>,
): Promise<string> {
  return (await printPages([createService(overrides)])).join('\n');
}

test('prints the title, date, totals and page number', async () => {
  const bytes = await createPdf({
    labels: { ...labels, formatDate: () => '9 January 2027' },
  });

  const text = await readPdfText(bytes, TEST_PDF_PASSWORD);

  expect(text).toContain('Backup codes');
  expect(text).toContain('Exported 9 January 2027');
  expect(text).toContain('1 service · 1 unused code');
  expect(text).toContain('Page 1 of 1');
});

test('prints an ISO date when the fonts lack the script of the locale', async () => {
  const bytes = await createPdf({
    labels: { ...labels, formatDate: () => '٩ يناير ٢٠٢٧' },
  });

  expect(await readPdfText(bytes, TEST_PDF_PASSWORD)).toContain(
    'Exported 2027-01-09',
  );
});

test('prints the name and account but not the notes', async () => {
  const text = await printService({
    accountLabel: 'me@example.com',
    notes: 'In the safe',
  });

  expect(text).toContain('Example Mail\nme@example.com');
  expect(text).not.toContain('In the safe');
});

test('labels only the used codes, and counts the rest', async () => {
  const text = await printService({
    codes: [
      createCode({ value: 'aaaa-1111', status: 'used' }),
      createCode({ value: 'bbbb-2222', position: 2 }),
    ],
  });

  expect(text).toContain('1 of 2 unused\n1 aaaa-1111 Used 2 bbbb-2222\n');
});

test('numbers a code by its list number, or else by its position', async () => {
  const text = await printService({
    codes: [
      createCode({ value: 'aaaa-1111', listNumber: 0 }),
      createCode({ value: 'bbbb-2222', position: 7 }),
    ],
  });

  expect(text).toContain('0 aaaa-1111 7 bbbb-2222');
});

test('prints PDF syntax, interpolation syntax and ligature pairs literally', async () => {
  const name = ') Tj ET {{count}} $t(pdf.title) \\';
  const value = '>Tj(-->!=www0O1lI';

  const text = await printService({ name, codes: [createCode({ value })] });

  expect(text).toContain(name);
  expect(text).toContain(value);
});

test('prints Latin, Greek, Cyrillic and CJK names', async () => {
  const names = [
    'Việt Łódź',
    'Τράπεζα',
    'Почта',
    '楽天カード',
    '微信支付',
    '臺灣銀行',
    '카카오뱅크',
  ];

  const pages = await printPages(names.map((name) => createService({ name })));

  expect(names.filter((name) => !pages.join('').includes(name))).toEqual([]);
});

test('prints an explained placeholder for a character without a glyph', async () => {
  const text = await printService({ name: 'Bank 🔑' });

  expect(text).toContain('Bank ⟨U+1F511⟩');
  expect(text).toContain('one character that cannot be printed');
});

test('reports an unreadable code and does not count it as unused', async () => {
  const text = await printService({ codes: [createCode({ value: null })] });

  expect(text).toContain('0 of 1 unused\n1 Unreadable, not exported');
});

test('reports an unreadable name', async () => {
  const text = await printService({ name: null, hasUnreadableDetails: true });

  expect(text).toContain('Unreadable name');
  expect(text).toContain('could not be read');
});

test('says that a service has no codes', async () => {
  expect(await printService({ codes: [] })).toContain(
    'No codes are saved for this service.',
  );
});

test('wraps a long name at a space', async () => {
  const words = ['W'.repeat(29), 'M'.repeat(29)];

  expect(await printService({ name: words.join(' ') })).toContain(
    words.join('\n'),
  );
});

test('keeps a code of 64 characters on one line', async () => {
  const value = '0123456789abcdef'.repeat(4);

  expect(
    await printService({ codes: [createCode({ value, status: 'used' })] }),
  ).toContain(value);
});

test('marks each line break and space of a wrapped code', async () => {
  const value = Array.from({ length: 32 }, () => 'ab').join(' - ');

  const text = await printService({ codes: [createCode({ value })] });

  expect(text.replaceAll(' ↩\n', '').replaceAll('␣', ' ')).toContain(value);
  expect(text).toContain('↩ means that the code goes on');
});

test('moves a service to the next page instead of splitting it', async () => {
  const services = ['first', 'second'].map((name) =>
    createService({
      name,
      codes: createCodes(48, (position) => `${name}-${position}`),
    }),
  );

  const pages = await printPages(services);

  expect(
    pages.map((page) => page.match(/(first|second)-\d+/g)?.length),
  ).toEqual([48, 48]);
});

test('continues a service that is taller than a page, with every code once', async () => {
  const codes = createCodes(50, (position) =>
    String(position).padStart(64, 'x'),
  );

  const pages = await printPages([createService({ codes })]);

  expect(pages.join('\n').match(/x{62,}\d+/g)).toEqual(
    codes.map((code) => code.value),
  );
  expect(pages[1]).toContain('Example Mail\nContinued from the previous page');
});
