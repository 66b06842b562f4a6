import {
  disableBiometrics,
  dismissExportReminder,
  enableBiometrics,
  savePdf,
  updatePreferences,
} from '../../src/store/settingsThunks';
import { STUB_PDF } from '../support/vaultBackup';
import { PROMPT } from '../support/vaultFixture';
import { createUnlockedStore } from '../support/vaultStore';

test('a preference takes effect at once', async () => {
  const { dispatch, getState } = await createUnlockedStore();

  await dispatch(updatePreferences({ lowThreshold: 5 }));

  expect(getState().settings.lowThreshold).toBe(5);
});

test('a preference that cannot be saved keeps its value', async () => {
  const { dispatch, getState, database } = await createUnlockedStore();
  database.failWrite();

  await expect(
    dispatch(updatePreferences({ lowThreshold: 5 })),
  ).rejects.toThrow('disk I/O');

  expect(getState().settings.lowThreshold).toBe(3);
});

test.each([
  ['success', 'enabled'],
  ['cancelled', 'disabled'],
] as const)('enrolment outcome %s sets %s', async (outcome, expected) => {
  const { dispatch, getState, biometrics } = await createUnlockedStore();
  biometrics.outcome = outcome;

  await dispatch(enableBiometrics(PROMPT));

  expect(getState().settings.biometricState).toBe(expected);
});

test('biometrics can be disabled again', async () => {
  const { dispatch, getState } = await createUnlockedStore();
  await dispatch(enableBiometrics(PROMPT));

  await dispatch(disableBiometrics());

  expect(getState().settings.biometricState).toBe('disabled');
});

test('the export reminder can be dismissed', async () => {
  const { dispatch, getState } = await createUnlockedStore();

  await dispatch(dismissExportReminder());

  expect(getState().settings.isExportReminderDue).toBe(false);
});

test.each([
  ['all services', true, 1_800_000_000_000],
  ['a selection', false, null],
])(
  'saving %s (hasAllServices %s) gives lastExportedAt %s',
  async (_, hasAllServices, expected) => {
    const { dispatch, getState } = await createUnlockedStore();

    await dispatch(savePdf({ ...STUB_PDF, hasAllServices }));

    expect(getState().settings.lastExportedAt).toBe(expected);
  },
);
