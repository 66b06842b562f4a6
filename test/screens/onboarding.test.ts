import { screen } from '@testing-library/react-native';
import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/credentials';
import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import {
  launchApp,
  pauseNextAppCall,
  press,
  pressAndroidBack,
  relaunchApp,
  submitPin,
  typePin,
  unlockWithPin,
} from '../support/appActions';
import {
  getAlerts,
  getButton,
  getHeadings,
  getLabels,
} from '../support/appQueries';
import { createTestPlatform } from '../support/createTestPlatform';

let platform: FakePlatform;

beforeEach(async () => {
  platform = await createTestPlatform();
});

async function launchToPinChoice() {
  await launchApp(platform);
  await press('Create vault');
}

async function launchToPinConfirmation() {
  await launchToPinChoice();
  await submitPin(TEST_PIN);
}

async function createVault() {
  await launchToPinConfirmation();
  await submitPin(TEST_PIN);
}

test('keeps the splash until the database has been inspected', async () => {
  const resumeOpen = pauseNextAppCall(platform.database, 'open');
  await launchApp(platform);

  expect(screen.getByLabelText('Sparekey')).toBeOnTheScreen();
  expect(platform.lifecycle.isSplashHidden).toBe(false);

  await resumeOpen();

  expect(platform.lifecycle.isSplashHidden).toBe(true);
});

test('warns on the welcome screen that the vault does not move to a new phone', async () => {
  await launchApp(platform);

  expect(screen.getByText(/won’t move to a new phone/)).toBeOnTheScreen();
});

describe('choosing a PIN', () => {
  test('enables Continue from the sixth digit', async () => {
    await launchToPinChoice();

    await typePin(TEST_PIN);
    expect(getButton('Continue')).toBeEnabled();
    await press('Delete digit');
    expect(getButton('Continue')).toBeDisabled();
  });

  test('ignores a thirteenth digit', async () => {
    await launchToPinChoice();

    await typePin('1'.repeat(13));

    expect(getLabels('status')).toEqual(['12 digits entered']);
  });

  test('rejects a different second PIN and clears its digits', async () => {
    await launchToPinConfirmation();

    await submitPin(OTHER_TEST_PIN);

    expect(getAlerts()).toEqual([
      'The PINs don’t match. Try again, or go back to choose another.',
    ]);
    expect(getLabels('status')).toEqual(['0 digits entered']);
  });

  test('goes back one step at a time', async () => {
    await launchToPinConfirmation();
    expect(getLabels('progressbar')).toEqual(['Step 2 of 3']);

    await press('Back');
    expect(getHeadings()).toEqual(['Choose a PIN']);
    await pressAndroidBack(platform);
    expect(getHeadings()).toEqual(['Your way back into every account']);
  });
});

describe('creating the vault', () => {
  test('shows a busy state that Back does not leave', async () => {
    pauseNextAppCall(platform.crypto, 'derivePbkdf2Key');
    await createVault();

    await pressAndroidBack(platform);

    expect(screen.getByText('Creating your vault…')).toBeOnTheScreen();
    expect(getButton('Continue')).toBeBusy();
  });

  test('reports a failure, and succeeds on the next try', async () => {
    platform.database.failWrite();
    await createVault();
    expect(getAlerts()).toEqual([
      'Could not create the vault. Check that the phone has free storage, then try again.',
    ]);

    await press('Continue');

    expect(getHeadings()).toEqual(['Unlock with fingerprint']);
  });

  test('replaces keys that are left without a database', async () => {
    platform.keyStore.deviceSecret = new Uint8Array(32).fill(7);
    platform.biometrics.key = new Uint8Array(32).fill(9);
    await createVault();

    await relaunchApp(platform);
    await unlockWithPin();

    expect(getHeadings()).toContain('No services yet. Add the first one');
    expect(platform.biometrics.key).toBeNull();
  });
});

describe('the biometric offer', () => {
  test('is skipped on a phone without biometrics', async () => {
    platform.biometrics.availableType = null;

    await createVault();

    expect(getHeadings()).toContain('No services yet. Add the first one');
  });

  test('turns on biometric unlock for the next launch', async () => {
    await createVault();

    await press('Turn on');
    await relaunchApp(platform);

    expect(getHeadings()).toContain('No services yet. Add the first one');
  });

  test('leaves only the PIN when declined', async () => {
    await createVault();

    await press('Not now');
    await relaunchApp(platform);

    expect(getHeadings()).toEqual(['Enter your PIN']);
    expect(platform.biometrics.prompts).toEqual([]);
  });

  test.each([
    ['cancelled', []],
    ['failed', ['Could not turn on biometric unlock, try again']],
  ] as const)(
    'stays open after a %s prompt',
    async (outcome, expectedAlerts) => {
      platform.biometrics.outcome = outcome;
      await createVault();

      await press('Turn on');

      expect(getHeadings()).toEqual(['Unlock with fingerprint']);
      expect(getAlerts()).toEqual(expectedAlerts);
    },
  );
});
