import { createNativeBiometrics } from '../../../src/platform/native/createNativeBiometrics.android';
import NativeKeystore from '../../../src/platform/native/specs/NativeKeystoreAndroid';
import { createNativeError } from './createNativeError';

jest.mock('../../../src/platform/native/specs/NativeKeystoreAndroid', () => ({
  getBiometricSensors: jest.fn(),
  readBiometricSecret: jest.fn(),
  writeBiometricSecret: jest.fn(),
  deleteBiometricSecret: jest.fn(),
}));

const PROMPT = { title: 'Unlock Sparekey', cancelLabel: 'Use PIN' };
const KEY = Uint8Array.of(1, 2, 255);

const keystore = jest.mocked(NativeKeystore);
const biometrics = createNativeBiometrics();

beforeEach(() => jest.resetAllMocks());

test.each([
  [[], null],
  [['fingerprint'], 'fingerprint'],
  [['face'], 'face'],
  [['iris'], 'generic'],
  [['fingerprint', 'face'], 'generic'],
])('maps the sensors %j to %s', async (sensors, expectedType) => {
  keystore.getBiometricSensors.mockResolvedValue(sensors);

  expect(await biometrics.getAvailableType()).toBe(expectedType);
});

test('stores the key behind the prompt', async () => {
  expect(await biometrics.storeKey(KEY, PROMPT)).toBe('success');
  expect(keystore.writeBiometricSecret).toHaveBeenCalledWith(
    'AQL/',
    'Unlock Sparekey',
    'Use PIN',
  );
});

test.each([
  ['cancelled', 'cancelled'],
  ['invalidated', 'failed'],
  ['failed', 'failed'],
])('maps the write error %s to %s', async (code, expectedStatus) => {
  keystore.writeBiometricSecret.mockRejectedValue(createNativeError(code));

  expect(await biometrics.storeKey(KEY, PROMPT)).toBe(expectedStatus);
});

test('reads the key behind the prompt', async () => {
  keystore.readBiometricSecret.mockResolvedValue('AQL/');

  expect(await biometrics.readKey(PROMPT)).toEqual({
    status: 'success',
    key: KEY,
  });
  expect(keystore.readBiometricSecret).toHaveBeenCalledWith(
    'Unlock Sparekey',
    'Use PIN',
  );
});

test.each([
  ['cancelled', 'cancelled'],
  ['invalidated', 'invalidated'],
  ['EUNSPECIFIED', 'failed'],
])('maps the read error %s to %s', async (code, status) => {
  keystore.readBiometricSecret.mockRejectedValue(createNativeError(code));

  expect(await biometrics.readKey(PROMPT)).toEqual({ status });
});

test('deletes the biometric slot', async () => {
  await biometrics.deleteKey();

  expect(keystore.deleteBiometricSecret).toHaveBeenCalledTimes(1);
});
