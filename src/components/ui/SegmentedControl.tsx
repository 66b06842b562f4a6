import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from './AppText';
import type { Choice } from './OptionSheet';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  title,
  options,
  selectedValue,
  onSelect,
}: Choice<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={title} style={styles.control}>
      {options.map(({ label, value }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'text' : 'textMuted'}
              isCentered
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  control: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.control + 2,
    backgroundColor: colors.border,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.surface },
}));
