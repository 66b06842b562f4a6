/** The translated text of the printout. No method receives a name, account label or code. */
export interface PdfLabels {
  appName: string;
  title: string;
  warningTitle: string;
  warningBody: string;
  footer: string;
  usedCode: string;
  unreadableCode: string;
  unreadableName: string;
  continued: string;
  noCodesNotice: string;
  unreadableDetailsNotice: string;
  placeholderNotice: string;
  wrappedCodeNotice: string;
  formatDate(timestamp: number): string;
  formatExportDate(date: string): string;
  formatSummary(serviceCount: number, unusedCount: number): string;
  formatUnusedCount(unusedCount: number, totalCount: number): string;
  formatPageNumber(pageNumber: number, pageCount: number): string;
}
