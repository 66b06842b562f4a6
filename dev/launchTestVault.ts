import type { DevicePlatform } from '../src/platform/DevicePlatform';
import { createVaultMessages } from '../src/translations/createVaultMessages';
import { i18n } from '../src/translations/i18n';
import { createVault } from '../src/vault/createVault';
import type { Vault } from '../src/vault/createVault';

/** Starts the vault as the app does, without its screens. A second call is a relaunch. */
export async function launchTestVault(
  platform: DevicePlatform,
): Promise<Vault> {
  const vault = createVault(platform, createVaultMessages(i18n.t));
  await vault.launchVault();
  return vault;
}
