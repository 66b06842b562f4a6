export const pdf = {
  appName: 'Sparekey',
  title: 'Backup codes',
  exportDate: 'Exported {{date}}',
  serviceCount_one: '{{count}} service',
  serviceCount_other: '{{count}} services',
  unusedCodeCount_one: '{{count}} unused code',
  unusedCodeCount_other: '{{count}} unused codes',
  summary: '{{services}} · {{codes}}',
  warningTitle: 'Keep this printout locked away',
  warningBody:
    'Anyone who reads it can use your codes. Each code works once, so tick its box when you use it. Keep the PDF file and its password too: with them, Sparekey restores these services on a new phone.',
  footer: 'Private. These codes unlock your accounts.',
  pageNumber: 'Page {{pageNumber}} of {{pageCount}}',
  unusedCount: '{{unusedCount}} of {{totalCount}} unused',
  usedCode: 'Used',
  unreadableCode: 'Unreadable, not exported',
  unreadableName: 'Unreadable name',
  continued: 'Continued from the previous page',
  noCodesNotice: 'No codes are saved for this service.',
  unreadableDetailsNotice:
    'The name, account or notes of this service could not be read, so they are missing from this export.',
  placeholderNotice:
    'U+ and a number in angle brackets stand for one character that cannot be printed. Restoring this PDF in Sparekey brings back the exact text.',
  wrappedCodeNotice:
    '↩ means that the code goes on in the next line with nothing in between. ␣ stands for a space.',
} as const;
