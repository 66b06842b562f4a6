import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/tokens';
import { Footer } from './Footer';
import { Screen } from './Screen';
import type { ScreenProps } from './Screen';

interface ScrollScreenProps extends ScreenProps {
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode;
  hasFooterDivider?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function ScrollScreen({
  footer,
  hasFooterDivider,
  scrollRef,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        style={styles.scroll}
        bottomOffset={footerHeight + SPACING.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.lg + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer
            hasDivider={hasFooterDivider}
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
