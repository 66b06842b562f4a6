import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useVault } from '../../contexts/AppContext';
import { useQuery } from '../../hooks/useQuery';
import { useService } from '../../hooks/useService';
import { useAppSelector } from '../../hooks/useStore';
import type { ServiceSummary } from '../../lib/service';
import { getServiceStatus } from '../../lib/serviceStatus';
import type { RouteProps } from '../../navigators/types';
import { CodeList } from './CodeList';
import { DetailFooter } from './DetailFooter';
import { DetailSheet } from './DetailSheet';
import type { DetailSheetState } from './DetailSheet';
import { ServiceHeaderCard } from './ServiceHeaderCard';
import { FOOTER_KEY, useCodeActions } from './useCodeActions';

type ServiceDetailProps = Pick<RouteProps<'ServiceDetail'>, 'navigation'> & {
  service: ServiceSummary;
};

function ServiceDetail({
  navigation,
  service,
}: ServiceDetailProps): ReactElement {
  const { t } = useTranslation();
  const vault = useVault();
  const threshold = useAppSelector(({ settings }) => settings.lowThreshold);
  const status = getServiceStatus(service, threshold);
  // Every change replaces `service` in the store, which reloads the codes.
  const codes = useQuery(
    useCallback(() => vault.loadCodes(service.id), [vault, service]),
  );
  const actions = useCodeActions(service.id);
  const [sheet, setSheet] = useState<DetailSheetState | null>(null);

  function openForm(mode: 'edit' | 'addCodes' | 'replaceCodes'): void {
    setSheet(null);
    navigation.navigate('ServiceForm', { mode, serviceId: service.id });
  }

  return (
    <Screen
      header={
        <Header onBack={() => navigation.goBack()}>
          <View style={styles.headerActions}>
            <IconButton
              label={t('detail.edit')}
              icon={Pencil}
              size={20}
              onPress={() => openForm('edit')}
            />
            <IconButton
              label={t('detail.moreActions')}
              icon={EllipsisVertical}
              onPress={() => setSheet({ type: 'menu' })}
            />
          </View>
        </Header>
      }
      sheet={
        sheet && (
          <DetailSheet
            service={service}
            state={sheet}
            onChange={setSheet}
            onOpenForm={openForm}
          />
        )
      }
    >
      <CodeList
        codes={codes.data ?? []}
        actions={actions}
        onOpenSheet={setSheet}
        header={
          <>
            <ServiceHeaderCard service={service} status={status} />
            {service.hasUnreadableDetails && (
              <Banner tone="danger" text={t('detail.unreadableDetails')} />
            )}
            {service.totalCount === 0 && (
              <Banner tone="neutral" text={t('detail.noCodes')} />
            )}
            {codes.hasFailed && (
              <Banner
                tone="danger"
                text={t('detail.loadFailed')}
                action={{ label: t('common.retry'), onPress: codes.reload }}
              />
            )}
          </>
        }
      />
      {codes.data && (
        <DetailFooter
          hasNextCode={codes.data.some(
            (code) => code.status === 'unused' && code.isReadable,
          )}
          isLow={status === 'low'}
          isInert={actions.cooldownKey === FOOTER_KEY}
          onUseNextCode={actions.consumeNextCode}
          onReplaceCodes={() => openForm('replaceCodes')}
        />
      )}
    </Screen>
  );
}

export function ServiceDetailScreen({
  navigation,
  route,
}: RouteProps<'ServiceDetail'>): ReactElement | null {
  const service = useService(route.params.serviceId);
  const isDeleted = !service;

  useEffect(() => {
    if (isDeleted) {
      navigation.popToTop();
    }
  }, [isDeleted, navigation]);

  return service ? (
    <ServiceDetail navigation={navigation} service={service} />
  ) : null;
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row' },
});
