import { screen } from '@testing-library/react-native';
import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/credentials';
import { DISK_FULL_ERROR } from '../../dev/fakes/FakeDatabase';
import { formatDate } from '../../src/lib/formatTime';
import {
  advanceTime,
  doublePress,
  launchApp,
  launchToLockScreen,
  pauseNextAppCall,
  press,
  pressAndroidBack,
  relaunchApp,
  submitWrongPins,
  suspendApp,
  typePin,
  unlockWithPin,
} from '../support/appActions';
import { START_EPOCH_MS } from '../support/appEnvironment';
import { createSeededPlatform } from '../support/appPlatform';
import {
  getAlerts,
  getButton,
  getHeadings,
  getLabels,
  getServiceRowLabels,
  getText,
} from '../support/appQueries';
import { runSql } from '../support/vaultDatabase';

const SEED = { services: [{ name: 'Example Mail' }] };
const SERVICE_ROWS = ['Example Mail, 5 of 5 remaining, OK'];

function getCountdown() {
  return getText(screen.getByRole('timer'));
}

describe('entering the PIN', () => {
  test('shows a busy state while the PIN is verified', async () => {
    const { crypto } = await launchToLockScreen();
    pauseNextAppCall(crypto, 'derivePbkdf2Key');

    await unlockWithPin();

    expect(getButton('Unlock')).toBeBusy();
    expect(getButton('1')).toBeDisabled();
  });

  test('counts a double tap on Unlock as one attempt', async () => {
    await launchToLockScreen();
    await typePin(OTHER_TEST_PIN);

    await doublePress(getButton('Unlock'));

    expect(getAlerts()).toEqual(['Wrong PIN. 4 attempts left']);
  });

  test('shows the attempts left after a relaunch', async () => {
    const platform = await launchToLockScreen();
    await submitWrongPins(4);

    await relaunchApp(platform);

    expect(screen.getByText('1 attempt left')).toBeOnTheScreen();
  });

  test('resets the attempts after a correct PIN', async () => {
    await launchToLockScreen();
    await submitWrongPins(2);
    await unlockWithPin();
    await press('Lock now');

    await submitWrongPins(1);

    expect(getAlerts()).toEqual(['Wrong PIN. 4 attempts left']);
  });

  test('clears typed digits when the app goes to the background', async () => {
    const platform = await launchToLockScreen();
    await typePin(TEST_PIN);

    await suspendApp(platform, 1000);

    expect(getLabels('status')).toEqual(['0 digits entered']);
  });

  test('names full storage as the reason that the PIN cannot be checked', async () => {
    const { database } = await launchToLockScreen();
    database.failWrite(0, DISK_FULL_ERROR);

    await unlockWithPin();

    expect(getAlerts()).toEqual([
      'The phone’s storage is full, so the PIN can’t be checked. Free some space and try again.',
    ]);
  });
});

describe('the lockout', () => {
  test('counts down, then accepts the PIN', async () => {
    await launchToLockScreen(SEED);
    await submitWrongPins(5);

    await advanceTime(29_000);
    expect(getCountdown()).toBe('Try again in 0:01');
    await advanceTime(1000);
    await unlockWithPin();

    expect(getServiceRowLabels()).toEqual(SERVICE_ROWS);
  });

  test('doubles after a further failure', async () => {
    await launchToLockScreen();
    await submitWrongPins(5);
    await advanceTime(30_000);

    await submitWrongPins(1);

    expect(getCountdown()).toBe('Try again in 1:00');
  });

  test('continues over a relaunch and a changed date', async () => {
    const platform = await launchToLockScreen();
    await submitWrongPins(5);
    await advanceTime(10_000);

    platform.clock.setDate(Date.UTC(2030, 0, 1));
    await relaunchApp(platform);

    expect(getCountdown()).toBe('Try again in 0:20');
  });

  test('restarts after a reboot', async () => {
    const platform = await launchToLockScreen();
    await submitWrongPins(5);
    await advanceTime(10_000);

    platform.clock.rebootDevice();
    await relaunchApp(platform);

    expect(getCountdown()).toBe('Try again in 0:30');
  });

  test('does not return after a reboot once it has expired', async () => {
    const platform = await launchToLockScreen();
    await submitWrongPins(5);
    await advanceTime(30_000);

    platform.clock.rebootDevice();
    await relaunchApp(platform);

    expect(getHeadings()).toEqual(['Enter your PIN']);
  });
});

describe('"Forgot your PIN?"', () => {
  test('explains that there is no reset, and warns that no export exists', async () => {
    await launchToLockScreen();

    await press('Forgot your PIN?');

    expect(screen.getByText(/^There is no reset\./)).toBeOnTheScreen();
    expect(
      screen.getByText(/^You have never saved an export/),
    ).toBeOnTheScreen();
    expect(getLabels('button')).toEqual(['Close', 'Back to PIN']);
  });

  test('gives the date of the last export', async () => {
    const platform = await createSeededPlatform();
    await runSql(
      platform.database,
      `UPDATE settings SET lastExportedAt = ${START_EPOCH_MS}`,
    );
    await launchApp(platform);

    await press('Forgot your PIN?');

    expect(
      screen.getByText(
        `Your last full export is from ${formatDate(START_EPOCH_MS)}.`,
      ),
    ).toBeOnTheScreen();
  });

  test('closes on Android Back', async () => {
    const platform = await launchToLockScreen();
    await press('Forgot your PIN?');

    await pressAndroidBack(platform);

    expect(getHeadings()).toEqual(['Enter your PIN']);
  });
});
