export const service = {
  unreadableName: 'Unreadable service',
  status: { ok: 'OK', low: 'Low', empty: 'Empty' },
  remaining: '{{remainingCount}} of {{totalCount}} remaining',
} as const;

export const list = {
  lockNow: 'Lock now',
  export: 'Export',
  settings: 'Settings',
  search: 'Search services',
  clearSearch: 'Clear search',
  addService: 'Add service',
  loading: 'Loading services',
  needsCodes: 'Needs new codes',
  allGood: 'All good',
  unreadableHint: 'Damaged details',
  emptyTitle: 'No services yet.\nAdd the first one',
  emptyBody:
    'Paste the backup codes you got when you turned on two-factor authentication.',
  noResultsTitle: 'No matching services',
  noResultsBody:
    'Search looks at names, accounts and notes. Try fewer letters.',
  reminder: 'Some codes aren’t in a backup yet.',
  reminderAction: 'Export now',
  dismissReminder: 'Dismiss reminder',
  serviceLimit:
    'The vault holds at most {{limit, number}} services. Delete one to add another.',
} as const;

export const detail = {
  edit: 'Edit',
  moreActions: 'More actions',
  remainingSuffix: '/ {{totalCount}} remaining',
  codesHeading: 'Codes · tap one to reveal it',
  noCodes: 'This service has no codes.',
  loadFailed: 'Could not read the codes.',
  unreadableDetails:
    'Some of this service’s details are damaged. Its codes are stored separately. Edit it to enter the details again.',
  revealCode: 'Reveal code {{number}}',
  revealedCode: 'Code {{number}}:',
  copyCode: 'Copy code {{number}}',
  codeHint: 'Code {{number}}',
  markUsed: 'Mark used',
  undo: 'Undo',
  used: 'Used',
  usedJustNow: 'Used just now',
  usedOn: 'Used {{date}}',
  hidesIn: 'Hides in {{seconds}} s',
  usedAndHidesIn: '{{usedLabel}} · hides in {{seconds}} s',
  unreadable: 'Unreadable',

  copied: 'Copied, clears in {{seconds}} s',
  copyFailed: 'Could not copy, try again',
  revealFailed: 'Could not show the code, try again',
  useNextCode: 'Use next code',
  replaceCodes: 'Replace codes',
  lowNotice: 'Codes are running low.',
  emptyNotice:
    'No codes left. Get new ones from the service, then save them here.',
  addCodes: 'Add more codes',
  replaceAllCodes: 'Replace all codes',
  deleteService: 'Delete service',
  deleteTitle: 'Delete {{name}}?',
  deleteBody_zero: 'It has no codes. Type the service name to confirm.',
  deleteBody_one:
    'Its code will be gone for good. Type the service name to confirm.',
  deleteBody_other:
    'Its {{count}} codes will be gone for good. Type the service name to confirm.',
  serviceDeleted: 'Service deleted',
  deleteCode: 'Delete code',
  deleteCodeTitle: 'Delete code {{number}}?',
  deleteCodeBody:
    'It will be gone from this vault for good. The other codes stay as they are.',
  markUnused: 'Mark as unused',
  markUnusedTitle: 'Mark code {{number}} as unused?',
  markUnusedBody:
    'Do this only if you never signed in with it. A service accepts each code once.',
} as const;
