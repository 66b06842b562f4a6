import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { PinInput } from './usePinInput';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export interface PadAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

interface PinPadProps {
  input: PinInput;
  keyHeight: number;
  isDisabled: boolean;
  /** The key left of 0. It stays enabled. */
  action?: PadAction;
}

export function PinPad({
  input,
  keyHeight,
  isDisabled,
  action,
}: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyStyle = [styles.key, { height: keyHeight }];
  const disabledStyle = isDisabled && styles.disabled;

  const renderDigit = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      label={digit}
      isRepeatable
      disabled={isDisabled}
      onPress={() => input.appendDigit(digit)}
      style={[keyStyle, styles.digit, disabledStyle]}
      pressedStyle={styles.pressed}
    >
      <AppText variant="keypad" maxFontSizeMultiplier={1.3}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <View style={[styles.pad, { gap: keyHeight / 6 }]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join()} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {action ? (
          <Touchable
            label={action.label}
            onPress={action.onPress}
            style={keyStyle}
            pressedStyle={styles.pressed}
          >
            <Icon icon={action.icon} color="accentText" size={30} />
          </Touchable>
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigit('0')}
        <Touchable
          label={t('pin.deleteDigit')}
          isRepeatable
          disabled={isDisabled}
          onPress={input.deleteDigit}
          onLongPress={input.clear}
          style={[keyStyle, disabledStyle]}
          pressedStyle={styles.pressed}
        >
          <Icon icon={Delete} size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pad: { alignSelf: 'center' },
  row: { flexDirection: 'row', gap: SPACING.xl },
  key: {
    width: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  digit: { backgroundColor: colors.controlSurface },
  pressed: { backgroundColor: colors.meterTrack },
  disabled: { opacity: 0.35 },
}));
