import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchToList,
  launchToSettings,
  openService,
  press,
  pressCodeButton,
  relaunchApp,
  selectOption,
  suspendApp,
  unlockWithPin,
} from '../support/appActions';
import { createCodeValues } from '../support/appPlatform';
import {
  getAlerts,
  getControl,
  getHeadings,
  getLabel,
  getLabels,
  getMeterLabel,
  getServiceRowLabels,
} from '../support/appQueries';

const SEED = {
  services: [{ name: 'Example Mail', codes: createCodeValues(4) }],
};
const DENIED_HINT = /^Your phone blocks notifications/;

test.each([
  ['Auto-lock', '1 min', ['30 s', '1 min', '2 min', '5 min']],
  ['Clear clipboard', '20 s', ['10 s', '20 s', '30 s']],
  [
    'Warn me at',
    '3 codes',
    [
      '1 code',
      ...[2, 3, 4, 5, 6, 7, 8, 9, 10].map((count) => `${count} codes`),
    ],
  ],
])(
  '"%s" defaults to %s and lists its options',
  async (title, defaultOption, expectedOptions) => {
    await launchToSettings();

    await press(`${title}, ${defaultOption}`);

    expect(getLabels('radio')).toEqual(expectedOptions);
    expect(
      screen.getAllByRole('radio', { checked: true }).map(getLabel),
    ).toEqual([defaultOption]);
  },
);

test('a longer auto-lock delay applies at once', async () => {
  const platform = await launchToSettings();

  await selectOption('Auto-lock', '5 min');
  await suspendApp(platform, 299_000);

  expect(getHeadings()).toContain('Settings');
});

test('a new clipboard delay applies to the next copy', async () => {
  const { clipboard } = await launchToSettings(SEED);
  await selectOption('Clear clipboard', '30 s');
  await press('Back');
  await openService('Example Mail');

  await press('Copy code 1');
  expect(getAlerts()).toEqual(['Copied, clears in 30 s']);
  await advanceTime(29_000);

  expect(clipboard.getText()).toBe('code-1001');
});

test('a new threshold changes the badges at once', async () => {
  await launchToSettings(SEED);

  await selectOption('Warn me at', '4 codes');
  await press('Back');

  expect(getServiceRowLabels()).toEqual([
    'Example Mail, 4 of 4 remaining, Low',
  ]);
});

test('a choice survives a relaunch', async () => {
  const platform = await launchToSettings();
  await selectOption('Auto-lock', '2 min');

  await relaunchApp(platform);
  await unlockWithPin();
  await press('Settings');

  expect(getLabels('button')).toContain('Auto-lock, 2 min');
});

test('a failed write keeps the previous choice', async () => {
  const { database } = await launchToSettings();
  database.failWrite();

  await selectOption('Auto-lock', '2 min');

  expect(getAlerts()).toEqual(['Could not save, try again']);
  expect(getLabels('button')).toContain('Auto-lock, 1 min');
});

describe('notifications', () => {
  test('are not sent once switched off', async () => {
    const { notifier } = await launchToSettings(SEED);
    await press('Notifications', 'switch');
    expect(getControl('switch', 'Notifications')).not.toBeChecked();
    await press('Back');
    await openService('Example Mail');

    await pressCodeButton('Mark used', 1);

    expect(getMeterLabel()).toBe('3 of 4 remaining, Low');
    expect(notifier.messages).toEqual([]);
  });

  test('ask for permission when switched on', async () => {
    const { notifier } = await launchToSettings({
      preferences: { notificationsEnabled: false },
    });

    await press('Notifications', 'switch');

    expect(getControl('switch', 'Notifications')).toBeChecked();
    expect(notifier.requestCount).toBe(1);
  });

  async function launchWithDeniedPermission() {
    const platform = await launchToList();
    platform.notifier.permission = 'denied';
    await press('Settings');
    return platform;
  }

  test('show a hint that opens the system settings when denied', async () => {
    const { notifier } = await launchWithDeniedPermission();
    expect(screen.getByText(DENIED_HINT)).toBeOnTheScreen();

    await press('Open system settings');

    expect(notifier.systemSettingsOpenCount).toBe(1);
  });

  test('drop the hint when the user returns with permission granted', async () => {
    const platform = await launchWithDeniedPermission();

    platform.notifier.permission = 'granted';
    await suspendApp(platform, 5000);

    expect(screen.queryByText(DENIED_HINT)).toBeNull();
  });
});

describe('About', () => {
  test('states the version and the protection in force', async () => {
    await launchToSettings();

    await press('About Sparekey');

    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
    expect(screen.getByText('No network access')).toBeOnTheScreen();
    expect(screen.getByText('Hardware-backed key')).toBeOnTheScreen();
    expect(screen.getByText('Screenshots are blocked')).toBeOnTheScreen();
  });

  test('states the protection that the phone lacks', async () => {
    const { keyStore, screenGuard } = await launchToSettings();
    keyStore.hasSecureHardware = false;
    screenGuard.areScreenshotsBlocked = false;

    await press('About Sparekey');

    expect(screen.getByText('Key is not hardware-backed')).toBeOnTheScreen();
    expect(screen.getByText('Screenshots are not blocked')).toBeOnTheScreen();
  });

  test('shows the text of an open-source licence', async () => {
    await launchToSettings();
    await press('About Sparekey');
    await press('Open-source licences');

    await press(/^react$/);

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
