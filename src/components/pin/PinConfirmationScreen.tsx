import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVault } from '../../contexts/AppContext';
import { useQuery } from '../../hooks/useQuery';
import { Banner } from '../ui/Banner';
import { ScrollScreen } from '../ui/ScrollScreen';
import { PinCheckScreen } from './PinCheckScreen';
import type { PinScreenFrame } from './PinScreen';

interface PinConfirmationScreenProps extends Omit<
  PinScreenFrame,
  'submitLabel'
> {
  onConfirmed: () => Promise<void> | void;
}

/** Confirms the PIN before a sensitive change in Settings. */
export function PinConfirmationScreen({
  onConfirmed,
  ...frame
}: PinConfirmationScreenProps): ReactElement {
  const { t } = useTranslation();
  const vault = useVault();
  const lockStatus = useQuery(vault.getLockStatus);

  if (!lockStatus.data) {
    return (
      <ScrollScreen header={frame.header}>
        {lockStatus.hasFailed && (
          <Banner
            tone="danger"
            text={t('pin.storageFailed')}
            action={{ label: t('common.retry'), onPress: lockStatus.reload }}
          />
        )}
      </ScrollScreen>
    );
  }
  return (
    <PinCheckScreen
      {...frame}
      submitLabel={t('common.continue')}
      initialAttempts={lockStatus.data.attempts}
      checkPin={async (pin) => {
        const result = await vault.verifyPin(pin);
        if (result.status !== 'success') {
          return result;
        }
        await onConfirmed();
        return null;
      }}
    />
  );
}
