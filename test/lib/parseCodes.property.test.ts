import fc from 'fast-check';

import { parseCodes, type ParsedCode } from '../../src/lib/parseCodes';

const DIGITS = '0123456789';
const LOWERCASE = 'abcdefghijklmnopqrstuvwxyz';
const UPPERCASE = LOWERCASE.toUpperCase();
const ALPHABETS = [
  DIGITS,
  `${DIGITS}abcdef`,
  DIGITS + LOWERCASE,
  DIGITS + UPPERCASE,
];
const TEMPLATES = [
  '######',
  '########',
  '################',
  '#### ####',
  '### ### ###',
  '#### #### #### ####',
  '#####-#####',
  '####-####-####',
];
const HEADERS = [
  '',
  'Backup codes',
  'Each of these 10 codes works once.\n',
  'Codes de secours (user7@example.org)',
  '予備のコード',
];
const FOOTERS = [
  '',
  'Download\nPrint',
  '\nGenerated on March 14, 2026 at 6:05 PM',
  'See https://example.org/2fa',
];
const BULLETS = ['', '• ', '* ', '- [ ] ', '> '];
const NUMBER_SUFFIXES = ['. ', ') ', ': ', '\t'];
const COLUMN_GAPS = ['\t', '    ', ', ', ' | '];
const RUN_OPTIONS = { seed: 20_260_314, numRuns: 500 };

function createValueArbitrary(
  template: string,
  alphabet: string,
): fc.Arbitrary<string> {
  const characters = [...template].map((character) =>
    character === '#' ? fc.constantFrom(...alphabet) : fc.constant(character),
  );
  return fc.noBias(fc.tuple(...characters)).map((parts) => parts.join(''));
}

const entriesArbitrary = fc
  .tuple(fc.constantFrom(...TEMPLATES), fc.constantFrom(...ALPHABETS))
  .chain(([template, alphabet]) =>
    fc.array(
      fc.record({
        value: createValueArbitrary(template, alphabet),
        isUsed: fc.boolean(),
      }),
      { minLength: 4, maxLength: 16 },
    ),
  );

const layoutArbitrary = fc.record({
  header: fc.constantFrom(...HEADERS),
  footer: fc.constantFrom(...FOOTERS),
  bullet: fc.constantFrom(...BULLETS),
  numberSuffix: fc.option(fc.constantFrom(...NUMBER_SUFFIXES), { freq: 2 }),
  usedTemplate: fc.constantFrom('# (used)', '~~#~~', '[x] #'),
  columnCount: fc.integer({ min: 1, max: 3 }),
  columnGap: fc.constantFrom(...COLUMN_GAPS),
  lineBreak: fc.constantFrom('\n', '\r\n', '\n\n'),
});

type Layout =
  typeof layoutArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function formatCodes(codes: ParsedCode[], layout: Layout): string {
  const cells = codes.map(({ value, listNumber, isUsed }, index) => {
    const prefix =
      listNumber === null
        ? layout.bullet
        : `${listNumber}${layout.numberSuffix}`;
    const isRowEnd = (index + 1) % layout.columnCount === 0;
    return (
      prefix +
      (isUsed ? layout.usedTemplate.replace('#', value) : value) +
      (isRowEnd ? layout.lineBreak : layout.columnGap)
    );
  });
  return [layout.header, cells.join(''), layout.footer].join('\n');
}

test('returns generated codes exactly from generated layouts', () => {
  fc.assert(
    fc.property(entriesArbitrary, layoutArbitrary, (entries, layout) => {
      const codes = entries.map((entry, index) => ({
        ...entry,
        listNumber: layout.numberSuffix === null ? null : index + 1,
      }));

      expect(parseCodes(formatCodes(codes, layout)).codes).toEqual(codes);
    }),
    RUN_OPTIONS,
  );
});

test('returns a code in any surrounding text as a code or in a skipped line', () => {
  const words = fc.constantFrom(
    'Code',
    'id:',
    'the',
    'used',
    '1.',
    '2026',
    '(',
    ')',
    ',',
    '-',
    '\t',
    '\n',
    'ab12',
    '13572468',
  );
  const text = fc.array(words).map((parts) => parts.join(' '));
  fc.assert(
    fc.property(text, text, (before, after) => {
      const { codes, skippedLines } = parseCodes(
        `${before} K3M9-P2X7 ${after}`,
      );

      expect(
        [...codes.map(({ value }) => value), ...skippedLines].join('\n'),
      ).toContain('K3M9-P2X7');
    }),
    RUN_OPTIONS,
  );
});
