import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BIOMETRIC_ICONS } from '../../components/biometricIcons';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useVault } from '../../contexts/AppContext';
import { useToast } from '../../contexts/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { disableBiometrics } from '../../store/settingsThunks';
import { useForegroundQuery } from './useForegroundQuery';

export function BiometricsRow({
  onEnable,
}: {
  onEnable: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const isEnabled = useAppSelector(
    ({ settings }) => settings.biometricState === 'enabled',
  );
  const { data: availableType, isLoading } = useForegroundQuery(
    useVault().getBiometricType,
  );
  const disabling = useAction(
    () => dispatch(disableBiometrics()),
    () => showError(t('common.saveFailed')),
  );

  const type = availableType ?? 'generic';
  const isUnavailable = availableType === null && !isLoading;
  return (
    <SwitchRow
      label={t(`biometrics.unlockWith.${type}`)}
      icon={BIOMETRIC_ICONS[type]}
      description={
        isUnavailable ? t('settings.biometricsUnavailable') : undefined
      }
      isOn={isEnabled}
      isDisabled={isUnavailable && !isEnabled}
      onToggle={isEnabled ? disabling.run : onEnable}
    />
  );
}
