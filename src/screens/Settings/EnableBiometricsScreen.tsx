import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinConfirmationScreen } from '../../components/pin/PinConfirmationScreen';
import { Header } from '../../components/ui/Header';
import { useToast } from '../../contexts/ToastContext';
import { useEnableBiometrics } from '../../hooks/useEnableBiometrics';
import type { RouteProps } from '../../navigators/types';

export function EnableBiometricsScreen({
  navigation,
}: RouteProps<'EnableBiometrics'>): ReactElement {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const enableBiometrics = useEnableBiometrics();

  async function handleConfirmed(): Promise<void> {
    const status = await enableBiometrics();
    if (status === 'success') {
      showToast(t('biometrics.enabled'), CircleCheck);
    } else if (status === 'failed') {
      showError(t('biometrics.enableFailed'));
    }
    // The user can leave, or the app can lock, while the prompt is open.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <PinConfirmationScreen
      header={<Header onBack={() => navigation.goBack()} />}
      title={t('pin.enterTitle')}
      body={t('settings.enableBiometricsBody')}
      onConfirmed={handleConfirmed}
    />
  );
}
