import {
  LONG_TEST_PIN,
  OTHER_TEST_PIN,
  TEST_PIN,
} from '../../../dev/credentials';
import { VaultLockedError } from '../../../src/vault/errors';
import { exportVault } from '../../support/vaultBackup';
import {
  createCodes,
  createDetails,
  createLockedVault,
  createVaultFixture,
  PROMPT,
} from '../../support/vaultFixture';
import type { VaultFixture } from '../../support/vaultFixture';

const GUARDED_USE_CASES: Record<
  string,
  (fixture: VaultFixture) => Promise<unknown>
> = {
  loadServices: ({ vault }) => vault.loadServices(),
  addService: ({ vault }) => vault.addService(createDetails(), createCodes(1)),
  updateService: ({ vault, serviceId }) =>
    vault.updateService(serviceId, createDetails()),
  deleteService: ({ vault, serviceId }) => vault.deleteService(serviceId),
  loadCodes: ({ vault, serviceId }) => vault.loadCodes(serviceId),
  validateAddedCodes: ({ vault, serviceId }) =>
    vault.validateAddedCodes(serviceId, createCodes(1)),
  addCodes: ({ vault, serviceId }) =>
    vault.addCodes(serviceId, createCodes(1, 'new')),
  replaceCodes: ({ vault, serviceId }) =>
    vault.replaceCodes(serviceId, createCodes(1)),
  deleteCode: ({ vault, codeIds }) => vault.deleteCode(codeIds[0]),
  markCodeUsed: ({ vault, codeIds }) => vault.markCodeUsed(codeIds[0]),
  markCodeUnused: ({ vault, codeIds }) => vault.markCodeUnused(codeIds[0]),
  markNextCodeUsed: ({ vault, serviceId }) => vault.markNextCodeUsed(serviceId),
  revealCode: ({ vault, codeIds }) => vault.revealCode(codeIds[0]),
  copyCode: ({ vault, codeIds }) => vault.copyCode(codeIds[0]),
  pasteCodesText: ({ vault }) => vault.pasteCodesText(),
  readCodesFile: ({ vault }) => vault.readCodesFile('content://file'),
  verifyPin: ({ vault }) => vault.verifyPin(TEST_PIN),
  changePin: ({ vault }) => vault.changePin(LONG_TEST_PIN),
  enableBiometrics: ({ vault }) => vault.enableBiometrics(PROMPT),
  disableBiometrics: ({ vault }) => vault.disableBiometrics(),
  updatePreferences: ({ vault }) =>
    vault.updatePreferences({ autoLockSeconds: 300 }),
  inspectExport: ({ vault, serviceId }) => vault.inspectExport([serviceId]),
  exportPdf: ({ vault }) => exportVault(vault),
  restoreVault: ({ vault }) =>
    vault.restoreVault({ exportedAt: 0, lowThreshold: 3, services: [] }),
};

test.each(Object.entries(GUARDED_USE_CASES))(
  'a locked vault refuses %s',
  async (_, runUseCase) => {
    const fixture = await createLockedVault();

    await expect(runUseCase(fixture)).rejects.toThrow(VaultLockedError);
  },
);

test('the PIN unlocks the codes', async () => {
  const { vault, codeIds } = await createLockedVault();

  await vault.unlockWithPin(TEST_PIN);

  expect(await vault.revealCode(codeIds[0])).toBe('code-0001');
});

test('a wrong PIN leaves the vault locked', async () => {
  const { vault } = await createLockedVault();

  await vault.unlockWithPin(OTHER_TEST_PIN);

  await expect(vault.loadServices()).rejects.toThrow(VaultLockedError);
});

test('idle time counts from the last interaction', async () => {
  const { vault, clock } = await createVaultFixture();
  clock.advanceTime(5000);
  vault.recordInteraction();

  clock.advanceTime(7000);

  expect(vault.getIdleMs()).toBe(7000);
});

test('idle time ignores a date change', async () => {
  const { vault, clock } = await createVaultFixture();
  clock.advanceTime(5000);

  clock.setDate(0);

  expect(vault.getIdleMs()).toBe(5000);
});

test('an unlock resets the idle time', async () => {
  const { vault, clock } = await createLockedVault();
  clock.advanceTime(600_000);

  await vault.unlockWithPin(TEST_PIN);

  expect(vault.getIdleMs()).toBe(0);
});
