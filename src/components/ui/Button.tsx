import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import {
  CONTROL_HEIGHT,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
}

const VARIANTS = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'text', fill: 'controlSurface' },
  muted: { content: 'text', fill: 'surfaceMuted' },
  danger: { content: 'onDanger', fill: 'dangerText' },
  text: { content: 'accentText' },
  dangerText: { content: 'dangerText' },
} satisfies Record<string, ButtonColors>;

const DISABLED: ButtonColors = { content: 'controlBorder', fill: 'border' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  hint?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Ignores presses without looking disabled. */
  isInert?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  hint,
  isCompact = false,
  isDisabled = false,
  isInert = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill }: ButtonColors = isDisabled
    ? DISABLED
    : VARIANTS[variant];
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      onPress={onPress}
      disabled={isDisabled || isInert || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && (
        <Icon icon={icon} color={content} size={isCompact ? 16 : 20} />
      )}
      <AppText
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  compact: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    gap: 6,
    paddingHorizontal: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
