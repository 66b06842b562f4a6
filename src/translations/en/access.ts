export const launch = {
  keyUnavailable: {
    title: 'Can’t reach the vault’s key',
    body: 'This phone’s secure storage didn’t hand over the key. Your codes are untouched. Try again, and restart the phone if it keeps happening.',
  },
  databaseUnreadable: {
    title: 'Can’t read the vault',
    body: 'The vault’s file is damaged or the phone’s storage isn’t responding. Nothing has been erased. If it never opens, start over and restore from an export.',
  },
  databaseNewer: {
    title: 'Update Sparekey',
    body: 'This vault was saved by a newer version of the app. Install the latest version to open it. Your codes are untouched.',
  },
  protectionFailed: {
    title: 'Screen protection is off',
    body: 'Sparekey couldn’t block screenshots, so it’s keeping your codes hidden. Try again, or close and reopen the app.',
  },
  unexpected: {
    title: 'Something went wrong',
    body: 'Sparekey locked itself to be safe. Everything you saved is still in the vault.',
  },
} as const;

export const onboarding = {
  title: 'Your way back into every account',
  body: 'Sparekey keeps your two-factor backup codes and knows which ones still work.',
  offline: {
    title: 'Always offline',
    body: 'No account, no sync, no network access.',
  },
  encrypted: {
    title: 'Encrypted on this phone',
    body: 'Opened only by your PIN or biometrics.',
  },
  backup: {
    title: 'Yours to back up',
    body: 'The vault won’t move to a new phone. Keep a protected PDF somewhere else.',
  },
  create: 'Create vault',
  step: 'Step {{step}} of {{stepCount}}',
  creating: 'Creating your vault…',
  creationFailed:
    'Could not create the vault. Check that the phone has free storage, then try again.',
} as const;

export const pin = {
  chooseTitle: 'Choose a PIN',
  chooseNewTitle: 'Choose a new PIN',
  chooseBody:
    '{{min}} to {{max}} digits, different from your phone’s. It can’t be reset.',
  repeatTitle: 'Repeat your PIN',
  repeatBody: 'Enter the same digits once more.',
  mismatch: 'The PINs don’t match. Try again, or go back to choose another.',
  enterTitle: 'Enter your PIN',
  deleteDigit: 'Delete digit',
  digitCount_one: '{{count}} digit entered',
  digitCount_other: '{{count}} digits entered',
  attemptsLeft_one: '{{count}} attempt left',
  attemptsLeft_other: '{{count}} attempts left',
  wrong_one: 'Wrong PIN. {{count}} attempt left',
  wrong_other: 'Wrong PIN. {{count}} attempts left',
  lockoutTitle: 'Too many attempts',
  lockoutCountdown: 'Try again in {{time}}',
  lockoutBody: 'Your codes are safe. Nothing gets erased.',
  keyUnavailable: 'The phone’s secure storage didn’t respond. Try again.',
  storageFull:
    'The phone’s storage is full, so the PIN can’t be checked. Free some space and try again.',
  storageFailed:
    'The phone’s storage didn’t respond, so the PIN can’t be checked. Try again.',
} as const;

export const lock = {
  unlock: 'Unlock',
  forgot: 'Forgot your PIN?',
  forgotBody:
    'There is no reset. Your PIN never leaves this phone, so nobody can recover it for you.',
  forgotExportFirst:
    'You can still get in without it. Export your codes first, so you have a copy to restore.',
  forgotReinstall:
    'To start again, uninstall Sparekey, install it again and choose “Restore from an export”. Uninstalling erases this vault.',
  neverExported:
    'You have never saved an export of all your services. Without one, erased codes are gone for good.',
  lastExported: 'Your last full export is from {{date}}.',
  unlockAndExport: 'Unlock and export',
  backToPin: 'Back to PIN',
} as const;

export const biometrics = {
  unlockWith: {
    fingerprint: 'Unlock with fingerprint',
    face: 'Unlock with face recognition',
    generic: 'Unlock with biometrics',
  },
  stillAvailable: {
    fingerprint: 'You can still use your fingerprint.',
    face: 'You can still use face recognition.',
    generic: 'You can still use biometrics.',
  },
  unlockPrompt: 'Unlock Sparekey',
  enablePrompt: 'Turn on biometric unlock',
  usePin: 'Use PIN',
  unlockFailed: 'Biometric unlock didn’t work. Enter your PIN.',
  failed: 'Biometric unlock didn’t work, try again',
  changed: 'This phone’s biometrics changed. Enter your PIN to continue.',
  setup: {
    body: 'Get to your codes faster. Anyone whose fingerprint or face is enrolled on this phone can open the vault. Your PIN always works too.',
    accept: 'Turn on',
  },
  renewal: {
    body: 'A fingerprint or face was added or removed, so biometric unlock was switched off. Turn it back on only if every one enrolled on this phone is yours.',
    accept: 'Turn on again',
  },
  enableFailed: 'Could not turn on biometric unlock, try again',
  enabled: 'Biometric unlock is on',
} as const;
