import Cpu from 'lucide-react-native/icons/cpu';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scale from 'lucide-react-native/icons/scale';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../app.json';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/ui/AppText';
import { RowGroup } from '../../components/ui/Card';
import { FeatureRow } from '../../components/ui/FeatureRow';
import { Header } from '../../components/ui/Header';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Section } from '../../components/ui/Section';
import { usePlatform } from '../../contexts/AppContext';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigators/types';
import { SPACING } from '../../theme/tokens';

export function AboutScreen({ navigation }: RouteProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { keyStore, screenGuard } = usePlatform();
  const isHardwareBacked = useQuery(
    useCallback(() => keyStore.isHardwareBacked(), [keyStore]),
  ).data;
  const protection = useQuery(
    useCallback(() => screenGuard.ensureProtection(), [screenGuard]),
  ).data;
  const keyFact = isHardwareBacked ? 'hardwareKey' : 'softwareKey';
  const screenFact = protection?.areScreenshotsBlocked
    ? 'screenshotsBlocked'
    : 'screenshotsAllowed';

  return (
    <ScrollScreen
      header={
        <Header
          title={t('settings.about')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <View style={styles.identity}>
        <AppMark size={72} />
        <AppText variant="title" style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {t('about.version', { version })}
        </AppText>
      </View>
      <Section title={t('about.protection')}>
        <RowGroup>
          <FeatureRow
            icon={WifiOff}
            tone="ok"
            title={t('about.noNetworkTitle')}
            body={t('about.noNetworkBody')}
            isPadded
          />
          {isHardwareBacked !== null && (
            <FeatureRow
              icon={Cpu}
              tone={isHardwareBacked ? 'ok' : 'warning'}
              title={t(`about.${keyFact}.title`)}
              body={t(`about.${keyFact}.body`)}
              isPadded
            />
          )}
          {protection && (
            <FeatureRow
              icon={EyeOff}
              tone={protection.areScreenshotsBlocked ? 'ok' : 'warning'}
              title={t(`about.${screenFact}.title`)}
              body={t(`about.${screenFact}.body`)}
              isPadded
            />
          )}
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          label={t('about.licenses')}
          icon={Scale}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.sm },
  name: { marginTop: SPACING.md },
});
