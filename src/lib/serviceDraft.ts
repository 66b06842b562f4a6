import type { SplitMode } from './parseCodes';

/** The codes box, and the user's corrections to what the parser found in it. */
export interface CodesInput {
  text: string;
  splitMode: SplitMode;
  /** By row key: false for a removed code, true for a skipped line added as one. */
  inclusionOverrides: Record<string, boolean>;
}

/** Everything typed into the service form. */
export interface ServiceDraft {
  name: string;
  accountLabel: string;
  notes: string;
  lowThreshold: number | null;
  codes: CodesInput;
}
