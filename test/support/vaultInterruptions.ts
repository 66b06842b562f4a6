import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import { createFixedDatePlatform } from './vaultFixture';

type AsyncMethods = Record<string, (...args: unknown[]) => Promise<unknown>>;

/**
 * Calls `interrupt` 0, 1, 2 and more microtasks after `start`, each time on a
 * new fixture, until the operation settles first. The fakes resolve in
 * microtasks, so this reaches every await. Resolves one entry per interrupted run.
 */
export async function interruptAtEachAwait<Fixture>(
  createFixture: () => Promise<Fixture>,
  start: (fixture: Fixture) => Promise<unknown>,
  interrupt: (fixture: Fixture) => void,
) {
  const fixtures: Fixture[] = [];
  for (let delay = 0; ; delay += 1) {
    const fixture = await createFixture();
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    const operation = start(fixture).then(markSettled, markSettled);
    for (let tick = 0; tick < delay; tick += 1) {
      await Promise.resolve();
    }
    if (isSettled) {
      return fixtures;
    }
    interrupt(fixture);
    await operation;
    fixtures.push(fixture);
  }
}

function copyDeviceState({ biometrics, database, keyStore }: FakePlatform) {
  return {
    fileBytes: database.getFileBytes(),
    deviceSecret: keyStore.deviceSecret,
    biometricKey: biometrics.key,
  };
}

/** Resolves one platform per persistent state that killing the app during `run` could leave. */
export async function recordCrashStates(
  platform: FakePlatform,
  run: () => Promise<unknown>,
) {
  const states = [copyDeviceState(platform)];
  const writeMethods: [object, string][] = [
    [platform.database, 'executeBatch'],
    [platform.database, 'deleteFile'],
    [platform.keyStore, 'writeDeviceSecret'],
    [platform.keyStore, 'deleteDeviceSecret'],
    [platform.biometrics, 'storeKey'],
    [platform.biometrics, 'deleteKey'],
  ];
  for (const [target, method] of writeMethods) {
    const methods = target as AsyncMethods;
    const original = methods[method];
    methods[method] = async (...args) => {
      const result = await original.apply(target, args);
      states.push(copyDeviceState(platform));
      return result;
    };
  }
  await run();

  return Promise.all(
    states.map(async ({ fileBytes, deviceSecret, biometricKey }) => {
      const copy = await createFixedDatePlatform();
      copy.database.setFileBytes(fileBytes);
      copy.keyStore.deviceSecret = deviceSecret;
      copy.biometrics.key = biometricKey;
      return copy;
    }),
  );
}
