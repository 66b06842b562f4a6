import type { EncryptedPdf, PdfExporter } from '../../src/platform/PdfExporter';

export class FakePdfExporter implements PdfExporter {
  outcome: 'saved' | 'cancelled' | 'failed' = 'saved';
  /** Every PDF that was saved or shared, oldest first. */
  readonly pdfs: EncryptedPdf[] = [];
  onPdf: ((pdf: EncryptedPdf) => void) | null = null;
  cleanupCount = 0;

  async savePdf(pdf: EncryptedPdf): Promise<'saved' | 'cancelled'> {
    if (this.outcome === 'failed') {
      throw new Error(`Could not write ${pdf.fileName}`);
    }
    if (this.outcome === 'saved') {
      this.pdfs.push(pdf);
      this.onPdf?.(pdf);
    }
    return this.outcome;
  }

  async sharePdf(pdf: EncryptedPdf): Promise<void> {
    await this.savePdf(pdf);
  }

  async removeTemporaryFiles(): Promise<void> {
    this.cleanupCount += 1;
  }
}
