import { pbkdf2Sync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { TEST_PIN } from '../../dev/credentials';
import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import { createNodePlatform } from '../../dev/fakes/createNodePlatform';
import { launchTestVault } from '../../dev/launchTestVault';
import type { Preferences } from '../../src/lib/settings';
import type { Vault } from '../../src/vault/createVault';
import './appEnvironment';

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
export function createCodes(count: number) {
  return Array.from({ length: count }, (_, index) => `code-${1001 + index}`);
}

/**
 * A phone without a vault. No call waits for real I/O, so `act` alone settles
 * it. PBKDF2 runs one iteration, because no screen depends on its cost.
 */
export async function createTestPlatform(): Promise<FakePlatform> {
  const platform = await createNodePlatform();
  return {
    ...platform,
    crypto: {
      ...platform.crypto,
      derivePbkdf2Key: async (password, salt) =>
        pbkdf2Sync(password, salt, 1, 32, 'sha256'),
    },
    fontLoader: {
      readFont: async (name) => readFileSync(`assets/fonts/${name}.ttf`),
    },
  };
}

async function addService(
  vault: Vault,
  { codes = createCodes(5), usedCount = 0, ...details }: ServiceSeed,
) {
  const { id } = await vault.addService(
    { accountLabel: null, notes: null, lowThreshold: null, ...details },
    codes.map((value) => ({ value, listNumber: null, isUsed: false })),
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

export function executeSql({ database }: FakePlatform, sql: string) {
  return database.executeBatch([{ sql }]);
}

/** Damages the code at one-based `position` of every service. */
export function damageCode(platform: FakePlatform, position: number) {
  return executeSql(
    platform,
    `UPDATE codes SET value = 'AAAA' || value WHERE position = ${position}`,
  );
}

/** Damages the name of the service that was seeded first. */
export function damageFirstServiceName(platform: FakePlatform) {
  return executeSql(
    platform,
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
