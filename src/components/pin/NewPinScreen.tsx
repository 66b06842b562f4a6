import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useBackPress } from '../../hooks/useBackPress';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../lib/limits';
import { StepHeader } from '../StepHeader';
import { PinScreen } from './PinScreen';
import { usePinInput } from './usePinInput';

interface NewPinScreenProps {
  title: string;
  /** The step at which the PIN is chosen. Repeating it is the next one. */
  firstStep: number;
  stepCount: number;
  savingText?: string;
  failureText: string;
  savePin: (pin: string) => Promise<void>;
  onBack: () => void;
}

/** Takes a new PIN twice. */
export function NewPinScreen({
  title,
  firstStep,
  stepCount,
  savingText,
  failureText,
  savePin,
  onBack,
}: NewPinScreenProps): ReactElement {
  const { t } = useTranslation();
  const input = usePinInput();
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const saving = useAction(savePin, () => setError(failureText));
  const isRepeating = chosenPin !== null;

  function handleBack(): void {
    if (saving.isRunning) {
      return;
    }
    if (isRepeating) {
      setChosenPin(null);
      setError(null);
      input.clear();
    } else {
      onBack();
    }
  }
  useBackPress(handleBack);

  function handleSubmit(): void {
    setError(null);
    if (!isRepeating) {
      setChosenPin(input.pin);
      input.clear();
    } else if (input.pin === chosenPin) {
      saving.run(chosenPin);
    } else {
      setError(t('pin.mismatch'));
      input.reject();
    }
  }

  return (
    <PinScreen
      header={
        <StepHeader
          step={isRepeating ? firstStep + 1 : firstStep}
          stepCount={stepCount}
          onBack={handleBack}
        />
      }
      title={isRepeating ? t('pin.repeatTitle') : title}
      body={
        isRepeating
          ? t('pin.repeatBody')
          : t('pin.chooseBody', { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH })
      }
      submitLabel={t('common.continue')}
      input={input}
      note={saving.isRunning ? savingText : null}
      error={error}
      isSubmitting={saving.isRunning}
      onSubmit={handleSubmit}
    />
  );
}
