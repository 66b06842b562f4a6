import { OTHER_TEST_PIN, TEST_PIN } from '../../../dev/credentials';
import { DISK_FULL_ERROR, IO_ERROR } from '../../../dev/fakes/FakeDatabase';
import {
  createLockedVault,
  createVaultFixture,
  enterWrongPin,
  PROMPT,
} from '../../support/vaultFixture';

const NO_FAILURES = {
  hasFailedAttempts: false,
  remainingAttemptCount: 5,
  lockoutEndMs: null,
};

test('a wrong PIN reports the remaining attempts', async () => {
  const { vault } = await createLockedVault();

  expect(await vault.unlockWithPin(OTHER_TEST_PIN)).toEqual({
    status: 'wrongPin',
    attempts: {
      hasFailedAttempts: true,
      remainingAttemptCount: 4,
      lockoutEndMs: null,
    },
  });
});

test('the lockout starts at the fifth failure and doubles up to 30 minutes', async () => {
  const { vault, clock } = await createLockedVault();
  const lockoutSeconds = [];

  for (let attempt = 0; attempt < 12; attempt += 1) {
    await vault.unlockWithPin(OTHER_TEST_PIN);
    const { lockoutEndMs } = (await vault.getLockStatus()).attempts;
    const durationMs = lockoutEndMs ? lockoutEndMs - clock.getMonotonicMs() : 0;
    lockoutSeconds.push(durationMs / 1000);
    clock.advanceTime(durationMs);
  }

  expect(lockoutSeconds).toEqual([
    0, 0, 0, 0, 30, 60, 120, 240, 480, 960, 1800, 1800,
  ]);
});

test.each([
  [29_999, 'lockedOut'],
  [30_000, 'success'],
])('the right PIN %i ms into the lockout gives %s', async (ms, expected) => {
  const { vault, clock } = await createLockedVault();
  await enterWrongPin(vault, 5);

  clock.advanceTime(ms);

  expect((await vault.unlockWithPin(TEST_PIN)).status).toBe(expected);
});

test('an attempt during the lockout does not extend it', async () => {
  const { vault, clock } = await createLockedVault();
  await enterWrongPin(vault, 5);
  clock.advanceTime(10_000);

  await vault.unlockWithPin(OTHER_TEST_PIN);

  expect((await vault.getLockStatus()).attempts.lockoutEndMs).toBe(3_630_000);
});

test('concurrent attempts cannot bypass the lockout', async () => {
  const { vault } = await createLockedVault();
  const pins = [...Array(5).fill(OTHER_TEST_PIN), TEST_PIN];

  const results = await Promise.all(pins.map(vault.unlockWithPin));

  expect(results[5].status).toBe('lockedOut');
});

test('the right PIN on the fifth attempt resets the counter and starts no lockout', async () => {
  const { vault } = await createLockedVault();
  await enterWrongPin(vault, 4);

  await vault.unlockWithPin(TEST_PIN);

  expect((await vault.getLockStatus()).attempts).toEqual(NO_FAILURES);
});

test('a biometric unlock ends the lockout', async () => {
  const { vault } = await createLockedVault({ hasBiometrics: true });
  await enterWrongPin(vault, 5);

  const { status } = await vault.unlockWithBiometrics(PROMPT);

  expect(status).toBe('success');
  expect((await vault.getLockStatus()).attempts).toEqual(NO_FAILURES);
});

test('a failed biometric prompt does not end the lockout', async () => {
  const { vault, biometrics } = await createLockedVault({
    hasBiometrics: true,
  });
  await enterWrongPin(vault, 5);
  biometrics.outcome = 'failed';

  await vault.unlockWithBiometrics(PROMPT);

  expect((await vault.unlockWithPin(TEST_PIN)).status).toBe('lockedOut');
});

test('PIN confirmations and unlocks share one counter', async () => {
  const { vault } = await createVaultFixture();
  await vault.verifyPin(OTHER_TEST_PIN);
  await vault.verifyPin(OTHER_TEST_PIN);
  vault.lockVault();

  await enterWrongPin(vault, 3);

  expect((await vault.unlockWithPin(TEST_PIN)).status).toBe('lockedOut');
});

test('the lockout also applies to a PIN confirmation', async () => {
  const { vault } = await createVaultFixture();
  await Promise.all(Array(5).fill(OTHER_TEST_PIN).map(vault.verifyPin));

  expect((await vault.verifyPin(TEST_PIN)).status).toBe('lockedOut');
});

test.each([
  [DISK_FULL_ERROR, 'storageFull'],
  [IO_ERROR, 'storageFailed'],
])('no PIN is checked if counting fails with "%s"', async (error, expected) => {
  const { vault, database, crypto } = await createLockedVault();
  const derivePbkdf2Key = jest.spyOn(crypto, 'derivePbkdf2Key');
  database.failWrite(0, error);

  expect(await vault.unlockWithPin(TEST_PIN)).toEqual({ status: expected });
  expect(derivePbkdf2Key).not.toHaveBeenCalled();
});

test('biometrics unlock while the storage is full', async () => {
  const { vault, database } = await createLockedVault({ hasBiometrics: true });
  database.failWrite(0, DISK_FULL_ERROR);

  expect((await vault.unlockWithBiometrics(PROMPT)).status).toBe('success');
});

test('a failed counter reset does not fail the PIN unlock', async () => {
  const { vault, database } = await createLockedVault();
  // Counting the attempt takes an UPDATE and a COMMIT.
  database.failWrite(2);

  expect((await vault.unlockWithPin(TEST_PIN)).status).toBe('success');
  expect(database.cancelFailure()).toBe(false);
});
