import { screen } from '@testing-library/react-native';
import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/credentials';
import {
  advanceTime,
  fillField,
  launchApp,
  launchToLockScreen,
  launchToSettings,
  press,
  relaunchApp,
  selectOption,
  submitPin,
  submitWrongPins,
  unlockWithPin,
} from '../support/appActions';
import { createSeededPlatform } from '../support/appPlatform';
import {
  getAlerts,
  getButton,
  getHeadings,
  getLabels,
  getMountedText,
  getServiceRowLabels,
} from '../support/appQueries';

test('check 5: no screen renders at launch while screen protection fails', async () => {
  const platform = await createSeededPlatform({ hasBiometrics: true });
  platform.screenGuard.shouldFailNextCall = true;

  await launchApp(platform);

  expect(getHeadings()).toEqual(['Screen protection is off']);
  expect(getLabels('button')).toEqual(['Retry']);
  expect(platform.biometrics.prompts).toEqual([]);
});

test('check 5: the vault stays hidden at unlock until screen protection works', async () => {
  const { screenGuard } = await launchToLockScreen({
    services: [{ name: 'Example Mail' }],
  });
  screenGuard.shouldFailNextCall = true;

  await unlockWithPin();

  expect(getHeadings()).toEqual(['Screen protection is off']);
  expect(getMountedText()).not.toContain('Example Mail');

  await press('Retry');

  expect(getServiceRowLabels()).toEqual(['Example Mail, 5 of 5 remaining, OK']);
});

test('check 7: with auto-lock at 30 s, the lock screen appears after 35 s untouched', async () => {
  await launchToSettings();
  await selectOption('Auto-lock', '30 s');

  await advanceTime(29_000);
  expect(getHeadings()).toContain('Settings');
  await advanceTime(6000);
  expect(getHeadings()).toEqual(['Enter your PIN']);
});

test('check 8: five wrong PINs start a 30 s countdown and disable the pad', async () => {
  await launchToLockScreen();

  await submitWrongPins(5);

  expect(screen.getByRole('timer')).toHaveTextContent('Try again in 0:30');
  for (const name of [...'0123456789', 'Unlock']) {
    expect(getButton(name)).toBeDisabled();
  }
});

test('check 12: after a wipe, a relaunch shows Onboarding and the old PIN no longer works', async () => {
  const platform = await launchToSettings({
    services: [{ name: 'Example Mail' }],
  });
  await press('Wipe vault');
  await submitPin(TEST_PIN);
  await fillField('Type WIPE to confirm', 'WIPE');
  await press('Wipe vault');

  await relaunchApp(platform);
  expect(getHeadings()).toEqual(['Your way back into every account']);

  await press('Create vault');
  await submitPin(OTHER_TEST_PIN);
  await submitPin(OTHER_TEST_PIN);
  await relaunchApp(platform);
  await unlockWithPin(TEST_PIN);
  expect(getAlerts()).toEqual(['Wrong PIN. 4 attempts left']);

  await unlockWithPin(OTHER_TEST_PIN);
  expect(getHeadings()).toContain('No services yet. Add the first one');
});
