import { screen } from '@testing-library/react-native';
import {
  doublePress,
  fillField,
  launchToAddForm,
  launchToDetail,
  pauseNextAppCall,
  press,
  selectOption,
} from '../support/appActions';
import {
  getAlerts,
  getButton,
  getMeterLabel,
  getServiceRowLabels,
} from '../support/appQueries';

const NEW_CODES = 'next-2001\nnext-2002\nnext-2003\nnext-2004';

async function launchAndFillForm() {
  const platform = await launchToAddForm();
  await fillField('Service name', 'Example Mail');
  await fillField('Backup codes', NEW_CODES);
  return platform;
}

async function openMenuItem(name: string) {
  await press('More actions');
  await press(name);
}

describe('adding a service', () => {
  test('shows its account and notes on the detail screen', async () => {
    await launchAndFillForm();
    await fillField('Account', 'work login');
    await fillField('Notes', 'Shared with finance');

    await press('Save');

    expect(screen.getByText('work login')).toBeOnTheScreen();
    expect(screen.getByText('Shared with finance')).toBeOnTheScreen();
  });

  test('needs a name', async () => {
    await launchAndFillForm();
    await fillField('Service name', '  ');

    await press('Save');

    expect(getAlerts()).toEqual([
      'Enter the service’s name',
      'The service needs a name',
    ]);
  });

  test('needs a code', async () => {
    await launchAndFillForm();
    await fillField('Backup codes', '');

    await press('Save');

    expect(getAlerts()).toEqual(['Add at least one code']);
  });

  test('names the limit of each overlong field at once', async () => {
    await launchToAddForm();

    await fillField('Service name', 'x'.repeat(61));
    await fillField('Account', 'x'.repeat(81));
    await fillField('Notes', 'x'.repeat(501));

    expect(getAlerts()).toEqual([
      'Use at most 60 characters',
      'Use at most 80 characters',
      'Use at most 500 characters',
    ]);
  });

  test('shows a busy state while saving', async () => {
    const { database } = await launchAndFillForm();
    pauseNextAppCall(database, 'executeBatch');

    await press('Save');

    expect(getButton('Save')).toBeBusy();
  });

  test('keeps the input after a failed save, and saves it on the next try', async () => {
    const { database } = await launchAndFillForm();
    database.failWrite(2);

    await press('Save');
    expect(getAlerts()).toEqual(['Could not save, try again']);
    await press('Save');
    await press('Back');

    expect(getServiceRowLabels()).toEqual([
      'Example Mail, 4 of 4 remaining, OK',
    ]);
  });

  test('saves once on a double tap', async () => {
    await launchAndFillForm();

    await doublePress(getButton('Save'));
    await press('Back');

    expect(getServiceRowLabels()).toHaveLength(1);
  });

  test('uses no code when the second tap on Save lands on "Use next code"', async () => {
    await launchAndFillForm();

    await press('Save');
    await press('Use next code');

    expect(getMeterLabel()).toBe('4 of 4 remaining, OK');
  });

  test('asks for notification permission after the first service is saved', async () => {
    const { notifier } = await launchAndFillForm();
    expect(notifier.requestCount).toBe(0);

    await press('Save');

    expect(notifier.requestCount).toBe(1);
  });
});

describe('editing a service', () => {
  test('changes the name and keeps the other details and the codes', async () => {
    await launchToDetail({ accountLabel: 'work login', usedCount: 1 });

    await press('Edit');
    await fillField('Service name', 'Office Mail');
    await press('Save');
    await press('Back');

    expect(getServiceRowLabels()).toEqual([
      'Office Mail, work login, 4 of 5 remaining, OK',
    ]);
  });

  test('applies a threshold of its own', async () => {
    await launchToDetail();

    await press('Edit');
    await selectOption('Warn me at', '5 codes');
    await press('Save');

    expect(getMeterLabel()).toBe('5 of 5 remaining, Low');
  });

  test('saves edited details together with replaced codes', async () => {
    await launchToDetail();
    await press('Edit');
    await fillField('Service name', 'Office Mail');

    await press('Replace all codes');
    await fillField('Backup codes', NEW_CODES);
    await press('Save');
    await press('Replace codes');
    await press('Back');

    expect(getServiceRowLabels()).toEqual([
      'Office Mail, 4 of 4 remaining, OK',
    ]);
  });
});

describe('adding more codes', () => {
  test('appends them after the saved ones', async () => {
    await launchToDetail();
    await openMenuItem('Add more codes');

    await fillField('Backup codes', NEW_CODES);
    await press('Save');
    await press('Reveal code 6');

    expect(getMeterLabel()).toBe('9 of 9 remaining, OK');
    expect(screen.getByText('next-2001')).toBeOnTheScreen();
  });

  test('offers to replace the saved codes when the new ones repeat their numbers', async () => {
    await launchToDetail();
    await openMenuItem('Add more codes');
    await fillField('Backup codes', '1. next-2001\n2. next-2002');

    await press('Replace the saved codes instead');
    await press('Save');
    await press('Replace codes');

    expect(getMeterLabel()).toBe('2 of 2 remaining, Low');
  });

  test('counts the saved codes when the new ones exceed the limit', async () => {
    await launchToDetail();
    await openMenuItem('Add more codes');

    await fillField(
      'Backup codes',
      Array.from({ length: 46 }, (_, index) => `next-${2000 + index}`).join(
        '\n',
      ),
    );

    expect(
      screen.getByText('This service already has 5 saved codes.'),
    ).toBeOnTheScreen();
  });

  test('rejects a code that is already saved', async () => {
    await launchToDetail();
    await openMenuItem('Add more codes');

    await fillField('Backup codes', 'code1002');
    await press('Save');

    expect(screen.getByText('Already saved as 2')).toBeOnTheScreen();
    expect(getAlerts()).toEqual(['Fix or remove the highlighted codes']);
  });
});

describe('replacing all codes', () => {
  async function launchToConfirmation() {
    const platform = await launchToDetail({ usedCount: 3 });
    await openMenuItem('Replace all codes');
    await fillField('Backup codes', NEW_CODES);
    await press('Save');
    return platform;
  }

  test('names the unused codes that will be lost, then replaces them', async () => {
    await launchToConfirmation();
    expect(screen.getByText(/including 2 unused codes\.$/)).toBeOnTheScreen();

    await press('Replace codes');

    expect(getMeterLabel()).toBe('4 of 4 remaining, OK');
  });

  test('keeps the saved codes and the input after a failed write', async () => {
    const { database } = await launchToConfirmation();
    database.failWrite(2);

    await press('Replace codes');
    expect(getAlerts()).toEqual(['Could not save, try again']);
    await press('Cancel');
    expect(screen.getByLabelText('Backup codes')).toHaveDisplayValue(NEW_CODES);
    await press('Back');
    await press('Discard');

    expect(getMeterLabel()).toBe('2 of 5 remaining, Low');
  });
});
