import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Icon } from './Icon';

interface SelectionMarkProps {
  shape: 'checkbox' | 'radio';
  isSelected: boolean;
}

export function SelectionMark({
  shape,
  isSelected,
}: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && (
        <Icon icon={Check} color="onAccent" size={15} strokeWidth={3} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checkbox: { borderRadius: 6 },
  radio: { borderRadius: RADIUS.pill },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
