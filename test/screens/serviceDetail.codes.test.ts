import { screen } from '@testing-library/react-native';
import { formatShortDate } from '../../src/lib/formatTime';
import {
  advanceTime,
  doublePress,
  launchToDetail,
  press,
  pressCodeButton,
  setLifecycleState,
  suspendApp,
  waitForDoubleTapGuard,
} from '../support/appActions';
import { START_EPOCH_MS } from '../support/appEnvironment';
import { createCodeValues } from '../support/appPlatform';
import {
  getAlerts,
  getButton,
  getHeadings,
  getLabels,
  getMeterLabel,
  getMountedText,
  getText,
} from '../support/appQueries';

describe('revealing', () => {
  test('shows a code for 30 s with a countdown', async () => {
    await launchToDetail();

    await press('Reveal code 2');
    await advanceTime(29_000);
    expect(screen.getByText('code-1002')).toBeOnTheScreen();
    expect(screen.getByText('Hides in 1 s')).toBeOnTheScreen();

    await advanceTime(1000);
    expect(getMountedText()).not.toContain('code-1002');
  });

  test('shows one code at a time', async () => {
    await launchToDetail();

    await press('Reveal code 1');
    await press('Reveal code 2');

    expect(screen.getAllByText(/^code-/).map(getText)).toEqual(['code-1002']);
  });

  test('ends on a second tap', async () => {
    await launchToDetail();
    await press('Reveal code 1');

    await press(/^Code 1:/);

    expect(getMountedText()).not.toContain('code-1001');
  });

  test('has ended on return when 30 s passed in the background', async () => {
    const platform = await launchToDetail();
    await press('Reveal code 1');

    await suspendApp(platform, 30_000);

    expect(getMountedText()).not.toContain('code-1001');
  });

  test('uses one mask for codes of any length', async () => {
    await launchToDetail({ codes: ['1234', 'a1b2c3d4e5f6a7b8c9d0'] });

    expect(screen.getAllByText(/•/).map(getText)).toEqual([
      '••••••••',
      '••••••••',
    ]);
  });
});

describe('copying', () => {
  test('copies the code as stored, without revealing or marking it', async () => {
    const { clipboard } = await launchToDetail({ codes: ['4821 9034'] });

    await press('Copy code 1');

    expect(clipboard.getText()).toBe('4821 9034');
    expect(getMountedText()).not.toContain('4821');
    expect(getMeterLabel()).toBe('1 of 1 remaining, Low');
  });

  test('shows a toast for 3 s', async () => {
    await launchToDetail();

    await press('Copy code 1');
    expect(getAlerts()).toEqual(['Copied, clears in 20 s']);
    await advanceTime(3000);
    expect(getAlerts()).toEqual([]);
  });

  test('leaves the code on the clipboard when the user switches apps', async () => {
    const platform = await launchToDetail();
    await press('Copy code 1');

    await setLifecycleState(platform, 'background');

    expect(platform.clipboard.getText()).toBe('code-1001');
  });

  test('reports a failure', async () => {
    const { clipboard } = await launchToDetail();
    jest
      .spyOn(clipboard, 'copySensitiveText')
      .mockRejectedValue(new Error('Denied'));

    await press('Copy code 1');

    expect(getAlerts()).toEqual(['Could not copy, try again']);
  });
});

describe('marking', () => {
  test('strikes the code through, and can be undone', async () => {
    await launchToDetail();

    await pressCodeButton('Mark used', 1);
    expect(screen.getByText('Used just now')).toBeOnTheScreen();
    expect(screen.getAllByText(/•/)[0]).toHaveStyle({
      textDecorationLine: 'line-through',
    });

    await waitForDoubleTapGuard();
    await pressCodeButton('Undo', 1);
    expect(getMeterLabel()).toBe('5 of 5 remaining, OK');
  });

  test('ignores the second tap of a double tap, which lands on Undo', async () => {
    await launchToDetail();

    await pressCodeButton('Mark used', 1);
    await advanceTime(200);
    await pressCodeButton('Undo', 1);

    expect(getMeterLabel()).toBe('4 of 5 remaining, OK');
  });

  test('keeps the code unused after a failed write', async () => {
    const { database } = await launchToDetail();
    database.failWrite(1);

    await pressCodeButton('Mark used', 1);

    expect(getAlerts()).toEqual(['Could not save, try again']);
    expect(getMeterLabel()).toBe('5 of 5 remaining, OK');
  });

  test('succeeds when the notification fails', async () => {
    const { notifier } = await launchToDetail({ codes: createCodeValues(4) });
    jest
      .spyOn(notifier, 'showNotification')
      .mockRejectedValue(new Error('Denied'));

    await pressCodeButton('Mark used', 1);

    expect(getMeterLabel()).toBe('3 of 4 remaining, Low');
    expect(getAlerts()).toEqual([]);
  });

  test('shows the date, and no Undo, for a code used before this unlock', async () => {
    await launchToDetail({ usedCount: 1 });

    expect(
      screen.getByText(
        `Used ${formatShortDate(START_EPOCH_MS, START_EPOCH_MS)}`,
      ),
    ).toBeOnTheScreen();
    expect(getLabels('button')).not.toContain('Undo');
  });

  test('reverts an older used code after a confirmation', async () => {
    await launchToDetail({ usedCount: 1 });

    await press('Reveal code 1');
    await press('Mark as unused');
    expect(getHeadings()).toEqual(['Mark code 1 as unused?']);
    await press('Mark as unused');

    expect(getMeterLabel()).toBe('5 of 5 remaining, OK');
  });
});

describe('"Use next code"', () => {
  test('marks, copies and reveals the first unused code', async () => {
    const { clipboard } = await launchToDetail({ usedCount: 1 });

    await press('Use next code');

    expect(getMeterLabel()).toBe('3 of 5 remaining, Low');
    expect(clipboard.getText()).toBe('code-1002');
    expect(screen.getByText('code-1002')).toBeOnTheScreen();
  });

  test('uses one code for two taps in the same frame', async () => {
    await launchToDetail();

    await doublePress(getButton('Use next code'));

    expect(getMeterLabel()).toBe('4 of 5 remaining, OK');
  });

  test('ignores a tap after 200 ms, and accepts one after 500 ms', async () => {
    await launchToDetail();
    await press('Use next code');

    await advanceTime(200);
    await press('Use next code');
    expect(getMeterLabel()).toBe('4 of 5 remaining, OK');

    await advanceTime(300);
    await press('Use next code');
    expect(getMeterLabel()).toBe('3 of 5 remaining, Low');
  });

  test('provides no code when the marking fails', async () => {
    const { clipboard, database } = await launchToDetail();
    database.failWrite();

    await press('Use next code');

    expect(getAlerts()).toEqual(['Could not save, try again']);
    expect(clipboard.getText()).toBe('');
    expect(getMountedText()).not.toContain('code-1001');
  });
});
