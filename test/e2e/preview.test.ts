import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startPreview } from '../../dev/automation/startPreview';
import type { Preview } from '../../dev/automation/startPreview';
import { exerciseEveryFeature, restoreExport, wipeVault } from './flows';

const FOUR_CODES = '4821 9034\n7712 6501\n1938 2746\n5501 8823';

let preview: Preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

async function openAppWithService(options?) {
  const app = await preview.openApp(options);
  await app.createVault();
  await app.addService('Example Mail', FOUR_CODES);
  return app;
}

/** Taps one point twice, whatever is there the second time. */
async function doubleTapButton(app, name) {
  const button = app.getButton(name);
  await button.hover();
  // The page's own timer spaces the taps, so a slow machine cannot stretch the interval.
  await button.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const point = { clientX: x + width / 2, clientY: y + height / 2 };
    for (let tapCount = 0; tapCount < 2; tapCount++) {
      const target = document.elementFromPoint(point.clientX, point.clientY);
      for (const type of ['mousedown', 'mouseup', 'click']) {
        target.dispatchEvent(new MouseEvent(type, { ...point, bubbles: true }));
      }
      await new Promise((resolve) => setTimeout(resolve, 200));
    }
  });
}

test('creates a vault, uses a code, alerts, locks and unlocks', async () => {
  const app = await openAppWithService();

  await app.pressButtons('Use next code');
  await app.waitForText('Copied, clears in 20 s');
  assert.equal(await app.readClipboard(), '4821 9034');
  assert.deepEqual(await app.readNotifications(), [
    'A service has 3 backup codes left',
  ]);

  await app.pressButtons('Back', 'Lock now');
  assert.equal(await app.readClipboard(), '');
  await app.submitPin('Unlock');
  await app.getButton('Example Mail, 3 of 4 remaining, Low').waitFor();
});

test('keeps the vault across a reload', async () => {
  const app = await openAppWithService();

  await app.page.reload();
  await app.submitPin('Unlock');
  await app.pressButtons(/^Example Mail/, 'Copy code 2');

  await app.waitForText('Copied');
  assert.equal(await app.readClipboard(), '7712 6501');
});

test('uses one code on a double click', async () => {
  const app = await openAppWithService();

  await app.getButton('Use next code').dblclick({ delay: 40 });
  await app.pressButtons('Back');

  assert.equal(
    await app.getButton(/^Example Mail/).getAttribute('aria-label'),
    'Example Mail, 3 of 4 remaining, Low',
  );
});

test('a double tap on Save leaves the replace confirmation unanswered', async () => {
  const app = await openAppWithService({ reducedMotion: 'reduce' });
  await app.pressButtons('More actions', 'Replace all codes');
  await app.getField('Backup codes').fill('6001 2345');

  await doubleTapButton(app, 'Save');

  assert.equal(
    await app.page.getByRole('dialog', { name: 'Replace all codes?' }).count(),
    1,
  );
});

test('a double tap on a preview row removes one code', async () => {
  const app = await preview.openApp();
  await app.createVault();
  await app.pressButtons('Add service');
  await app.getField('Backup codes').fill(FOUR_CODES);

  await doubleTapButton(app, 'Remove code 1');

  assert.equal(await app.getButton(/^Remove code/).count(), 3);
});

test('a double tap on a PIN key enters two digits', async () => {
  const app = await preview.openApp();
  await app.pressButtons('Create vault');

  await doubleTapButton(app, '1');

  assert.equal(
    await app.page.getByRole('status').getAttribute('aria-label'),
    '2 digits entered',
  );
});

test('a blocked Save scrolls to the duplicate row', async () => {
  const app = await preview.openApp({
    viewport: { width: 320, height: 568 },
    reducedMotion: 'reduce',
  });
  await app.createVault();
  await app.pressButtons('Add service');
  await app.getField('Service name').fill('Example Mail');
  await app
    .getField('Backup codes')
    .fill(`${FOUR_CODES}\n6001 2345\n7001 2345\n4821 9034`);

  await app.pressButtons('Save');

  const flag = await app.page.getByText('Same as 1').elementHandle();
  await app.page.waitForFunction(
    (element) => element.getBoundingClientRect().bottom < 400,
    flag,
  );
  assert.ok((await flag.boundingBox()).y > 60);
});

test('scrolls to the code that "Use next code" reveals', async () => {
  const app = await preview.openApp({
    viewport: { width: 320, height: 568 },
    reducedMotion: 'reduce',
  });
  const usedCodes = Array.from(
    { length: 20 },
    (_, index) => `[x] used-${1000 + index}`,
  );
  await app.createVault();
  await app.addService('Git Host', [...usedCodes, 'next-2000'].join('\n'));

  await app.pressButtons('Use next code');

  const revealedRow = await app.getButton(/^Code 21:/).elementHandle();
  await app.page.waitForFunction(
    (row) => row.getBoundingClientRect().bottom < 490,
    revealedRow,
  );
  assert.match(await revealedRow.innerText(), /next-2000/);
});

test('exports, wipes, restores and uses a code', async () => {
  const app = await openAppWithService();
  await app.pressButtons('Mark used', 'Back', 'Export');
  await app.fillExportPasswords();
  const pdf = await app.downloadPdf('Save PDF');
  await app.pressButtons('Done');
  await wipeVault(app);

  await app.choosePin('Restore from an export');
  await app.pressButtons('Not now');
  await restoreExport(app, pdf);
  await app.pressButtons(/^Example Mail, 3 of 4/, 'Use next code');

  await app.waitForText('Copied');
  assert.equal(await app.readClipboard(), '7712 6501');
});

test('acceptance check 10: no feature makes a network request', async () => {
  const app = await preview.openApp();

  await exerciseEveryFeature(app);

  const { host } = new URL(preview.url);
  assert.deepEqual(
    app.requestUrls.filter((url) => new URL(url).host !== host),
    [],
  );
  assert.deepEqual(app.errors, []);
});

test('the control panel fails the next write', async () => {
  const app = await openAppWithService({
    viewport: { width: 1280, height: 900 },
  });

  await app.page.getByRole('button', { name: 'Fail next write' }).click();
  await app.pressButtons('Mark used');

  assert.equal(
    await app.page.getByRole('alert').innerText(),
    'Could not save, try again',
  );
});
