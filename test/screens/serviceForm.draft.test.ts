import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  launchToAddForm,
  launchToDetail,
  lockByTimeout,
  pauseNextAppCall,
  press,
  pressAndroidBack,
  unlockWithPin,
} from '../support/appActions';
import { setPickedFile } from '../support/appPlatform';
import {
  getHeadings,
  getMeterLabel,
  getMountedText,
  getServiceRowLabels,
} from '../support/appQueries';

const CODES = '48219034\n77126501';

async function launchAndFillForm() {
  const platform = await launchToAddForm();
  await fillField('Service name', 'Example Mail');
  await fillField('Backup codes', CODES);
  return platform;
}

describe('leaving the form', () => {
  test('asks nothing while it is unchanged', async () => {
    await launchToDetail();
    await press('Edit');

    await press('Back');

    expect(getMeterLabel()).toBe('5 of 5 remaining, OK');
  });

  test('asks before discarding input, and keeps it on "Keep editing"', async () => {
    await launchAndFillForm();

    await press('Back');
    expect(getHeadings()).toEqual(['Discard changes?']);
    await press('Keep editing');

    expect(screen.getByLabelText('Backup codes')).toHaveDisplayValue(CODES);
  });

  test('opens the question on Android Back, and closes it on the next', async () => {
    const platform = await launchAndFillForm();

    await pressAndroidBack(platform);
    expect(getHeadings()).toEqual(['Discard changes?']);
    await pressAndroidBack(platform);
    expect(getHeadings()).toEqual(['Add service']);
  });

  test('starts blank again after "Discard"', async () => {
    await launchAndFillForm();
    await press('Back');
    await press('Discard');

    await press('Add service');

    expect(screen.getByLabelText('Service name')).toHaveDisplayValue('');
  });

  test('starts blank after text arrived during the closing transition', async () => {
    const { clipboard } = await launchAndFillForm();
    clipboard.setText('19382746');
    const resumePaste = pauseNextAppCall(clipboard, 'readText');
    await press('Paste');
    await press('Back');
    await press('Discard');
    await resumePaste();
    await advanceTime(1000);

    await press('Add service');

    expect(screen.getByLabelText('Backup codes')).toHaveDisplayValue('');
  });
});

describe('a lock with the form open', () => {
  test('hides the draft, and brings it back after unlock', async () => {
    const platform = await launchAndFillForm();
    await press('Remove code 2');

    await lockByTimeout(platform);
    expect(getMountedText()).not.toMatch(/Example Mail|48219034/);
    await unlockWithPin();

    expect(screen.getByLabelText('Service name')).toHaveDisplayValue(
      'Example Mail',
    );
    expect(screen.getByLabelText('Backup codes')).toHaveDisplayValue(CODES);
    expect(screen.getByText('1 code found')).toBeOnTheScreen();
  });

  test('still asks before discarding the returned draft', async () => {
    const platform = await launchAndFillForm();
    await lockByTimeout(platform);
    await unlockWithPin();

    await press('Back');

    expect(getHeadings()).toEqual(['Discard changes?']);
  });

  test('returns an edit to its own service', async () => {
    const platform = await launchToDetail();
    await press('Edit');
    await fillField('Service name', 'Office Mail');
    await lockByTimeout(platform);
    await unlockWithPin();

    await press('Save');
    await press('Back');

    expect(getServiceRowLabels()).toEqual([
      'Office Mail, 5 of 5 remaining, OK',
    ]);
  });

  test('reads a file that was picked meanwhile only after unlock', async () => {
    const platform = await launchAndFillForm();
    setPickedFile(platform, '19382746');
    const readFile = jest.spyOn(platform.filePicker, 'readFile');
    const closePicker = pauseNextAppCall(platform.filePicker, 'pickFile');
    await press('Open file');

    await lockByTimeout(platform);
    await closePicker();
    expect(readFile).not.toHaveBeenCalled();
    await unlockWithPin();

    expect(screen.getByLabelText('Backup codes')).toHaveDisplayValue(
      `${CODES}\n19382746`,
    );
  });

  test('does not append an opened file a second time', async () => {
    const platform = await launchToAddForm();
    setPickedFile(platform, CODES);
    await press('Open file');

    await lockByTimeout(platform);
    await unlockWithPin();

    expect(screen.getByLabelText('Backup codes')).toHaveDisplayValue(CODES);
  });

  test('returns the form unsaved when it came before the write', async () => {
    const platform = await launchAndFillForm();
    const resumeQuery = pauseNextAppCall(platform.database, 'query');
    await press('Save');

    await lockByTimeout(platform);
    await resumeQuery();
    await unlockWithPin();

    expect(screen.getByLabelText('Backup codes')).toHaveDisplayValue(CODES);
    expect(
      await platform.database.query({ sql: 'SELECT id FROM services' }),
    ).toEqual([]);
  });

  test('keeps the whole service and closes the form when it came during the write', async () => {
    const platform = await launchAndFillForm();
    const resumeWrite = pauseNextAppCall(platform.database, 'executeBatch');
    await press('Save');

    await lockByTimeout(platform);
    await resumeWrite();
    await unlockWithPin();

    expect(getServiceRowLabels()).toEqual([
      'Example Mail, 2 of 2 remaining, Low',
    ]);
  });
});
