import { createNativeKeyStore } from '../../../src/platform/native/createNativeKeyStore.android';
import NativeKeystore from '../../../src/platform/native/specs/NativeKeystoreAndroid';
import { createNativeError } from './createNativeError';

jest.mock('../../../src/platform/native/specs/NativeKeystoreAndroid', () => ({
  readDeviceSecret: jest.fn(),
  writeDeviceSecret: jest.fn(),
  deleteDeviceSecret: jest.fn(),
  isHardwareBacked: jest.fn(),
}));

const keystore = jest.mocked(NativeKeystore);
const keyStore = createNativeKeyStore();

beforeEach(() => jest.resetAllMocks());

test('writes the secret in base64', async () => {
  await keyStore.writeDeviceSecret(Uint8Array.of(1, 2, 255));

  expect(keystore.writeDeviceSecret).toHaveBeenCalledWith('AQL/');
});

test('decodes the stored secret', async () => {
  keystore.readDeviceSecret.mockResolvedValue('AQL/');

  expect(await keyStore.readDeviceSecret()).toEqual(Uint8Array.of(1, 2, 255));
});

test('resolves null for a missing secret', async () => {
  keystore.readDeviceSecret.mockResolvedValue(null);

  expect(await keyStore.readDeviceSecret()).toBeNull();
});

test('rejects instead of reporting a Keystore error as a missing secret', async () => {
  keystore.readDeviceSecret.mockRejectedValue(createNativeError('failed'));

  await expect(keyStore.readDeviceSecret()).rejects.toThrow('failed');
});

test('deletes the secret', async () => {
  await keyStore.deleteDeviceSecret();

  expect(keystore.deleteDeviceSecret).toHaveBeenCalledTimes(1);
});

test('reports a software-backed key', async () => {
  keystore.isHardwareBacked.mockResolvedValue(false);

  expect(await keyStore.isHardwareBacked()).toBe(false);
});
