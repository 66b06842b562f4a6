export const form = {
  title: {
    add: 'Add service',
    edit: 'Edit service',
    editAndReplaceCodes: 'Edit service',
    addCodes: 'Add more codes',
    replaceCodes: 'Replace all codes',
  },
  name: 'Service name',
  accountLabel: 'Account',
  accountPlaceholder: 'Email or username',
  notes: 'Notes',
  nameRequired: 'Enter the service’s name',
  fieldTooLong: 'Use at most {{maxLength}} characters',
  nameMissing: 'The service needs a name',
  checkFields: 'Shorten the name, account or notes to save',
  save: 'Save',

  codes: 'Backup codes',
  codesPlaceholder: 'Paste or type the codes, just as the service shows them',
  paste: 'Paste',
  openFile: 'Open file',
  importProblem: {
    clipboardEmpty: 'The clipboard has no text. Copy the codes first.',
    clipboardUnreadable:
      'Could not read the clipboard. Paste into the box instead.',
    textTooLarge: 'That text is over the 20 kB limit. Paste only the codes.',
    tooLarge: 'That file is over the 20 kB limit. Copy just the codes from it.',
    binary:
      'That isn’t a plain text file. Choose a .txt file, or copy the codes from it.',
    undecodable:
      'That file’s text encoding can’t be read. Save it as UTF-8, or copy the codes from it.',
    empty: 'That file is empty.',
    unreadable: 'Could not read that file. Choose it again.',
  },
  split: 'Split codes',
  splitMode: {
    auto: 'Automatic',
    line: 'One per line',
    space: 'At every space',
  },
  splitBody:
    'Change this if codes in the preview are joined together or cut apart.',
  found_zero: 'No codes found',
  found_one: '{{count}} code found',
  found_other: '{{count}} codes found',
  duplicateCount_one: '{{count}} duplicate',
  duplicateCount_other: '{{count}} duplicates',
  invalidCount: '{{count}} with the wrong length',
  skipped_one: '{{count}} line skipped',
  skipped_other: '{{count}} lines skipped',
  addAsCode: 'Add as code',
  removeCode: 'Remove code {{number}}',
  showMore: 'Show {{count}} more',
  codeProblem: {
    tooShort: 'Under {{min}} characters',
    tooLong: 'Over {{max}} characters',
    duplicate: 'Same as {{number}}',
    alreadySaved: 'Already saved as {{number}}',
  },
  irregular: 'Looks different',
  tooManyCodes: 'A service holds at most {{max}} codes, used ones included.',
  listProblem: {
    noCodes: 'Add at least one code',
    tooManyCodes: 'Remove some codes: the limit is {{max}}',
    invalidCodes: 'Fix or remove the highlighted codes',
  },

  threshold: 'Warn me at',
  thresholdBody: 'This service counts as low when this many codes are left.',
  thresholdDefault: 'Default ({{value}})',
  thresholdEmpty: 'Only when empty',
  singleCodeHint: 'With a single code, this service would always show as Low.',
  singleCodeAction: 'Warn only when empty',

  savedCount_one: 'This service already has {{count}} saved code.',
  savedCount_other: 'This service already has {{count}} saved codes.',
  repeatedNumbers:
    'Saved codes already have these numbers. A newly generated list usually cancels the old one.',
  replaceInstead: 'Replace the saved codes instead',
  replaceNotice: 'These codes replace all the saved ones, used or not.',
  replaceTitle: 'Replace all codes?',
  replaceBody_zero:
    'The saved codes will be deleted for good. None of them is unused.',
  replaceBody_one:
    'The saved codes will be deleted for good, including {{count}} unused code.',
  replaceBody_other:
    'The saved codes will be deleted for good, including {{count}} unused codes.',
  discardTitle: 'Discard changes?',
  discardBody: 'What you entered here hasn’t been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
} as const;
