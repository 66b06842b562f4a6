import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/credentials';
import {
  launchApp,
  lockApp,
  lockIfIdle,
  setUpVault,
  unlockWithBiometrics,
  unlockWithPin,
  updateForeground,
  wipeVault,
} from '../../src/store/sessionThunks';
import { updatePreferences } from '../../src/store/settingsThunks';
import { VaultLockedError } from '../../src/vault/errors';
import { createFixedDatePlatform, PROMPT } from '../support/vaultFixture';
import {
  createLockedStore,
  createUnlockedStore,
  launchStore,
} from '../support/vaultStore';

describe('launch and setup', () => {
  test('a fresh install starts without a vault', async () => {
    const { getState } = await launchStore(await createFixedDatePlatform());

    expect(getState().session.phase).toBe('noVault');
  });

  test.each([
    ['face', { reason: 'setup', type: 'face' }],
    [null, null],
  ] as const)('setup with sensor %s offers %j', async (type, expected) => {
    const { dispatch, getState, biometrics } = await launchStore(
      await createFixedDatePlatform(),
    );
    biometrics.availableType = type;

    await dispatch(setUpVault(TEST_PIN));

    expect(getState().session).toMatchObject({
      phase: 'unlocked',
      biometricOffer: expected,
    });
  });

  test('launching again locks the vault and drops the services', async () => {
    const { dispatch, getState, vault } = await createUnlockedStore();

    await dispatch(launchApp());

    expect(getState().session.phase).toBe('locked');
    expect(getState().services.items).toEqual([]);
    await expect(vault.loadServices()).rejects.toThrow(VaultLockedError);
  });

  test('a wipe returns to onboarding without services', async () => {
    const { dispatch, getState } = await createUnlockedStore();

    await dispatch(wipeVault());

    expect(getState().session.phase).toBe('noVault');
    expect(getState().services.items).toEqual([]);
  });
});

describe('unlock', () => {
  test('loads the settings and the services', async () => {
    const { getState } = await createUnlockedStore();

    expect(getState()).toMatchObject({
      session: { phase: 'unlocked', biometricOffer: null },
      settings: { isExportReminderDue: true },
      services: { status: 'ready', items: [{ name: 'Example Mail' }] },
    });
  });

  test('a wrong PIN changes no state', async () => {
    const { dispatch, getState } = await createLockedStore();
    const state = getState();

    await dispatch(unlockWithPin(OTHER_TEST_PIN));

    expect(getState()).toBe(state);
  });

  test('the PIN offers to renew an invalidated biometric slot', async () => {
    const { dispatch, getState, biometrics } = await createLockedStore({
      hasBiometrics: true,
    });
    biometrics.outcome = 'invalidated';
    await dispatch(unlockWithBiometrics(PROMPT));

    await dispatch(unlockWithPin(TEST_PIN));

    expect(getState().session.biometricOffer).toEqual({
      reason: 'renewal',
      type: 'fingerprint',
    });
  });

  test('the PIN disables an invalidated slot if no biometric is enrolled', async () => {
    const { dispatch, getState, biometrics } = await createLockedStore({
      hasBiometrics: true,
    });
    biometrics.outcome = 'invalidated';
    await dispatch(unlockWithBiometrics(PROMPT));
    biometrics.availableType = null;

    await dispatch(unlockWithPin(TEST_PIN));

    expect(getState()).toMatchObject({
      session: { biometricOffer: null },
      settings: { biometricState: 'disabled' },
    });
  });
});

describe('lock', () => {
  test('drops the services', async () => {
    const { dispatch, getState } = await createUnlockedStore();

    dispatch(lockApp('user'));

    expect(getState()).toMatchObject({
      session: { phase: 'locked', lockReason: 'user' },
      services: { status: 'loading', items: [] },
    });
  });

  test.each([
    [29_999, 'unlocked'],
    [30_000, 'locked'],
  ])('%i ms idle of a 30 s delay leave the app %s', async (ms, expected) => {
    const { dispatch, getState, clock } = await createUnlockedStore();
    await dispatch(updatePreferences({ autoLockSeconds: 30 }));
    clock.advanceTime(ms);

    dispatch(lockIfIdle());

    expect(getState().session.phase).toBe(expected);
  });

  test('onboarding does not lock when idle', async () => {
    const { dispatch, getState } = await launchStore(
      await createFixedDatePlatform(),
    );

    dispatch(lockIfIdle());

    expect(getState().session.phase).toBe('noVault');
  });

  test('leaving the foreground does not lock early', async () => {
    const { dispatch, getState } = await createUnlockedStore();

    dispatch(updateForeground(false));

    expect(getState().session.phase).toBe('unlocked');
  });

  test('a late return locks before the foreground state changes', async () => {
    const { dispatch, actions, clock } = await createUnlockedStore();
    dispatch(updateForeground(false));
    clock.advanceTime(60_000);

    dispatch(updateForeground(true));

    expect(actions.slice(-2).map(({ type }) => type)).toEqual([
      'session/locked',
      'session/foregroundChanged',
    ]);
  });
});
