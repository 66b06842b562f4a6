import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { TYPOGRAPHY } from '../../theme/tokens';
import type { TextVariant } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { minWidth: 0, color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
