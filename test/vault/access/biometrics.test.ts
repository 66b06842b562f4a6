import { VaultLockedError } from '../../../src/vault/errors';
import {
  createLockedVault,
  createVaultFixture,
  PROMPT,
  readVaultSettings,
} from '../../support/vaultFixture';

test('biometrics unlock the codes', async () => {
  const { vault, codeIds } = await createLockedVault({ hasBiometrics: true });

  await vault.unlockWithBiometrics(PROMPT);

  expect(await vault.revealCode(codeIds[0])).toBe('code-0001');
});

test.each(['cancelled', 'failed'] as const)(
  'a %s prompt leaves the vault locked and counts no attempt',
  async (status) => {
    const { vault, biometrics } = await createLockedVault({
      hasBiometrics: true,
    });
    biometrics.outcome = status;

    expect(await vault.unlockWithBiometrics(PROMPT)).toEqual({ status });
    await expect(vault.loadServices()).rejects.toThrow(VaultLockedError);
    expect(await vault.getLockStatus()).toMatchObject({
      attempts: { remainingAttemptCount: 5 },
      settings: { biometricState: 'enabled' },
    });
  },
);

test('a prompt that throws counts as failed', async () => {
  const { vault, biometrics } = await createLockedVault({
    hasBiometrics: true,
  });
  jest.spyOn(biometrics, 'readKey').mockRejectedValue(new Error('No sensor'));

  expect(await vault.unlockWithBiometrics(PROMPT)).toEqual({
    status: 'failed',
  });
});

test.each(['cancelled', 'failed'] as const)(
  'a %s enrolment leaves biometrics disabled',
  async (status) => {
    const { vault, biometrics } = await createVaultFixture();
    biometrics.outcome = status;

    expect(await vault.enableBiometrics(PROMPT)).toBe(status);
    expect((await readVaultSettings(vault)).biometricState).toBe('disabled');
  },
);

test('an enrolment that cannot be saved deletes the slot', async () => {
  const { vault, biometrics, database } = await createVaultFixture();
  database.failWrite();

  await expect(vault.enableBiometrics(PROMPT)).rejects.toThrow('disk I/O');

  expect(biometrics.key).toBeNull();
});

test('disabling biometrics deletes the slot', async () => {
  const { vault, biometrics } = await createVaultFixture();
  await vault.enableBiometrics(PROMPT);

  await vault.disableBiometrics();

  expect(biometrics.key).toBeNull();
  expect((await readVaultSettings(vault)).biometricState).toBe('disabled');
});

test('a leftover slot does not unlock while biometrics are disabled', async () => {
  const { vault, biometrics } = await createVaultFixture();
  await vault.enableBiometrics(PROMPT);
  jest.spyOn(biometrics, 'deleteKey').mockResolvedValue();
  await vault.disableBiometrics();
  vault.lockVault();

  expect((await vault.unlockWithBiometrics(PROMPT)).status).toBe('failed');
});

test('a sensor that cannot be queried counts as unavailable', async () => {
  const { vault, biometrics } = await createVaultFixture();
  jest
    .spyOn(biometrics, 'getAvailableType')
    .mockRejectedValue(new Error('No sensor'));

  expect(await vault.getBiometricType()).toBeNull();
});
