import { screen } from '@testing-library/react-native';
import type { BiometricOutcome } from '../../dev/fakes/FakeBiometrics';
import {
  advanceTime,
  launchApp,
  openService,
  pauseNextAppCall,
  press,
  relaunchApp,
  setLifecycleState,
  submitWrongPins,
  suspendApp,
  unlockWithPin,
} from '../support/appActions';
import { createSeededPlatform } from '../support/appPlatform';
import {
  getHeadings,
  getLabels,
  getServiceRowLabels,
} from '../support/appQueries';

const SEED = { services: [{ name: 'Example Mail' }], hasBiometrics: true };
const SERVICE_ROWS = ['Example Mail, 5 of 5 remaining, OK'];

async function launchWithOutcome(outcome: BiometricOutcome) {
  const platform = await createSeededPlatform(SEED);
  platform.biometrics.outcome = outcome;
  await launchApp(platform);
  return platform;
}

describe('the automatic prompt', () => {
  test('unlocks at launch, and offers "Use PIN"', async () => {
    const { biometrics } = await launchWithOutcome('success');

    expect(biometrics.prompts).toEqual([
      { title: 'Unlock Sparekey', cancelLabel: 'Use PIN' },
    ]);
    expect(getServiceRowLabels()).toEqual(SERVICE_ROWS);
  });

  test.each(['inactive', 'background'] as const)(
    'does not repeat after it made the app %s itself',
    async (state) => {
      const platform = await createSeededPlatform(SEED);
      platform.biometrics.outcome = 'cancelled';
      const closePrompt = pauseNextAppCall(platform.biometrics, 'readKey');
      await launchApp(platform);

      await setLifecycleState(platform, state);
      await closePrompt();
      await setLifecycleState(platform, 'active');

      expect(platform.biometrics.prompts).toHaveLength(1);
      expect(getHeadings()).toEqual(['Enter your PIN']);
    },
  );

  test('repeats when the user returns from another app', async () => {
    const platform = await launchWithOutcome('cancelled');

    await suspendApp(platform, 1000);

    expect(platform.biometrics.prompts).toHaveLength(2);
  });

  test('waits for the foreground after a lock in the background', async () => {
    const platform = await launchWithOutcome('success');
    await setLifecycleState(platform, 'background');

    await advanceTime(60_000);
    expect(platform.biometrics.prompts).toHaveLength(1);
    await setLifecycleState(platform, 'active');
    expect(platform.biometrics.prompts).toHaveLength(2);
  });

  test('does not undo "Lock now"', async () => {
    await launchWithOutcome('success');

    await press('Lock now');

    expect(getHeadings()).toEqual(['Enter your PIN']);
  });

  test('points to the PIN when it fails', async () => {
    await launchWithOutcome('failed');

    expect(
      screen.getByText('Biometric unlock didn’t work. Enter your PIN.'),
    ).toBeOnTheScreen();
  });
});

test('biometric unlock stays available during a lockout', async () => {
  const { biometrics } = await launchWithOutcome('cancelled');
  await submitWrongPins(5);
  expect(
    screen.getByText('You can still use your fingerprint.'),
  ).toBeOnTheScreen();

  biometrics.outcome = 'success';
  await press('Unlock with fingerprint');

  expect(getServiceRowLabels()).toEqual(SERVICE_ROWS);
});

test('"Forgot your PIN?" unlocks with biometrics straight to Export', async () => {
  const { biometrics } = await launchWithOutcome('cancelled');
  biometrics.outcome = 'success';

  await press('Forgot your PIN?');
  await press('Unlock and export');

  expect(getHeadings()).toEqual(['Export PDF']);
});

describe('after the phone’s biometrics changed', () => {
  test('asks for the PIN and offers no biometric unlock, also after a relaunch', async () => {
    const platform = await launchWithOutcome('invalidated');

    await relaunchApp(platform);

    expect(
      screen.getByText(
        'This phone’s biometrics changed. Enter your PIN to continue.',
      ),
    ).toBeOnTheScreen();
    expect(getLabels('button')).not.toContain('Unlock with fingerprint');
    expect(platform.biometrics.prompts).toHaveLength(1);
  });

  test('renews biometric unlock only with consent', async () => {
    const platform = await launchWithOutcome('invalidated');
    await unlockWithPin();
    expect(platform.biometrics.key).toBeNull();

    await press('Turn on again');
    await relaunchApp(platform);

    expect(getServiceRowLabels()).toEqual(SERVICE_ROWS);
  });

  test('does not ask again once renewal is declined', async () => {
    await launchWithOutcome('invalidated');
    await unlockWithPin();
    await press('Not now');

    await press('Lock now');
    await unlockWithPin();

    expect(getServiceRowLabels()).toEqual(SERVICE_ROWS);
  });

  test('opens the codes with the PIN when no biometrics are left', async () => {
    const { biometrics } = await launchWithOutcome('invalidated');
    biometrics.availableType = null;

    await unlockWithPin();
    await openService('Example Mail');
    await press('Reveal code 1');

    expect(screen.getByText('code-1001')).toBeOnTheScreen();
  });
});
