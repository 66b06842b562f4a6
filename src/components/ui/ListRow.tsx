import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  description?: string | null;
  value?: string;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  onPress,
  icon,
  leading,
  description,
  value,
  trailing = <Icon icon={ChevronRight} size={18} />,
  role,
  isChecked,
  isDisabled,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  // A long description must not push the value onto its own line.
  const isTruncated = Boolean(description && value);
  return (
    <Touchable
      label={value ? `${label}, ${value}` : label}
      accessibilityHint={description ?? undefined}
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      {leading}
      {icon && (
        <Icon icon={icon} color={isDestructive ? 'dangerText' : 'textMuted'} />
      )}
      <View style={styles.content}>
        <View style={[styles.labels, isTruncated && styles.truncatedLabels]}>
          <AppText color={isDestructive ? 'dangerText' : 'text'}>
            {label}
          </AppText>
          {description ? (
            <AppText
              variant="footnote"
              color="textMuted"
              numberOfLines={isTruncated ? 1 : undefined}
            >
              {description}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            variant={leading ? 'secondary' : 'body'}
            color="textMuted"
            style={styles.value}
          >
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  truncatedLabels: { flexBasis: '50%' },
  value: { flexShrink: 1 },
}));
