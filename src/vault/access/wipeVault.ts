import { runBestEffort } from '../../lib/runBestEffort';
import { runExclusive } from '../context';
import type { VaultContext } from '../context';
import { finishDraft } from '../draft';
import { lockVault } from './lock';

/**
 * Deleting the database is the commit point: before it the vault is intact,
 * and after it the next launch shows Onboarding, which replaces leftover keys.
 */
export function wipeVault(context: VaultContext): Promise<void> {
  const { biometrics, database, keyStore, notifier, pdfExporter } =
    context.platform;
  return runExclusive(context, async () => {
    try {
      await database.deleteFile();
    } catch (error) {
      await runBestEffort(() => database.open());
      throw error;
    }
    lockVault(context);
    finishDraft(context);
    await runBestEffort(() => keyStore.deleteDeviceSecret());
    await runBestEffort(() => biometrics.deleteKey());
    await runBestEffort(() => pdfExporter.removeTemporaryFiles());
    await runBestEffort(() => notifier.cancelNotifications());
  });
}
