import { MAX_RESTORE_FILE_BYTES } from '../../lib/limits';
import { runBestEffort } from '../../lib/runBestEffort';
import type { Settings } from '../../lib/settings';
import type { ExportedService, VaultExport } from '../../lib/vaultExport';
import type { PdfReadFailure } from '../../pdf/readExportPdf';
import type { SqlStatement } from '../../platform/Database';
import type { FileReadResult } from '../../platform/FilePicker';
import { buildInsertCode } from '../../storage/codeRepository';
import {
  buildInsertService,
  countServices,
} from '../../storage/serviceRepository';
import { buildUpdateSettings } from '../../storage/settingsRepository';
import { createCodeRecord } from '../codes/codeRecords';
import { runInSession, runUnlocked } from '../context';
import type { VaultContext } from '../context';
import { VaultStateError } from '../errors';
import { createServiceRecord } from '../services/serviceRecords';
import type { Session } from '../Session';
import { requestAlertPermission } from '../settings';

export type ExportFileFailure = PdfReadFailure | 'tooLarge' | 'unreadable';

export type ExportFileResult =
  | { status: 'success'; vaultExport: VaultExport }
  | { status: ExportFileFailure };

async function readPdfFile(
  { platform }: VaultContext,
  uri: string,
): Promise<FileReadResult | { status: 'unreadable' }> {
  const file = await runBestEffort(() =>
    platform.filePicker.readFile(uri, MAX_RESTORE_FILE_BYTES),
  );
  return file ?? { status: 'unreadable' };
}

/** Finds the failures that need no password. */
export function inspectExportFile(
  context: VaultContext,
  uri: string,
): Promise<'encrypted' | ExportFileFailure> {
  return runInSession(context, async () => {
    const { inspectExportPdf } = await import('../../pdf/readExportPdf');
    const file = await readPdfFile(context, uri);
    return file.status === 'success'
      ? inspectExportPdf(file.bytes)
      : file.status;
  });
}

export function openExportFile(
  context: VaultContext,
  uri: string,
  password: string,
): Promise<ExportFileResult> {
  return runInSession(context, async () => {
    const { readExportPdf } = await import('../../pdf/readExportPdf');
    const file = await readPdfFile(context, uri);
    return file.status === 'success'
      ? readExportPdf(file.bytes, password, context.platform.crypto)
      : file;
  });
}

/** Skips unreadable codes. A service with an unreadable name keeps its codes. */
function buildRestoreService(
  { platform, messages }: VaultContext,
  session: Session,
  service: ExportedService,
): SqlStatement[] {
  const record = createServiceRecord(platform, session, {
    ...service,
    name: service.name ?? messages.unnamedService,
  });
  const codes = service.codes.flatMap(({ value, ...code }) =>
    value === null
      ? []
      : createCodeRecord(platform, session, {
          ...code,
          value,
          serviceId: record.id,
        }),
  );
  return [buildInsertService(record), ...codes.map(buildInsertCode)];
}

/** Fills an empty vault in one transaction. Resolves the settings that changed. */
export function restoreVault(
  context: VaultContext,
  { services, lowThreshold, exportedAt }: VaultExport,
): Promise<Partial<Settings>> {
  const { database } = context.platform;
  return runUnlocked(context, async (session) => {
    const serviceCount = await countServices(database);
    if (serviceCount > 0) {
      throw new VaultStateError(
        `Restore needs an empty vault, found ${serviceCount} services`,
      );
    }
    const changes = {
      lowThreshold,
      lastExportedAt: exportedAt,
      isExportReminderDue: false,
    };
    await database.executeBatch([
      ...services.flatMap((service) =>
        buildRestoreService(context, session, service),
      ),
      buildUpdateSettings(changes),
    ]);
    await requestAlertPermission(context);
    return changes;
  });
}
