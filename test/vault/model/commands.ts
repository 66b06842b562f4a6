import fc from 'fast-check';
import { TEST_PIN } from '../../../dev/credentials';
import type { ServiceSummary } from '../../../src/lib/service';
import * as serviceThunks from '../../../src/store/serviceThunks';
import { lockApp, unlockWithPin } from '../../../src/store/sessionThunks';
import { updatePreferences } from '../../../src/store/settingsThunks';
import { createCode, createDetails } from '../../support/vaultFixture';
import { flushPromises, launchStore } from '../../support/vaultStore';
import type { ModelService, VaultModel } from './VaultModel';

export type App = Awaited<ReturnType<typeof launchStore>>;

export const commandArbitrary = fc.record({
  type: fc.constantFrom(
    ...(['addService', 'addService', 'deleteService'] as const),
    ...(['addCodes', 'replaceCodes', 'deleteCode'] as const),
    ...(['mark', 'mark', 'markNext', 'markNext', 'undo', 'undo'] as const),
    ...(['setServiceThreshold', 'setVaultThreshold'] as const),
    ...(['toggleNotifications', 'lock', 'relaunch'] as const),
  ),
  serviceIndex: fc.nat(9),
  codeIndex: fc.nat(49),
  count: fc.integer({ min: 1, max: 6 }),
  lowThreshold: fc.option(fc.nat(5)),
});

type Command =
  typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function toParsedCodes(codes: ModelService['codes']) {
  return codes.map(({ value }) => createCode(value));
}

async function runServiceCommand(
  model: VaultModel,
  { vault, dispatch }: App,
  service: ModelService,
  { type, codeIndex, count, lowThreshold }: Command,
) {
  const { id, name, codes } = service;
  const index = codeIndex % codes.length;
  const codeId = (await vault.loadCodes(id))[index]?.id;
  const nextIndex = codes.findIndex((code) => !code.isUsed);
  const changeService = (runUseCase: () => Promise<ServiceSummary>) =>
    dispatch(serviceThunks.changeService(runUseCase));

  if (type === 'deleteService') {
    model.services.splice(model.services.indexOf(service), 1);
    await dispatch(serviceThunks.deleteService(id));
  } else if (type === 'addCodes' && codes.length + count <= 50) {
    const newCodes = model.createCodes(count);
    codes.push(...newCodes);
    await changeService(() => vault.addCodes(id, toParsedCodes(newCodes)));
  } else if (type === 'replaceCodes') {
    service.codes = model.createCodes(count);
    const newCodes = toParsedCodes(service.codes);
    await changeService(() => vault.replaceCodes(id, newCodes));
  } else if (type === 'setServiceThreshold') {
    service.lowThreshold = lowThreshold;
    const details = createDetails({ name, lowThreshold });
    await changeService(() => vault.updateService(id, details));
  } else if (type === 'markNext' && nextIndex !== -1) {
    model.markUsed(service, nextIndex);
    await dispatch(serviceThunks.markNextCodeUsed(id));
  } else if (type === 'mark' && codeId) {
    model.markUsed(service, index);
    await changeService(() => vault.markCodeUsed(codeId));
  } else if (type === 'undo' && codeId) {
    codes[index].isUsed = false;
    await changeService(() => vault.markCodeUnused(codeId));
  } else if (type === 'deleteCode' && codeId) {
    codes.splice(index, 1);
    await changeService(() => vault.deleteCode(codeId));
  }
}

async function addService(
  model: VaultModel,
  { vault, dispatch }: App,
  { count, lowThreshold }: Command,
) {
  const codes = model.createCodes(count);
  const name = `Service with ${codes[0].value}`;
  const details = createDetails({ name, lowThreshold });
  const { id } = await dispatch(
    serviceThunks.saveNewCodes(() =>
      vault.addService(details, toParsedCodes(codes)),
    ),
  );
  model.services.push({ id, name, lowThreshold, codes, hasAlerted: false });
}

/** Applies `command` to the model and the app, unlocking first. Resolves the running app. */
export async function runCommand(
  model: VaultModel,
  app: App,
  command: Command,
) {
  if (model.isLocked) {
    model.isLocked = false;
    await app.dispatch(unlockWithPin(TEST_PIN));
    await flushPromises();
  }
  const { type, serviceIndex, count } = command;
  const service = model.services[serviceIndex % model.services.length];

  if (type === 'relaunch') {
    model.isLocked = true;
    app.database.setFileBytes(app.database.getFileBytes());
    return launchStore(app.platform);
  }
  if (type === 'lock') {
    model.isLocked = true;
    app.dispatch(lockApp('user'));
  } else if (type === 'setVaultThreshold') {
    model.lowThreshold = count;
    await app.dispatch(updatePreferences({ lowThreshold: count }));
  } else if (type === 'toggleNotifications') {
    const notificationsEnabled = !model.areNotificationsEnabled;
    model.areNotificationsEnabled = notificationsEnabled;
    await app.dispatch(updatePreferences({ notificationsEnabled }));
  } else if (type === 'addService' || !service) {
    await addService(model, app, command);
  } else {
    await runServiceCommand(model, app, service, command);
  }
  model.resetAlerts();
  return app;
}
