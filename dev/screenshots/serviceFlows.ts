import type { PreviewApp } from '../automation/PreviewApp';
import { executeSql, suspendMethod } from './flow';
import type { Flow } from './flow';

const LONG_NAME = 'Internationale Handels- und Wertpapierbank für Privatkunden';
const PASTED_LIST = `Keep these somewhere safe.
1. 7712 6501    3. 1938 2746
2. 4821 9034    4. 5501 8823
Generated on 9 January 2027`;

async function scrollToText(
  app: PreviewApp,
  text: string | RegExp,
): Promise<void> {
  await app.page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openService(app: PreviewApp, name: string): Promise<void> {
  await app.page.getByRole('searchbox').fill(name);
  await app.pressButtons(new RegExp(`^${name}`));
}

export const list: Flow = async (app, capture) => {
  await app.createVault();
  await capture('empty');
  await app.unlockDemoVault();
  await capture('populated');
  await app.page.getByRole('searchbox').fill('example.com');
  await capture('searching');
  await app.page.getByRole('searchbox').fill('bank');
  await capture('no-results');

  await app.pressButtons('Add service');
  await app.getField('Service name').fill(LONG_NAME);
  await app
    .getField('Account')
    .fill('a.very.long.account.name@subdomain.example.com');
  await app.getField('Backup codes').fill('4821 9034\n7712 6501');
  await app.pressButtons('Save');
  await app.getButton('More actions').waitFor();
  await capture('long-name-detail');
  await app.pressButtons('Back');
  await capture('export-reminder');
  await app.page.getByRole('searchbox').fill('bank');
  await capture('long-name');

  await executeSql(app, "UPDATE services SET name = 'damaged' WHERE rowid = 3");
  await app.pressButtons('Lock now');
  const resumeUnlock = await suspendMethod(app, 'database', 'executeBatch');
  await app.submitPin('Unlock');
  await app.page.evaluate(() => {
    const { database } = window.fakePlatform;
    const query = database.query.bind(database);
    const loaded = new Promise((resolve) =>
      window.addEventListener('load-services', resolve),
    );
    database.query = async (statement) => {
      await (statement.sql.includes('FROM services') ? loaded : null);
      return query(statement);
    };
  });
  await resumeUnlock();
  await app.page
    .getByRole('progressbar', { name: 'Loading services' })
    .waitFor();
  await capture('loading');
  await app.page.evaluate(() =>
    window.dispatchEvent(new Event('load-services')),
  );
  await app.pressButtons('Dismiss reminder');
  await capture('unreadable-service');
  await app.pressButtons(/^Unreadable service/);
  await capture('unreadable-service-detail');
};

export const form: Flow = async (app, capture) => {
  const codesField = app.getField('Backup codes');
  await app.createVault();
  await app.pressButtons('Add service');
  await capture('blank');
  await capture('keyboard', { hasKeyboard: true });
  await app.pressButtons('Save');
  await capture('name-missing');
  await app.getField('Service name').fill('Example Mail');
  await app.getField('Account').fill('me@example.com');
  await app.pickFile('Open file', Buffer.alloc(30_000, 'a'));
  await scrollToText(app, '20 kB limit');
  await capture('file-too-large');

  await codesField.fill(PASTED_LIST);
  await scrollToText(app, 'Service name');
  await capture('preview');
  await app.pressButtons('2 lines skipped');
  await scrollToText(app, '2 lines skipped');
  await capture('skipped-lines');
  await app.pressButtons(/^Split codes/);
  await capture('split-mode');
  await app.pressControl('radio', 'Automatic');
  await codesField.fill(PASTED_LIST.replace('5501 8823', '4821 9034'));
  await app.pressButtons('Save');
  await capture('duplicate');
  await codesField.fill(
    `48219034\n77126501\n19382746\n550\n6168287\n[x] 60012345\n${'7'.repeat(70)}`,
  );
  await scrollToText(app, 'Looks different');
  await capture('invalid-length');
  await codesField.fill(
    Array.from({ length: 55 }, (_, index) => 48219000 + index).join('\n'),
  );
  await scrollToText(app, '55 codes found');
  await capture('too-many-codes');
  await codesField.fill('7RKM-DODS-X1F9-79MS-VMK2-46YJ-TOV8');
  await scrollToText(app, 'Warn only when empty');
  await capture('single-code');

  await codesField.fill(PASTED_LIST);
  await app.pressButtons('Back');
  await capture('discard-confirmation');
  const resume = await suspendMethod(app, 'database', 'executeBatch');
  await app.pressButtons('Keep editing', 'Save');
  await capture('saving');
  await app.pressPanelButton('Fail next write');
  await resume();
  await capture('save-failed');

  await app.pressButtons('Save', 'Edit');
  await capture('edit');
  await app.pressButtons('Back', 'More actions', 'Add more codes');
  await codesField.fill('6001 2345\n4821 9034');
  await capture('add-codes');
  await codesField.fill('1. 6001 2345\n2. 7001 2345');
  await capture('repeated-numbers');
  await app.pressButtons(
    'Back',
    'Discard',
    'More actions',
    'Replace all codes',
  );
  await codesField.fill('6001 2345\n7001 2345');
  await capture('replace');
  await app.pressButtons('Save');
  await capture('replace-confirmation');
};

export const detail: Flow = async (app, capture) => {
  await app.unlockDemoVault();
  await openService(app, 'Example Mail');
  await capture('masked');
  await app.pressButtons('Reveal code 3');
  await capture('revealed');
  await app.pressButtons('Delete code');
  await capture('delete-code-confirmation');
  await app.pressButtons('Cancel', 'Reveal code 1');
  await capture('used-revealed');
  await app.pressButtons('Mark as unused');
  await capture('mark-unused-confirmation');
  await app.pressButtons('Cancel', 'More actions');
  await capture('menu');
  await app.pressButtons('Delete service');
  await app.getField('Service name').fill('Example Mail');
  await capture('delete-confirmation');
  await capture('delete-keyboard', { hasKeyboard: true });
  await app.pressButtons('Cancel', 'Use next code');
  await capture('copied');
  await app.pressButtons(/^Code 2:/, 'Mark used');
  await capture('used');

  await app.pressButtons('Back');
  await openService(app, 'Cloud Console');
  await capture('empty');
  await app.pressButtons('Back');
  await openService(app, 'Team Chat');
  await capture('low');
  await executeSql(
    app,
    "UPDATE codes SET value = 'damaged' WHERE position = 1",
  );
  await app.pressButtons('Back');
  await openService(app, 'Package Registry');
  await capture('unreadable-code');
  await app.pressButtons('Use next code', 'Use next code');
  await capture('long-code');
};
