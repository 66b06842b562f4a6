import { sortByListNumber } from '../../src/lib/sortByListNumber';

test.each([
  ['orders two interleaved columns', [1, 10, 2, 11], 'acbd'],
  ['puts unnumbered codes last', [null, 2, null, 1], 'dbac'],
  ['keeps the reading order of two lists', [1, 2, 1, 2], 'abcd'],
])('%s', (_, listNumbers, expected) => {
  const codes = listNumbers.map((listNumber, index) => ({
    value: 'abcd'[index],
    listNumber,
    isUsed: false,
  }));

  const values = sortByListNumber(codes).map(({ value }) => value);

  expect(values.join('')).toBe(expected);
});
