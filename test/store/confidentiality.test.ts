import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/credentials';
import {
  changeService,
  deleteService,
  loadServices,
  markNextCodeUsed,
  restoreVault,
  saveNewCodes,
} from '../../src/store/serviceThunks';
import {
  lockApp,
  setUpVault,
  unlockWithBiometrics,
  unlockWithPin,
} from '../../src/store/sessionThunks';
import { enableBiometrics } from '../../src/store/settingsThunks';
import { createVaultExport } from '../pdf/exportFixtures';
import { pauseNextCall } from '../support/pauseNextCall';
import { readRows } from '../support/vaultDatabase';
import {
  createCodes,
  createDetails,
  createFixedDatePlatform,
  PROMPT,
} from '../support/vaultFixture';
import { interruptAtEachAwait } from '../support/vaultInterruptions';
import {
  createLockedStore,
  createUnlockedStore,
  flushPromises,
  launchStore,
} from '../support/vaultStore';
import type { StoreFixture } from '../support/vaultStore';

type Operation = (fixture: StoreFixture) => Promise<unknown>;

function lockStore({ dispatch }: StoreFixture) {
  dispatch(lockApp('user'));
}

test('no action or state holds a code, a PIN or key material', async () => {
  const { dispatch, vault, database, actions, states } = await launchStore(
    await createFixedDatePlatform(),
  );
  await dispatch(setUpVault(TEST_PIN));
  await dispatch(enableBiometrics(PROMPT));
  await dispatch(restoreVault(createVaultExport()));
  const { id } = await dispatch(
    saveNewCodes(() => vault.addService(createDetails(), createCodes(2))),
  );
  await dispatch(markNextCodeUsed(id));
  dispatch(lockApp('user'));
  await dispatch(unlockWithPin(OTHER_TEST_PIN));
  await dispatch(unlockWithPin(TEST_PIN));
  dispatch(lockApp('user'));
  await dispatch(unlockWithBiometrics(PROMPT));
  await dispatch(deleteService(id));
  const [row] = await readRows(database, 'settings');
  const secrets = [
    ...['4821 9034', 'code-0001', 'code-0002', TEST_PIN, OTHER_TEST_PIN],
    ...[row.pinSalt, row.pinHash, row.pinSlot],
    ...[row.deviceSecretHash, row.dataKeyHash, 'BINARY'],
  ];

  // A random id could contain the digits of a PIN.
  const history = JSON.stringify([actions, states], (_, value) =>
    ArrayBuffer.isView(value) ? 'BINARY' : value,
  ).replace(/[0-9a-f-]{36}/g, '');

  expect(history).toContain('Example Mail');
  expect(secrets.filter((secret) => history.includes(String(secret)))).toEqual(
    [],
  );
});

test.each<[string, Operation]>([
  ['loadServices', ({ dispatch }) => dispatch(loadServices())],
  [
    'changeService',
    ({ dispatch, vault, codeIds }) =>
      dispatch(changeService(() => vault.markCodeUsed(codeIds[0]))),
  ],
  [
    'markNextCodeUsed',
    ({ dispatch, serviceId }) => dispatch(markNextCodeUsed(serviceId)),
  ],
])(
  'a lock at any step of %s leaves no service in the store',
  async (_, run) => {
    const fixtures = await interruptAtEachAwait(
      createUnlockedStore,
      run,
      lockStore,
    );

    const states = fixtures.map(({ getState }) =>
      JSON.stringify(getState().services),
    );

    expect(new Set(states)).toEqual(
      new Set(['{"status":"loading","items":[]}']),
    );
  },
);

test.each<[string, Operation]>([
  ['a PIN unlock', ({ dispatch }) => dispatch(unlockWithPin(TEST_PIN))],
  [
    'a biometric unlock',
    ({ dispatch }) => dispatch(unlockWithBiometrics(PROMPT)),
  ],
])('a lock at any step of %s leaves the app locked', async (_, run) => {
  const fixtures = await interruptAtEachAwait(
    () => createLockedStore({ hasBiometrics: true }),
    run,
    lockStore,
  );
  await flushPromises();

  const states = fixtures.map(({ getState }) => {
    const { session, services } = getState();
    return `${session.phase}, ${services.items.length} services`;
  });

  expect(new Set(states)).toEqual(new Set(['locked, 0 services']));
});

test('a PIN unlock suspended in the sensor query past the auto-lock delay ends locked', async () => {
  const { dispatch, getState, biometrics, clock } = await createLockedStore({
    hasBiometrics: true,
  });
  biometrics.outcome = 'invalidated';
  await dispatch(unlockWithBiometrics(PROMPT));
  const query = pauseNextCall(biometrics, 'getAvailableType');
  const unlocking = dispatch(unlockWithPin(TEST_PIN));
  await query.called;

  clock.advanceTime(60_001);
  query.resume();
  await unlocking;

  expect(getState().session.phase).toBe('locked');
});
