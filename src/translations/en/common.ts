export const common = {
  appName: 'Sparekey',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  done: 'Done',
  notNow: 'Not now',
  retry: 'Retry',
  optional: '(optional)',
  saveFailed: 'Could not save, try again',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  seconds: '{{count}} s',
  minutes: '{{count}} min',
  codeCount_one: '{{count}} code',
  codeCount_other: '{{count}} codes',
} as const;

export const alert = {
  title: 'Time for new backup codes',
  body_one: 'A service has {{count}} backup code left',
  body_other: 'A service has {{count}} backup codes left',
  channelName: 'Low-code alerts',
} as const;
