import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/useTheme';
import { SheetHost } from './SheetHost';

export interface ScreenProps {
  header?: ReactNode;
  /** The open sheet, if any. */
  sheet?: ReactElement | null | false;
  children: ReactNode;
}

/** The page background and the top inset. Content applies the bottom inset itself. */
export function Screen({ header, sheet, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View
        aria-hidden={Boolean(sheet)}
        collapsable={false}
        style={[
          styles.content,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {header}
        {children}
      </View>
      <SheetHost sheet={sheet || null} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  content: { flex: 1 },
}));
