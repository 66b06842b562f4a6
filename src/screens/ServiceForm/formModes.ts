import type { ServiceFormParams } from '../../store/routes';

interface FormMode {
  hasDetails: boolean;
  hasCodes: boolean;
  replacesCodes: boolean;
}

export const FORM_MODES: Record<ServiceFormParams['mode'], FormMode> = {
  add: { hasDetails: true, hasCodes: true, replacesCodes: false },
  edit: { hasDetails: true, hasCodes: false, replacesCodes: false },
  editAndReplaceCodes: {
    hasDetails: true,
    hasCodes: true,
    replacesCodes: true,
  },
  addCodes: { hasDetails: false, hasCodes: true, replacesCodes: false },
  replaceCodes: { hasDetails: false, hasCodes: true, replacesCodes: true },
};
