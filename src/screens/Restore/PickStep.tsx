import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import type { ExportFileFailure } from '../../vault/backup/restore';

interface PickStepProps {
  header: ReactNode;
  failure: ExportFileFailure | null;
  isBusy: boolean;
  onPick: () => void;
}

export function PickStep({
  header,
  failure,
  isBusy,
  onPick,
}: PickStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {failure && (
            <Banner tone="danger" text={t(`restore.failure.${failure}`)} />
          )}
          <Button
            label={t('restore.pick')}
            isLoading={isBusy}
            onPress={onPick}
          />
        </>
      }
    >
      <Message
        icon={FileUp}
        title={t('restore.title')}
        body={t('restore.pickBody')}
      />
    </ScrollScreen>
  );
}
