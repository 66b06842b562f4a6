import { LONG_TEST_PIN, TEST_PIN } from '../../../dev/credentials';
import { launchTestVault } from '../../../dev/launchTestVault';
import {
  InvalidInputError,
  KeyStoreError,
  VaultStateError,
} from '../../../src/vault/errors';
import {
  createEmptyVault,
  createFixedDatePlatform,
  readVaultSettings,
  relaunchVault,
} from '../../support/vaultFixture';

async function launchFreshInstall() {
  const platform = await createFixedDatePlatform();
  return { ...platform, vault: await launchTestVault(platform) };
}

test('a fresh install has no vault', async () => {
  const { vault } = await launchFreshInstall();

  expect(await vault.launchVault()).toBe('noVault');
});

test('a launch removes leftover export files', async () => {
  const { pdfExporter } = await launchFreshInstall();

  expect(pdfExporter.cleanupCount).toBe(1);
});

test('setup leaves an empty, unlocked vault', async () => {
  const { vault } = await createEmptyVault();

  expect(await vault.loadServices()).toEqual([]);
});

test('a new vault has the default settings', async () => {
  const { vault } = await createEmptyVault();

  expect(await readVaultSettings(vault)).toEqual({
    autoLockSeconds: 60,
    clipboardClearSeconds: 20,
    lowThreshold: 3,
    notificationsEnabled: true,
    biometricState: 'disabled',
    lastExportedAt: null,
    isExportReminderDue: false,
  });
});

test('a relaunch finds the vault locked', async () => {
  const { platform } = await createEmptyVault();

  const vault = await relaunchVault(platform);

  expect(await vault.launchVault()).toBe('locked');
});

test.each([
  ['5 digits', TEST_PIN.slice(1)],
  ['13 digits', `${LONG_TEST_PIN}0`],
  ['a letter', `${TEST_PIN}a`],
  ['a line break', `${TEST_PIN}\n`],
])('setup rejects a PIN with %s', async (_, pin) => {
  const { vault } = await launchFreshInstall();

  await expect(vault.setUpVault(pin)).rejects.toThrow(InvalidInputError);
});

test('setup generates no key while a vault exists', async () => {
  const { vault, keyStore } = await createEmptyVault();
  const { deviceSecret } = keyStore;

  await expect(vault.setUpVault(LONG_TEST_PIN)).rejects.toThrow(
    VaultStateError,
  );

  expect(keyStore.deviceSecret).toBe(deviceSecret);
});

test('setup creates no vault if the device secret does not read back', async () => {
  const { vault, keyStore } = await launchFreshInstall();
  jest.spyOn(keyStore, 'writeDeviceSecret').mockResolvedValue();

  await expect(vault.setUpVault(TEST_PIN)).rejects.toThrow(KeyStoreError);

  expect(await vault.launchVault()).toBe('noVault');
});
