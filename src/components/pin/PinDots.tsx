import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { MIN_PIN_LENGTH } from '../../lib/limits';
import { RADIUS } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 50;

function PinDot({ isFilled }: { isFilled: boolean }): ReactElement {
  const styles = useStyles();
  const opacity = useAnimatedTarget(isFilled ? 1 : 0, 0);
  const fillStyle = useAnimatedStyle(
    () => ({ opacity: opacity.get() }),
    [opacity],
  );
  return (
    <View style={styles.dot}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

interface PinDotsProps {
  digitCount: number;
  /** The dots shake whenever this grows. */
  rejectionCount: number;
}

export function PinDots({
  digitCount,
  rejectionCount,
}: PinDotsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: offset.get() }] }),
    [offset],
  );

  useEffect(() => {
    if (rejectionCount > 0) {
      const steps = SHAKE_OFFSETS.map((target) =>
        withTiming(target, { duration: SHAKE_STEP_MS }),
      );
      offset.set(withSequence(...steps));
    }
  }, [offset, rejectionCount]);

  return (
    <Animated.View
      accessible
      role="status"
      aria-label={t('pin.digitCount', { count: digitCount })}
      style={[styles.dots, digitCount > 9 && styles.denseDots, shakeStyle]}
    >
      {Array.from(
        { length: Math.max(digitCount, MIN_PIN_LENGTH) },
        (_, index) => (
          <PinDot key={index} isFilled={index < digitCount} />
        ),
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dots: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: 14 },
  denseDots: { gap: 10 },
  dot: {
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  fill: {
    position: 'absolute',
    top: -2,
    left: -2,
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
