export type FileKind = 'text' | 'pdf';

export type FileReadResult =
  { status: 'success'; bytes: Uint8Array } | { status: 'tooLarge' };

/** Reads a file where it is, without a copy in the app's storage. */
export interface FilePicker {
  /** Resolves the file's URI, or null if the user cancels. */
  pickFile(kind: FileKind): Promise<string | null>;
  /**
   * Reads at most `maxByteCount` + 1 bytes. The most recently picked `uri`
   * can be read repeatedly.
   */
  readFile(uri: string, maxByteCount: number): Promise<FileReadResult>;
}
