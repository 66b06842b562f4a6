import { TEST_PIN } from '../../../dev/credentials';
import { VaultLockedError } from '../../../src/vault/errors';
import {
  createLockedVault,
  PROMPT,
  readCodeValues,
  readVaultSettings,
  relaunchVault,
} from '../../support/vaultFixture';

async function invalidateBiometrics() {
  const fixture = await createLockedVault({ hasBiometrics: true });
  fixture.biometrics.outcome = 'invalidated';
  const result = await fixture.vault.unlockWithBiometrics(PROMPT);
  return { ...fixture, result };
}

test('an invalidated key leaves the vault locked', async () => {
  const { vault, result } = await invalidateBiometrics();

  expect(result).toEqual({ status: 'invalidated' });
  await expect(vault.loadServices()).rejects.toThrow(VaultLockedError);
});

test('the PIN opens every code after an invalidation', async () => {
  const { vault, serviceId } = await invalidateBiometrics();

  await vault.unlockWithPin(TEST_PIN);

  expect(await readCodeValues(vault, serviceId)).toEqual([
    'code-0001',
    'code-0002',
    'code-0003',
    'code-0004',
  ]);
});

test('the invalidation survives a relaunch', async () => {
  const { platform } = await invalidateBiometrics();

  const vault = await relaunchVault(platform);

  expect((await readVaultSettings(vault)).biometricState).toBe('invalidated');
});

test('a PIN unlock does not create the slot again without consent', async () => {
  const { vault, biometrics } = await invalidateBiometrics();

  await vault.unlockWithPin(TEST_PIN);

  expect(biometrics.key).toBeNull();
});

test('a renewed slot unlocks again', async () => {
  const { vault } = await invalidateBiometrics();
  await vault.unlockWithPin(TEST_PIN);

  await vault.enableBiometrics(PROMPT);

  vault.lockVault();
  expect(await vault.unlockWithBiometrics(PROMPT)).toMatchObject({
    status: 'success',
    settings: { biometricState: 'enabled' },
  });
});

test("a slot with another vault's key counts as invalidated", async () => {
  const { vault, biometrics } = await createLockedVault({
    hasBiometrics: true,
  });
  biometrics.key = new Uint8Array(32).fill(7);

  expect(await vault.unlockWithBiometrics(PROMPT)).toEqual({
    status: 'invalidated',
  });
});
