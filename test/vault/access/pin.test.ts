import {
  LONG_TEST_PIN,
  OTHER_TEST_PIN,
  TEST_PIN,
} from '../../../dev/credentials';
import { InvalidInputError } from '../../../src/vault/errors';
import { readColumn } from '../../support/vaultDatabase';
import {
  createVaultFixture,
  PROMPT,
  relaunchVault,
} from '../../support/vaultFixture';

test('confirming the right PIN returns no key', async () => {
  const { vault } = await createVaultFixture();

  expect(await vault.verifyPin(TEST_PIN)).toEqual({ status: 'success' });
});

test('confirming a wrong PIN fails', async () => {
  const { vault } = await createVaultFixture();

  expect((await vault.verifyPin(OTHER_TEST_PIN)).status).toBe('wrongPin');
});

test('the vault stays readable after a confirmation', async () => {
  const { vault, codeIds } = await createVaultFixture();

  await vault.verifyPin(TEST_PIN);

  expect(await vault.revealCode(codeIds[0])).toBe('code-0001');
});

test('the new PIN opens the codes after a relaunch', async () => {
  const { vault, platform, codeIds } = await createVaultFixture();
  await vault.changePin(LONG_TEST_PIN);

  const relaunchedVault = await relaunchVault(platform);
  await relaunchedVault.unlockWithPin(LONG_TEST_PIN);

  expect(await relaunchedVault.revealCode(codeIds[0])).toBe('code-0001');
});

test('the previous PIN stops working', async () => {
  const { vault } = await createVaultFixture();
  await vault.changePin(LONG_TEST_PIN);
  vault.lockVault();

  expect((await vault.unlockWithPin(TEST_PIN)).status).toBe('wrongPin');
});

test('a PIN change generates a new salt', async () => {
  const { vault, database } = await createVaultFixture();
  const salt = await readColumn(database, 'settings', 1, 'pinSalt');

  await vault.changePin(TEST_PIN);

  expect(await readColumn(database, 'settings', 1, 'pinSalt')).not.toBe(salt);
});

test('biometrics keep working after a PIN change', async () => {
  const { vault } = await createVaultFixture();
  await vault.enableBiometrics(PROMPT);
  await vault.changePin(LONG_TEST_PIN);
  vault.lockVault();

  expect((await vault.unlockWithBiometrics(PROMPT)).status).toBe('success');
});

test('a PIN change rejects a short PIN', async () => {
  const { vault } = await createVaultFixture();

  await expect(vault.changePin(TEST_PIN.slice(1))).rejects.toThrow(
    InvalidInputError,
  );
});
