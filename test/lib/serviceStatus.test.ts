import { getServiceStatus } from '../../src/lib/serviceStatus';

test.each([
  [4, null, 'ok'],
  [3, null, 'low'],
  [1, null, 'low'],
  [0, null, 'empty'],
  [5, 5, 'low'],
  [1, 0, 'ok'],
  [0, 0, 'empty'],
])(
  '%i codes with override %s under a vault threshold of 3 are %s',
  (remainingCount, lowThreshold, expected) => {
    expect(getServiceStatus({ remainingCount, lowThreshold }, 3)).toBe(
      expected,
    );
  },
);
