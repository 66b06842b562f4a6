import { formatUuid } from '../../src/lib/formatUuid';

test.each([
  [0x00, '00000000-0000-4000-8000-000000000000'],
  [0xff, 'ffffffff-ffff-4fff-bfff-ffffffffffff'],
])('sets the version and variant over bytes of %i', (byte, expected) => {
  expect(formatUuid(new Uint8Array(16).fill(byte))).toBe(expected);
});
