import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

/** A screen's main actions, above the home indicator. */
export function Footer({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      {...viewProps}
      style={[
        styles.footer,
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
}));
