import { AppState } from 'react-native';
import { createNativeScreenGuard } from '../../../src/platform/native/createNativeScreenGuard';
import NativeScreenGuard from '../../../src/platform/native/specs/NativeScreenGuard';
import { createNativeError } from './createNativeError';

jest.mock('../../../src/platform/native/specs/NativeScreenGuard', () => ({
  ensureProtection: jest.fn(),
}));

const { ensureProtection } = jest.mocked(NativeScreenGuard);
const subscription = { remove: jest.fn() };
const addStateListener = jest
  .spyOn(AppState, 'addEventListener')
  .mockReturnValue(subscription);

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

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

test('does not check protection in the background', async () => {
  AppState.currentState = 'background';

  void createNativeScreenGuard().ensureProtection();
  await new Promise<void>((resolve) => setImmediate(resolve));

  expect(ensureProtection).not.toHaveBeenCalled();
});

test('checks protection on the return from the background', async () => {
  AppState.currentState = 'background';
  ensureProtection.mockResolvedValue(true);
  const protection = createNativeScreenGuard().ensureProtection();

  addStateListener.mock.calls[0][1]('active');

  expect(await protection).toEqual({ areScreenshotsBlocked: true });
});
