import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps, Role, StyleProp, ViewStyle } from 'react-native';
import { useVault } from '../../contexts/AppContext';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress: () => void;
  role?: Role;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

const DIMMED: ViewStyle = { opacity: 0.6 };

/** The base of every control: a role, a label and a pressed state. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  style,
  pressedStyle = DIMMED,
  ...pressableProps
}: TouchableProps): ReactElement {
  const vault = useVault();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      onPress={() => {
        // A screen reader activates a control without a touch event.
        vault.recordInteraction();
        onPress();
      }}
    />
  );
}
