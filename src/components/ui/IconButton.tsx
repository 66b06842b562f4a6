import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '../../theme/colors';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  size = 22,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={styles.button}
      pressedStyle={styles.pressed}
    >
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pressed: { backgroundColor: colors.surfacePressed },
}));
