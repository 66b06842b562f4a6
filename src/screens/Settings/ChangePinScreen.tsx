import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPinScreen } from '../../components/pin/NewPinScreen';
import { PinConfirmationScreen } from '../../components/pin/PinConfirmationScreen';
import { StepHeader } from '../../components/StepHeader';
import { useVault } from '../../contexts/AppContext';
import { useToast } from '../../contexts/ToastContext';
import type { RouteProps } from '../../navigators/types';

const STEP_COUNT = 3;

export function ChangePinScreen({
  navigation,
}: RouteProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation();
  const vault = useVault();
  const { showToast } = useToast();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const goBack = (): void => navigation.goBack();

  if (!isConfirmed) {
    return (
      <PinConfirmationScreen
        header={<StepHeader step={1} stepCount={STEP_COUNT} onBack={goBack} />}
        title={t('settings.currentPinTitle')}
        onConfirmed={() => setIsConfirmed(true)}
      />
    );
  }
  return (
    <NewPinScreen
      title={t('pin.chooseNewTitle')}
      firstStep={2}
      stepCount={STEP_COUNT}
      failureText={t('common.saveFailed')}
      savePin={async (pin) => {
        await vault.changePin(pin);
        showToast(t('settings.pinChanged'), CircleCheck);
        goBack();
      }}
      onBack={goBack}
    />
  );
}
