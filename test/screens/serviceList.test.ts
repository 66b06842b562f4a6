import { screen } from '@testing-library/react-native';
import { formatDate } from '../../src/lib/formatTime';
import {
  exportPdf,
  fillField,
  launchToDetail,
  launchToList,
  launchToLockScreen,
  openService,
  press,
  relaunchApp,
  unlockWithPin,
} from '../support/appActions';
import { START_EPOCH_MS } from '../support/appEnvironment';
import {
  createCodeValues,
  damageFirstServiceName,
} from '../support/appPlatform';
import {
  getAlerts,
  getHeadings,
  getLabels,
  getServiceRowLabels,
} from '../support/appQueries';
import { runSql } from '../support/vaultDatabase';

const SERVICES = [
  { name: 'Git Host', accountLabel: 'build-bot' },
  { name: 'Café Cloud', notes: 'Shared with finance' },
  { name: 'Web Shop', usedCount: 5 },
  { name: 'Example Mail', usedCount: 3 },
];

function getServiceNames() {
  return getServiceRowLabels().map((label) => label.split(', ')[0]);
}

test('offers adding and restoring while the vault is empty', async () => {
  await launchToList();

  expect(getLabels('button')).toEqual([
    'Lock now',
    'Export',
    'Settings',
    'Add service',
    'Restore from an export',
  ]);
});

test('lists Low and Empty services first, then by name', async () => {
  await launchToList({ services: SERVICES });

  expect(getHeadings()).toEqual(['Sparekey', 'Needs new codes', 'All good']);
  expect(getServiceRowLabels()).toEqual([
    'Example Mail, 2 of 5 remaining, Low',
    'Web Shop, 0 of 5 remaining, Empty',
    'Café Cloud, 5 of 5 remaining, OK',
    'Git Host, build-bot, 5 of 5 remaining, OK',
  ]);
});

test('renders only the first rows of a long list', async () => {
  const services = Array.from({ length: 60 }, (_, index) => ({
    name: `Service ${100 + index}`,
  }));

  await launchToList({ services });

  expect(getServiceNames()).toContain('Service 100');
  expect(getServiceNames()).not.toContain('Service 159');
});

test('shows the new count on returning from a service', async () => {
  await launchToDetail();
  await press('Use next code');

  await press('Back');

  expect(getServiceRowLabels()).toEqual(['Example Mail, 4 of 5 remaining, OK']);
});

test('gives a screen reader the whole of a long name', async () => {
  const name = 'N'.repeat(60);

  await launchToList({ services: [{ name }] });

  expect(getServiceNames()).toEqual([name]);
});

describe('search', () => {
  test.each([
    ['a name, ignoring case and accents', 'CAFE', 'Café Cloud'],
    ['an account', 'build', 'Git Host'],
    ['a note', 'finance', 'Café Cloud'],
  ])('matches %s', async (_description, query, expectedName) => {
    await launchToList({ services: SERVICES });

    await fillField('Search services', query);

    expect(getServiceNames()).toEqual([expectedName]);
  });

  test('says when nothing matches, and can be cleared', async () => {
    await launchToList({ services: SERVICES });
    await fillField('Search services', 'code-1001');
    expect(getHeadings()).toContain('No matching services');

    await press('Clear search');

    expect(getServiceNames()).toHaveLength(4);
  });

  test('does not hide a service that was just added', async () => {
    await launchToList({ services: [{ name: 'Git Host' }] });
    await fillField('Search services', 'git');
    await press('Add service');
    await fillField('Service name', 'Example Mail');
    await fillField('Backup codes', createCodeValues(5).join('\n'));
    await press('Save');

    await press('Back');

    expect(getServiceNames()).toEqual(['Example Mail', 'Git Host']);
  });
});

describe('a service with a damaged name', () => {
  async function launchWithDamagedName() {
    const platform = await launchToLockScreen({
      services: [{ name: 'Example Mail' }, { name: 'Git Host' }],
    });
    await damageFirstServiceName(platform);
    await unlockWithPin();
  }

  test('is the only unreadable one', async () => {
    await launchWithDamagedName();

    expect(getServiceNames().sort()).toEqual([
      'Git Host',
      'Unreadable service',
    ]);
  });

  test('still reveals its codes', async () => {
    await launchWithDamagedName();

    await openService('Unreadable service');
    await press('Reveal code 1');

    expect(screen.getByText('code-1001')).toBeOnTheScreen();
  });

  test('is repaired by editing it', async () => {
    await launchWithDamagedName();
    await openService('Unreadable service');
    expect(getAlerts()).toEqual([
      expect.stringContaining('details are damaged'),
    ]);

    await press('Edit');
    await fillField('Service name', 'Example Mail');
    await press('Save');

    expect(getHeadings()).toContain('Example Mail');
    expect(getAlerts()).toEqual([]);
  });
});

test('names the limit instead of opening the form at 1,000 services', async () => {
  const platform = await launchToLockScreen();
  await runSql(
    platform.database,
    `WITH RECURSIVE ids(id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids WHERE id < 1000)
     INSERT INTO services (id, name, createdAt, updatedAt) SELECT id, '', 0, 0 FROM ids`,
  );
  await unlockWithPin();

  await press('Add service');

  expect(getAlerts()).toEqual([
    'The vault holds at most 1,000 services. Delete one to add another.',
  ]);
});

describe('the export reminder', () => {
  const REMINDER = 'Some codes aren’t in a backup yet. Export now';

  async function launchWithReminder() {
    const platform = await launchToLockScreen({ services: SERVICES });
    await runSql(
      platform.database,
      'UPDATE settings SET isExportReminderDue = 1',
    );
    await unlockWithPin();
    return platform;
  }

  test('appears after codes are added', async () => {
    await launchToDetail();
    await press('More actions');
    await press('Add more codes');
    await fillField('Backup codes', 'next-2001');
    await press('Save');

    await press('Back');

    expect(getLabels('button')).toContain(REMINDER);
  });

  test('stays dismissed after a relaunch', async () => {
    const platform = await launchWithReminder();

    await press('Dismiss reminder');
    await relaunchApp(platform);
    await unlockWithPin();

    expect(getLabels('button')).not.toContain(REMINDER);
  });

  test('ends with a saved PDF of all services, whose date Export shows', async () => {
    await launchWithReminder();
    await press(REMINDER);

    await exportPdf();
    await press('Done');

    expect(getLabels('button')).not.toContain(REMINDER);
    await press('Export');
    expect(
      screen.getByText(`Last full export: ${formatDate(START_EPOCH_MS)}`),
    ).toBeOnTheScreen();
  });

  test('stays after a saved selection', async () => {
    await launchWithReminder();
    await press(REMINDER);
    await press('Choose', 'radio');
    await press('Git Host, 5 codes', 'checkbox');

    await exportPdf();
    await press('Done');

    expect(getLabels('button')).toContain(REMINDER);
  });

  test('stays after sharing, which may not keep the file', async () => {
    await launchWithReminder();
    await press(REMINDER);

    await exportPdf('Share or print');
    await press('Back');

    expect(getLabels('button')).toContain(REMINDER);
  });
});
