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

interface UnlockStart {
  /** `context.lockCount` when the unlock was requested. */
  lockCount: number;
  /** Monotonic time at which the PIN was submitted or the prompt closed. */
  authenticatedMs: number;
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

/**
 * A lock cancels the unlock. So does the auto-lock delay, because the process
 * can be suspended after the user authenticated and resumed by someone else.
 */
function finishUnlock(
  context: VaultContext,
  dataKey: Uint8Array,
  record: SettingsRecord,
  { lockCount, authenticatedMs }: UnlockStart,
): UnlockOutcome {
  const elapsedMs = context.platform.clock.getMonotonicMs() - authenticatedMs;
  if (
    context.lockCount !== lockCount ||
    elapsedMs > record.autoLockSeconds * 1000
  ) {
    dataKey.fill(0);
    return { status: 'cancelled' };
  }
  if (context.session) {
    // Replacing the session of an earlier unlock would abort its calls in flight.
    dataKey.fill(0);
  } else {
    openSession(context, dataKey);
  }
  return { status: 'success', settings: toSettings(record) };
}

export function unlockWithPin(
  context: VaultContext,
  pin: string,
): Promise<PinUnlockResult> {
  const { platform, lockCount } = context;
  const start = { lockCount, authenticatedMs: platform.clock.getMonotonicMs() };
  return runExclusive(context, async () => {
    const record = await readSettings(platform.database);
    const result = await checkPin(platform, record, pin);
    if (result.status !== 'success') {
      return result;
    }
    return finishUnlock(context, result.dataKey, record, start);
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

  const start = { lockCount, authenticatedMs: platform.clock.getMonotonicMs() };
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
    return finishUnlock(context, result.key, record, start);
  });
}
