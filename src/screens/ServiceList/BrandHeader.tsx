import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/ui/AppText';
import { Header } from '../../components/ui/Header';

export function BrandHeader({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Header>
      <View style={styles.brand}>
        <AppMark size={32} />
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2}>
          {t('common.appName')}
        </AppText>
      </View>
      {children}
    </Header>
  );
}

const styles = StyleSheet.create({
  brand: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
  },
});
