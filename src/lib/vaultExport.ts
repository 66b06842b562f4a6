export interface ExportedCode {
  /** Null if the code was unreadable at export. */
  value: string | null;
  /** One-based and unique within the service. A deleted code leaves a gap. */
  position: number;
  /** The number that the service printed beside the code. */
  listNumber: number | null;
  status: 'unused' | 'used';
  /** Null for an unused code, and for one that was already used when added. */
  usedAt: number | null;
}

export interface ExportedService {
  /** Null if the name was unreadable at export. */
  name: string | null;
  accountLabel: string | null;
  notes: string | null;
  /** Whether the name, account label or notes were unreadable, and so are null. */
  hasUnreadableDetails: boolean;
  /** 0 to 10, or null to follow the vault's threshold. */
  lowThreshold: number | null;
  codes: ExportedCode[];
}

/** The decrypted contents of an export. Times are epoch milliseconds. */
export interface VaultExport {
  exportedAt: number;
  /** The vault's threshold, 1 to 10. */
  lowThreshold: number;
  services: ExportedService[];
}
