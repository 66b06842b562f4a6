import { TEST_PIN } from '../../dev/credentials';
import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import { launchTestVault } from '../../dev/launchTestVault';
import type { Preferences } from '../../src/lib/settings';
import type { Vault } from '../../src/vault/createVault';
import './appEnvironment';
import { createTestPlatform } from './createTestPlatform';
import { runSql } from './vaultDatabase';
import { createCode, createDetails } from './vaultFixture';

export interface ServiceSeed {
  name: string;
  accountLabel?: string;
  notes?: string;
  lowThreshold?: number;
  codes?: string[];
  /** How many codes, from the first, are marked used. */
  usedCount?: number;
}

export interface VaultSeed {
  services?: ServiceSeed[];
  preferences?: Partial<Preferences>;
  hasBiometrics?: boolean;
}

/** Returns `code-1001`, `code-1002` and so on. */
export function createCodeValues(count: number) {
  return Array.from({ length: count }, (_, index) => `code-${1001 + index}`);
}

async function addService(
  vault: Vault,
  { codes = createCodeValues(5), usedCount = 0, ...details }: ServiceSeed,
) {
  const { id } = await vault.addService(
    createDetails(details),
    codes.map((value) => createCode(value)),
  );
  for (let index = 0; index < usedCount; index += 1) {
    await vault.markNextCodeUsed(id);
  }
}

/** A phone with a vault under `TEST_PIN`. A service has five codes by default. */
export async function createSeededPlatform({
  services = [],
  preferences,
  hasBiometrics = false,
}: VaultSeed = {}) {
  const platform = await createTestPlatform();
  const vault = await launchTestVault(platform);
  await vault.setUpVault(TEST_PIN);
  if (preferences) {
    await vault.updatePreferences(preferences);
  }
  if (hasBiometrics) {
    await vault.enableBiometrics({ title: 'Seed', cancelLabel: 'Cancel' });
  }
  for (const service of services) {
    await addService(vault, service);
  }
  await vault.dismissExportReminder();
  vault.lockVault();

  platform.biometrics.prompts.length = 0;
  platform.notifier.notifications = [];
  platform.notifier.requestCount = 0;
  return platform;
}

/** Damages the code at one-based `position` of every service. */
export function damageCode(platform: FakePlatform, position: number) {
  return runSql(
    platform.database,
    `UPDATE codes SET value = 'AAAA' || value WHERE position = ${position}`,
  );
}

/** Damages the name of the service that was seeded first. */
export function damageFirstServiceName(platform: FakePlatform) {
  return runSql(
    platform.database,
    "UPDATE services SET name = 'AAAA' || name WHERE rowid = 1",
  );
}

/** Makes the file picker return `contents`. */
export function setPickedFile(
  { filePicker }: FakePlatform,
  contents: string | Uint8Array,
) {
  filePicker.chooseFile = async () => Buffer.from(contents);
}
