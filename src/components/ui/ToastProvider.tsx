import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext } from '../../contexts/ToastContext';
import type { ToastMessage } from '../../contexts/ToastContext';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { FLOATING_SHADOW, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VISIBLE_MS = 3000;
/** Clears a footer with a button and a notice. */
const FOOTER_CLEARANCE = 128;

function Toast({ text, icon }: ToastMessage): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useAnimatedTarget(1, 0);
  const slideStyle = useAnimatedStyle(
    () => ({
      opacity: progress.get(),
      transform: [{ translateY: (1 - progress.get()) * SPACING.lg }],
    }),
    [progress],
  );
  return (
    <Animated.View
      style={[
        styles.toast,
        { bottom: insets.bottom + FOOTER_CLEARANCE },
        slideStyle,
      ]}
    >
      <Icon icon={icon} color="background" size={18} />
      <AppText
        role="alert"
        variant="secondaryStrong"
        color="background"
        style={styles.text}
      >
        {text}
      </AppText>
    </Animated.View>
  );
}

/** Mounted with the vault's screens, so that a lock removes any toast. */
export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = setTimeout(() => setMessage(null), VISIBLE_MS);
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && <Toast {...message} />}
    </ToastContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: 20,
    pointerEvents: 'none',
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexShrink: 1 },
}));
