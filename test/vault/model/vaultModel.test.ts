import fc from 'fast-check';
import { TEST_PIN } from '../../../dev/credentials';
import { getServiceStatus } from '../../../src/lib/serviceStatus';
import { setUpVault } from '../../../src/store/sessionThunks';
import { VaultLockedError } from '../../../src/vault/errors';
import {
  createFixedDatePlatform,
  readCodeValues,
} from '../../support/vaultFixture';
import { flushPromises, launchStore } from '../../support/vaultStore';
import { commandArbitrary, runCommand } from './commands';
import type { App } from './commands';
import { VaultModel } from './VaultModel';

function describeModel(model: VaultModel) {
  const entries = model.services.map((service) => [
    service.name,
    {
      codes: service.codes,
      remainingCount: model.countRemaining(service),
      totalCount: service.codes.length,
      status: model.getStatus(service),
    },
  ]);
  return Object.fromEntries(entries);
}

/** Counts and status come from the store, as on screen. Codes come from the database. */
async function describeApp({ vault, getState }: App) {
  const { services, settings } = getState();
  const entries = services.items.map(async (service) => {
    const values = await readCodeValues(vault, service.id);
    const codes = await vault.loadCodes(service.id);
    return [
      service.name,
      {
        codes: codes.map(({ status }, index) => ({
          value: values[index],
          isUsed: status === 'used',
        })),
        remainingCount: service.remainingCount,
        totalCount: service.totalCount,
        status: getServiceStatus(service, settings.lowThreshold),
      },
    ];
  });
  return Object.fromEntries(await Promise.all(entries));
}

async function expectAppToMatchModel(app: App, model: VaultModel) {
  if (model.isLocked) {
    expect(app.getState().services.items).toEqual([]);
    await expect(app.vault.loadServices()).rejects.toThrow(VaultLockedError);
  } else {
    expect(await describeApp(app)).toEqual(describeModel(model));
  }
  expect(
    app.notifier.messages.map((message) => Number(/\d+/.exec(message))),
  ).toEqual(model.alertCounts);
}

test('the vault matches the model after each command of a random sequence', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { maxLength: 60, size: 'max' }),
      async (commands) => {
        const model = new VaultModel();
        const platform = await createFixedDatePlatform();
        platform.notifier.permission = 'granted';
        let app = await launchStore(platform);
        await app.dispatch(setUpVault(TEST_PIN));
        await flushPromises();

        for (const command of commands) {
          app = await runCommand(model, app, command);
          await expectAppToMatchModel(app, model);
        }
      },
    ),
    { seed: 20270109, numRuns: 25 },
  );
});
