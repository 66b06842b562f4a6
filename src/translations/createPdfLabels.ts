import type { TFunction } from 'i18next';
import type { PdfLabels } from '../pdf/PdfLabels';

export function createPdfLabels(t: TFunction): PdfLabels {
  const dateFormat = new Intl.DateTimeFormat(undefined, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });

  return {
    appName: t('pdf.appName'),
    title: t('pdf.title'),
    warningTitle: t('pdf.warningTitle'),
    warningBody: t('pdf.warningBody'),
    footer: t('pdf.footer'),
    usedCode: t('pdf.usedCode'),
    unreadableCode: t('pdf.unreadableCode'),
    unreadableName: t('pdf.unreadableName'),
    continued: t('pdf.continued'),
    noCodesNotice: t('pdf.noCodesNotice'),
    unreadableDetailsNotice: t('pdf.unreadableDetailsNotice'),
    placeholderNotice: t('pdf.placeholderNotice'),
    wrappedCodeNotice: t('pdf.wrappedCodeNotice'),
    formatDate: (timestamp) => dateFormat.format(timestamp),
    formatExportDate: (date) => t('pdf.exportDate', { date }),
    formatSummary: (serviceCount, unusedCount) =>
      t('pdf.summary', {
        services: t('pdf.serviceCount', { count: serviceCount }),
        codes: t('pdf.unusedCodeCount', { count: unusedCount }),
      }),
    formatUnusedCount: (unusedCount, totalCount) =>
      t('pdf.unusedCount', { unusedCount, totalCount }),
    formatPageNumber: (pageNumber, pageCount) =>
      t('pdf.pageNumber', { pageNumber, pageCount }),
  };
}
