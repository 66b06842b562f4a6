import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchToAddForm,
  press,
  selectOption,
} from '../support/appActions';
import { createCodeValues, setPickedFile } from '../support/appPlatform';
import {
  getAlerts,
  getLabels,
  getMeterLabel,
  getText,
} from '../support/appQueries';

/** The preview's codes, which a screen reader gets spelled out. */
function getPreviewCodes() {
  return screen.queryAllByLabelText(/^\S(?: +\S)+$/).map(getText);
}

function getCodesText() {
  return screen.getByLabelText('Backup codes').props.value;
}

async function launchAndTypeCodes(text: string) {
  await launchToAddForm();
  await fillField('Service name', 'Example Mail');
  await fillField('Backup codes', text);
}

describe('the preview', () => {
  test('counts the codes and keeps their inner spaces', async () => {
    await launchAndTypeCodes('4821 9034\n7712 6501');

    expect(screen.getByText('2 codes found')).toBeOnTheScreen();
    expect(getPreviewCodes()).toEqual(['4821 9034', '7712 6501']);
  });

  test('blocks Save for a code that is too short or too long', async () => {
    await launchAndTypeCodes(`a1b\n${'a1'.repeat(33)}`);
    await selectOption('Split codes', 'One per line');

    await press('Save');

    expect(screen.getByText('Under 4 characters')).toBeOnTheScreen();
    expect(screen.getByText('Over 64 characters')).toBeOnTheScreen();
    expect(getAlerts()).toEqual(['Fix or remove the highlighted codes']);
  });

  test('names the limit at 51 codes', async () => {
    await launchAndTypeCodes(createCodeValues(51).join('\n'));

    expect(getAlerts()).toEqual([
      'A service holds at most 50 codes, used ones included.',
    ]);
  });

  test('keeps and flags a code whose pattern differs', async () => {
    await launchAndTypeCodes('48219034\n77126501\n19382746\n556031');

    expect(screen.getByText('4 codes found')).toBeOnTheScreen();
    expect(screen.getByText('Looks different')).toBeOnTheScreen();
  });

  test('lists a skipped line, and adds it as a code on request', async () => {
    await launchAndTypeCodes(
      'Keep these codes in a safe place.\n48219034\n77126501',
    );

    await press('1 line skipped');
    await press('Add as code');

    expect(getPreviewCodes()).toEqual([
      '48219034',
      '77126501',
      'Keep these codes in a safe place.',
    ]);
  });

  test('saves once the duplicate row is removed', async () => {
    await launchAndTypeCodes('48219034\n77126501\n48219034');
    expect(screen.getByText('1 duplicate')).toBeOnTheScreen();

    await press('Remove code 3');
    await press('Save');

    expect(getMeterLabel()).toBe('2 of 2 remaining, Low');
  });

  test.each([
    ['One per line', ['4821 9034 7712 6501']],
    ['At every space', ['4821', '9034', '7712', '6501']],
  ])('splits in the mode "%s"', async (mode, expectedCodes) => {
    await launchAndTypeCodes('4821 9034 7712 6501');

    await selectOption('Split codes', mode);

    expect(getPreviewCodes()).toEqual(expectedCodes);
  });
});

test('saves a two-column list under its printed numbers', async () => {
  await launchAndTypeCodes(
    '5. 48219034    7. 19382746\n6. 77126501    8. 55603187',
  );

  await press('Save');
  await press('Reveal code 6');

  expect(screen.getByText('77126501')).toBeOnTheScreen();
  expect(getLabels('button', /^Copy code/)).toEqual([
    'Copy code 5',
    'Copy code 6',
    'Copy code 7',
    'Copy code 8',
  ]);
});

test('saves codes with a used marker as used', async () => {
  await launchAndTypeCodes(
    '[x] 48219034\n77126501 (used)\n~~19382746~~\n55603187',
  );

  await press('Save');

  expect(getMeterLabel()).toBe('1 of 4 remaining, Low');
});

test('suggests warning only when empty for a single code', async () => {
  await launchAndTypeCodes('ABCD-EFGH-IJKL-1234');

  await press('Warn only when empty');
  await press('Save');

  expect(getMeterLabel()).toBe('1 of 1 remaining, OK');
});

test('asks the keyboard not to correct, capitalise or autofill codes', async () => {
  await launchToAddForm();

  expect(screen.getByLabelText('Backup codes').props).toMatchObject({
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    importantForAutofill: 'no',
    keyboardType: 'ascii-capable',
    spellCheck: false,
  });
});

describe('Paste', () => {
  test('appends to the typed codes', async () => {
    const { clipboard } = await launchToAddForm();
    await fillField('Backup codes', '48219034');
    clipboard.setText('77126501');

    await press('Paste');

    expect(getCodesText()).toBe('48219034\n77126501');
  });

  test('clears the list from the clipboard only after a successful save', async () => {
    const { clipboard, database } = await launchToAddForm();
    clipboard.setText('48219034');
    await fillField('Service name', 'Example Mail');
    await press('Paste');

    database.failWrite();
    await press('Save');
    expect(clipboard.getText()).toBe('48219034');
    await press('Save');
    expect(clipboard.getText()).toBe('');
  });

  test.each([
    ['no text', '', 'The clipboard has no text. Copy the codes first.'],
    [
      'over 20 kB',
      '1'.repeat(20_481),
      'That text is over the 20 kB limit. Paste only the codes.',
    ],
  ])(
    'rejects a clipboard with %s',
    async (_description, text, expectedAlert) => {
      const { clipboard } = await launchToAddForm();
      clipboard.setText(text);

      await press('Paste');

      expect(getAlerts()).toEqual([expectedAlert]);
      expect(getCodesText()).toBe('');
    },
  );

  test('reports a clipboard that cannot be read', async () => {
    const { clipboard } = await launchToAddForm();
    jest.spyOn(clipboard, 'readText').mockRejectedValue(new Error('Denied'));

    await press('Paste');

    expect(getAlerts()).toEqual([
      'Could not read the clipboard. Paste into the box instead.',
    ]);
  });
});

describe('Open file', () => {
  test('fills the box from a text file', async () => {
    setPickedFile(await launchToAddForm(), '48219034\n77126501');

    await press('Open file');

    expect(getCodesText()).toBe('48219034\n77126501');
  });

  test('shows no error when the picker is cancelled', async () => {
    await launchToAddForm();

    await press('Open file');

    expect(getAlerts()).toEqual([]);
  });

  test.each([
    ['an oversized', '1'.repeat(20_481), 'That file is over the 20 kB limit.'],
    [
      'a binary',
      Uint8Array.of(0x50, 0x4b, 3, 4),
      'That isn’t a plain text file.',
    ],
    [
      'an undecodable',
      Uint8Array.of(0x61, 0xe9, 0x62),
      'That file’s text encoding can’t be read.',
    ],
    ['an empty', '', 'That file is empty.'],
  ])(
    'names the cause for %s file',
    async (_description, contents, expectedAlert) => {
      setPickedFile(await launchToAddForm(), contents);

      await press('Open file');

      expect(getAlerts()).toEqual([expect.stringContaining(expectedAlert)]);
      expect(getCodesText()).toBe('');
    },
  );

  test('reports a file that cannot be read', async () => {
    const { filePicker } = await launchToAddForm();
    filePicker.pickFile = async () => 'content://documents/deleted';

    await press('Open file');

    expect(getAlerts()).toEqual(['Could not read that file. Choose it again.']);
  });
});
