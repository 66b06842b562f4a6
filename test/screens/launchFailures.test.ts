import { TEST_PIN } from '../../dev/credentials';
import {
  fillField,
  launchApp,
  launchToLockScreen,
  openService,
  press,
  relaunchApp,
  submitPin,
  submitWrongPins,
  unlockWithPin,
} from '../support/appActions';
import { takeConsoleCalls } from '../support/appEnvironment';
import { createSeededPlatform } from '../support/appPlatform';
import {
  getAlerts,
  getHeadings,
  getLabels,
  getMountedText,
  getServiceRowLabels,
} from '../support/appQueries';
import { runSql } from '../support/vaultDatabase';

const SEED = { services: [{ name: 'Example Mail' }] };
const SERVICE_ROWS = ['Example Mail, 5 of 5 remaining, OK'];
const CORRUPT_FILE = new Uint8Array(4096).fill(42);

async function eraseAndStartOver() {
  await press('Erase and start over');
  await fillField('Type ERASE to confirm', 'ERASE');
  await press('Erase and start over');
}

describe('an unavailable key', () => {
  test('is explained at launch, and Retry recovers', async () => {
    const platform = await createSeededPlatform(SEED);
    platform.keyStore.shouldFailNextRead = true;
    await launchApp(platform);
    expect(getHeadings()).toEqual(['Can’t reach the vault’s key']);

    await press('Retry');
    await unlockWithPin();

    expect(getServiceRowLabels()).toEqual(SERVICE_ROWS);
  });

  test('does not count as a wrong PIN', async () => {
    const { keyStore } = await launchToLockScreen(SEED);
    keyStore.shouldFailNextRead = true;
    await unlockWithPin();
    expect(getHeadings()).toEqual(['Can’t reach the vault’s key']);

    await press('Retry');
    await submitWrongPins(1);

    expect(getAlerts()).toEqual(['Wrong PIN. 4 attempts left']);
  });

  test('is not generated again', async () => {
    const platform = await createSeededPlatform(SEED);
    platform.keyStore.deviceSecret = null;
    await launchApp(platform);

    await press('Retry');

    expect(getHeadings()).toEqual(['Can’t reach the vault’s key']);
    expect(platform.keyStore.deviceSecret).toBeNull();
  });

  test('leaves biometric unlock available, ahead of erasing', async () => {
    const platform = await createSeededPlatform({
      ...SEED,
      hasBiometrics: true,
    });
    platform.keyStore.deviceSecret = null;
    platform.biometrics.outcome = 'cancelled';
    await launchApp(platform);
    expect(getLabels('button')).toEqual([
      'Retry',
      'Unlock with fingerprint',
      'Erase and start over',
    ]);

    platform.biometrics.outcome = 'success';
    await press('Unlock with fingerprint');

    expect(getServiceRowLabels()).toEqual(SERVICE_ROWS);
  });

  test('leads to Onboarding after a typed confirmation', async () => {
    const platform = await createSeededPlatform(SEED);
    platform.keyStore.deviceSecret = null;
    await launchApp(platform);

    await eraseAndStartOver();

    expect(getHeadings()).toEqual(['Your way back into every account']);
  });
});

describe('a corrupt database', () => {
  async function launchWithCorruptFile() {
    const platform = await createSeededPlatform(SEED);
    const intactFile = platform.database.getFileBytes();
    platform.database.setFileBytes(CORRUPT_FILE);
    await launchApp(platform);
    return { ...platform, intactFile };
  }

  test('is explained, and Retry opens the vault once the file is readable', async () => {
    const { database, intactFile } = await launchWithCorruptFile();
    expect(getHeadings()).toEqual(['Can’t read the vault']);

    database.setFileBytes(intactFile);
    await press('Retry');
    await unlockWithPin();

    expect(getServiceRowLabels()).toEqual(SERVICE_ROWS);
  });

  test('is not erased without the confirmation word', async () => {
    const platform = await launchWithCorruptFile();

    await press('Erase and start over');
    await fillField('Type ERASE to confirm', 'yes');
    await press('Erase and start over');
    await relaunchApp(platform);

    expect(getHeadings()).toEqual(['Can’t read the vault']);
  });

  test('can be erased and replaced by a new vault', async () => {
    await launchWithCorruptFile();

    await eraseAndStartOver();
    await press('Create vault');
    await submitPin(TEST_PIN);
    await submitPin(TEST_PIN);
    await press('Not now');

    expect(getHeadings()).toContain('No services yet. Add the first one');
  });

  test('reports a failed erase', async () => {
    const { database } = await launchWithCorruptFile();
    database.failWrite();

    await eraseAndStartOver();

    expect(getAlerts()).toEqual(['Could not erase the vault, try again']);
  });

  test('is reported after unlock when the services cannot be read', async () => {
    const platform = await launchToLockScreen(SEED);
    await runSql(platform.database, 'ALTER TABLE codes RENAME TO missingCodes');
    await unlockWithPin();
    expect(getHeadings()).toEqual(['Can’t read the vault']);

    await runSql(platform.database, 'ALTER TABLE missingCodes RENAME TO codes');
    await press('Retry');

    expect(getServiceRowLabels()).toEqual(SERVICE_ROWS);
  });
});

test('a database from a newer version asks for an update and cannot be erased', async () => {
  const platform = await createSeededPlatform(SEED);
  await runSql(platform.database, 'UPDATE settings SET schemaVersion = 99');

  await launchApp(platform);

  expect(getHeadings()).toEqual(['Update Sparekey']);
  expect(getLabels('button')).toEqual(['Retry']);
});

describe('an error while rendering', () => {
  /** A date beyond the range of `Date` makes the Export screen throw. */
  async function launchAndCrash() {
    const platform = await createSeededPlatform(SEED);
    await runSql(
      platform.database,
      'UPDATE settings SET lastExportedAt = 9e15',
    );
    await launchApp(platform);
    await unlockWithPin();
    await openService('Example Mail');
    await press('Copy code 1');
    await press('Back');
    await press('Export');
    // React logs the error that the boundary caught.
    expect(takeConsoleCalls()).toHaveLength(1);
    return platform;
  }

  test('hides the vault and clears the clipboard', async () => {
    const { clipboard } = await launchAndCrash();

    expect(getHeadings()).toEqual(['Something went wrong']);
    expect(getMountedText()).not.toContain('Example Mail');
    expect(clipboard.getText()).toBe('');
  });

  test('returns to the list, not the failed screen, after Retry and the PIN', async () => {
    await launchAndCrash();

    await press('Retry');
    await unlockWithPin();

    expect(getServiceRowLabels()).toEqual(SERVICE_ROWS);
  });
});
