import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPdfPasswordTooShort } from '../../lib/isPdfPasswordTooShort';
import { MIN_PDF_PASSWORD_LENGTH } from '../../lib/limits';
import type { ServiceSummary } from '../../lib/service';

export interface ExportForm {
  password: string;
  setPassword: (password: string) => void;
  repeatedPassword: string;
  setRepeatedPassword: (password: string) => void;
  isChoosing: boolean;
  setIsChoosing: (isChoosing: boolean) => void;
  chosenIds: Set<string>;
  toggleService: (serviceId: string) => void;
  serviceIds: string[];
  errors: Partial<
    Record<'password' | 'repeatedPassword' | 'selection', string>
  >;
  /** Shows the errors, and returns whether there are none. */
  validate: () => boolean;
}

export function useExportForm(services: ServiceSummary[]): ExportForm {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [repeatedPassword, setRepeatedPassword] = useState('');
  const [isChoosing, setIsChoosing] = useState(false);
  const [chosenIds, setChosenIds] = useState(new Set<string>());
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const serviceIds = isChoosing ? [...chosenIds] : services.map(({ id }) => id);

  const errors: ExportForm['errors'] = {};
  if (isPdfPasswordTooShort(password)) {
    errors.password = t('export.passwordTooShort', {
      min: MIN_PDF_PASSWORD_LENGTH,
    });
  } else if (repeatedPassword !== password) {
    errors.repeatedPassword = t('export.passwordMismatch');
  }
  if (serviceIds.length === 0) {
    errors.selection = t('export.noSelection');
  }

  function toggleService(serviceId: string): void {
    const nextIds = new Set(chosenIds);
    if (!nextIds.delete(serviceId)) {
      nextIds.add(serviceId);
    }
    setChosenIds(nextIds);
  }

  function validate(): boolean {
    const isValid = Object.keys(errors).length === 0;
    setWasSubmitted(!isValid);
    return isValid;
  }

  return {
    password,
    setPassword,
    repeatedPassword,
    setRepeatedPassword,
    isChoosing,
    setIsChoosing,
    chosenIds,
    toggleService,
    serviceIds,
    errors: wasSubmitted ? errors : {},
    validate,
  };
}
