import { runBestEffort } from '../../lib/runBestEffort';
import type { Settings } from '../../lib/settings';
import type { BiometricPrompt, BiometricType } from '../../platform/Biometrics';
import { readSettings, writeSettings } from '../../storage/settingsRepository';
import type { SettingsRecord } from '../../storage/settingsRepository';
import { runExclusive } from '../context';
import type { VaultContext } from '../context';
import { computeKeyHash } from '../keys/computeKeyHash';
import { readDeviceSecret } from '../keys/readDeviceSecret';
import { toSettings } from '../settings';
import { refreshAttemptStatus, resetAttempts } from './attempts';
import type { AttemptStatus } from './attempts';
import { getBiometricType } from './biometricSlot';
import { checkPin } from './checkPin';
import type { PinFailure } from './checkPin';
import { openSession } from './lock';

export interface LockStatus {
  settings: Settings;
  attempts: AttemptStatus;
  isKeyAvailable: boolean;
  biometricType: BiometricType | null;
}

type UnlockOutcome =
  { status: 'success'; settings: Settings } | { status: 'cancelled' };

export type PinUnlockResult = UnlockOutcome | PinFailure;

export type BiometricUnlockResult =
  UnlockOutcome | { status: 'failed' | 'invalidated' };

export function getLockStatus(context: VaultContext): Promise<LockStatus> {
  const { platform } = context;
  return runExclusive(context, async () => {
    const record = await readSettings(platform.database);
    const [attempts, deviceSecret, biometricType] = await Promise.all([
      refreshAttemptStatus(platform, record),
      readDeviceSecret(platform, record.deviceSecretHash),
      getBiometricType(context),
    ]);
    return {
      settings: toSettings(record),
      attempts,
      isKeyAvailable: deviceSecret !== null,
      biometricType,
    };
  });
}

function finishUnlock(
  context: VaultContext,
  dataKey: Uint8Array,
  record: SettingsRecord,
  isCancelled: boolean,
): UnlockOutcome {
  if (isCancelled) {
    dataKey.fill(0);
    return { status: 'cancelled' };
  }
  openSession(context, dataKey);
  return { status: 'success', settings: toSettings(record) };
}

export function unlockWithPin(
  context: VaultContext,
  pin: string,
): Promise<PinUnlockResult> {
  const { platform, lockCount } = context;
  const startMs = platform.clock.getMonotonicMs();
  return runExclusive(context, async () => {
    const record = await readSettings(platform.database);
    const result = await checkPin(platform, record, pin);
    if (result.status !== 'success') {
      return result;
    }
    // The process can be suspended during the check and resumed by someone else.
    const elapsedMs = platform.clock.getMonotonicMs() - startMs;
    const isCancelled =
      context.lockCount !== lockCount ||
      elapsedMs > record.autoLockSeconds * 1000;
    return finishUnlock(context, result.dataKey, record, isCancelled);
  });
}

export async function unlockWithBiometrics(
  context: VaultContext,
  prompt: BiometricPrompt,
): Promise<BiometricUnlockResult> {
  const { platform, lockCount } = context;
  const result = await runBestEffort(() => platform.biometrics.readKey(prompt));
  if (!result) {
    return { status: 'failed' };
  }
  if (result.status === 'cancelled' || result.status === 'failed') {
    return { status: result.status };
  }

  return runExclusive(context, async () => {
    const record = await readSettings(platform.database);
    if (record.biometricState === 'disabled') {
      return { status: 'failed' };
    }
    if (
      result.status !== 'success' ||
      computeKeyHash(platform.crypto, result.key) !== record.dataKeyHash
    ) {
      await runBestEffort(() =>
        writeSettings(platform.database, { biometricState: 'invalidated' }),
      );
      return { status: 'invalidated' };
    }
    await resetAttempts(platform);
    const isCancelled = context.lockCount !== lockCount;
    return finishUnlock(context, result.key, record, isCancelled);
  });
}
