import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import { RowGroup } from '../../components/ui/Card';
import { FeatureRow } from '../../components/ui/FeatureRow';
import { Header } from '../../components/ui/Header';
import { ListRow } from '../../components/ui/ListRow';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { usePlatform } from '../../contexts/AppContext';
import { useToast } from '../../contexts/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { runBestEffort } from '../../lib/runBestEffort';
import type { Preferences } from '../../lib/settings';
import type { RouteProps } from '../../navigators/types';
import { updatePreferences } from '../../store/settingsThunks';
import { BiometricsRow } from './BiometricsRow';
import { useForegroundQuery } from './useForegroundQuery';
import { usePreferenceChoices } from './usePreferenceChoices';
import type { ChoiceKey } from './usePreferenceChoices';

export function SettingsScreen({
  navigation,
}: RouteProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { notifier } = usePlatform();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const choices = usePreferenceChoices();
  const [openChoice, setOpenChoice] = useState<ChoiceKey | null>(null);
  const areNotificationsOn = useAppSelector(
    ({ settings }) => settings.notificationsEnabled,
  );
  const permission = useForegroundQuery(
    useCallback(() => notifier.getPermission(), [notifier]),
  );

  const saving = useAction(
    async (changes: Partial<Preferences>) => {
      await dispatch(updatePreferences(changes));
      if (changes.notificationsEnabled) {
        void runBestEffort(() => notifier.requestPermission()).then(
          permission.reload,
        );
      }
    },
    () => showError(t('common.saveFailed')),
  );

  const renderChoiceRow = (key: ChoiceKey, icon: LucideIcon): ReactElement => (
    <ListRow
      label={choices[key].title}
      value={choices[key].selectedLabel}
      icon={icon}
      onPress={() => setOpenChoice(key)}
    />
  );

  return (
    <ScrollScreen
      header={
        <Header
          title={t('settings.title')}
          onBack={() => navigation.goBack()}
        />
      }
      sheet={
        openChoice && (
          <OptionSheet
            {...choices[openChoice]}
            onSelect={(value) => saving.run({ [openChoice]: value })}
            onClose={() => setOpenChoice(null)}
          />
        )
      }
    >
      <Section title={t('settings.security')}>
        <RowGroup>
          <ListRow
            label={t('settings.changePin')}
            icon={RectangleEllipsis}
            onPress={() => navigation.navigate('ChangePin')}
          />
          <BiometricsRow
            onEnable={() => navigation.navigate('EnableBiometrics')}
          />
          {renderChoiceRow('autoLockSeconds', Timer)}
          {renderChoiceRow('clipboardClearSeconds', ClipboardX)}
        </RowGroup>
      </Section>
      <Section title={t('settings.alerts')}>
        <RowGroup>
          <SwitchRow
            label={t('settings.notifications')}
            icon={Bell}
            isOn={areNotificationsOn}
            onToggle={() =>
              saving.run({ notificationsEnabled: !areNotificationsOn })
            }
          />
          {renderChoiceRow('lowThreshold', Gauge)}
        </RowGroup>
        {areNotificationsOn && permission.data === 'denied' && (
          <Banner
            tone="warning"
            text={t('settings.notificationsDenied')}
            action={{
              label: t('settings.openSystemSettings'),
              onPress: () =>
                void runBestEffort(() => notifier.openSystemSettings()),
            }}
          />
        )}
      </Section>
      <Section title={t('settings.about')}>
        <RowGroup>
          <FeatureRow
            icon={WifiOff}
            title={t('about.noNetworkTitle')}
            body={t('about.noNetworkBody')}
            isPadded
          />
          <ListRow
            label={t('settings.aboutRow')}
            icon={Info}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          label={t('settings.wipe')}
          icon={Trash}
          isDestructive
          onPress={() => navigation.navigate('WipeVault')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
