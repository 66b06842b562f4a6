import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchToDetail,
  launchToList,
  openService,
  press,
  pressAndroidBack,
  pressCodeButton,
  waitForDoubleTapGuard,
} from '../support/appActions';
import { createCodeValues, damageCode } from '../support/appPlatform';
import {
  getAlerts,
  getButton,
  getHeadings,
  getLabels,
  getMeterLabel,
  getServiceRowLabels,
} from '../support/appQueries';
import { runSql } from '../support/vaultDatabase';

async function openDeleteConfirmation() {
  await press('More actions');
  await press('Delete service');
}

test.each([
  ['Low', 2, /^Codes are running low/],
  ['Empty', 5, /^No codes left/],
])(
  'a service that is %s offers "Replace codes"',
  async (_status, usedCount, expectedNotice) => {
    await launchToDetail({ usedCount });
    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();

    await press('Replace codes');

    expect(getHeadings()).toEqual(['Replace all codes']);
  },
);

test('reports codes that cannot be loaded, and Retry recovers', async () => {
  const { database } = await launchToList({
    services: [{ name: 'Example Mail' }],
  });
  jest
    .spyOn(database, 'query')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await openService('Example Mail');
  expect(getAlerts()).toEqual(['Could not read the codes.']);

  await press('Retry');

  expect(getLabels('button', /^Reveal code/)).toHaveLength(5);
});

describe('a damaged code', () => {
  async function launchWithDamagedCode() {
    const platform = await launchToList({
      services: [{ name: 'Example Mail', codes: createCodeValues(3) }],
    });
    await damageCode(platform, 1);
    await openService('Example Mail');
    return platform;
  }

  test('is the only unreadable one', async () => {
    await launchWithDamagedCode();

    expect(screen.getByText('Unreadable')).toBeOnTheScreen();
    expect(getLabels('button', /^Reveal code/)).toEqual([
      'Reveal code 2',
      'Reveal code 3',
    ]);
  });

  test('is skipped by "Use next code"', async () => {
    const { clipboard } = await launchWithDamagedCode();
    await waitForDoubleTapGuard();

    await press('Use next code');

    expect(clipboard.getText()).toBe('code-1002');
  });

  test('can be deleted', async () => {
    await launchWithDamagedCode();

    await pressCodeButton('Delete code', 1);
    await press('Delete code');

    expect(screen.queryByText('Unreadable')).toBeNull();
    expect(getMeterLabel()).toBe('2 of 2 remaining, Low');
  });
});

test('a ciphertext copied from another row is unreadable', async () => {
  const platform = await launchToList({
    services: [{ name: 'Example Mail', codes: createCodeValues(2) }],
  });
  await runSql(
    platform.database,
    'UPDATE codes SET value = (SELECT value FROM codes WHERE position = 1)',
  );

  await openService('Example Mail');

  expect(getLabels('button', /^Reveal code/)).toEqual(['Reveal code 1']);
});

describe('deleting a code', () => {
  async function deleteFirstCode() {
    await press('Reveal code 1');
    await press('Delete code');
    await press('Delete code');
  }

  test('keeps the numbers of the others', async () => {
    await launchToDetail({ codes: createCodeValues(3) });

    await deleteFirstCode();

    expect(getLabels('button', /^Reveal code/)).toEqual([
      'Reveal code 2',
      'Reveal code 3',
    ]);
  });

  test('leaves the service Empty when it was the last one', async () => {
    await launchToDetail({ codes: createCodeValues(1) });

    await deleteFirstCode();

    expect(getMeterLabel()).toBe('0 of 0 remaining, Empty');
    expect(screen.getByText('This service has no codes.')).toBeOnTheScreen();
  });
});

describe('deleting the service', () => {
  test('stays disabled until the whole name is typed', async () => {
    await launchToDetail();
    await openDeleteConfirmation();

    await fillField('Service name', 'Example');
    expect(getButton('Delete service')).toBeDisabled();
    await fillField('Service name', 'example mail ');
    expect(getButton('Delete service')).toBeEnabled();
  });

  test('keeps the service after a failed write', async () => {
    const { database } = await launchToDetail();
    await openDeleteConfirmation();
    await fillField('Service name', 'Example Mail');
    database.failWrite();

    await press('Delete service');
    expect(getAlerts()).toEqual(['Could not save, try again']);
    await press('Cancel');

    expect(getMeterLabel()).toBe('5 of 5 remaining, OK');
  });

  test('shows a name with interpolation syntax literally', async () => {
    const name = '{{count}} $t(common.back) $&';
    await launchToDetail({ name });

    await openDeleteConfirmation();

    expect(getHeadings()).toEqual(['Delete {{count}} $t(common.back) $&?']);
  });
});

test('Android Back closes the menu before it leaves the screen', async () => {
  const platform = await launchToDetail();
  await press('More actions');

  await pressAndroidBack(platform);
  expect(getMeterLabel()).toBe('5 of 5 remaining, OK');
  await pressAndroidBack(platform);
  expect(getServiceRowLabels()).toHaveLength(1);
});
