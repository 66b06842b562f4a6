import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Input } from './Input';
import type { InputProps } from './Input';

export interface TextFieldProps extends InputProps {
  isOptional?: boolean;
  hint?: string;
  error?: string | null;
  /** Shown beside the label. */
  actions?: ReactNode;
  /** Shown inside the box, after the text. */
  accessory?: ReactNode;
}

export function TextField({
  isOptional = false,
  hint,
  error,
  actions,
  accessory,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View
        style={[styles.labelRow, actions ? styles.labelRowWithActions : null]}
      >
        <AppText variant="secondaryStrong" style={styles.label}>
          {inputProps.label}
          {isOptional && (
            <AppText variant="secondary" color="textMuted">
              {` ${t('common.optional')}`}
            </AppText>
          )}
        </AppText>
        {actions}
      </View>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        <Input
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {accessory}
      </View>
      {error ? <ErrorText text={error} /> : null}
      {hint && !error ? (
        <AppText variant="footnote" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  labelRowWithActions: { marginVertical: -6 },
  label: { flexGrow: 1, flexShrink: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalid: {
    borderColor: colors.dangerText,
    boxShadow: `0 0 0 1px ${colors.dangerText}`,
  },
  input: { minHeight: 48, padding: SPACING.md },
  multiline: { minHeight: 76, maxHeight: 200, textAlignVertical: 'top' },
}));
