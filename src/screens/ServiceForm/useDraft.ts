import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useVault } from '../../contexts/AppContext';
import { EMPTY_CODES_INPUT } from '../../lib/previewCodes';
import type { ServiceSummary } from '../../lib/service';
import type { ServiceDraft } from '../../lib/serviceDraft';

export interface DraftState {
  draft: ServiceDraft;
  isDirty: boolean;
  updateDraft: (changes: Partial<ServiceDraft>) => void;
}

function createDraft(service?: ServiceSummary): ServiceDraft {
  return {
    name: service?.name ?? '',
    accountLabel: service?.accountLabel ?? '',
    notes: service?.notes ?? '',
    lowThreshold: service?.lowThreshold ?? null,
    codes: EMPTY_CODES_INPUT,
  };
}

/** The form's input. The vault keeps an encrypted copy, which returns after a lock. */
export function useDraft(service?: ServiceSummary): DraftState {
  const navigation = useNavigation();
  const vault = useVault();
  const [pristine] = useState(() => createDraft(service));
  const [draft, setDraft] = useState(() => vault.readDraft() ?? pristine);

  useEffect(() => {
    // A closed form stays mounted while it slides out, and must leave no draft for the next one.
    if (navigation.isFocused()) {
      vault.saveDraft(draft);
    }
  }, [draft, navigation, vault]);

  return {
    draft,
    isDirty:
      draft.name !== pristine.name ||
      draft.accountLabel !== pristine.accountLabel ||
      draft.notes !== pristine.notes ||
      draft.lowThreshold !== pristine.lowThreshold ||
      draft.codes.text.trim() !== '',
    updateDraft: (changes) =>
      setDraft((current) => ({ ...current, ...changes })),
  };
}
