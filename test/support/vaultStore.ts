import { combineSlices } from '@reduxjs/toolkit';
import type { UnknownAction } from '@reduxjs/toolkit';
import { TEST_PIN } from '../../dev/credentials';
import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import { launchTestVault } from '../../dev/launchTestVault';
import { createAppStore } from '../../src/store/createAppStore';
import { servicesSlice } from '../../src/store/servicesSlice';
import { sessionSlice } from '../../src/store/sessionSlice';
import { launchApp, unlockWithPin } from '../../src/store/sessionThunks';
import { settingsSlice } from '../../src/store/settingsSlice';
import { createLockedVault } from './vaultFixture';

/** Resolves once the promises that a thunk did not await have settled. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** `actions` and `states` record everything that passes through the reducer. */
export async function launchStore(platform: FakePlatform) {
  const vault = await launchTestVault(platform);
  const store = createAppStore(vault);
  const reducer = combineSlices(sessionSlice, settingsSlice, servicesSlice);
  const actions: UnknownAction[] = [];
  const states: unknown[] = [];
  store.replaceReducer((state, action) => {
    actions.push(action);
    return reducer(state, action);
  });
  store.subscribe(() => states.push(store.getState()));
  await store.dispatch(launchApp());
  const { dispatch, getState } = store;
  return { ...platform, platform, vault, dispatch, getState, actions, states };
}

export async function createLockedStore({ hasBiometrics = false } = {}) {
  const { platform, serviceId, codeIds } = await createLockedVault({
    hasBiometrics,
  });
  return { ...(await launchStore(platform)), serviceId, codeIds };
}

export async function createUnlockedStore() {
  const fixture = await createLockedStore();
  await fixture.dispatch(unlockWithPin(TEST_PIN));
  await flushPromises();
  return fixture;
}

export type StoreFixture = Awaited<ReturnType<typeof createUnlockedStore>>;
