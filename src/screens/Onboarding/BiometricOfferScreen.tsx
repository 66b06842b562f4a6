import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BIOMETRIC_ICONS } from '../../components/biometricIcons';
import { StepHeader } from '../../components/StepHeader';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { useAction } from '../../hooks/useAction';
import { useBackPress } from '../../hooks/useBackPress';
import { useEnableBiometrics } from '../../hooks/useEnableBiometrics';
import { useAppDispatch } from '../../hooks/useStore';
import { runBestEffort } from '../../lib/runBestEffort';
import { biometricOfferClosed } from '../../store/sessionSlice';
import type { BiometricOffer } from '../../store/sessionSlice';
import { disableBiometrics } from '../../store/settingsThunks';

/** Follows a PIN entry: the one that created the vault, or the first after a biometric change. */
export function BiometricOfferScreen({
  reason,
  type,
}: BiometricOffer): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const enableBiometrics = useEnableBiometrics();
  const [hasFailed, setHasFailed] = useState(false);

  const acceptance = useAction(async () => {
    const status = await enableBiometrics();
    setHasFailed(status === 'failed');
    if (status === 'success') {
      dispatch(biometricOfferClosed());
    }
  });

  function declineOffer(): void {
    if (reason === 'renewal') {
      void runBestEffort(() => dispatch(disableBiometrics()));
    }
    dispatch(biometricOfferClosed());
  }
  useBackPress(declineOffer);

  return (
    <ScrollScreen
      header={reason === 'setup' && <StepHeader step={3} stepCount={3} />}
      footer={
        <>
          {hasFailed && (
            <Banner tone="danger" text={t('biometrics.enableFailed')} />
          )}
          <Button
            label={t(`biometrics.${reason}.accept`)}
            isLoading={acceptance.isRunning}
            onPress={acceptance.run}
          />
          <Button
            label={t('common.notNow')}
            variant="text"
            onPress={declineOffer}
          />
        </>
      }
    >
      <Message
        icon={BIOMETRIC_ICONS[type]}
        title={t(`biometrics.unlockWith.${type}`)}
        body={t(`biometrics.${reason}.body`)}
      />
    </ScrollScreen>
  );
}
