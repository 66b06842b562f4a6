import FileDown from 'lucide-react-native/icons/file-down';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { MAX_SERVICE_COUNT } from '../../lib/limits';
import type { RouteProps } from '../../navigators/types';
import { lockApp } from '../../store/sessionThunks';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/tokens';
import { BrandHeader } from './BrandHeader';
import { EmptyVault } from './EmptyVault';
import { ExportReminder } from './ExportReminder';
import { SearchField } from './SearchField';
import { ServiceSections } from './ServiceSections';

export function ServiceListScreen({
  navigation,
}: RouteProps<'ServiceList'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { showError } = useToast();
  const serviceCount = useAppSelector(({ services }) => services.items.length);
  const isReminderDue = useAppSelector(
    ({ settings }) => settings.isExportReminderDue,
  );
  const [query, setQuery] = useState('');

  const openService = useCallback(
    (serviceId: string) => navigation.navigate('ServiceDetail', { serviceId }),
    [navigation],
  );

  function openExport(): void {
    navigation.navigate('Export');
  }

  function openForm(): void {
    if (serviceCount >= MAX_SERVICE_COUNT) {
      showError(t('list.serviceLimit', { limit: MAX_SERVICE_COUNT }));
      return;
    }
    // The search could hide the new service.
    setQuery('');
    navigation.navigate('ServiceForm', { mode: 'add' });
  }

  const header = (
    <BrandHeader>
      <IconButton
        label={t('list.lockNow')}
        icon={Lock}
        onPress={() => dispatch(lockApp('user'))}
      />
      <IconButton
        label={t('list.export')}
        icon={FileDown}
        onPress={openExport}
      />
      <IconButton
        label={t('list.settings')}
        icon={Settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </BrandHeader>
  );

  if (serviceCount === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyVault
          onAdd={openForm}
          onRestore={() => navigation.navigate('Restore')}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <SearchField query={query} onChange={setQuery} />
      <ServiceSections
        query={query}
        header={
          isReminderDue && query === '' ? (
            <ExportReminder onExport={openExport} />
          ) : null
        }
        onOpen={openService}
      />
      <Button
        label={t('list.addService')}
        icon={Plus}
        onPress={openForm}
        style={[styles.floatingButton, { bottom: insets.bottom + SPACING.lg }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: SPACING.lg,
    paddingRight: SPACING.xl,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
