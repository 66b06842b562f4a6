export const exportPdf = {
  title: 'Export PDF',
  warningTitle: 'Only this password protects the file.',
  warningBody: 'Anyone who has both can read your codes.',
  password: 'PDF password',
  passwordHint: 'At least {{min}} characters. It can’t be recovered.',
  repeatPassword: 'Repeat password',
  passwordTooShort: 'Use at least {{min}} characters',
  passwordMismatch: 'The passwords don’t match',
  scope: 'Services to export',
  allServices: 'All services',
  choose: 'Choose',
  serviceCount_one: '{{count}} service',
  serviceCount_other: '{{count, number}} services',
  noSelection: 'Choose at least one service',
  lastSaved: 'Last full export: {{date}}',
  neverSaved: 'No full export saved yet',
  save: 'Save PDF',
  share: 'Share or print',
  progress: 'Creating your PDF…',
  cancelled: 'Cancelled. No file was saved.',
  failed: 'Could not export the PDF, try again',
  savedTitle: 'PDF saved',
  savedBody:
    'Keep a copy away from this phone. With its password, it restores your codes on a new one.',
  emptyTitle: 'Nothing to export yet',
  emptyBody:
    'Once you add a service, you can save its codes as a protected PDF.',
  reviewTitle: 'Before you export',
  unprintable:
    'These characters can’t be printed. The page shows a placeholder for them, and they restore exactly:',
  unreadableCodes_one:
    '{{count}} code is unreadable and will be listed without its value.',
  unreadableCodes_other:
    '{{count}} codes are unreadable and will be listed without their values.',
  unreadableServices_one:
    '{{count}} service has unreadable details, which will be left out.',
  unreadableServices_other:
    '{{count}} services have unreadable details, which will be left out.',
  exportAnyway: 'Export anyway',
} as const;

export const restore = {
  title: 'Restore from an export',
  headerTitle: 'Restore',
  pickBody:
    'Choose a PDF that you saved from Sparekey. It brings back your services and codes as they were on that day.',
  pick: 'Choose PDF',
  pickAnother: 'Choose another PDF',
  passwordTitle: 'Enter the PDF’s password',
  passwordBody: 'It’s the one you chose for the export, not your PIN.',
  failure: {
    wrongPassword: 'Wrong password. Check it and try again.',
    notPdf: 'That file isn’t a PDF. Choose the one you saved from Sparekey.',
    notExport:
      'That PDF isn’t a Sparekey export. Choose the original file, not a printed or edited copy.',
    damaged: 'That file is incomplete or damaged. Try another copy of it.',
    newerFormat:
      'That export comes from a newer Sparekey. Update the app, then try again.',
    tooLarge:
      'That file is over the 25 MB limit, so it isn’t a Sparekey export.',
    unreadable: 'Could not read that file. Choose it again.',
  },
  summaryTitle: 'Ready to restore',
  exportDate: 'Exported on',
  services: 'Services',
  unusedCodes: 'Unused codes',
  usedCodes: 'Used codes',
  staleNotice: 'Codes you have used since {{date}} will show as unused.',
  skippedCodes_one:
    '{{count}} code was unreadable at export and will be skipped.',
  skippedCodes_other:
    '{{count}} codes were unreadable at export and will be skipped.',
  skippedDetails_one:
    '{{count}} service had unreadable details. Its codes come back without them.',
  skippedDetails_other:
    '{{count}} services had unreadable details. Their codes come back without them.',
  unnamedService: 'Unnamed service',
  confirm: 'Restore',
  progress: 'Restoring your codes…',
  doneTitle: 'Your codes are back',
  doneBody_one: '{{count}} service is in your vault.',
  doneBody_other: '{{count, number}} services are in your vault.',
} as const;
