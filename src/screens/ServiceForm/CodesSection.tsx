import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import type { CodesInput } from '../../lib/serviceDraft';
import { CodesField } from './CodesField';
import { CodesPreview } from './CodesPreview';
import type { ServiceForm } from './useServiceForm';

interface CodesSectionProps {
  form: ServiceForm;
  invalidRowRef: Ref<View>;
  /** Shown between the box and the preview. */
  notice: ReactNode;
}

export function CodesSection({
  form,
  invalidRowRef,
  notice,
}: CodesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { codes } = form.draft;
  const updateCodes = (changes: Partial<CodesInput>): void =>
    form.updateDraft({ codes: { ...codes, ...changes } });
  return (
    <>
      <CodesField
        text={codes.text}
        onChange={(text) => updateCodes({ text })}
      />
      {notice}
      {codes.text.trim() !== '' && (
        <>
          <CodesPreview
            preview={form.preview}
            invalidRowRef={invalidRowRef}
            onSetIncluded={(rowKey, isIncluded) =>
              updateCodes({
                inclusionOverrides: {
                  ...codes.inclusionOverrides,
                  [rowKey]: isIncluded,
                },
              })
            }
          />
          <RowGroup>
            <ListRow
              label={t('form.split')}
              icon={Scissors}
              value={t(`form.splitMode.${codes.splitMode}`)}
              onPress={() => form.setSheet({ type: 'splitMode' })}
            />
          </RowGroup>
        </>
      )}
    </>
  );
}
