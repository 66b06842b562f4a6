import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CodeMeter } from '../../components/CodeMeter';
import { StatusBadge } from '../../components/StatusBadge';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Touchable } from '../../components/ui/Touchable';
import type { ServiceSummary } from '../../lib/service';
import type { ServiceStatus } from '../../lib/serviceStatus';
import { SPACING } from '../../theme/tokens';

interface ServiceRowProps {
  service: ServiceSummary;
  status: ServiceStatus;
  onOpen: (serviceId: string) => void;
}

export const ServiceRow = memo(function ServiceRow({
  service,
  status,
  onOpen,
}: ServiceRowProps): ReactElement {
  const { t } = useTranslation();
  const { remainingCount, totalCount, hasUnreadableDetails } = service;
  const name = service.name ?? t('service.unreadableName');
  const subtitle = hasUnreadableDetails
    ? t('list.unreadableHint')
    : [service.accountLabel, service.notes?.replace(/\s+/g, ' ')]
        .filter(Boolean)
        .join(' · ');
  const label = [
    name,
    service.accountLabel,
    t('service.remaining', { remainingCount, totalCount }),
    t(`service.status.${status}`),
  ];

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={() => onOpen(service.id)}
    >
      <Card style={styles.card}>
        <View style={styles.summary}>
          <Avatar name={service.name} size={44} />
          <View style={styles.labels}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {name}
            </AppText>
            {subtitle !== '' && (
              <AppText
                variant="secondary"
                color={hasUnreadableDetails ? 'dangerText' : 'textMuted'}
                numberOfLines={1}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          <View style={styles.status}>
            <AppText variant="secondary" color="textMuted">
              <AppText variant="bodyStrong">{remainingCount}</AppText>
              {` / ${totalCount}`}
            </AppText>
            <StatusBadge status={status} />
          </View>
        </View>
        <CodeMeter counts={service} status={status} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
  status: { alignItems: 'flex-end', gap: 2 },
});
