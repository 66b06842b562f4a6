import { readFile } from 'node:fs/promises';
import { OTHER_TEST_PDF_PASSWORD, TEST_PDF_PASSWORD } from '../credentials';
import { configureFake, suspendMethod } from './flow';
import type { Flow } from './flow';

export const exportPdf: Flow = async (app, capture) => {
  await app.createVault();
  await app.pressButtons('Export');
  await capture('no-services');
  await app.unlockDemoVault();
  await app.pressButtons('Export');
  await capture('blank');
  await app.getField('PDF password').fill('short');
  await app.pressButtons('Save PDF');
  await capture('password-too-short');
  await app.fillExportPasswords(OTHER_TEST_PDF_PASSWORD);
  await capture('mismatch');
  await app.fillExportPasswords();
  await app.pressControl('radio', 'Choose');
  await app.pressControl('checkbox', 'Domain Registrar');
  await app.pressControl('checkbox', 'Example Mail');
  await capture('selection');

  await app.pressControl('radio', 'All services');
  await configureFake(app, 'pdfExporter', { outcome: 'cancelled' });
  const resume = await suspendMethod(app, 'pdfExporter', 'savePdf');
  await app.pressButtons('Save PDF');
  await app.page
    .locator('[role=progressbar]:not([aria-valuenow="0"])')
    .waitFor();
  await capture('progress');
  await resume();
  await app.waitForText('Cancelled');
  await capture('cancelled');
  await configureFake(app, 'pdfExporter', { outcome: 'failed' });
  await app.pressButtons('Save PDF');
  await app.waitForText('Could not export');
  await capture('failed');

  await configureFake(app, 'pdfExporter', { outcome: 'saved' });
  await app.pressButtons('Back');
  await app.addService('Bank 🔑', '4821 9034');
  await app.pressButtons('Back', 'Export');
  await app.fillExportPasswords();
  await app.pressButtons('Save PDF');
  await app.waitForText('Before you export');
  await capture('unprintable-characters');
  await app.pressButtons('Export anyway');
  await app.waitForText('PDF saved');
  await capture('saved');
};

export const restore: Flow = async (app, capture) => {
  await app.choosePin('Restore from an export');
  await app.pressButtons('Not now');
  await capture('pick-file');
  await app.pickFile('Choose PDF', Buffer.from('Not a PDF'));
  await app.waitForText('isn’t a PDF');
  await capture('not-an-export');
  await app.pickFile(
    'Choose PDF',
    await readFile('test/fixtures/export-v1.pdf'),
  );
  await app.getField('PDF password').fill(OTHER_TEST_PDF_PASSWORD);
  await capture('password');
  await app.pressButtons('Continue');
  await app.waitForText('Wrong password');
  await capture('wrong-password');
  await app.getField('PDF password').fill(TEST_PDF_PASSWORD);
  await app.pressButtons('Continue');
  await app.waitForText('Ready to restore');
  await capture('summary');
  const resume = await suspendMethod(app, 'database', 'executeBatch');
  await app.pressButtons('Restore');
  await capture('progress');
  await resume();
  await capture('done');
};
