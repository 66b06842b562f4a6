import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Message } from '../../components/ui/Message';
import { SectionTitle } from '../../components/ui/Section';
import { useAppSelector } from '../../hooks/useStore';
import { groupServices } from '../../lib/groupServices';
import type { ServiceGroup } from '../../lib/groupServices';
import { searchServices } from '../../lib/searchServices';
import type { ServiceSummary } from '../../lib/service';
import { getServiceStatus } from '../../lib/serviceStatus';
import { SPACING } from '../../theme/tokens';
import { ServiceRow } from './ServiceRow';

const FLOATING_BUTTON_CLEARANCE = 88;

interface ServiceSectionsProps {
  query: string;
  header: ReactElement | null;
  onOpen: (serviceId: string) => void;
}

export function ServiceSections({
  query,
  header,
  onOpen,
}: ServiceSectionsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const services = useAppSelector((state) => state.services.items);
  const threshold = useAppSelector((state) => state.settings.lowThreshold);
  const groups = useMemo(
    () => groupServices(searchServices(services, query), threshold),
    [services, query, threshold],
  );

  return (
    <SectionList<ServiceSummary, ServiceGroup>
      sections={groups}
      keyExtractor={(service) => service.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <ServiceRow
            service={item}
            status={getServiceStatus(item, threshold)}
            onOpen={onOpen}
          />
        </View>
      )}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionTitle}>
          <SectionTitle title={t(`list.${section.key}`)} />
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      ListEmptyComponent={
        <View style={styles.noResults}>
          <Message
            icon={SearchX}
            tone="neutral"
            title={t('list.noResultsTitle')}
            body={t('list.noResultsBody')}
          />
        </View>
      }
      stickySectionHeadersEnabled={false}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  row: { paddingBottom: SPACING.md },
  sectionTitle: { paddingBottom: SPACING.sm },
  noResults: { paddingTop: SPACING.xl },
});
