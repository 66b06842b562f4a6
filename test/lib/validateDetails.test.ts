import {
  areDetailsValid,
  normalizeDetails,
  validateDetails,
} from '../../src/lib/validateDetails';
import { createDetails } from '../support/vaultFixture';

const BLANK = { name: '', accountLabel: ' ', notes: '\n', lowThreshold: null };

test('a name is trimmed to one line without zero-width spaces', () => {
  const name = ' Exam\u200bple \n Mail ';

  expect(normalizeDetails({ ...BLANK, name }).name).toBe('Example Mail');
});

test('notes keep their inner line breaks', () => {
  expect(normalizeDetails({ ...BLANK, notes: ' a\n\nb ' }).notes).toBe(
    'a\n\nb',
  );
});

test('blank optional fields become null', () => {
  expect(normalizeDetails(BLANK)).toMatchObject({
    accountLabel: null,
    notes: null,
  });
});

test('the name is required', () => {
  expect(validateDetails(normalizeDetails(BLANK))).toEqual({
    name: { type: 'required' },
    accountLabel: null,
    notes: null,
  });
});

test.each([
  ['name', 60],
  ['accountLabel', 80],
  ['notes', 500],
] as const)('%s takes at most %i characters', (field, maxLength) => {
  const problems = [maxLength, maxLength + 1].map(
    (length) =>
      validateDetails(createDetails({ [field]: 'a'.repeat(length) }))[field],
  );

  expect(problems).toEqual([null, { type: 'tooLong', maxLength }]);
});

test.each([null, 0, 10])('a threshold of %s is valid', (lowThreshold) => {
  expect(areDetailsValid(createDetails({ lowThreshold }))).toBe(true);
});
