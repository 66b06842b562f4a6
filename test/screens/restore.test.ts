import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import {
  OTHER_TEST_PDF_PASSWORD,
  TEST_PDF_PASSWORD,
  TEST_PIN,
} from '../../dev/credentials';
import { formatDate } from '../../src/lib/formatTime';
import {
  createCode,
  createPdfWithAttachment,
  createService,
  createVaultExport,
} from '../pdf/exportFixtures';
import {
  fillField,
  launchApp,
  launchToList,
  lockByTimeout,
  openService,
  pauseNextAppCall,
  press,
  submitPin,
  unlockWithPin,
  waitForPdfTask,
} from '../support/appActions';
import { setPickedFile } from '../support/appPlatform';
import {
  getAlerts,
  getButton,
  getHeadings,
  getServiceRowLabels,
  getText,
} from '../support/appQueries';
import { createTestPlatform } from '../support/createTestPlatform';

const EXPORT_FILE = readFileSync('test/fixtures/export-v1.pdf');
const EXPORT_DATE = formatDate(Date.UTC(2027, 0, 9, 12));
const RESTORED_ROWS = [
  'Example Mail, me@example.com, 3 of 4 remaining, Low',
  'Git Host, 2 of 3 remaining, OK',
];

/** pdf-lib yields with timers, which are fake. */
async function runWithTimers(task: () => Promise<Uint8Array>) {
  const result = task();
  await jest.advanceTimersByTimeAsync(1000);
  return result;
}

function createExportFile(attachment: object) {
  return runWithTimers(() => createPdfWithAttachment(attachment));
}

function createOtherPdf() {
  return runWithTimers(async () => (await PDFDocument.create()).save());
}

async function pickFile() {
  await press('Choose PDF');
  await waitForPdfTask();
}

async function submitPassword(password = TEST_PDF_PASSWORD) {
  await fillField('PDF password', password);
  await press('Continue');
  await waitForPdfTask();
}

async function launchToRestore(contents: string | Uint8Array = EXPORT_FILE) {
  const platform = await launchToList();
  setPickedFile(platform, contents);
  await press('Restore from an export');
  return platform;
}

async function launchToSummary(contents?: Uint8Array) {
  const platform = await launchToRestore(contents);
  await pickFile();
  await submitPassword();
  return platform;
}

test('restores from the welcome screen, after PIN setup', async () => {
  const platform = await createTestPlatform();
  setPickedFile(platform, EXPORT_FILE);
  await launchApp(platform);
  await press('Restore from an export');
  await submitPin(TEST_PIN);
  await submitPin(TEST_PIN);
  await press('Not now');

  await pickFile();
  await submitPassword();
  await press('Restore');
  await press('Done');

  expect(getServiceRowLabels()).toEqual(RESTORED_ROWS);
});

test('gives a restored code under its number', async () => {
  const { clipboard } = await launchToSummary();
  await press('Restore');
  await press('Done');

  await openService('Git Host');
  await press('Copy code 4');

  expect(clipboard.getText()).toBe('0e1f2-a3b4c');
});

describe('the summary', () => {
  test('gives the counts, and warns about codes used since the export', async () => {
    await launchToSummary();

    expect(
      screen
        .getAllByText(/^(Services|Unused codes|Used codes|\d)$/)
        .map(getText),
    ).toEqual(['Services', '2', 'Unused codes', '5', 'Used codes', '2']);
    expect(
      screen.getByText(
        `Codes you have used since ${EXPORT_DATE} will show as unused.`,
      ),
    ).toBeOnTheScreen();
  });

  test('reports the entries that were unreadable at export', async () => {
    const service = createService({
      name: null,
      hasUnreadableDetails: true,
      codes: [createCode(), createCode({ value: null, position: 2 })],
    });

    await launchToSummary(
      await createExportFile({ version: 1, ...createVaultExport([service]) }),
    );

    expect(getAlerts()).toEqual([
      '1 code was unreadable at export and will be skipped.',
      '1 service had unreadable details. Its codes come back without them.',
    ]);
  });

  test('shows progress, then the number of restored services', async () => {
    const { database } = await launchToSummary();
    const resumeWrite = pauseNextAppCall(database, 'executeBatch');

    await press('Restore');
    expect(getButton('Restoring your codes…')).toBeBusy();
    await resumeWrite();

    expect(screen.getByText('2 services are in your vault.')).toBeOnTheScreen();
  });

  test('leaves the vault empty after a failed write', async () => {
    const { database } = await launchToSummary();
    database.failWrite(4);

    await press('Restore');

    expect(getAlerts()).toEqual(['Could not save, try again']);
    expect(await database.query({ sql: 'SELECT id FROM services' })).toEqual(
      [],
    );
  });

  test('needs the password again after a lock', async () => {
    const platform = await launchToSummary();

    await lockByTimeout(platform);
    await unlockWithPin();
    await waitForPdfTask();

    expect(screen.getByLabelText('PDF password')).toHaveDisplayValue('');
  });
});

describe('a rejected file', () => {
  test.each([
    ['That file isn’t a PDF.', async () => '4821 9034'],
    ['That PDF isn’t a Sparekey export.', createOtherPdf],
    [
      'That file is incomplete or damaged.',
      async () => EXPORT_FILE.subarray(0, 20_000),
    ],
    [
      'That file is over the 25 MB limit',
      async () => new Uint8Array(25 * 1024 * 1024 + 1),
    ],
  ])('gets "%s" before any password', async (expectedAlert, createFile) => {
    await launchToRestore(await createFile());

    await pickFile();

    expect(getAlerts()).toEqual([expect.stringContaining(expectedAlert)]);
    expect(getButton('Choose PDF')).toBeEnabled();
  });

  test('is reported when it cannot be read', async () => {
    const { filePicker } = await launchToRestore();
    filePicker.pickFile = async () => 'content://documents/deleted';

    await pickFile();

    expect(getAlerts()).toEqual(['Could not read that file. Choose it again.']);
  });

  test('asks for an update when its format is newer', async () => {
    await launchToSummary(await createExportFile({ version: 2 }));

    expect(getAlerts()).toEqual([
      'That export comes from a newer Sparekey. Update the app, then try again.',
    ]);
  });

  test('can be followed by a valid one', async () => {
    const platform = await launchToRestore('4821 9034');
    await pickFile();

    setPickedFile(platform, EXPORT_FILE);
    await pickFile();

    expect(getHeadings()).toContain('Enter the PDF’s password');
    expect(getAlerts()).toEqual([]);
  });
});

test('reports a wrong password, then accepts the right one', async () => {
  await launchToRestore();
  await pickFile();

  await submitPassword(OTHER_TEST_PDF_PASSWORD);
  expect(getAlerts()).toEqual(['Wrong password. Check it and try again.']);
  await submitPassword();

  expect(getHeadings()).toContain('Ready to restore');
});

test('continues with a file that was picked while the app locked', async () => {
  const platform = await launchToRestore();
  const closePicker = pauseNextAppCall(platform.filePicker, 'pickFile');
  await press('Choose PDF');

  await lockByTimeout(platform);
  await closePicker();
  await unlockWithPin();
  await waitForPdfTask();

  expect(getHeadings()).toContain('Enter the PDF’s password');
});

test('does not pass the picked PDF to the service form', async () => {
  await launchToRestore();
  await pickFile();

  await press('Back');
  await press('Add service');

  expect(getAlerts()).toEqual([]);
});
