import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BIOMETRIC_ICONS } from '../../components/biometricIcons';
import { PinCheckScreen } from '../../components/pin/PinCheckScreen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useVault } from '../../contexts/AppContext';
import { useQuery } from '../../hooks/useQuery';
import { useAppDispatch } from '../../hooks/useStore';
import { unlockWithPin } from '../../store/sessionThunks';
import type { PinFailure } from '../../vault/access/checkPin';
import type { LockStatus } from '../../vault/access/unlock';
import { FailureScreen } from '../Launch/FailureScreen';
import { ForgotPinSheet } from './ForgotPinSheet';
import { useBiometricUnlock } from './useBiometricUnlock';

interface UnlockViewProps {
  status: LockStatus;
  reloadStatus: () => void;
}

function UnlockView({ status, reloadStatus }: UnlockViewProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const biometrics = useBiometricUnlock(status);
  const [isForgotPinOpen, setIsForgotPinOpen] = useState(false);
  // A reload replaces `status`, which ends the failure.
  const [failedStatus, setFailedStatus] = useState<LockStatus | null>(null);

  const biometricAction = biometrics.type && {
    label: t(`biometrics.unlockWith.${biometrics.type}`),
    icon: BIOMETRIC_ICONS[biometrics.type],
    onPress: () => biometrics.unlock(),
  };

  async function checkPin(pin: string): Promise<PinFailure | null> {
    const result = await dispatch(unlockWithPin(pin));
    if (result.status === 'keyUnavailable') {
      setFailedStatus(status);
    }
    return result.status === 'success' || result.status === 'cancelled'
      ? null
      : result;
  }

  if (!status.isKeyAvailable || failedStatus === status) {
    return (
      <FailureScreen
        failure="keyUnavailable"
        onRetry={reloadStatus}
        otherAction={
          biometricAction && (
            <>
              <Button {...biometricAction} variant="secondary" />
              {biometrics.notice && (
                <Banner tone="danger" text={t('biometrics.failed')} />
              )}
            </>
          )
        }
      />
    );
  }
  return (
    <PinCheckScreen
      title={t('pin.enterTitle')}
      submitLabel={t('lock.unlock')}
      initialAttempts={status.attempts}
      notice={biometrics.notice}
      lockoutNote={
        biometrics.type
          ? t(`biometrics.stillAvailable.${biometrics.type}`)
          : undefined
      }
      padAction={biometricAction ?? undefined}
      checkPin={checkPin}
      secondaryAction={
        <Button
          label={t('lock.forgot')}
          variant="text"
          isCompact
          onPress={() => setIsForgotPinOpen(true)}
        />
      }
      sheet={
        isForgotPinOpen && (
          <ForgotPinSheet
            lastExportedAt={status.settings.lastExportedAt}
            biometricType={biometrics.type}
            onUnlockAndExport={() => {
              setIsForgotPinOpen(false);
              biometrics.unlock('Export');
            }}
            onClose={() => setIsForgotPinOpen(false)}
          />
        )
      }
    />
  );
}

export function LockScreen(): ReactElement | null {
  const status = useQuery(useVault().getLockStatus);
  if (status.hasFailed) {
    return (
      <FailureScreen failure="databaseUnreadable" onRetry={status.reload} />
    );
  }
  return (
    status.data && (
      <UnlockView status={status.data} reloadStatus={status.reload} />
    )
  );
}
