import { useTranslation } from 'react-i18next';
import { runBestEffort } from '../lib/runBestEffort';
import type { BiometricStoreStatus } from '../platform/Biometrics';
import { enableBiometrics } from '../store/settingsThunks';
import { useAppDispatch } from './useStore';

/** Returns a function that shows the system prompt and creates the biometric slot. */
export function useEnableBiometrics(): () => Promise<BiometricStoreStatus> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const prompt = {
    title: t('biometrics.enablePrompt'),
    cancelLabel: t('common.cancel'),
  };
  return async () =>
    (await runBestEffort(() => dispatch(enableBiometrics(prompt)))) ?? 'failed';
}
