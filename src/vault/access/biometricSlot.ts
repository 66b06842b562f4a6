import { runBestEffort } from '../../lib/runBestEffort';
import type {
  BiometricPrompt,
  BiometricStoreStatus,
  BiometricType,
} from '../../platform/Biometrics';
import { writeSettings } from '../../storage/settingsRepository';
import { runExclusive, runInSession, runUnlocked } from '../context';
import type { VaultContext } from '../context';

export function getBiometricType({
  platform,
}: VaultContext): Promise<BiometricType | null> {
  return runBestEffort(() => platform.biometrics.getAvailableType());
}

/** The caller has just verified the PIN. */
export function enableBiometrics(
  context: VaultContext,
  prompt: BiometricPrompt,
): Promise<BiometricStoreStatus> {
  const { biometrics, database } = context.platform;
  return runInSession(context, async (session) => {
    // A copy, because a lock during the prompt zeroes the session's key.
    const dataKey = Uint8Array.from(session.getDataKey());
    const status = await runBestEffort(() =>
      biometrics.storeKey(dataKey, prompt),
    );
    dataKey.fill(0);
    if (status !== 'success') {
      return status ?? 'failed';
    }
    try {
      // runUnlocked would also throw for a lock after the commit, when the slot must stay.
      await runExclusive(context, () => {
        session.assertOpen();
        return writeSettings(database, { biometricState: 'enabled' });
      });
    } catch (error) {
      await runBestEffort(() => biometrics.deleteKey());
      throw error;
    }
    return status;
  });
}

export function disableBiometrics(context: VaultContext): Promise<void> {
  const { biometrics, database } = context.platform;
  return runUnlocked(context, async () => {
    await biometrics.deleteKey();
    await writeSettings(database, { biometricState: 'disabled' });
  });
}
