import type { LucideIcon } from 'lucide-react-native';
import { useContext, useEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext } from '../../contexts/ToastContext';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackPress } from '../../hooks/useBackPress';
import type { Tone } from '../../theme/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { SheetOpenContext } from './SheetHost';
import { Touchable } from './Touchable';

export interface SheetProps {
  title: string;
  body?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onClose: () => void;
  children?: ReactNode;
}

/** A bottom sheet, passed to a screen's `sheet` prop. */
export function Sheet({
  title,
  body,
  icon,
  tone,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useContext(SheetOpenContext);
  useBackPress(isOpen ? onClose : null);
  useAnnouncement(title);

  // The keyboard or a toast would cover the sheet.
  const setToast = useContext(ToastContext);
  useEffect(() => {
    Keyboard.dismiss();
    setToast?.(null);
  }, [setToast]);

  const progress = useAnimatedTarget(isOpen ? 1 : 0, 0);
  const scrimStyle = useAnimatedStyle(
    () => ({ opacity: progress.get() }),
    [progress],
  );
  const panelStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: `${(1 - progress.get()) * 100}%` }] }),
    [progress],
  );

  // The keyboard shrinks the sheet, whose field and buttons are at the end.
  const scrollRef = useRef<ScrollView>(null);
  const heightRef = useRef(0);
  function scrollToEndOnShrink({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height < heightRef.current) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
    heightRef.current = nativeEvent.layout.height;
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, !isOpen && styles.inert]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
      />
      <Touchable
        label={t('common.close')}
        onPress={onClose}
        style={[
          styles.dismissArea,
          { minHeight: insets.top + MIN_TARGET_SIZE },
        ]}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.panel, panelStyle]}
      >
        <ScrollView
          ref={scrollRef}
          onLayout={scrollToEndOnShrink}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          {icon && <IconTile icon={icon} tone={tone} />}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {body && (
            <AppText color="textMuted" style={styles.body}>
              {body}
            </AppText>
          )}
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },
  inert: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
  body: { marginTop: -SPACING.xs },
}));
