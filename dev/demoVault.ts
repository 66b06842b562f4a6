import type { ServiceDetails } from '../src/lib/service';
import { TEST_PIN } from './credentials';
import type { FakePlatform } from './fakes/createFakePlatform';
import { launchTestVault } from './launchTestVault';

const DAY_MS = 86_400_000;

interface DemoService extends Partial<ServiceDetails> {
  name: string;
  /** `9` stands for a digit, `x` for a hexadecimal digit and `X` for a capital letter or digit. */
  pattern: string;
  totalCount: number;
  usedCount: number;
}

const ALPHABETS: Record<string, string> = {
  '9': '0123456789',
  x: '0123456789abcdef',
  X: 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789',
};

const DEMO_SERVICES: DemoService[] = [
  {
    name: 'Cloud Console',
    accountLabel: 'admin@example.com',
    pattern: 'XXXX-XXXX-XXXX',
    totalCount: 8,
    usedCount: 8,
  },
  {
    name: 'Example Mail',
    accountLabel: 'me@example.com',
    notes: 'Personal',
    pattern: '9999 9999',
    totalCount: 10,
    usedCount: 1,
  },
  {
    name: 'Team Chat',
    accountLabel: 'work@example.com',
    pattern: '999999999',
    totalCount: 10,
    usedCount: 8,
  },
  {
    name: 'Domain Registrar',
    notes: 'Renews in March',
    pattern: 'xxxxxxxx',
    totalCount: 10,
    usedCount: 6,
  },
  {
    name: 'Git Host',
    accountLabel: 'example-dev',
    pattern: 'xxxxx-xxxxx',
    totalCount: 16,
    usedCount: 2,
  },
  {
    name: 'Package Registry',
    accountLabel: 'example-dev',
    pattern: 'x'.repeat(64),
    totalCount: 5,
    usedCount: 0,
  },
  {
    name: 'Payments',
    lowThreshold: 0,
    pattern: 'XXXX-XXXX-XXXX-XXXX-XXXX-XXXX',
    totalCount: 1,
    usedCount: 0,
  },
  {
    name: 'Game Store',
    accountLabel: 'player-one',
    pattern: 'XXXXXXX',
    totalCount: 30,
    usedCount: 4,
  },
];

function generateCode(platform: FakePlatform, pattern: string): string {
  const bytes = platform.crypto.getRandomBytes(pattern.length);
  return Array.from(pattern, (symbol, index) => {
    const alphabet = ALPHABETS[symbol] ?? symbol;
    return alphabet.charAt((bytes[index] ?? 0) % alphabet.length);
  }).join('');
}

/** Replaces any vault on `platform` with a locked demo vault under `TEST_PIN`. */
export async function createDemoVault(platform: FakePlatform): Promise<void> {
  const vault = await launchTestVault(platform);
  await vault.wipeVault();
  await vault.setUpVault(TEST_PIN);

  const now = platform.clock.getEpochMs();
  for (const { pattern, totalCount, usedCount, ...details } of DEMO_SERVICES) {
    const service = await vault.addService(
      { accountLabel: null, notes: null, lowThreshold: null, ...details },
      Array.from({ length: totalCount }, () => ({
        value: generateCode(platform, pattern),
        listNumber: null,
        isUsed: false,
      })),
    );
    for (let remainingCount = usedCount; remainingCount > 0; remainingCount--) {
      platform.clock.setDate(now - remainingCount * 6 * DAY_MS);
      await vault.markNextCodeUsed(service.id);
    }
  }
  platform.clock.setDate(now);
  await vault.dismissExportReminder();
  await platform.notifier.cancelNotifications();
  vault.lockVault();
}
