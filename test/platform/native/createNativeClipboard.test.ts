import { createNativeClipboard } from '../../../src/platform/native/createNativeClipboard';
import NativeSensitiveClipboard from '../../../src/platform/native/specs/NativeSensitiveClipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: async () => '1234 5678',
}));
jest.mock(
  '../../../src/platform/native/specs/NativeSensitiveClipboard',
  () => ({
    copyText: jest.fn(),
    clearCopiedText: jest.fn(),
    trackPastedText: jest.fn(),
    clearPastedText: jest.fn(),
  }),
);

const clipboard = createNativeClipboard();

beforeEach(() => jest.clearAllMocks());

test('passes the clear delay to the native timer', async () => {
  await clipboard.copySensitiveText('1234 5678', 20_000);

  expect(NativeSensitiveClipboard.copyText).toHaveBeenCalledWith(
    '1234 5678',
    20_000,
  );
});

test('tracks the entry that it reads', async () => {
  expect(await clipboard.readText()).toBe('1234 5678');
  expect(NativeSensitiveClipboard.trackPastedText).toHaveBeenCalledTimes(1);
});

test.each(['clearCopiedText', 'clearPastedText'] as const)(
  'delegates %s to the native module',
  async (method) => {
    await clipboard[method]();

    expect(NativeSensitiveClipboard[method]).toHaveBeenCalledTimes(1);
  },
);
