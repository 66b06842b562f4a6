import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { Header } from './ui/Header';
import { ProgressBar } from './ui/ProgressBar';

interface StepHeaderProps {
  /** One-based. */
  step: number;
  stepCount: number;
  onBack?: () => void;
}

export function StepHeader({
  step,
  stepCount,
  onBack,
}: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Header onBack={onBack}>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.step', { step, stepCount })}
        style={[styles.steps, !onBack && styles.withoutBack]}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <ProgressBar key={index} fraction={index < step ? 1 : 0} height={5} />
        ))}
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  steps: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    marginRight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
  },
  withoutBack: { marginLeft: MIN_TARGET_SIZE },
});
