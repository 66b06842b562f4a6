import { useContext } from 'react';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type {
  GestureResponderEvent,
  PressableProps,
  Role,
  StyleProp,
  ViewStyle,
} from 'react-native';
import { useVault } from '../../contexts/AppContext';
import { BlockTapsContext } from './DoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress: () => void;
  role?: Role;
  /** Whether two quick taps are both meant, as on a PIN key. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

const DIMMED: ViewStyle = { opacity: 0.6 };

/** The base of every control: a role, a label and a pressed state. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  isRepeatable = false,
  style,
  pressedStyle = DIMMED,
  ...pressableProps
}: TouchableProps): ReactElement {
  const vault = useVault();
  const blockTaps = useContext(BlockTapsContext);

  function handlePress(event?: GestureResponderEvent): void {
    // A screen reader activates a control without a touch, and so without a position.
    vault.recordInteraction();
    if (!isRepeatable && event?.nativeEvent.pageX) {
      blockTaps(event.nativeEvent);
    }
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      onPress={handlePress}
    />
  );
}
