import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  OTHER_TEST_PDF_PASSWORD,
  TEST_PDF_PASSWORD,
} from '../../dev/credentials';
import { formatDate } from '../../src/lib/formatTime';
import {
  exportPdf,
  fillField,
  fillPdfPassword,
  launchToList,
  lockByTimeout,
  pauseNextAppCall,
  press,
  unlockWithPin,
  waitForPdfTask,
} from '../support/appActions';
import { START_EPOCH_MS } from '../support/appEnvironment';
import { damageCode, damageFirstServiceName } from '../support/appPlatform';
import type { VaultSeed } from '../support/appPlatform';
import {
  getAlerts,
  getButton,
  getControl,
  getHeadings,
  getLabels,
  queryControls,
} from '../support/appQueries';
import { readPdfText } from '../support/readPdfText';

const SEED = { services: [{ name: 'Example Mail' }, { name: 'Git Host' }] };
const LAST_EXPORT = `Last full export: ${formatDate(START_EPOCH_MS)}`;

async function launchToExport(seed: VaultSeed = SEED) {
  const platform = await launchToList(seed);
  await press('Export');
  return platform;
}

async function chooseGitHost() {
  await press('Choose', 'radio');
  await press('Git Host, 5 codes', 'checkbox');
}

test('has nothing to export from an empty vault', async () => {
  await launchToExport({});

  expect(getHeadings()).toEqual(['Export PDF', 'Nothing to export yet']);
});

describe('the form', () => {
  test('warns that only the password protects the file', async () => {
    await launchToExport();

    expect(
      screen.getByText(/^Only this password protects the file\. Anyone/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Use at least 8 characters', TEST_PDF_PASSWORD.slice(0, 7)],
    ['The passwords don’t match', OTHER_TEST_PDF_PASSWORD],
  ])('rejects a password with "%s"', async (expectedAlert, password) => {
    await launchToExport();
    await fillPdfPassword();
    await fillField('PDF password', password);

    await press('Save PDF');

    expect(getAlerts()).toEqual([expectedAlert]);
  });

  test('masks the password until it is shown', async () => {
    await launchToExport();
    await fillPdfPassword();
    expect(screen.getByLabelText('PDF password').props.secureTextEntry).toBe(
      true,
    );

    await fireEventAsync.press(queryControls('button', 'Show password')[0]);

    const field = screen.getByLabelText('PDF password');
    expect(field.props.secureTextEntry).toBeFalsy();
    expect(field).toHaveDisplayValue(TEST_PDF_PASSWORD);
  });

  test('needs at least one chosen service', async () => {
    await launchToExport();
    await press('Choose', 'radio');

    await exportPdf();

    expect(getAlerts()).toEqual(['Choose at least one service']);
  });
});

describe('exporting', () => {
  test('shows progress, then the saved state', async () => {
    await launchToExport();
    await fillPdfPassword();

    await press('Save PDF');
    expect(getLabels('progressbar')).toEqual(['Creating your PDF…']);
    await waitForPdfTask();

    expect(getHeadings()).toEqual(['Export PDF', 'PDF saved']);
  });

  test('includes only the chosen services', async () => {
    const { pdfExporter } = await launchToExport();
    await chooseGitHost();
    expect(getControl('checkbox', 'Git Host, 5 codes')).toBeChecked();

    await exportPdf('Share or print');

    const text = await readPdfText(
      pdfExporter.pdfs[0].bytes,
      TEST_PDF_PASSWORD,
    );
    expect(text).toContain('Git Host');
    expect(text).not.toContain('Example Mail');
  });

  test.each([
    ['cancelled', 'Cancelled. No file was saved.'],
    ['failed', 'Could not export the PDF, try again'],
  ] as const)(
    'reports a %s save and keeps the password',
    async (outcome, expectedAlert) => {
      const { pdfExporter } = await launchToExport();
      pdfExporter.outcome = outcome;

      await exportPdf();

      expect(getAlerts()).toEqual([expectedAlert]);
      expect(screen.getByLabelText('PDF password')).toHaveDisplayValue(
        TEST_PDF_PASSWORD,
      );
    },
  );

  test('opens no dialog once the user has left the screen', async () => {
    const { pdfExporter } = await launchToExport();
    await fillPdfPassword();
    await press('Save PDF');

    await press('Back');
    await waitForPdfTask();

    expect(pdfExporter.pdfs).toHaveLength(0);
  });

  test('completes and records the save when the app locks during the dialog', async () => {
    const platform = await launchToExport();
    const closeDialog = pauseNextAppCall(platform.pdfExporter, 'savePdf');
    await exportPdf();

    await lockByTimeout(platform);
    await closeDialog();
    await unlockWithPin();

    expect(platform.pdfExporter.pdfs).toHaveLength(1);
    expect(screen.getByText(LAST_EXPORT)).toBeOnTheScreen();
  });
});

describe('the review', () => {
  test('names a character that cannot be printed before anything is exported', async () => {
    const { pdfExporter } = await launchToExport({
      services: [{ name: 'Example Mail 🔑' }],
    });
    await exportPdf();
    expect(screen.getByText('🔑 U+1F511')).toBeOnTheScreen();
    expect(pdfExporter.pdfs).toHaveLength(0);

    await press('Export anyway');
    await waitForPdfTask();

    expect(pdfExporter.pdfs).toHaveLength(1);
  });

  test('counts unreadable codes and services, and can be cancelled', async () => {
    const platform = await launchToExport();
    await damageCode(platform, 1);
    await damageFirstServiceName(platform);
    await exportPdf();
    expect(screen.getByText(/^2 codes are unreadable/)).toBeOnTheScreen();
    expect(
      screen.getByText(/^1 service has unreadable details/),
    ).toBeOnTheScreen();

    await press('Cancel');

    expect(getButton('Save PDF')).toBeEnabled();
    expect(platform.pdfExporter.pdfs).toHaveLength(0);
  });
});
