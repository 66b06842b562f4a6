import { isPdfPasswordTooShort } from '../../lib/isPdfPasswordTooShort';
import { MIN_PDF_PASSWORD_LENGTH } from '../../lib/limits';
import { runBestEffort } from '../../lib/runBestEffort';
import { compareServicesByName } from '../../lib/searchServices';
import { summarizeExport } from '../../lib/summarizeExport';
import type { ExportSummary } from '../../lib/summarizeExport';
import type { ExportedService, VaultExport } from '../../lib/vaultExport';
import type { PdfLabels } from '../../pdf/PdfLabels';
import type { EncryptedPdf } from '../../platform/PdfExporter';
import { readCodes } from '../../storage/codeRepository';
import { readServices } from '../../storage/serviceRepository';
import { readSettings, writeSettings } from '../../storage/settingsRepository';
import { decryptCode } from '../codes/codeRecords';
import { runExclusive, runInSession, runUnlocked } from '../context';
import type { VaultContext } from '../context';
import { InvalidInputError } from '../errors';
import { toServiceSummary } from '../services/serviceRecords';

export interface ExportInspection extends ExportSummary {
  unprintableCharacters: string[];
}

export interface ExportRequest {
  serviceIds: string[];
  password: string;
  labels: PdfLabels;
  onProgress: (fraction: number) => void;
}

export interface ExportedPdf extends EncryptedPdf {
  exportedAt: number;
  hasAllServices: boolean;
}

function readVaultExport(
  context: VaultContext,
  serviceIds: string[],
): Promise<{ vaultExport: VaultExport; hasAllServices: boolean }> {
  const { clock, database } = context.platform;
  return runUnlocked(context, async (session) => {
    const { lowThreshold } = await readSettings(database);
    const records = await readServices(database);
    const selectedIds = new Set(serviceIds);
    const summaries = records
      .filter((record) => selectedIds.has(record.id))
      .map((record) => toServiceSummary(session, record))
      .sort(compareServicesByName);

    const services: ExportedService[] = [];
    for (const summary of summaries) {
      const codes = await readCodes(database, summary.id);
      services.push({
        name: summary.name,
        accountLabel: summary.accountLabel,
        notes: summary.notes,
        hasUnreadableDetails: summary.hasUnreadableDetails,
        lowThreshold: summary.lowThreshold,
        codes: codes.map((code) => ({
          value: decryptCode(session, code),
          position: code.position,
          listNumber: code.listNumber,
          status: code.status,
          usedAt: code.usedAt,
        })),
      });
    }
    return {
      vaultExport: { exportedAt: clock.getEpochMs(), lowThreshold, services },
      hasAllServices: services.length === records.length,
    };
  });
}

function createFileName(exportedAt: number): string {
  const date = new Date(exportedAt);
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `Sparekey-${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.pdf`;
}

/** Finds what the user must know before exporting `serviceIds`. */
export function inspectExport(
  context: VaultContext,
  serviceIds: string[],
): Promise<ExportInspection> {
  return runInSession(context, async () => {
    const { findUnprintableCharacters } =
      await import('../../pdf/findUnprintableCharacters');
    const { vaultExport } = await readVaultExport(context, serviceIds);
    return {
      ...summarizeExport(vaultExport),
      unprintableCharacters: await findUnprintableCharacters(
        vaultExport,
        context.platform.fontLoader,
      ),
    };
  });
}

/** Builds the encrypted PDF in memory. A lock aborts it at the next page. */
export function exportPdf(
  context: VaultContext,
  { serviceIds, password, labels, onProgress }: ExportRequest,
): Promise<ExportedPdf> {
  const { crypto, fontLoader } = context.platform;
  return runInSession(context, async (session) => {
    if (isPdfPasswordTooShort(password)) {
      throw new InvalidInputError(
        `password must have at least ${MIN_PDF_PASSWORD_LENGTH} characters`,
      );
    }
    const { createExportPdf } = await import('../../pdf/createExportPdf');
    const { vaultExport, hasAllServices } = await readVaultExport(
      context,
      serviceIds,
    );
    const bytes = await createExportPdf({
      vaultExport,
      password,
      labels,
      crypto,
      fontLoader,
      onProgress: (fraction) => {
        session.assertOpen();
        onProgress(fraction);
      },
    });
    const { exportedAt } = vaultExport;
    const fileName = createFileName(exportedAt);
    return { bytes, fileName, exportedAt, hasAllServices };
  });
}

/** Needs no session, so a lock during the system dialog does not affect it. */
export async function savePdf(
  context: VaultContext,
  pdf: ExportedPdf,
): Promise<'saved' | 'cancelled'> {
  const { database, pdfExporter } = context.platform;
  const status = await pdfExporter.savePdf(pdf);
  if (status === 'saved' && pdf.hasAllServices) {
    await runBestEffort(() =>
      runExclusive(context, () =>
        writeSettings(database, {
          lastExportedAt: pdf.exportedAt,
          isExportReminderDue: false,
        }),
      ),
    );
  }
  return status;
}
