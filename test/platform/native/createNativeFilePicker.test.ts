import { pick, releaseSecureAccess } from '@react-native-documents/picker';
import { createNativeFilePicker } from '../../../src/platform/native/createNativeFilePicker';
import NativeBoundedFileReader from '../../../src/platform/native/specs/NativeBoundedFileReader';
import { createNativeError } from './createNativeError';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'application/pdf', plainText: 'text/plain' },
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));
jest.mock('../../../src/platform/native/specs/NativeBoundedFileReader', () => ({
  readBase64: jest.fn(),
}));

const mockPick = pick as jest.Mock;
const { readBase64 } = jest.mocked(NativeBoundedFileReader);

beforeEach(() => jest.resetAllMocks());

describe('pickFile', () => {
  test.each([
    ['text', 'text/plain'],
    ['pdf', 'application/pdf'],
  ] as const)('opens a %s file in place', async (kind, type) => {
    mockPick.mockResolvedValue([{ uri: 'content://files/1', size: null }]);

    expect(await createNativeFilePicker().pickFile(kind)).toBe(
      'content://files/1',
    );
    expect(pick).toHaveBeenCalledWith({ mode: 'open', type });
  });

  test('resolves null if the user cancels', async () => {
    mockPick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await createNativeFilePicker().pickFile('text')).toBeNull();
  });

  test('rejects for any other error', async () => {
    mockPick.mockRejectedValue(createNativeError('NULL_PRESENTER'));

    await expect(createNativeFilePicker().pickFile('text')).rejects.toThrow(
      'NULL_PRESENTER',
    );
  });
});

describe('access to an earlier pick', () => {
  async function pickFirstFile() {
    const filePicker = createNativeFilePicker();
    mockPick.mockResolvedValue([{ uri: 'file:///first.txt' }]);
    await filePicker.pickFile('text');
    return filePicker;
  }

  test('is released when another file is picked', async () => {
    const filePicker = await pickFirstFile();
    mockPick.mockResolvedValue([{ uri: 'file:///second.txt' }]);

    await filePicker.pickFile('text');

    expect(jest.mocked(releaseSecureAccess).mock.calls).toEqual([
      [['file:///first.txt']],
    ]);
  });

  test('is kept when the same file is picked again', async () => {
    const filePicker = await pickFirstFile();

    await filePicker.pickFile('text');

    expect(releaseSecureAccess).not.toHaveBeenCalled();
  });

  test('is kept when the next pick is cancelled', async () => {
    const filePicker = await pickFirstFile();
    mockPick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    await filePicker.pickFile('text');

    expect(releaseSecureAccess).not.toHaveBeenCalled();
  });
});

describe('readFile', () => {
  test('requests one byte more than the limit', async () => {
    readBase64.mockResolvedValue('');

    await createNativeFilePicker().readFile('content://files/1', 3);

    expect(readBase64).toHaveBeenCalledWith('content://files/1', 4);
  });

  test.each([
    ['an empty file', '', { status: 'success', bytes: Uint8Array.of() }],
    [
      'a file at the limit',
      'AQID',
      { status: 'success', bytes: Uint8Array.of(1, 2, 3) },
    ],
    ['a file past the limit', 'AQIDBA==', { status: 'tooLarge' }],
  ])('reports %s', async (_description, content, expectedResult) => {
    readBase64.mockResolvedValue(content);

    expect(
      await createNativeFilePicker().readFile('content://files/1', 3),
    ).toEqual(expectedResult);
  });
});
