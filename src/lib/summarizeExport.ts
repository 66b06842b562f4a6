import type { VaultExport } from './vaultExport';

export interface ExportSummary {
  serviceCount: number;
  unusedCodeCount: number;
  usedCodeCount: number;
  unreadableCodeCount: number;
  /** Services whose name, account label or notes were unreadable. */
  unreadableServiceCount: number;
}

export function summarizeExport({ services }: VaultExport): ExportSummary {
  const codes = services.flatMap((service) => service.codes);
  const readableCodes = codes.filter((code) => code.value !== null);
  const usedCodes = readableCodes.filter((code) => code.status === 'used');
  return {
    serviceCount: services.length,
    unusedCodeCount: readableCodes.length - usedCodes.length,
    usedCodeCount: usedCodes.length,
    unreadableCodeCount: codes.length - readableCodes.length,
    unreadableServiceCount: services.filter(
      (service) => service.hasUnreadableDetails,
    ).length,
  };
}
