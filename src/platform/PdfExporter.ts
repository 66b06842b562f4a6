export interface EncryptedPdf {
  fileName: string;
  bytes: Uint8Array;
}

/** Hands an encrypted PDF to the system through a temporary file that it removes. */
export interface PdfExporter {
  savePdf(pdf: EncryptedPdf): Promise<'saved' | 'cancelled'>;
  /** The share sheet does not report reliably whether the file was delivered. */
  sharePdf(pdf: EncryptedPdf): Promise<void>;
  /** Removes the temporary files that a crash or a delayed deletion left. */
  removeTemporaryFiles(): Promise<void>;
}
