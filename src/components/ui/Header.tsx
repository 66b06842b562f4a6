import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title?: string;
  onBack?: () => void;
  children?: ReactNode;
}

export function Header({ title, onBack, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          label={t('common.back')}
          icon={ArrowLeft}
          color="text"
          onPress={onBack}
        />
      )}
      {title && (
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
  },
  title: { flex: 1, paddingLeft: SPACING.xs },
});
