import {
  EMPTY_CODES_INPUT,
  isCodesTextTooLarge,
  previewCodes,
} from '../../src/lib/previewCodes';
import type { CodesInput } from '../../src/lib/serviceDraft';

const HEADING = 'Keep these backup codes somewhere safe.';
const TEXT = `${HEADING}\n48219034\n77126501`;

function createPreview(text: string, overrides: Partial<CodesInput> = {}) {
  return previewCodes({ ...EMPTY_CODES_INPUT, text, ...overrides });
}

function listValues(text: string, overrides: Partial<CodesInput> = {}) {
  const { rows, skippedRows } = createPreview(text, overrides);
  return {
    rows: rows.map(({ value }) => value),
    skippedRows: skippedRows.map(({ value }) => value),
  };
}

function removeRow(text: string, index: number) {
  const { key } = createPreview(text).rows[index];
  return { inclusionOverrides: { [key]: false } };
}

test('separates codes from skipped lines', () => {
  expect(listValues(TEXT)).toEqual({
    rows: ['48219034', '77126501'],
    skippedRows: [HEADING],
  });
});

test('lists numbered codes in saving order', () => {
  const text = '1. 48219034   3. 19382746\n2. 77126501   4. 55603187';

  expect(listValues(text).rows).toEqual([
    '48219034',
    '77126501',
    '19382746',
    '55603187',
  ]);
});

test('applies the split mode', () => {
  expect(listValues('4821 9034', { splitMode: 'space' }).rows).toEqual([
    '4821',
    '9034',
  ]);
});

test('a removed row moves to the skipped rows', () => {
  expect(listValues(TEXT, removeRow(TEXT, 0))).toEqual({
    rows: ['77126501'],
    skippedRows: ['48219034', HEADING],
  });
});

test('a skipped line can be added as a code', () => {
  const { key } = createPreview(TEXT).skippedRows[0];

  expect(listValues(TEXT, { inclusionOverrides: { [key]: true } })).toEqual({
    rows: ['48219034', '77126501', HEADING],
    skippedRows: [],
  });
});

test('a removal survives an edit elsewhere in the text', () => {
  const removal = removeRow('48219034\n77126501', 0);

  expect(listValues('19382746\n48219034\n77126501', removal).rows).toEqual([
    '19382746',
    '77126501',
  ]);
});

test('removing a duplicate keeps the other row', () => {
  const text = '48219034\n48219034';

  expect(listValues(text, removeRow(text, 0)).rows).toEqual(['48219034']);
});

test('deleting a removed duplicate from the text keeps the other row', () => {
  const removal = removeRow('48219034\n48219034', 0);

  expect(listValues('48219034', removal).rows).toEqual(['48219034']);
});

test.each([
  [20_480, 'a', false],
  [20_481, 'a', true],
  [10_241, 'é', true],
])('%i times "%s" exceeds 20 kB: %s', (count, character, expected) => {
  expect(isCodesTextTooLarge(character.repeat(count))).toBe(expected);
});
