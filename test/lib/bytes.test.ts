import { areBytesEqual, concatBytes } from '../../src/lib/bytes';

test('concatenates parts in order', () => {
  const parts = [Uint8Array.of(1, 2), Uint8Array.of(), Uint8Array.of(3)];

  expect([...concatBytes(...parts)]).toEqual([1, 2, 3]);
});

test.each([
  [[1, 2], [1, 2], true],
  [[1, 2], [1, 3], false],
  [[1, 0], [1], false],
  [[1], [1, 0], false],
])('comparing %j with %j gives %s', (first, second, expected) => {
  expect(areBytesEqual(Uint8Array.from(first), Uint8Array.from(second))).toBe(
    expected,
  );
});
