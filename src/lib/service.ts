export interface ServiceDetails {
  name: string;
  accountLabel: string | null;
  notes: string | null;
  /** Overrides the vault's threshold. 0 alerts only when the service is empty. */
  lowThreshold: number | null;
}

export interface CodeCounts {
  remainingCount: number;
  totalCount: number;
}

/** A service without its codes. An unreadable text field is null. */
export interface ServiceSummary
  extends Omit<ServiceDetails, 'name'>, CodeCounts {
  id: string;
  name: string | null;
  hasUnreadableDetails: boolean;
  /** The name, account label and notes, folded for searching and sorting. */
  searchText: string;
}

export type CodeStatus = 'unused' | 'used';

/** A code without its value. */
export interface CodeSummary {
  id: string;
  displayNumber: number;
  status: CodeStatus;
  usedAt: number | null;
  isReadable: boolean;
  wasMarkedSinceUnlock: boolean;
}
