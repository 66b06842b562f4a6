import { createNativeClock } from '../../../src/platform/native/createNativeClock';

jest.mock('../../../src/platform/native/specs/NativeMonotonicClock', () => ({
  getMonotonicMs: () => 42_000,
}));

beforeEach(() => jest.useFakeTimers({ now: 1_700_000_000_000 }));
afterEach(() => jest.useRealTimers());

test('takes monotonic time from the native module', () => {
  expect(createNativeClock().getMonotonicMs()).toBe(42_000);
});

test('takes epoch time from the system clock', () => {
  expect(createNativeClock().getEpochMs()).toBe(1_700_000_000_000);
});
