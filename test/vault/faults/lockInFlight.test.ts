import { TEST_PIN } from '../../../dev/credentials';
import { VaultLockedError } from '../../../src/vault/errors';
import { pauseNextCall } from '../../support/pauseNextCall';
import { readVaultContents } from '../../support/vaultBackup';
import {
  createCodes,
  createDetails,
  createLockedVault,
  createVaultFixture,
  DRAFT,
  PROMPT,
  readVaultSettings,
} from '../../support/vaultFixture';
import type { VaultFixture } from '../../support/vaultFixture';
import { interruptAtEachAwait } from '../../support/vaultInterruptions';

type UseCase = (fixture: VaultFixture) => Promise<unknown>;

/** Locks at each await of `start` in turn. Resolves the distinct results of `inspect`. */
async function listOutcomes(start: UseCase, inspect: UseCase) {
  const fixtures = await interruptAtEachAwait(
    () => createVaultFixture({ unusedCount: 1 }),
    start,
    ({ vault }) => vault.lockVault(),
  );
  return [...new Set(await Promise.all(fixtures.map(inspect)))];
}

async function unlockAndSummarize({ vault }: VaultFixture) {
  await vault.unlockWithPin(TEST_PIN);
  const services = await readVaultContents(vault);
  return services
    .map(({ name, codes }) => {
      const rows = codes.map(([, value, status]) => `${value} ${status}`);
      return `${name}: ${rows.join(', ')}`;
    })
    .join('; ');
}

describe('a lock during a save', () => {
  const NEW_DETAILS = createDetails({ name: 'Git Host' });

  test.each<[string, UseCase, string]>([
    [
      'addService',
      ({ vault }) => vault.addService(NEW_DETAILS, createCodes(1, 'new')),
      'Example Mail: code-0001 unused; Git Host: new-0001 unused',
    ],
    [
      'updateService',
      ({ vault, serviceId }) => vault.updateService(serviceId, NEW_DETAILS),
      'Git Host: code-0001 unused',
    ],
    [
      'addCodes',
      ({ vault, serviceId }) =>
        vault.addCodes(serviceId, createCodes(1, 'new')),
      'Example Mail: code-0001 unused, new-0001 unused',
    ],
    [
      'replaceCodes',
      ({ vault, serviceId }) =>
        vault.replaceCodes(serviceId, createCodes(1, 'new'), NEW_DETAILS),
      'Git Host: new-0001 unused',
    ],
    [
      'markNextCodeUsed',
      ({ vault, serviceId }) => vault.markNextCodeUsed(serviceId),
      'Example Mail: code-0001 used',
    ],
  ])('leaves %s absent or whole', async (_, start, expected) => {
    expect(await listOutcomes(start, unlockAndSummarize)).toEqual([
      'Example Mail: code-0001 unused',
      expected,
    ]);
  });

  test('keeps the draft exactly when the service is absent', async () => {
    const outcomes = await listOutcomes(
      ({ vault }) => {
        vault.saveDraft(DRAFT);
        return vault.addService(NEW_DETAILS, createCodes(1));
      },
      async ({ vault }) => {
        await vault.unlockWithPin(TEST_PIN);
        const serviceCount = (await vault.loadServices()).length;
        return `${serviceCount} saved, draft ${vault.readDraft()?.name}`;
      },
    );

    expect(outcomes).toEqual([
      '1 saved, draft Draft Bank',
      '2 saved, draft undefined',
    ]);
  });

  test('leaves biometrics either disabled or working', async () => {
    const outcomes = await listOutcomes(
      ({ vault }) => vault.enableBiometrics(PROMPT),
      async ({ vault, biometrics }) => {
        const { biometricState } = await readVaultSettings(vault);
        const { status } = await vault.unlockWithBiometrics(PROMPT);
        return `${biometricState}, ${biometrics.key ? 'slot' : 'no slot'}, ${status}`;
      },
    );

    expect(outcomes).toEqual([
      'disabled, no slot, failed',
      'enabled, slot, success',
    ]);
  });
});

describe('a lock during a read', () => {
  test.each<[string, UseCase]>([
    ['revealCode', ({ vault, codeIds }) => vault.revealCode(codeIds[0])],
    ['loadServices', ({ vault }) => vault.loadServices()],
    ['loadCodes', ({ vault, serviceId }) => vault.loadCodes(serviceId)],
  ])('discards the result of %s', async (_, start) => {
    const fixture = await createVaultFixture();
    const query = pauseNextCall(fixture.database, 'query');
    const reading = start(fixture);
    await query.called;

    fixture.vault.lockVault();
    query.resume();

    await expect(reading).rejects.toThrow(VaultLockedError);
  });

  test('discards pasted text', async () => {
    const { vault, clipboard } = await createVaultFixture();
    clipboard.setText('4821 9034');

    const pasting = vault.pasteCodesText();
    vault.lockVault();

    await expect(pasting).rejects.toThrow(VaultLockedError);
  });

  test('leaves no copied code on the clipboard', async () => {
    const outcomes = await listOutcomes(
      ({ vault, codeIds }) => vault.copyCode(codeIds[0]),
      async ({ clipboard }) => clipboard.getText(),
    );

    expect(outcomes).toEqual(['']);
  });
});

describe.each<[string, UseCase]>([
  ['a PIN unlock', ({ vault }) => vault.unlockWithPin(TEST_PIN)],
  ['a biometric unlock', ({ vault }) => vault.unlockWithBiometrics(PROMPT)],
])('%s in flight', (_, unlock) => {
  async function startPausedUnlock() {
    const fixture = await createLockedVault({ hasBiometrics: true });
    const write = pauseNextCall(fixture.database, 'executeBatch');
    const unlocking = unlock(fixture);
    await write.called;
    return { ...fixture, unlocking, resume: write.resume };
  }

  test('is cancelled by a lock', async () => {
    const { vault, unlocking, resume } = await startPausedUnlock();

    vault.lockVault();
    resume();

    expect(await unlocking).toEqual({ status: 'cancelled' });
    await expect(vault.loadServices()).rejects.toThrow(VaultLockedError);
  });

  test('is cancelled by a suspension longer than the auto-lock delay', async () => {
    const { vault, clock, unlocking, resume } = await startPausedUnlock();

    clock.advanceTime(60_001);
    resume();

    expect(await unlocking).toEqual({ status: 'cancelled' });
    await expect(vault.loadServices()).rejects.toThrow(VaultLockedError);
  });
});

test('the time that the biometric prompt is open does not cancel the unlock', async () => {
  const { vault, biometrics, clock } = await createLockedVault({
    hasBiometrics: true,
  });
  const prompt = pauseNextCall(biometrics, 'readKey');
  const unlocking = vault.unlockWithBiometrics(PROMPT);

  clock.advanceTime(600_000);
  prompt.resume();

  expect((await unlocking).status).toBe('success');
});
