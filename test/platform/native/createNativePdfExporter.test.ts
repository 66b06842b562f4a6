import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import { AppState, Platform } from 'react-native';
import Share from 'react-native-share';
import { createNativePdfExporter } from '../../../src/platform/native/createNativePdfExporter';
import { createNativeError } from './createNativeError';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const PDF = { fileName: 'Sparekey codes.pdf', bytes: Uint8Array.of(1, 2, 255) };
const FILE_URL = 'file:///cache/exports/1/Sparekey%20codes.pdf';
const SAVED_DOCUMENT = { uri: 'content://files/1', name: null, error: null };
const DELETION_DELAY_MS = 300_000;

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  jest.mocked(exists).mockResolvedValue(true);
  jest.mocked(saveDocuments).mockResolvedValue([SAVED_DOCUMENT]);
  jest.mocked(AppState.addEventListener).mockReturnValue({ remove: jest.fn() });
});

afterEach(() => jest.useRealTimers());

describe('savePdf', () => {
  test('writes the bytes to the cache', async () => {
    await createNativePdfExporter().savePdf(PDF);

    expect(writeFile).toHaveBeenCalledWith(
      '/cache/exports/1/Sparekey codes.pdf',
      'AQL/',
      'base64',
    );
  });

  test('copies the file through the save dialog', async () => {
    expect(await createNativePdfExporter().savePdf(PDF)).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [FILE_URL],
      mimeType: 'application/pdf',
      fileName: 'Sparekey codes.pdf',
      copy: true,
    });
  });

  test('removes the file after success', async () => {
    await createNativePdfExporter().savePdf(PDF);

    expect(unlink).toHaveBeenCalledWith('/cache/exports/1');
  });

  test('removes the file after a cancel', async () => {
    jest
      .mocked(saveDocuments)
      .mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await createNativePdfExporter().savePdf(PDF)).toBe('cancelled');
    expect(unlink).toHaveBeenCalledWith('/cache/exports/1');
  });

  test('removes the partial file of a failed write', async () => {
    jest.mocked(writeFile).mockRejectedValue(createNativeError('ENOSPC'));

    await expect(createNativePdfExporter().savePdf(PDF)).rejects.toThrow(
      'ENOSPC',
    );
    expect(unlink).toHaveBeenCalledWith('/cache/exports/1');
  });

  test('rejects if the result carries an error', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{ ...SAVED_DOCUMENT, error: 'No data was copied' }]);

    await expect(createNativePdfExporter().savePdf(PDF)).rejects.toThrow(
      'saveDocuments failed: No data was copied',
    );
  });
});

describe('sharePdf on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('shares the file URL and tolerates a cancel', async () => {
    await createNativePdfExporter().sharePdf(PDF);

    expect(Share.open).toHaveBeenCalledWith({
      url: FILE_URL,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('removes the file when the sheet closes', async () => {
    await createNativePdfExporter().sharePdf(PDF);

    expect(unlink).toHaveBeenCalledWith('/cache/exports/1');
  });
});

describe('sharePdf on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('keeps the file while the receiver may read it', async () => {
    await createNativePdfExporter().sharePdf(PDF);

    await jest.advanceTimersByTimeAsync(DELETION_DELAY_MS - 1);

    expect(unlink).not.toHaveBeenCalled();
  });

  test('removes only its own file after the delay', async () => {
    const exporter = createNativePdfExporter();
    await exporter.sharePdf(PDF);
    await jest.advanceTimersByTimeAsync(DELETION_DELAY_MS - 1);
    await exporter.sharePdf(PDF);

    await jest.advanceTimersByTimeAsync(1);

    expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/exports/1']]);
  });

  test('removes the file at once if the sheet fails', async () => {
    jest.mocked(Share.open).mockRejectedValue(new Error('not_available'));

    await expect(createNativePdfExporter().sharePdf(PDF)).rejects.toThrow(
      'not_available',
    );
    expect(unlink).toHaveBeenCalledWith('/cache/exports/1');
  });

  test('resolves on return to the app if the sheet never settles', async () => {
    jest.mocked(Share.open).mockReturnValue(new Promise(jest.fn()));
    const sharing = createNativePdfExporter().sharePdf(PDF);
    await jest.advanceTimersByTimeAsync(0);

    jest.mocked(AppState.addEventListener).mock.calls[0][1]('active');

    await expect(sharing).resolves.toBeUndefined();
  });
});

test('removeTemporaryFiles removes every export', async () => {
  await createNativePdfExporter().removeTemporaryFiles();

  expect(unlink).toHaveBeenCalledWith('/cache/exports');
});
