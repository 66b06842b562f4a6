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
      accessibilityHint={hasUnreadableDetails ? subtitle : undefined}
      onPress={() => onOpen(service.id)}
    >
      <Card style={styles.card}>
        <View style={styles.summary}>
          <Avatar name={service.name} size={44} />
          <View style={styles.lines}>
            <View style={styles.line}>
              <AppText
                variant="bodyStrong"
                numberOfLines={2}
                style={styles.name}
              >
                {name}
              </AppText>
              <AppText variant="secondary" color="textMuted">
                <AppText variant="bodyStrong">{remainingCount}</AppText>
                {` / ${totalCount}`}
              </AppText>
            </View>
            <View style={styles.line}>
              <AppText
                variant="secondary"
                color={hasUnreadableDetails ? 'dangerText' : 'textMuted'}
                numberOfLines={1}
                style={styles.subtitle}
              >
                {subtitle}
              </AppText>
              <StatusBadge status={status} />
            </View>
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
  lines: { flex: 1, gap: 2 },
  // With large text, the count and the badge wrap below their label.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexBasis: '64%' },
  subtitle: { flexGrow: 1, flexBasis: '55%' },
});
