import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { OptionSheet } from '../../components/ui/OptionSheet';
import type { SplitMode } from '../../lib/parseCodes';
import { LOW_THRESHOLD_OPTIONS } from '../../lib/settings';
import type { FormSheetState, ServiceForm } from './useServiceForm';
import { useThresholdLabel } from './useThresholdLabel';

const SPLIT_MODES: SplitMode[] = ['auto', 'line', 'space'];
const THRESHOLDS = [null, 0, ...LOW_THRESHOLD_OPTIONS];

interface FormSheetProps {
  state: FormSheetState;
  form: ServiceForm;
  savedUnusedCount: number;
}

export function FormSheet({
  state,
  form,
  savedUnusedCount,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getThresholdLabel = useThresholdLabel();
  const { draft, updateDraft } = form;
  const closeSheet = (): void => form.setSheet(null);

  switch (state.type) {
    case 'threshold':
      return (
        <OptionSheet
          title={t('form.threshold')}
          body={t('form.thresholdBody')}
          options={THRESHOLDS.map((value) => ({
            value,
            label: getThresholdLabel(value),
          }))}
          selectedValue={draft.lowThreshold}
          onSelect={(lowThreshold) => updateDraft({ lowThreshold })}
          onClose={closeSheet}
        />
      );
    case 'splitMode':
      return (
        <OptionSheet
          title={t('form.split')}
          body={t('form.splitBody')}
          options={SPLIT_MODES.map((value) => ({
            value,
            label: t(`form.splitMode.${value}`),
          }))}
          selectedValue={draft.codes.splitMode}
          onSelect={(splitMode) =>
            updateDraft({ codes: { ...draft.codes, splitMode } })
          }
          onClose={closeSheet}
        />
      );
    case 'replace':
      return (
        <ConfirmSheet
          icon={RefreshCw}
          title={t('form.replaceTitle')}
          body={t('form.replaceBody', { count: savedUnusedCount })}
          confirmLabel={t('detail.replaceCodes')}
          onConfirm={() => form.save().then(closeSheet)}
          onClose={closeSheet}
        />
      );
    case 'discard':
      return (
        <ConfirmSheet
          icon={Trash}
          title={t('form.discardTitle')}
          body={t('form.discardBody')}
          confirmLabel={t('form.discard')}
          cancelLabel={t('form.keepEditing')}
          onConfirm={() => {
            closeSheet();
            navigation.dispatch(state.action);
          }}
          onClose={closeSheet}
        />
      );
  }
}
