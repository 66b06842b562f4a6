import { validateCodes } from '../../src/lib/validateCodes';
import { createCode, createCodes } from '../support/vaultFixture';

function findProblems(...values: string[]) {
  return validateCodes(values.map((value) => createCode(value))).codeProblems;
}

test.each([
  ['3 characters', 'abc', { type: 'tooShort' }],
  ['4 characters', 'abcd', null],
  ['4 characters with a dash', 'ab-c', null],
  ['64 characters in groups', Array(16).fill('abcd').join(' '), null],
  ['65 characters', 'a'.repeat(65), { type: 'tooLong' }],
  ['257 characters with dashes', `a${'-'.repeat(255)}a`, { type: 'tooLong' }],
])('checks the length of a code of %s', (_, value, expected) => {
  expect(findProblems(value)).toEqual([expected]);
});

test('a duplicate is found without spaces and dashes, and names the first row', () => {
  expect(findProblems('0000', '1234 5678', '1234-5678', '12345678')).toEqual([
    null,
    null,
    { type: 'duplicate', displayNumber: 2 },
    { type: 'duplicate', displayNumber: 2 },
  ]);
});

test('a duplicate names the printed number of the first row', () => {
  const codes = [createCode('abcd', { listNumber: 7 }), createCode('abcd')];

  expect(validateCodes(codes).codeProblems[1]).toEqual({
    type: 'duplicate',
    displayNumber: 7,
  });
});

test('codes that differ in case are distinct', () => {
  expect(findProblems('abcd', 'ABCD')).toEqual([null, null]);
});

test.each([
  [0, 0, 'noCodes'],
  [50, 0, null],
  [51, 0, 'tooManyCodes'],
  [2, 49, 'tooManyCodes'],
])('%i new and %i saved codes give %s', (count, totalCount, expected) => {
  const savedCodes = { readableCodes: [], totalCount };

  expect(validateCodes(createCodes(count), savedCodes).listProblem).toBe(
    expected,
  );
});

test('one invalid code invalidates the list', () => {
  const codes = [createCode('abcd'), createCode('abc')];

  expect(validateCodes(codes).listProblem).toBe('invalidCodes');
});
