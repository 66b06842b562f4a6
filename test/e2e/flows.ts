import type { PreviewApp } from '../../dev/automation/PreviewApp';
import {
  OTHER_TEST_PIN,
  TEST_PDF_PASSWORD,
  TEST_PIN,
} from '../../dev/credentials';

/** Goes from the service list to the welcome screen. */
export async function wipeVault(app: PreviewApp, pin = TEST_PIN) {
  await app.pressButtons('Settings', 'Wipe vault');
  await app.submitPin('Continue', pin);
  await app.getField('Type WIPE to confirm').fill('WIPE');
  await app.pressButtons('Wipe vault');
}

/** Goes from the Restore screen to the service list. */
export async function restoreExport(app: PreviewApp, pdf: Buffer) {
  await app.pickFile('Choose PDF', pdf);
  await app.getField('PDF password').fill(TEST_PDF_PASSWORD);
  await app.pressButtons('Continue', 'Restore', 'Done');
}

async function exerciseCodes(app: PreviewApp) {
  await app.page.evaluate(() =>
    window.fakePlatform.clipboard.setText('48219034\n77126501'),
  );
  await app.pressButtons('Add service', 'Paste');
  await app.getField('Service name').fill('Example Mail');
  await app.pickFile('Open file', Buffer.from('19382746\r\n55018823\r\n'));
  await app.waitForText('4 codes found');
  await app.pressButtons(
    'Save',
    'Use next code',
    'Undo',
    'Copy code 2',
    'Reveal code 3',
    'Delete code',
  );
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete code' })
    .click();

  await app.pressButtons('More actions', 'Add more codes');
  await app.getField('Backup codes').fill('60012345');
  await app.pressButtons('Save', 'Edit', 'Replace all codes');
  await app.getField('Notes').fill('Personal');
  await app.getField('Backup codes').fill('70012345 80012345');
  await app.pressButtons('Save', 'Replace codes');
  await app.waitForText('/ 2 remaining');
  await app.pressButtons('Back');

  await app.addService('Git Host', 'ab12c-34def');
  await app.pressButtons('More actions', 'Delete service');
  await app.getField('Service name').fill('Git Host');
  await app.pressButtons('Delete service');
  await app.page.getByRole('searchbox').fill('personal');
  await app.getButton('Example Mail, 2 of 2 remaining, Low').waitFor();
}

async function exerciseSettings(app: PreviewApp) {
  await app.pressButtons('Settings');
  for (const [row, option] of [
    [/^Auto-lock/, '5 min'],
    [/^Clear clipboard/, '10 s'],
    [/^Warn me at/, '1 code'],
  ] as const) {
    await app.pressButtons(row);
    await app.pressControl('radio', option);
  }
  await app.pressControl('switch', 'Notifications');
  await app.pressButtons('Change PIN');
  await app.submitPin('Continue');
  await app.waitForText('Choose a new PIN');
  await app.submitPin('Continue', OTHER_TEST_PIN);
  await app.submitPin('Continue', OTHER_TEST_PIN);
  await app.pressButtons(
    'About Sparekey',
    'Open-source licences',
    'Back',
    'Back',
    'Back',
  );
}

export async function exerciseEveryFeature(app: PreviewApp) {
  await app.choosePin();
  await app.pressButtons('Turn on');
  await exerciseCodes(app);
  await exerciseSettings(app);
  await app.pressButtons('Lock now', 'Unlock with fingerprint', 'Export');
  await app.fillExportPasswords();
  await app.downloadPdf('Share or print');
  const pdf = await app.downloadPdf('Save PDF');
  await app.pressButtons('Done');
  await wipeVault(app, OTHER_TEST_PIN);

  await app.createVault();
  await app.pressButtons('Restore from an export');
  await restoreExport(app, pdf);
}
