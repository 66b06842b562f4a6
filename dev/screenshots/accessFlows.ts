import { OTHER_TEST_PIN } from '../credentials';
import { configureFake, executeSql, suspendMethod } from './flow';
import type { Flow } from './flow';

export const onboarding: Flow = async (app, capture) => {
  await capture('welcome');
  await app.pressButtons('Create vault', '1', '2', '3', '4', '5', '6');
  await capture('choose-pin');
  await app.pressButtons('Continue');
  await capture('repeat-pin');
  await app.submitPin('Continue', OTHER_TEST_PIN);
  await capture('mismatch');
  const resume = await suspendMethod(app, 'crypto', 'derivePbkdf2Key');
  await app.submitPin('Continue');
  await capture('creating');
  await app.pressPanelButton('Fail next write');
  await resume();
  await app.waitForText('Could not create');
  await capture('creation-failed');
  await app.pressButtons('Continue');
  await app.getButton('Turn on').waitFor();
  await capture('biometric-offer');
};

export const lock: Flow = async (app, capture) => {
  await app.choosePin();
  await app.pressButtons('Turn on', 'Lock now', '1', '2', '3', '4');
  await capture('idle');
  await app.pressButtons('Forgot your PIN?');
  await capture('forgot-pin');
  const resume = await suspendMethod(app, 'crypto', 'derivePbkdf2Key');
  await app.pressButtons('Back to PIN', '0', '0', 'Unlock');
  await capture('verifying');
  await resume();
  await app.waitForText('4 attempts left');
  await capture('wrong-pin');
  for (let attemptCount = 1; attemptCount < 5; attemptCount++) {
    await app.submitPin('Unlock', OTHER_TEST_PIN);
  }
  await app.waitForText('Too many attempts');
  await capture('lockout');
  await app.pressPanelButton('Advance 35 s');
  // The prompt itself is the system's. This is the screen that its "Use PIN" returns to.
  await configureFake(app, 'biometrics', { outcome: 'failed' });
  await app.pressButtons('Unlock with fingerprint');
  await capture('biometric-failed');
  await configureFake(app, 'biometrics', { outcome: 'invalidated' });
  await app.pressButtons('Unlock with fingerprint');
  await capture('biometrics-changed');
  await app.submitPin('Unlock');
  await app.getButton('Turn on again').waitFor();
  await capture('biometric-renewal');
};

export const launch: Flow = async (app, capture) => {
  await app.choosePin();
  await app.pressButtons('Turn on');
  await app.addService('Example Mail', '4821 9034');
  await app.pressPanelButton('Send to background');
  await capture('splash');
  await app.pressPanelButton('Bring to foreground');

  await app.page.evaluate(() =>
    Reflect.set(window.fakePlatform.clock, 'getEpochMs', null),
  );
  await app.pressButtons('Reveal code 1');
  await app.waitForText('Something went wrong');
  await capture('unexpected-error');

  await configureFake(app, 'biometrics', { outcome: 'cancelled' });
  await app.pressPanelButton('Fail next screen guard call');
  await app.page.reload();
  await app.waitForText('Screen protection is off');
  await capture('protection-failed');

  await app.pressPanelButton('Fail next key store read');
  await app.pressButtons('Retry');
  await capture('key-unavailable');
  await app.pressButtons('Erase and start over');
  await capture('erase-confirmation');

  await executeSql(app, 'UPDATE settings SET schemaVersion = 99');
  await app.page.reload();
  await app.waitForText('Update Sparekey');
  await capture('database-newer');

  await executeSql(app, 'DELETE FROM settings');
  await app.pressButtons('Retry');
  await capture('database-unreadable');
};

export const settings: Flow = async (app, capture) => {
  await app.choosePin();
  await app.pressButtons('Turn on', 'Settings');
  await capture('groups');
  await app.pressButtons(/^Auto-lock/);
  await capture('auto-lock-options');
  await app.pressControl('radio', '5 min');
  await app.pressButtons(/^Warn me at/);
  await capture('threshold-options');
  await app.pressControl('radio', '3 codes');

  await app.pressButtons('Change PIN');
  await capture('current-pin');
  await app.submitPin('Continue');
  await app.waitForText('Choose a new PIN');
  await capture('new-pin');
  await app.pressButtons('Back', 'Wipe vault');
  await capture('wipe-pin');
  await app.submitPin('Continue');
  await app.getField('Type WIPE to confirm').fill('WIPE');
  await capture('wipe-confirmation');
  await app.pressButtons('Cancel', 'About Sparekey');
  await capture('about');
  await app.pressButtons('Open-source licences');
  await capture('licences');
  await app.pressButtons('react');
  await capture('licence-text');
  await app.pressButtons('Close', 'Back', 'Back');

  await app.pressControl('switch', 'Unlock with fingerprint');
  await configureFake(app, 'biometrics', { availableType: null });
  await configureFake(app, 'notifier', { permission: 'denied' });
  await app.pressButtons('Back', 'Settings');
  await capture('biometrics-unavailable');
  await app.getButton('Open system settings').scrollIntoViewIfNeeded();
  await capture('notifications-denied');
};
