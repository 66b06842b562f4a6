export interface Clipboard {
  /**
   * Writes a sensitive, local-only entry. A native timer clears it after
   * `clearDelayMs`, also while the app is in the background.
   */
  copySensitiveText(text: string, clearDelayMs: number): Promise<void>;
  /** Clears the entry of `copySensitiveText` now, unless it has been replaced. */
  clearCopiedText(): Promise<void>;
  readText(): Promise<string>;
  /** Clears the entry that `readText` last returned, unless it has been replaced. */
  clearPastedText(): Promise<void>;
}
