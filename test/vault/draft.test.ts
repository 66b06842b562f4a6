import { TEST_PIN } from '../../dev/credentials';
import {
  createCodes,
  createDetails,
  createVaultFixture,
  DRAFT,
  relaunchAndUnlock,
} from '../support/vaultFixture';
import type { VaultFixture } from '../support/vaultFixture';

async function createVaultWithDraft() {
  const fixture = await createVaultFixture();
  fixture.vault.saveDraft(DRAFT);
  return fixture;
}

test('the draft returns after a lock and an unlock', async () => {
  const { vault } = await createVaultWithDraft();

  vault.lockVault();
  await vault.unlockWithPin(TEST_PIN);

  expect(vault.readDraft()).toEqual(DRAFT);
});

test('the draft is unreadable while locked', async () => {
  const { vault } = await createVaultWithDraft();

  vault.lockVault();

  expect(vault.readDraft()).toBeNull();
});

test('a draft saved while locked does not replace the earlier one', async () => {
  const { vault } = await createVaultWithDraft();
  vault.lockVault();

  vault.saveDraft({ ...DRAFT, name: '' });

  await vault.unlockWithPin(TEST_PIN);
  expect(vault.readDraft()?.name).toBe('Draft Bank');
});

test('the draft does not survive a relaunch', async () => {
  const { platform } = await createVaultWithDraft();

  const vault = await relaunchAndUnlock(platform);

  expect(vault.readDraft()).toBeNull();
});

test('a failed save keeps the draft', async () => {
  const { vault, database } = await createVaultWithDraft();
  database.failWrite();

  await expect(
    vault.addService(createDetails(), createCodes(1)),
  ).rejects.toThrow('disk I/O');

  expect(vault.readDraft()).toEqual(DRAFT);
});

test.each<[string, (fixture: VaultFixture) => unknown]>([
  ['discardDraft', ({ vault }) => vault.discardDraft()],
  [
    'addService',
    ({ vault }) => vault.addService(createDetails(), createCodes(1)),
  ],
  [
    'updateService',
    ({ vault, serviceId }) => vault.updateService(serviceId, createDetails()),
  ],
  [
    'addCodes',
    ({ vault, serviceId }) => vault.addCodes(serviceId, createCodes(1, 'new')),
  ],
  [
    'replaceCodes',
    ({ vault, serviceId }) => vault.replaceCodes(serviceId, createCodes(1)),
  ],
])('%s discards the draft', async (_, runUseCase) => {
  const fixture = await createVaultWithDraft();

  await runUseCase(fixture);

  expect(fixture.vault.readDraft()).toBeNull();
});
