// The fixture represents vaults that users already hold. Never regenerate it.
import { readFileSync } from 'node:fs';
import { TEST_PIN } from '../../dev/credentials';
import { createNodePlatform } from '../../dev/fakes/createNodePlatform';
import { launchTestVault } from '../../dev/launchTestVault';
import { deviceSecret } from '../fixtures/vault-v1.json';
import { readVaultContents } from '../support/vaultBackup';
import { readVaultSettings } from '../support/vaultFixture';

async function launchVersion1Vault() {
  const platform = await createNodePlatform();
  platform.database.setFileBytes(readFileSync('test/fixtures/vault-v1.sqlite'));
  platform.keyStore.deviceSecret = Buffer.from(deviceSecret, 'base64');
  return launchTestVault(platform);
}

test('the PIN opens the services of a version 1 vault', async () => {
  const vault = await launchVersion1Vault();

  await vault.unlockWithPin(TEST_PIN);

  expect(await readVaultContents(vault)).toEqual([
    {
      name: 'Example Mail',
      accountLabel: 'admin@example.com',
      notes: 'Büro\n予備',
      lowThreshold: null,
      codes: [
        [1, '4821 9034', 'used', 1798804800000],
        [2, '7712 6501', 'unused', null],
        [5, '1938 2746', 'unused', null],
      ],
    },
    {
      name: 'Git Host',
      accountLabel: null,
      notes: null,
      lowThreshold: 0,
      codes: [
        [1, 'a1b2c-3d4e5', 'used', null],
        [3, '0e1f2-a3b4c', 'unused', null],
      ],
    },
  ]);
});

test('a version 1 vault keeps its settings', async () => {
  const vault = await launchVersion1Vault();

  expect(await readVaultSettings(vault)).toEqual({
    autoLockSeconds: 120,
    clipboardClearSeconds: 10,
    lowThreshold: 2,
    notificationsEnabled: true,
    biometricState: 'disabled',
    lastExportedAt: null,
    isExportReminderDue: true,
  });
});
