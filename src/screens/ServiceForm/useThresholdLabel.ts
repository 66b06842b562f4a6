import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';

/** Returns a function that names a service's threshold override. */
export function useThresholdLabel(): (threshold: number | null) => string {
  const { t } = useTranslation();
  const vaultThreshold = useAppSelector(
    ({ settings }) => settings.lowThreshold,
  );
  return (threshold) => {
    if (threshold === null) {
      return t('form.thresholdDefault', {
        value: t('common.codeCount', { count: vaultThreshold }),
      });
    }
    return threshold === 0
      ? t('form.thresholdEmpty')
      : t('common.codeCount', { count: threshold });
  };
}
