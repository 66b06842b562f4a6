import { LONG_TEST_PIN, TEST_PIN } from '../../../dev/credentials';
import type { FakePlatform } from '../../../dev/fakes/createFakePlatform';
import { launchTestVault } from '../../../dev/launchTestVault';
import { readVaultContents } from '../../support/vaultBackup';
import {
  createFixedDatePlatform,
  createVaultFixture,
  PROMPT,
  relaunchVault,
} from '../../support/vaultFixture';
import {
  interruptAtEachAwait,
  recordCrashStates,
} from '../../support/vaultInterruptions';

/** Relaunches, and describes what each of the two PINs opens. */
async function describeAccess(platform: FakePlatform) {
  const vault = await relaunchVault(platform);
  if ((await vault.launchVault()) === 'noVault') {
    await vault.setUpVault(LONG_TEST_PIN);
    return `onboarding, then ${(await vault.loadServices()).length} services`;
  }
  const descriptions = [];
  for (const [name, pin] of Object.entries({ TEST_PIN, LONG_TEST_PIN })) {
    if ((await vault.unlockWithPin(pin)).status === 'success') {
      const [service] = await readVaultContents(vault);
      descriptions.push(`${name} opens ${service?.codes[0][1] ?? 'no codes'}`);
    }
    vault.lockVault();
  }
  return descriptions.join(' and ');
}

async function listAccess(platforms: FakePlatform[]) {
  return [...new Set(await Promise.all(platforms.map(describeAccess)))];
}

test('a PIN change killed at any step leaves exactly one working PIN', async () => {
  const { vault, platform } = await createVaultFixture();

  const platforms = await recordCrashStates(platform, async () => {
    await vault.verifyPin(TEST_PIN);
    await vault.changePin(LONG_TEST_PIN);
  });

  expect(await listAccess(platforms)).toEqual([
    'TEST_PIN opens code-0001',
    'LONG_TEST_PIN opens code-0001',
  ]);
});

test('a PIN change locked at any step leaves exactly one working PIN', async () => {
  const fixtures = await interruptAtEachAwait(
    createVaultFixture,
    ({ vault }) => vault.changePin(LONG_TEST_PIN),
    ({ vault }) => vault.lockVault(),
  );

  expect(await listAccess(fixtures.map(({ platform }) => platform))).toEqual([
    'TEST_PIN opens code-0001',
    'LONG_TEST_PIN opens code-0001',
  ]);
});

test('a wipe killed at any step leaves the intact vault or onboarding', async () => {
  const { vault, platform } = await createVaultFixture();
  await vault.enableBiometrics(PROMPT);

  const platforms = await recordCrashStates(platform, vault.wipeVault);

  expect(await listAccess(platforms)).toEqual([
    'TEST_PIN opens code-0001',
    'onboarding, then 0 services',
  ]);
});

test('a wipe that cannot delete the database keeps the keys', async () => {
  const { vault, platform, database } = await createVaultFixture();
  database.failWrite();

  await expect(vault.wipeVault()).rejects.toThrow('disk I/O');

  expect(await describeAccess(platform)).toBe('TEST_PIN opens code-0001');
});

test('a setup killed at any step leaves onboarding or a working vault', async () => {
  const platform = await createFixedDatePlatform();
  const vault = await launchTestVault(platform);

  const platforms = await recordCrashStates(platform, () =>
    vault.setUpVault(TEST_PIN),
  );

  expect(await listAccess(platforms)).toEqual([
    'onboarding, then 0 services',
    'TEST_PIN opens no codes',
  ]);
});
