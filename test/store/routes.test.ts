import { TEST_PIN } from '../../dev/credentials';
import { pickedFileChanged } from '../../src/store/sessionSlice';
import {
  lockApp,
  saveRoutes,
  setUpVault,
  unlockWithBiometrics,
  unlockWithPin,
} from '../../src/store/sessionThunks';
import {
  createFixedDatePlatform,
  DRAFT,
  PROMPT,
} from '../support/vaultFixture';
import {
  createLockedStore,
  createUnlockedStore,
  launchStore,
} from '../support/vaultStore';

const LIST = { name: 'ServiceList' };
const FORM = { name: 'ServiceForm', params: { mode: 'add' } };

async function openForm() {
  const fixture = await createUnlockedStore();
  fixture.dispatch(saveRoutes([LIST, FORM]));
  fixture.vault.saveDraft(DRAFT);
  fixture.dispatch(pickedFileChanged('content://codes'));
  return fixture;
}

test('an open form and its picked file return after a lock', async () => {
  const { dispatch, getState } = await openForm();

  dispatch(lockApp('automatic'));
  await dispatch(unlockWithPin(TEST_PIN));

  expect(getState().session).toMatchObject({
    routes: [LIST, FORM],
    pickedFile: { uri: 'content://codes' },
  });
});

test('a form that was saved while the app locked does not return', async () => {
  const { dispatch, getState, vault } = await openForm();
  dispatch(lockApp('automatic'));
  vault.discardDraft();

  await dispatch(unlockWithPin(TEST_PIN));

  expect(getState().session.routes).toEqual([LIST]);
});

test('closing the form drops its draft and picked file', async () => {
  const { dispatch, getState, vault } = await openForm();

  dispatch(saveRoutes([LIST]));

  expect(vault.readDraft()).toBeNull();
  expect(getState().session.pickedFile).toBeNull();
});

test('the restore screen keeps its picked file', async () => {
  const { dispatch, getState } = await createUnlockedStore();
  dispatch(pickedFileChanged('content://export'));

  dispatch(saveRoutes([LIST, { name: 'Restore' }]));

  expect(getState().session.pickedFile).toEqual({ uri: 'content://export' });
});

test('setup can lead to the restore screen', async () => {
  const { dispatch, getState } = await launchStore(
    await createFixedDatePlatform(),
  );

  await dispatch(setUpVault(TEST_PIN, 'Restore'));

  expect(getState().session.routes).toEqual([LIST, { name: 'Restore' }]);
});

test('a biometric unlock can lead to the export screen', async () => {
  const { dispatch, getState } = await createLockedStore({
    hasBiometrics: true,
  });

  await dispatch(unlockWithBiometrics(PROMPT, 'Export'));

  expect(getState().session.routes).toEqual([LIST, { name: 'Export' }]);
});
