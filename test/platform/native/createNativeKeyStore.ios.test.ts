import { keychainModule } from './keychainModule';
import { createNativeKeyStore } from '../../../src/platform/native/createNativeKeyStore.ios';
import { createNativeError } from './createNativeError';

const keyStore = createNativeKeyStore();

beforeEach(() => jest.resetAllMocks());

test('writes a device-only entry without access control', async () => {
  await keyStore.writeDeviceSecret(Uint8Array.of(1, 2, 255));

  expect(keychainModule.setGenericPasswordForOptions).toHaveBeenCalledWith(
    {
      service: 'app.sparekey.device-secret',
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      authenticationPrompt: expect.anything(),
    },
    'vault',
    'AQL/',
  );
});

test('decodes the stored secret', async () => {
  keychainModule.getGenericPasswordForOptions.mockResolvedValue({
    password: 'AQL/',
  });

  expect(await keyStore.readDeviceSecret()).toEqual(Uint8Array.of(1, 2, 255));
});

test('resolves null for a missing entry', async () => {
  keychainModule.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await keyStore.readDeviceSecret()).toBeNull();
});

test('rejects instead of reporting a Keychain error as a missing entry', async () => {
  keychainModule.getGenericPasswordForOptions.mockRejectedValue(
    createNativeError('E_AUTH_INTERACTION_NOT_ALLOWED'),
  );

  await expect(keyStore.readDeviceSecret()).rejects.toThrow(
    'E_AUTH_INTERACTION_NOT_ALLOWED',
  );
});

test('deletes only the device secret', async () => {
  await keyStore.deleteDeviceSecret();

  expect(keychainModule.resetGenericPasswordForOptions.mock.calls).toEqual([
    [{ service: 'app.sparekey.device-secret' }],
  ]);
});
