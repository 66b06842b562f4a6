import { keychainModule } from './keychainModule';
import { createNativeBiometrics } from '../../../src/platform/native/createNativeBiometrics.ios';
import { createNativeError } from './createNativeError';

const PROMPT = { title: 'Unlock Sparekey', cancelLabel: 'Use PIN' };
const KEY = Uint8Array.of(1, 2, 255);

const biometrics = createNativeBiometrics();

beforeEach(() => jest.resetAllMocks());

test.each([
  [null, null],
  ['FaceID', 'face'],
  ['TouchID', 'fingerprint'],
  ['OpticID', 'generic'],
])('maps the biometry type %s to %s', async (biometryType, expectedType) => {
  keychainModule.getSupportedBiometryType.mockResolvedValue(biometryType);

  expect(await biometrics.getAvailableType()).toBe(expectedType);
});

test('binds the key to the current enrolment and this device', async () => {
  expect(await biometrics.storeKey(KEY, PROMPT)).toBe('success');
  expect(keychainModule.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'app.sparekey.biometric-slot',
      accessControl: 'BiometryCurrentSet',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    }),
    'vault',
    'AQL/',
  );
});

test('reports a failed write', async () => {
  keychainModule.setGenericPasswordForOptions.mockRejectedValue(
    createNativeError('E_PASSCODE_NOT_SET'),
  );

  expect(await biometrics.storeKey(KEY, PROMPT)).toBe('failed');
});

test('reads the key behind the prompt', async () => {
  keychainModule.getGenericPasswordForOptions.mockResolvedValue({
    password: 'AQL/',
  });

  expect(await biometrics.readKey(PROMPT)).toEqual({
    status: 'success',
    key: KEY,
  });
  expect(keychainModule.getGenericPasswordForOptions).toHaveBeenCalledWith({
    service: 'app.sparekey.biometric-slot',
    authenticationPrompt: { title: 'Unlock Sparekey', cancel: 'Use PIN' },
  });
});

test('reports a missing entry as invalidated', async () => {
  keychainModule.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await biometrics.readKey(PROMPT)).toEqual({ status: 'invalidated' });
});

test.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_AUTH_ERROR', 'failed'],
  ['E_BIOMETRIC_LOCKOUT', 'failed'],
])('maps the read error %s to %s', async (code, status) => {
  keychainModule.getGenericPasswordForOptions.mockRejectedValue(
    createNativeError(code),
  );

  expect(await biometrics.readKey(PROMPT)).toEqual({ status });
});

test('deletes only the biometric slot', async () => {
  await biometrics.deleteKey();

  expect(keychainModule.resetGenericPasswordForOptions.mock.calls).toEqual([
    [{ service: 'app.sparekey.biometric-slot' }],
  ]);
});
