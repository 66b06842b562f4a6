import { runBestEffort } from '../../lib/runBestEffort';
import { migrateSchema } from '../../storage/schema';
import { readSettings } from '../../storage/settingsRepository';
import { runExclusive } from '../context';
import type { VaultContext } from '../context';

export type LaunchStatus =
  'noVault' | 'locked' | 'databaseUnreadable' | 'databaseNewer';

async function inspectDatabase({
  platform: { database },
}: VaultContext): Promise<LaunchStatus> {
  await database.open();
  switch (await migrateSchema(database)) {
    case 'absent':
      return 'noVault';
    case 'newer':
      return 'databaseNewer';
    case 'current':
      // Throws if the row that every unlock needs is corrupt.
      await readSettings(database);
      return 'locked';
  }
}

/** The database alone decides whether a vault exists. No outcome erases anything. */
export function launchVault(context: VaultContext): Promise<LaunchStatus> {
  void runBestEffort(() => context.platform.pdfExporter.removeTemporaryFiles());
  return runExclusive(context, () => inspectDatabase(context)).catch(
    () => 'databaseUnreadable',
  );
}
