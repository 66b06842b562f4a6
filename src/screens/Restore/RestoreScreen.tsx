import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Message } from '../../components/ui/Message';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteProps } from '../../navigators/types';
import { PasswordStep } from './PasswordStep';
import { PickStep } from './PickStep';
import { SummaryStep } from './SummaryStep';
import { useExportFile } from './useExportFile';

function RestoreSteps({ header }: { header: ReactElement }): ReactElement {
  const { state, isBusy, pickFile, openFile } = useExportFile();
  switch (state.step) {
    case 'pick':
      return (
        <PickStep
          header={header}
          failure={state.failure}
          isBusy={isBusy}
          onPick={pickFile}
        />
      );
    case 'password':
      return (
        <PasswordStep
          header={header}
          isPasswordWrong={state.isPasswordWrong && !isBusy}
          isBusy={isBusy}
          onSubmit={openFile}
          onPickAnother={pickFile}
        />
      );
    case 'summary':
      return <SummaryStep header={header} vaultExport={state.vaultExport} />;
  }
}

export function RestoreScreen({
  navigation,
}: RouteProps<'Restore'>): ReactElement {
  const { t } = useTranslation();
  const serviceCount = useAppSelector(({ services }) => services.items.length);
  const header = (
    <Header
      title={t('restore.headerTitle')}
      onBack={() => navigation.goBack()}
    />
  );

  // Only an empty vault leads here, so any service means that the restore committed.
  if (serviceCount === 0) {
    return <RestoreSteps header={header} />;
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <Message
        icon={CircleCheck}
        tone="ok"
        title={t('restore.doneTitle')}
        body={t('restore.doneBody', { count: serviceCount })}
      />
    </ScrollScreen>
  );
}
