import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EraseSheet } from '../../components/EraseSheet';
import { LastExportBanner } from '../../components/LastExportBanner';
import { PinConfirmationScreen } from '../../components/pin/PinConfirmationScreen';
import { Header } from '../../components/ui/Header';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteProps } from '../../navigators/types';

export function WipeVaultScreen({
  navigation,
}: RouteProps<'WipeVault'>): ReactElement {
  const { t } = useTranslation();
  const lastExportedAt = useAppSelector(
    ({ settings }) => settings.lastExportedAt,
  );
  const [isConfirmed, setIsConfirmed] = useState(false);

  function cancelWipe(): void {
    setIsConfirmed(false);
    navigation.goBack();
  }

  return (
    <PinConfirmationScreen
      header={<Header onBack={cancelWipe} />}
      title={t('pin.enterTitle')}
      body={t('settings.wipePinBody')}
      onConfirmed={() => setIsConfirmed(true)}
      sheet={
        isConfirmed && (
          <EraseSheet purpose="wipe" onClose={cancelWipe}>
            <LastExportBanner lastExportedAt={lastExportedAt} />
          </EraseSheet>
        )
      }
    />
  );
}
