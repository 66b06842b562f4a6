import { InvalidInputError } from '../../src/vault/errors';
import {
  createEmptyVault,
  readVaultSettings,
  relaunchVault,
} from '../support/vaultFixture';

test.each([
  { autoLockSeconds: 300 },
  { clipboardClearSeconds: 10 },
  { lowThreshold: 10 },
  { notificationsEnabled: false },
])('%j survives a relaunch', async (changes) => {
  const { vault, platform } = await createEmptyVault();

  await vault.updatePreferences(changes);

  const relaunchedVault = await relaunchVault(platform);
  expect(await readVaultSettings(relaunchedVault)).toMatchObject(changes);
});

test.each([0, 11])(
  'rejects a vault threshold of %i, which an export could not restore',
  async (lowThreshold) => {
    const { vault } = await createEmptyVault();

    await expect(vault.updatePreferences({ lowThreshold })).rejects.toThrow(
      InvalidInputError,
    );
  },
);
