import { createNativeScreenGuard } from '../../../src/platform/native/createNativeScreenGuard';
import NativeScreenGuard from '../../../src/platform/native/specs/NativeScreenGuard';
import { createNativeError } from './createNativeError';

jest.mock('../../../src/platform/native/specs/NativeScreenGuard', () => ({
  ensureProtection: jest.fn(),
}));

const { ensureProtection } = jest.mocked(NativeScreenGuard);

test.each([true, false])(
  'reports areScreenshotsBlocked: %s',
  async (areScreenshotsBlocked) => {
    ensureProtection.mockResolvedValue(areScreenshotsBlocked);

    expect(await createNativeScreenGuard().ensureProtection()).toEqual({
      areScreenshotsBlocked,
    });
  },
);

test('rejects if no protection applies', async () => {
  ensureProtection.mockRejectedValue(createNativeError('failed'));

  await expect(createNativeScreenGuard().ensureProtection()).rejects.toThrow(
    'failed',
  );
});
