import {
  changeService,
  deleteService,
  loadServices,
  markNextCodeUsed,
  restoreVault,
  saveNewCodes,
} from '../../src/store/serviceThunks';
import { dismissExportReminder } from '../../src/store/settingsThunks';
import { createVaultExport } from '../pdf/exportFixtures';
import { createCodes, createDetails } from '../support/vaultFixture';
import { createUnlockedStore } from '../support/vaultStore';
import type { StoreFixture } from '../support/vaultStore';

function addService({ dispatch, vault }: StoreFixture, name: string) {
  return dispatch(
    saveNewCodes(() =>
      vault.addService(createDetails({ name }), createCodes(1)),
    ),
  );
}

function listNames({ getState }: StoreFixture) {
  return getState().services.items.map(({ name }) => name);
}

test('added services are ordered by name', async () => {
  const fixture = await createUnlockedStore();

  await addService(fixture, 'Git Host');
  await addService(fixture, 'bank');

  expect(listNames(fixture)).toEqual(['bank', 'Example Mail', 'Git Host']);
});

test('loaded services are ordered by name', async () => {
  const fixture = await createUnlockedStore();
  await addService(fixture, 'bank');

  await fixture.dispatch(loadServices());

  expect(listNames(fixture)).toEqual(['bank', 'Example Mail']);
});

test('a renamed service moves', async () => {
  const fixture = await createUnlockedStore();
  const { dispatch, vault, serviceId } = fixture;
  await addService(fixture, 'Git Host');

  await dispatch(
    changeService(() =>
      vault.updateService(serviceId, createDetails({ name: 'Webmail' })),
    ),
  );

  expect(listNames(fixture)).toEqual(['Git Host', 'Webmail']);
});

test('saving codes makes the export reminder due', async () => {
  const fixture = await createUnlockedStore();
  await fixture.dispatch(dismissExportReminder());

  await addService(fixture, 'Git Host');

  expect(fixture.getState().settings.isExportReminderDue).toBe(true);
});

test('using the next code updates the count and resolves its id', async () => {
  const { dispatch, getState, serviceId, codeIds } =
    await createUnlockedStore();

  expect(await dispatch(markNextCodeUsed(serviceId))).toBe(codeIds[0]);
  expect(getState().services.items[0].remainingCount).toBe(3);
});

test('a deleted service leaves the list', async () => {
  const fixture = await createUnlockedStore();

  await fixture.dispatch(deleteService(fixture.serviceId));

  expect(listNames(fixture)).toEqual([]);
});

test('a failed write changes no state', async () => {
  const { dispatch, getState, database, serviceId } =
    await createUnlockedStore();
  const state = getState();
  database.failWrite();

  await expect(dispatch(deleteService(serviceId))).rejects.toThrow('disk I/O');

  expect(getState()).toBe(state);
});

test('a failed load is recorded', async () => {
  const { dispatch, getState, database } = await createUnlockedStore();
  jest.spyOn(database, 'query').mockRejectedValueOnce(new Error('I/O error'));

  await dispatch(loadServices());

  expect(getState().services.status).toBe('failed');
});

test('a restore loads the services and the threshold', async () => {
  const { dispatch, getState, serviceId } = await createUnlockedStore();
  await dispatch(deleteService(serviceId));

  await dispatch(restoreVault({ ...createVaultExport(), lowThreshold: 7 }));

  expect(getState()).toMatchObject({
    settings: { lowThreshold: 7, isExportReminderDue: false },
    services: { items: [{ name: 'Example Mail', totalCount: 1 }] },
  });
});
