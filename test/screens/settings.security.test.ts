import { screen } from '@testing-library/react-native';
import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/credentials';
import {
  fillField,
  launchToList,
  launchToSettings,
  lockByTimeout,
  press,
  relaunchApp,
  submitPin,
  unlockWithPin,
} from '../support/appActions';
import {
  getAlerts,
  getButton,
  getControl,
  getHeadings,
  getServiceRowLabels,
} from '../support/appQueries';

const SEED = { services: [{ name: 'Example Mail' }] };
const SERVICE_ROWS = ['Example Mail, 5 of 5 remaining, OK'];

describe('changing the PIN', () => {
  async function launchToNewPin() {
    const platform = await launchToSettings(SEED);
    await press('Change PIN');
    await submitPin(TEST_PIN);
    return platform;
  }

  test('makes only the new PIN open the vault', async () => {
    const platform = await launchToNewPin();
    await submitPin(OTHER_TEST_PIN);
    await submitPin(OTHER_TEST_PIN);
    expect(getAlerts()).toEqual(['PIN changed']);

    await relaunchApp(platform);
    await unlockWithPin(TEST_PIN);
    expect(getAlerts()).toEqual(['Wrong PIN. 4 attempts left']);
    await unlockWithPin(OTHER_TEST_PIN);
    expect(getServiceRowLabels()).toEqual(SERVICE_ROWS);
  });

  test('counts a wrong current PIN against the lock screen’s attempts', async () => {
    const platform = await launchToSettings();
    await press('Change PIN');

    await submitPin(OTHER_TEST_PIN);
    expect(getHeadings()).toEqual(['Enter your current PIN']);
    await lockByTimeout(platform);

    expect(screen.getByText('4 attempts left')).toBeOnTheScreen();
  });

  test('keeps the old PIN after a failed write', async () => {
    const platform = await launchToNewPin();
    await submitPin(OTHER_TEST_PIN);
    platform.database.failWrite();

    await submitPin(OTHER_TEST_PIN);
    expect(getAlerts()).toEqual(['Could not save, try again']);
    await relaunchApp(platform);
    await unlockWithPin(TEST_PIN);

    expect(getServiceRowLabels()).toEqual(SERVICE_ROWS);
  });

  test('asks for the current PIN again after a lock', async () => {
    const platform = await launchToNewPin();

    await lockByTimeout(platform);
    await unlockWithPin();

    expect(getHeadings()).toEqual(['Enter your current PIN']);
  });
});

describe('the biometrics switch', () => {
  const LABEL = 'Unlock with fingerprint';

  test('turns on only after the PIN', async () => {
    const { biometrics } = await launchToSettings();

    await press(LABEL, 'switch');
    expect(biometrics.prompts).toEqual([]);
    await submitPin(TEST_PIN);

    expect(getControl('switch', LABEL)).toBeChecked();
    expect(getAlerts()).toEqual(['Biometric unlock is on']);
  });

  test.each([
    ['cancelled', []],
    ['failed', ['Could not turn on biometric unlock, try again']],
  ] as const)(
    'stays off after a %s prompt',
    async (outcome, expectedAlerts) => {
      const { biometrics } = await launchToSettings();
      biometrics.outcome = outcome;

      await press(LABEL, 'switch');
      await submitPin(TEST_PIN);

      expect(getControl('switch', LABEL)).not.toBeChecked();
      expect(getAlerts()).toEqual(expectedAlerts);
    },
  );

  test('deletes the biometric key when turned off', async () => {
    const { biometrics } = await launchToSettings({ hasBiometrics: true });

    await press(LABEL, 'switch');

    expect(getControl('switch', LABEL)).not.toBeChecked();
    expect(biometrics.key).toBeNull();
  });

  test('is disabled, with the reason, on a phone without biometrics', async () => {
    const { biometrics } = await launchToList();
    biometrics.availableType = null;

    await press('Settings');

    expect(getControl('switch', 'Unlock with biometrics')).toBeDisabled();
    expect(screen.getByText(/^Set up a fingerprint or face/)).toBeOnTheScreen();
  });
});

describe('wiping the vault', () => {
  async function launchToConfirmation() {
    const platform = await launchToSettings({ ...SEED, hasBiometrics: true });
    await press('Wipe vault');
    await submitPin(TEST_PIN);
    return platform;
  }

  test('stops after a wrong PIN', async () => {
    await launchToSettings();
    await press('Wipe vault');

    await submitPin(OTHER_TEST_PIN);

    expect(getHeadings()).toEqual(['Enter your PIN']);
    expect(getAlerts()).toEqual(['Wrong PIN. 4 attempts left']);
  });

  test('warns that no export exists, and waits for the confirmation word', async () => {
    await launchToConfirmation();

    expect(
      screen.getByText(/^You have never saved an export/),
    ).toBeOnTheScreen();
    expect(getButton('Wipe vault')).toBeDisabled();
  });

  test('returns to Settings on Cancel', async () => {
    await launchToConfirmation();

    await press('Cancel');

    expect(getHeadings()).toContain('Settings');
  });

  test('deletes both keys and returns to Onboarding', async () => {
    const { biometrics, keyStore } = await launchToConfirmation();

    await fillField('Type WIPE to confirm', 'WIPE');
    await press('Wipe vault');

    expect(getHeadings()).toEqual(['Your way back into every account']);
    expect(keyStore.deviceSecret).toBeNull();
    expect(biometrics.key).toBeNull();
  });

  test('leaves the vault intact when the file cannot be deleted', async () => {
    const platform = await launchToConfirmation();
    await fillField('Type WIPE to confirm', 'WIPE');
    platform.database.failWrite();

    await press('Wipe vault');
    expect(getAlerts()).toEqual(['Could not erase the vault, try again']);
    await relaunchApp(platform);

    expect(getServiceRowLabels()).toEqual(SERVICE_ROWS);
  });
});
