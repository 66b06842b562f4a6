import { isHiddenFromAccessibility } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TEST_PIN } from '../../dev/credentials';
import {
  advanceTime,
  fillField,
  launchApp,
  launchToAddForm,
  launchToDetail,
  launchToList,
  launchToLockScreen,
  launchToSettings,
  press,
  submitPin,
  submitWrongPins,
} from '../support/appActions';
import { getAnnouncements } from '../support/appEnvironment';
import {
  getButton,
  getHostElements,
  getLabel,
  getLabels,
  getMountedText,
  getText,
} from '../support/appQueries';
import { createTestPlatform } from '../support/createTestPlatform';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch'];
const SEED = { services: [{ name: 'Example Mail', usedCount: 2 }] };

/** The buttons that lead from the unlocked list to each screen. */
const PATHS: [string, (string | RegExp)[]][] = [
  ['the list', []],
  ['the lock screen', ['Lock now']],
  ['the forgot PIN sheet', ['Lock now', 'Forgot your PIN?']],
  ['the form', ['Add service', 'Paste', '1 line skipped']],
  ['the detail screen', [/^Example Mail, /, 'Reveal code 1']],
  ['the delete sheet', [/^Example Mail, /, 'More actions', 'Delete service']],
  ['Export', ['Export']],
  ['Settings', ['Settings']],
  ['an option sheet', ['Settings', /^Auto-lock, /]],
  ['Change PIN', ['Settings', 'Change PIN']],
  ['About', ['Settings', 'About Sparekey']],
];

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

function getVisibleElements() {
  return getHostElements().filter(
    (element) => !isHiddenFromAccessibility(element),
  );
}

function expectAccessibleScreen() {
  const elements = getVisibleElements();
  const pressables = elements.filter(({ props }) => props.onClick);
  const inputs = elements.filter(({ type }) => type === 'TextInput');

  expect(pressables).not.toHaveLength(0);
  expect(
    pressables
      .filter(({ props }) => !CONTROL_ROLES.includes(props.role))
      .map(getLabel),
  ).toEqual([]);
  expect(
    [...pressables, ...inputs]
      .filter((control) => !getLabel(control))
      .map(getText),
  ).toEqual([]);
  expect(
    elements
      .filter(({ props }) => props.allowFontScaling === false)
      .map(getText),
  ).toEqual([]);
}

describe('every control has a role and a label, and all text scales', () => {
  test.each(PATHS)('on %s', async (_screenName, buttonNames) => {
    const { clipboard } = await launchToList(SEED);
    clipboard.setText('Keep these codes in a safe place.\n48219034');

    for (const buttonName of buttonNames) {
      await press(buttonName);
    }

    expectAccessibleScreen();
  });

  test('on each step from the welcome screen to Restore', async () => {
    await launchApp(await createTestPlatform());
    expectAccessibleScreen();

    await press('Restore from an export');
    expectAccessibleScreen();
    await submitPin(TEST_PIN);
    await submitPin(TEST_PIN);
    expectAccessibleScreen();
    await press('Not now');
    expectAccessibleScreen();
    await press('Back');
    expectAccessibleScreen();
  });
});

describe('a screen reader', () => {
  test('gets no masked code', async () => {
    await launchToDetail({ codes: ['4821 9034'] });

    expect(getMountedText()).not.toMatch(/4 ?8 ?2 ?1/);
    expect(getAnnouncements().join()).not.toMatch(/4 ?8 ?2 ?1/);
  });

  test('gets a revealed code character by character', async () => {
    await launchToDetail({ codes: ['a1b2-c3'] });

    await press('Reveal code 1');

    expect(getLabels('button')).toContain('Code 1: a 1 b 2 - c 3');
    expect(getAnnouncements().at(-1)).toBe('Code 1: a 1 b 2 - c 3');
  });

  test('is told each wrong PIN', async () => {
    await launchToLockScreen();

    await submitWrongPins(2);

    expect(getAnnouncements().slice(-2)).toEqual([
      'Wrong PIN. 4 attempts left',
      'Wrong PIN. 3 attempts left',
    ]);
  });

  test('is told why a form was not saved', async () => {
    await launchToAddForm();

    await press('Save');

    expect(getAnnouncements()).toContain('The service needs a name');
  });

  test('is told a toast each time it is shown', async () => {
    await launchToDetail();

    await press('Copy code 1');
    await press('Copy code 2');

    expect(getAnnouncements().slice(-2)).toEqual([
      'Copied, clears in 20 s',
      'Copied, clears in 20 s',
    ]);
  });

  test('is told a sheet’s title, and cannot reach the screen below it', async () => {
    await launchToDetail();

    await press('More actions');

    expect(getAnnouncements().at(-1)).toBe('Example Mail');
    expect(getLabels('button')).toEqual([
      'Close',
      'Add more codes',
      'Replace all codes',
      'Delete service',
    ]);
  });

  test('gets the expanded state of the skipped lines', async () => {
    await launchToAddForm();
    await fillField(
      'Backup codes',
      'Keep these codes in a safe place.\n48219034',
    );
    expect(getButton('1 line skipped')).toBeCollapsed();

    await press('1 line skipped');

    expect(getButton('1 line skipped')).toBeExpanded();
  });
});

test.each([
  ['slides a closed screen out', false, true],
  ['removes a closed screen at once with reduced motion', true, false],
])('%s', async (_description, isMotionReduced, isExpectedMounted) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  await launchToSettings();
  await advanceTime(1000);

  await press('Back');

  expect(getMountedText().includes('Change PIN')).toBe(isExpectedMounted);
});
