import { biometrics, launch, lock, onboarding, pin } from './access';
import { exportPdf, restore } from './backup';
import { alert, common } from './common';
import { form } from './form';
import { pdf } from './pdf';
import { detail, list, service } from './services';
import { about, erase, settings } from './settings';

export const en = {
  about,
  alert,
  biometrics,
  common,
  detail,
  erase,
  export: exportPdf,
  form,
  launch,
  list,
  lock,
  onboarding,
  pdf,
  pin,
  restore,
  service,
  settings,
} as const;
