import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import type { ColorName } from '../../theme/colors';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface ProgressBarProps {
  fraction: number;
  color?: ColorName;
  height?: number;
}

/** Fills the width of a row. The parent carries the role and the label. */
export function ProgressBar({
  fraction,
  color = 'accent',
  height = 6,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const filledFraction = useAnimatedTarget(fraction);
  const fillStyle = useAnimatedStyle(
    () => ({ width: `${filledFraction.get() * 100}%` }),
    [filledFraction],
  );
  return (
    <View style={[styles.track, { backgroundColor: colors.meterTrack }]}>
      <Animated.View
        style={[
          styles.fill,
          { height, backgroundColor: colors[color] },
          fillStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.pill },
  fill: { borderRadius: RADIUS.pill },
});
