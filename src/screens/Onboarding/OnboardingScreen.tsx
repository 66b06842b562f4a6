import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPinScreen } from '../../components/pin/NewPinScreen';
import { useVault } from '../../contexts/AppContext';
import { useQuery } from '../../hooks/useQuery';
import { useAppDispatch } from '../../hooks/useStore';
import { setUpVault } from '../../store/sessionThunks';
import { WelcomeScreen } from './WelcomeScreen';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const biometricType = useQuery(useVault().getBiometricType).data;
  const [goal, setGoal] = useState<'create' | 'restore' | null>(null);

  if (goal === null) {
    return (
      <WelcomeScreen
        onCreate={() => setGoal('create')}
        onRestore={() => setGoal('restore')}
      />
    );
  }
  return (
    <NewPinScreen
      title={t('pin.chooseTitle')}
      firstStep={1}
      stepCount={biometricType ? 3 : 2}
      savingText={t('onboarding.creating')}
      failureText={t('onboarding.creationFailed')}
      savePin={(pin) =>
        dispatch(setUpVault(pin, goal === 'restore' ? 'Restore' : undefined))
      }
      onBack={() => setGoal(null)}
    />
  );
}
