import { findIrregularIndexes } from '../../../src/lib/parsing/codePattern';

test('flags a row with a shorter group', () => {
  expect(findIrregularIndexes(['1357 2468', '975 8642', '1122 3344'])).toEqual(
    new Set([1]),
  );
});

test('flags a row that lacks the grouping of the others', () => {
  expect(findIrregularIndexes(['1357 2468', '9753 8642', '11223344'])).toEqual(
    new Set([2]),
  );
});

test('treats a space and a dash as the same group separator', () => {
  expect(findIrregularIndexes(['1357 2468', '9753 8642', '1122-3344'])).toEqual(
    new Set(),
  );
});

test('flags nothing when no pattern has a majority', () => {
  expect(findIrregularIndexes(['1357', '2468', '97531', '86420'])).toEqual(
    new Set(),
  );
});

test('flags nothing in two rows that differ', () => {
  expect(findIrregularIndexes(['1357', '24680'])).toEqual(new Set());
});

test('flags nothing in an empty list', () => {
  expect(findIrregularIndexes([])).toEqual(new Set());
});
