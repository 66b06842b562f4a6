import { OTHER_TEST_PIN, TEST_PIN } from '../../../dev/credentials';
import { pauseNextCall } from '../../support/pauseNextCall';
import {
  createLockedVault,
  enterWrongPin,
  relaunchVault,
} from '../../support/vaultFixture';
import type { VaultFixture } from '../../support/vaultFixture';

/** Starts a PIN check that never finishes, and relaunches. */
async function killDuringCheck({ vault, platform }: VaultFixture, pin: string) {
  const derivation = pauseNextCall(platform.crypto, 'derivePbkdf2Key');
  void vault.unlockWithPin(pin);
  await derivation.called;
  return relaunchVault(platform);
}

/** The lockout lasts from uptime 3,600,000 to 3,630,000 ms. */
async function createLockedOutVault() {
  const fixture = await createLockedVault();
  await enterWrongPin(fixture.vault, 5);
  return fixture;
}

test.each([
  ['a wrong', OTHER_TEST_PIN],
  ['the right', TEST_PIN],
])('killing the app while %s PIN is verified counts it', async (_, pin) => {
  const vault = await killDuringCheck(await createLockedVault(), pin);

  expect((await vault.getLockStatus()).attempts.remainingAttemptCount).toBe(4);
});

test('killing the app during the fifth check starts the lockout', async () => {
  const fixture = await createLockedVault();
  await enterWrongPin(fixture.vault, 4);

  const vault = await killDuringCheck(fixture, OTHER_TEST_PIN);

  expect((await vault.unlockWithPin(TEST_PIN)).status).toBe('lockedOut');
});

test('a relaunch keeps the end of the lockout', async () => {
  const { platform, clock } = await createLockedOutVault();
  clock.advanceTime(10_000);

  const vault = await relaunchVault(platform);

  expect((await vault.getLockStatus()).attempts.lockoutEndMs).toBe(3_630_000);
});

test.each([
  ['forward', 1_900_000_000_000],
  ['back', 0],
])('setting the date %s keeps the end of the lockout', async (_, epochMs) => {
  const { vault, clock } = await createLockedOutVault();

  clock.setDate(epochMs);

  expect(await vault.unlockWithPin(TEST_PIN)).toMatchObject({
    status: 'lockedOut',
    attempts: { lockoutEndMs: 3_630_000 },
  });
});

test.each([
  [29_999, 'lockedOut'],
  [30_000, 'success'],
])('a reboot restarts the lockout: %i ms give %s', async (ms, expected) => {
  const { platform, clock } = await createLockedOutVault();
  clock.advanceTime(20_000);
  clock.rebootDevice();
  const vault = await relaunchVault(platform);
  await vault.getLockStatus();

  clock.advanceTime(ms);

  expect((await vault.unlockWithPin(TEST_PIN)).status).toBe(expected);
});

test('a reboot does not end the lockout when its restart cannot be saved', async () => {
  const { vault, clock, database } = await createLockedOutVault();
  clock.rebootDevice();
  database.failWrite();

  expect((await vault.unlockWithPin(TEST_PIN)).status).toBe('lockedOut');
});

test('a reboot does not restart a lockout that was seen to expire', async () => {
  const { vault, clock } = await createLockedOutVault();
  clock.advanceTime(30_000);
  await vault.getLockStatus();

  clock.rebootDevice();

  expect((await vault.getLockStatus()).attempts.lockoutEndMs).toBeNull();
});

test('a reboot keeps the failure count, so the next lockout doubles', async () => {
  const { vault, platform, clock } = await createLockedOutVault();
  clock.advanceTime(30_000);
  await vault.getLockStatus();
  clock.rebootDevice();
  const relaunchedVault = await relaunchVault(platform);

  expect(await relaunchedVault.unlockWithPin(OTHER_TEST_PIN)).toMatchObject({
    attempts: { lockoutEndMs: 60_000 },
  });
});
