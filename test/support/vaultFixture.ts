import { OTHER_TEST_PIN, TEST_PIN } from '../../dev/credentials';
import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import { launchTestVault } from '../../dev/launchTestVault';
import type { ParsedCode } from '../../src/lib/parseCodes';
import type { ServiceDetails } from '../../src/lib/service';
import type { ServiceDraft } from '../../src/lib/serviceDraft';
import type { Vault } from '../../src/vault/createVault';
import { createTestPlatform } from './createTestPlatform';

export const PROMPT = { title: 'Unlock', cancelLabel: 'Use PIN' };

export const DRAFT: ServiceDraft = {
  name: 'Draft Bank',
  accountLabel: '',
  notes: '',
  lowThreshold: null,
  codes: { text: 'draft-0001', splitMode: 'auto', inclusionOverrides: {} },
};

/** The clock is fixed at epoch 1,800,000,000,000 and uptime 3,600,000 ms. */
export function createFixedDatePlatform() {
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);
  return createTestPlatform();
}

export function createDetails(overrides: Partial<ServiceDetails> = {}) {
  return {
    name: 'Example Mail',
    accountLabel: null,
    notes: null,
    lowThreshold: null,
    ...overrides,
  };
}

export function createCode(value: string, overrides: Partial<ParsedCode> = {}) {
  return { value, listNumber: null, isUsed: false, ...overrides };
}

/** Returns `code-0001`, `code-0002` and so on. */
export function createCodes(count: number, prefix = 'code') {
  return Array.from({ length: count }, (_, index) =>
    createCode(`${prefix}-${String(index + 1).padStart(4, '0')}`),
  );
}

export async function createEmptyVault() {
  const platform = await createFixedDatePlatform();
  const vault = await launchTestVault(platform);
  await vault.setUpVault(TEST_PIN);
  return { ...platform, platform, vault };
}

export async function addTestService(
  vault: Vault,
  codes: ParsedCode[],
  details: Partial<ServiceDetails> = {},
) {
  const { id } = await vault.addService(createDetails(details), codes);
  const summaries = await vault.loadCodes(id);
  return { serviceId: id, codeIds: summaries.map((code) => code.id) };
}

/** An unlocked vault with one service. */
export async function createVaultFixture({
  unusedCount = 4,
  ...details
}: { unusedCount?: number } & Partial<ServiceDetails> = {}) {
  const fixture = await createEmptyVault();
  const codes = createCodes(unusedCount);
  return {
    ...fixture,
    ...(await addTestService(fixture.vault, codes, details)),
  };
}

export type VaultFixture = Awaited<ReturnType<typeof createVaultFixture>>;

export async function createLockedVault({ hasBiometrics = false } = {}) {
  const fixture = await createVaultFixture();
  if (hasBiometrics) {
    await fixture.vault.enableBiometrics(PROMPT);
  }
  fixture.vault.lockVault();
  return fixture;
}

/** Reopens the database file in a new, locked vault instance. */
export function relaunchVault(platform: FakePlatform) {
  platform.database.setFileBytes(platform.database.getFileBytes());
  return launchTestVault(platform);
}

export async function relaunchAndUnlock(platform: FakePlatform) {
  const vault = await relaunchVault(platform);
  await vault.unlockWithPin(TEST_PIN);
  return vault;
}

export async function enterWrongPin(vault: Vault, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await vault.unlockWithPin(OTHER_TEST_PIN);
  }
}

/** An unreadable code is null. */
export async function readCodeValues(vault: Vault, serviceId: string) {
  const codes = await vault.loadCodes(serviceId);
  return Promise.all(
    codes.map((code) => (code.isReadable ? vault.revealCode(code.id) : null)),
  );
}

export async function readVaultSettings(vault: Vault) {
  return (await vault.getLockStatus()).settings;
}
