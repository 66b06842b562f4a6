import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { SECRET_KEYBOARD_TYPE } from '../../components/ui/Input';
import { TextField } from '../../components/ui/TextField';
import { SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { useCodesText } from './useCodesText';

/** Without it, Android's password keyboard shows Done instead of a line break. */
const LINE_BREAK_KEY = Platform.OS === 'android' ? 'none' : undefined;

interface CodesFieldProps {
  text: string;
  onChange: (text: string) => void;
}

export function CodesField({ text, onChange }: CodesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { problem, changeText, pasteText, openFile } = useCodesText(
    text,
    onChange,
  );
  return (
    <TextField
      label={t('form.codes')}
      placeholder={t('form.codesPlaceholder')}
      value={text}
      onChangeText={changeText}
      error={problem && t(`form.importProblem.${problem}`)}
      multiline
      keyboardType={SECRET_KEYBOARD_TYPE}
      returnKeyType={LINE_BREAK_KEY}
      smartInsertDelete={false}
      style={[text !== '' && TYPOGRAPHY.codeInput, styles.input]}
      actions={
        <View style={styles.actions}>
          <Button
            label={t('form.paste')}
            icon={ClipboardPaste}
            variant="text"
            isCompact
            onPress={pasteText}
          />
          <Button
            label={t('form.openFile')}
            icon={FileText}
            variant="text"
            isCompact
            onPress={openFile}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { height: 136 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    marginRight: -SPACING.sm,
  },
});
