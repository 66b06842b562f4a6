import FileDown from 'lucide-react-native/icons/file-down';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FeatureRow } from '../../components/ui/FeatureRow';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SPACING } from '../../theme/tokens';

const SHORT_WINDOW_HEIGHT = 660;

const FEATURES = [
  { key: 'offline', icon: WifiOff },
  { key: 'encrypted', icon: ShieldCheck },
  { key: 'backup', icon: FileDown },
] as const;

interface WelcomeScreenProps {
  onCreate: () => void;
  onRestore: () => void;
}

export function WelcomeScreen({
  onCreate,
  onRestore,
}: WelcomeScreenProps): ReactElement {
  const { t } = useTranslation();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <ScrollScreen
      footer={
        <>
          <Button label={t('onboarding.create')} onPress={onCreate} />
          <Button
            label={t('restore.title')}
            variant="text"
            isCompact={isShort}
            onPress={onRestore}
          />
        </>
      }
    >
      <View style={[styles.content, isShort && styles.shortContent]}>
        <AppMark size={isShort ? 44 : 72} />
        <View style={styles.introduction}>
          <AppText role="heading" variant={isShort ? 'title' : 'hero'}>
            {t('onboarding.title')}
          </AppText>
          <AppText variant={isShort ? 'secondary' : 'body'} color="textMuted">
            {t('onboarding.body')}
          </AppText>
        </View>
        {FEATURES.map(({ key, icon }) => (
          <FeatureRow
            key={key}
            icon={icon}
            title={t(`onboarding.${key}.title`)}
            body={t(`onboarding.${key}.body`)}
          />
        ))}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  shortContent: { gap: SPACING.md, paddingHorizontal: 0 },
  introduction: { maxWidth: 340, gap: SPACING.sm },
});
