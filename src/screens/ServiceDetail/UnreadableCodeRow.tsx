import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { useCodeRowStyles } from './useCodeRowStyles';

interface UnreadableCodeRowProps {
  displayNumber: number;
  onDelete: () => void;
}

export function UnreadableCodeRow({
  displayNumber,
  onDelete,
}: UnreadableCodeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useCodeRowStyles();
  return (
    <View style={styles.row}>
      <View accessible style={styles.code}>
        <AppText variant="secondary" color="textMuted" style={styles.number}>
          {displayNumber}
        </AppText>
        <View style={styles.value}>
          <AppText variant="bodyStrong" color="dangerText">
            {t('detail.unreadable')}
          </AppText>
        </View>
      </View>
      <Button
        label={t('detail.deleteCode')}
        hint={t('detail.codeHint', { number: displayNumber })}
        variant="dangerText"
        isCompact
        onPress={onDelete}
      />
    </View>
  );
}
