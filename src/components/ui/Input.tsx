import type { ReactElement, Ref } from 'react';
import { Platform, TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';
import { useVault } from '../../contexts/AppContext';
import { TYPOGRAPHY } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/**
 * The keyboard for a visible secret. On Android only a password keyboard does
 * not learn, and on iOS only the ASCII one leaves quotes and dashes unchanged.
 */
export const SECRET_KEYBOARD_TYPE =
  Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export interface InputProps extends TextInputProps {
  label: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** The base of every text input: no correction or autofill, and typing counts as activity. */
export function Input({
  label,
  onChangeText,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const vault = useVault();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.text}
      {...inputProps}
      style={[
        TYPOGRAPHY.body,
        // iOS draws a single line off centre when it has a line height.
        !inputProps.multiline && { lineHeight: undefined },
        { flex: 1, minWidth: 0, color: colors.text },
        style,
      ]}
      onChangeText={(text) => {
        vault.recordInteraction();
        onChangeText(text);
      }}
    />
  );
}
