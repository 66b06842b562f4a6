import { usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVault } from '../../contexts/AppContext';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useStore';
import { MAX_CODES_PER_SERVICE } from '../../lib/limits';
import type { ServiceSummary } from '../../lib/service';
import {
  areDetailsValid,
  normalizeDetails,
  validateDetails,
} from '../../lib/validateDetails';
import type { DetailsField } from '../../lib/validateDetails';
import type { RouteProps } from '../../navigators/types';
import { changeService, saveNewCodes } from '../../store/serviceThunks';
import { FORM_MODES } from './formModes';
import { useCodesPreview } from './useCodesPreview';
import type { ValidatedPreview } from './useCodesPreview';
import { useDraft } from './useDraft';
import type { DraftState } from './useDraft';

export type FormSheetState =
  | { type: 'threshold' | 'splitMode' | 'replace' }
  | { type: 'discard'; action: NavigationAction };

interface Problem {
  section: 'details' | 'codes';
  text: string;
}

export interface ServiceForm extends DraftState {
  preview: ValidatedPreview;
  getFieldError: (field: DetailsField) => string | null;
  /** Why the last press of Save did not save. */
  submitError: string | null;
  isSaving: boolean;
  /** Returns the section whose input blocks the save, or null. */
  submit: () => Problem['section'] | null;
  /** Saves without validating or confirming. */
  save: () => Promise<void>;
  sheet: FormSheetState | null;
  setSheet: (sheet: FormSheetState | null) => void;
}

export function useServiceForm(
  { navigation, route: { params } }: RouteProps<'ServiceForm'>,
  service?: ServiceSummary,
): ServiceForm {
  const { t } = useTranslation();
  const vault = useVault();
  const dispatch = useAppDispatch();
  const { hasDetails, hasCodes, replacesCodes } = FORM_MODES[params.mode];
  const draftState = useDraft(service);
  const details = normalizeDetails(draftState.draft);
  const preview = useCodesPreview(
    draftState.draft.codes,
    params.mode === 'addCodes' ? params.serviceId : null,
  );
  const [sheet, setSheet] = useState<FormSheetState | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // The form stays on screen during the transition that follows a save.
  const isSavedRef = useRef(false);

  usePreventRemove(draftState.isDirty, ({ data: { action } }) => {
    if (isSavedRef.current) {
      navigation.dispatch(action);
    } else {
      setSheet({ type: 'discard', action });
    }
  });

  function writeToVault(): Promise<ServiceSummary> {
    const { rows } = preview;
    switch (params.mode) {
      case 'add':
        return dispatch(saveNewCodes(() => vault.addService(details, rows)));
      case 'edit':
        return dispatch(
          changeService(() => vault.updateService(params.serviceId, details)),
        );
      case 'editAndReplaceCodes':
        return dispatch(
          saveNewCodes(() =>
            vault.replaceCodes(params.serviceId, rows, details),
          ),
        );
      case 'addCodes':
        return dispatch(
          saveNewCodes(() => vault.addCodes(params.serviceId, rows)),
        );
      case 'replaceCodes':
        return dispatch(
          saveNewCodes(() => vault.replaceCodes(params.serviceId, rows)),
        );
    }
  }

  async function save(): Promise<void> {
    if (isSavedRef.current) {
      return;
    }
    const { id: serviceId } = await writeToVault();
    isSavedRef.current = true;
    if (params.mode === 'add') {
      navigation.replace('ServiceDetail', { serviceId });
    } else {
      navigation.goBack();
    }
  }
  const saving = useAction(save);

  function findProblem(): Problem | null {
    if (hasDetails && !areDetailsValid(details)) {
      const text = t(
        details.name === '' ? 'form.nameMissing' : 'form.checkFields',
      );
      return { section: 'details', text };
    }
    if (hasCodes && preview.listProblem) {
      const text = t(`form.listProblem.${preview.listProblem}`, {
        max: MAX_CODES_PER_SERVICE,
      });
      return { section: 'codes', text };
    }
    return null;
  }
  const problem = findProblem();

  function submit(): Problem['section'] | null {
    setWasSubmitted(problem !== null);
    if (problem) {
      return problem.section;
    }
    if (replacesCodes && service?.totalCount !== 0) {
      setSheet({ type: 'replace' });
    } else {
      saving.run();
    }
    return null;
  }

  function getFieldError(field: DetailsField): string | null {
    const fieldProblem = validateDetails(details)[field];
    if (fieldProblem?.type === 'tooLong') {
      return t('form.fieldTooLong', { maxLength: fieldProblem.maxLength });
    }
    return fieldProblem && wasSubmitted ? t('form.nameRequired') : null;
  }

  const saveError = saving.hasFailed ? t('common.saveFailed') : null;
  return {
    ...draftState,
    preview,
    getFieldError,
    submitError: wasSubmitted ? (problem?.text ?? null) : saveError,
    isSaving: saving.isRunning,
    submit,
    save,
    sheet,
    setSheet,
  };
}
