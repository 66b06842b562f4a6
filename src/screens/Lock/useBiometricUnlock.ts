import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../contexts/AppContext';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { LifecycleState } from '../../platform/AppLifecycle';
import type { BiometricType } from '../../platform/Biometrics';
import type { RouteName } from '../../store/routes';
import { unlockWithBiometrics } from '../../store/sessionThunks';
import type { LockStatus } from '../../vault/access/unlock';

interface BiometricUnlock {
  /** Null while biometric unlock is not on offer. */
  type: BiometricType | null;
  notice: string | null;
  unlock: (firstRoute?: RouteName) => void;
}

/** Prompts when the lock screen appears and when the user returns to it from another app. */
export function useBiometricUnlock({
  settings,
  biometricType,
}: LockStatus): BiometricUnlock {
  const { t } = useTranslation();
  const { lifecycle } = usePlatform();
  const dispatch = useAppDispatch();
  const [lastStatus, setLastStatus] = useState<string>(settings.biometricState);
  const isEnabled =
    settings.biometricState === 'enabled' && lastStatus !== 'invalidated';

  const unlocking = useAction(
    async (firstRoute?: RouteName) => {
      const prompt = {
        title: t('biometrics.unlockPrompt'),
        cancelLabel: t('biometrics.usePin'),
      };
      const result = await dispatch(unlockWithBiometrics(prompt, firstRoute));
      setLastStatus(result.status);
    },
    () => setLastStatus('failed'),
  );

  // After "Lock now", face recognition would undo the lock at once.
  const lockReason = useAppSelector(({ session }) => session.lockReason);
  const isPromptDueRef = useRef(lockReason === 'automatic');
  const handleLifecycleState = useEffectEvent((state: LifecycleState) => {
    // Android reports its own prompt as a move to the background.
    if (state === 'background' && !unlocking.isRunning) {
      isPromptDueRef.current = true;
    } else if (state === 'active' && isPromptDueRef.current) {
      isPromptDueRef.current = false;
      unlocking.run();
    }
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    handleLifecycleState(lifecycle.getState());
    return lifecycle.subscribeToState((state) => handleLifecycleState(state));
  }, [isEnabled, lifecycle]);

  const notices: Record<string, string> = {
    invalidated: t('biometrics.changed'),
    failed: t('biometrics.unlockFailed'),
  };
  return {
    type: isEnabled ? (biometricType ?? 'generic') : null,
    notice: notices[lastStatus] ?? null,
    unlock: unlocking.run,
  };
}
