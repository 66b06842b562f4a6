import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_PIN_LENGTH } from '../../lib/limits';
import { SPACING } from '../../theme/tokens';
import { AppMark } from '../AppMark';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Footer } from '../ui/Footer';
import { Screen } from '../ui/Screen';
import type { ScreenProps } from '../ui/Screen';
import { PinDots } from './PinDots';
import { PinPad } from './PinPad';
import type { PadAction } from './PinPad';
import type { PinInput } from './usePinInput';

/** The parts of a PIN screen that its caller chooses. */
export interface PinScreenFrame extends Pick<ScreenProps, 'header' | 'sheet'> {
  title: string;
  body?: string;
  submitLabel: string;
  padAction?: PadAction;
  /** Shown below the submit button. */
  secondaryAction?: ReactNode;
}

interface PinScreenProps extends PinScreenFrame {
  input: PinInput;
  note?: string | null;
  error?: string | null;
  /** Replaces the dots and disables the pad. */
  lockout?: ReactNode;
  isSubmitting: boolean;
  onSubmit: () => void;
}

/** The largest keys with which the whole screen fits the window. */
function getKeyHeight(windowHeight: number): number {
  if (windowHeight >= 800) {
    return 76;
  }
  return windowHeight >= 660 ? 62 : 48;
}

export function PinScreen({
  header,
  sheet,
  title,
  body,
  submitLabel,
  padAction,
  secondaryAction,
  input,
  note,
  error,
  lockout,
  isSubmitting,
  onSubmit,
}: PinScreenProps): ReactElement {
  const keyHeight = getKeyHeight(useWindowDimensions().height);
  useAnnouncement(title);
  return (
    <Screen header={header} sheet={sheet}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.prompt}>
          {!header && (
            <View style={styles.mark}>
              <AppMark size={keyHeight - SPACING.md} />
            </View>
          )}
          <AppText
            role="heading"
            variant={header && keyHeight > 48 ? 'display' : 'title'}
            isCentered
          >
            {title}
          </AppText>
          {body && (
            <AppText color="textMuted" isCentered style={styles.body}>
              {body}
            </AppText>
          )}
          {lockout ?? (
            <PinDots
              digitCount={input.pin.length}
              rejectionCount={input.rejectionCount}
            />
          )}
          <View style={styles.message}>
            {error ? (
              <ErrorText text={error} isCentered />
            ) : (
              <AppText variant="secondary" color="textMuted" isCentered>
                {note}
              </AppText>
            )}
          </View>
        </View>
        <PinPad
          input={input}
          keyHeight={keyHeight}
          isDisabled={Boolean(lockout) || isSubmitting}
          action={padAction}
        />
        <Footer style={styles.footer}>
          <Button
            label={submitLabel}
            isDisabled={input.pin.length < MIN_PIN_LENGTH || Boolean(lockout)}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
          {secondaryAction}
        </Footer>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xl,
  },
  mark: { marginVertical: SPACING.sm },
  body: { maxWidth: 290 },
  message: { maxWidth: 300, minHeight: 44, paddingBottom: SPACING.xs },
  footer: { gap: SPACING.xs, paddingTop: SPACING.lg },
});
