import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { RADIUS } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  icon: LucideIcon;
  description?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onToggle: () => void;
}

/** The whole row is the switch, which gives it one label and a large target. */
export function SwitchRow({
  isOn,
  onToggle,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const offset = useAnimatedTarget(isOn ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: offset.get() }] }),
    [offset],
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={onToggle}
      trailing={
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            rowProps.isDisabled && styles.disabled,
          ]}
        >
          <Animated.View
            style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.meterTrack,
  },
  trackOn: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textMuted,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
