export const settings = {
  title: 'Settings',
  security: 'Security',
  changePin: 'Change PIN',
  currentPinTitle: 'Enter your current PIN',
  pinChanged: 'PIN changed',
  biometricsUnavailable:
    'Set up a fingerprint or face in your phone’s settings first.',
  enableBiometricsBody: 'It’s needed to turn on biometric unlock.',
  autoLockSeconds: {
    title: 'Auto-lock',
    body: 'Sparekey locks after this long without a touch.',
  },
  clipboardClearSeconds: {
    title: 'Clear clipboard',
    body: 'A copied code leaves the clipboard after this long.',
  },
  alerts: 'Low-code alerts',
  notifications: 'Notifications',
  notificationsDenied:
    'Your phone blocks notifications from Sparekey, so low services only show a badge.',
  openSystemSettings: 'Open system settings',
  lowThreshold: {
    title: 'Warn me at',
    body: 'A service counts as low when this many codes are left.',
  },
  about: 'About',
  aboutRow: 'About Sparekey',
  wipe: 'Wipe vault',
  wipePinBody: 'It’s needed to wipe the vault.',
} as const;

export const erase = {
  wipe: { title: 'Wipe the vault?', word: 'WIPE', confirm: 'Wipe vault' },
  startOver: {
    title: 'Erase and start over?',
    word: 'ERASE',
    confirm: 'Erase and start over',
  },
  body: 'Every service and code on this phone will be gone for good. Only an export can bring them back.',
  typeWord: 'Type {{word}} to confirm',
  failed: 'Could not erase the vault, try again',
} as const;

export const about = {
  version: 'Version {{version}}',
  noNetworkTitle: 'No network access',
  noNetworkBody: 'Sparekey sends nothing and has no analytics or trackers.',
  protection: 'Protection on this phone',
  hardwareKey: {
    title: 'Hardware-backed key',
    body: 'The vault opens only with a key held by this phone’s secure hardware.',
  },
  softwareKey: {
    title: 'Key is not hardware-backed',
    body: 'This phone reports no secure hardware for the vault’s key, so the system protects it in software.',
  },
  screenshotsBlocked: {
    title: 'Screenshots are blocked',
    body: 'The recent-apps preview is blank too.',
  },
  screenshotsAllowed: {
    title: 'Screenshots are not blocked',
    body: 'This system version doesn’t allow it. The recent-apps preview is still blank.',
  },
  licenses: 'Open-source licences',
} as const;
