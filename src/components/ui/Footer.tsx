import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

interface FooterProps extends ViewProps {
  /** For a footer that content scrolls under. */
  hasDivider?: boolean;
}

/** A screen's main actions, above the home indicator. */
export function Footer({
  hasDivider = false,
  style,
  ...viewProps
}: FooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      {...viewProps}
      style={[
        styles.footer,
        hasDivider && styles.divider,
        { paddingBottom: insets.bottom + SPACING.md },
        style,
      ]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
