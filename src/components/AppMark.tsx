import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

/** Draws assets/mark.svg. */
export function AppMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={colors.accent} />
        <G
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={8}
          strokeLinecap="round"
        >
          <Circle cx={30} cy={44} r={12} />
          <Path d="M42 44h36" />
        </G>
        <G fill={colors.onAccent}>
          <Circle cx={54} cy={58} r={4.5} />
          <Circle cx={66} cy={58} r={4.5} />
          <Circle cx={78} cy={58} r={4.5} opacity={0.35} />
        </G>
      </Svg>
    </View>
  );
}
