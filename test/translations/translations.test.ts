import { createInstance } from 'i18next';
import { en } from '../../src/translations/en';
import { i18n } from '../../src/translations/i18n';

function listKeys(resource: object, prefix = ''): string[] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key
      : listKeys(value, `${prefix}${key}.`),
  );
}

function listKeysWithSuffix(suffix: string) {
  return listKeys(en)
    .filter((key) => key.endsWith(suffix))
    .map((key) => key.slice(0, -suffix.length));
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('has a plural form for every singular form, and the reverse', () => {
  expect(listKeysWithSuffix('_other')).toEqual(listKeysWithSuffix('_one'));
});

test.each([
  ['alert.body', 0, 'A service has 0 backup codes left'],
  ['alert.body', 1, 'A service has 1 backup code left'],
  ['alert.body', 3, 'A service has 3 backup codes left'],
  ['form.found', 0, 'No codes found'],
  ['form.found', 1, '1 code found'],
  ['form.found', 21, '21 codes found'],
  ['pin.wrong', 1, 'Wrong PIN. 1 attempt left'],
  ['restore.doneBody', 1, '1 service is in your vault.'],
] as const)('words %s for a count of %d', (key, count, expectedText) => {
  expect(i18n.t(key, { count })).toBe(expectedText);
});

test('chooses plural forms without Intl.PluralRules, which Hermes lacks', async () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const t = await createInstance().init(i18n.options);

  expect([0, 1, 2].map((count) => t('form.found', { count }))).toEqual([
    'No codes found',
    '1 code found',
    '2 codes found',
  ]);
});

test.each([
  '{{count}}',
  '{{name}}',
  '$t(common.back)',
  '$&',
  "$'",
  '<b>A & B</b>',
])('keeps the user text %s literal', (name) => {
  expect(i18n.t('detail.deleteTitle', { name })).toBe(`Delete ${name}?`);
});
