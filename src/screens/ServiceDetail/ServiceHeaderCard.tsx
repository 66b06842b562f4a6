import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CodeMeter } from '../../components/CodeMeter';
import { StatusBadge } from '../../components/StatusBadge';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import type { ServiceSummary } from '../../lib/service';
import type { ServiceStatus } from '../../lib/serviceStatus';
import { SPACING } from '../../theme/tokens';

interface ServiceHeaderCardProps {
  service: ServiceSummary;
  status: ServiceStatus;
}

export function ServiceHeaderCard({
  service,
  status,
}: ServiceHeaderCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, accountLabel, notes, remainingCount, totalCount } = service;
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={name} size={52} />
        <View style={styles.labels}>
          <AppText role="heading" variant="title">
            {name ?? t('service.unreadableName')}
          </AppText>
          {accountLabel && (
            <AppText variant="secondary" color="textMuted">
              {accountLabel}
            </AppText>
          )}
        </View>
      </View>
      {notes && (
        <AppText variant="secondary" color="textMuted">
          {notes}
        </AppText>
      )}
      <View
        accessible
        role="progressbar"
        aria-label={`${t('service.remaining', { remainingCount, totalCount })}, ${t(`service.status.${status}`)}`}
        style={styles.progress}
      >
        <View style={styles.counts}>
          <AppText color="textMuted" style={styles.countText}>
            <AppText variant="display">{remainingCount}</AppText>
            {` ${t('detail.remainingSuffix', { totalCount })}`}
          </AppText>
          <StatusBadge status={status} />
        </View>
        <CodeMeter counts={service} status={status} isLarge />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
  progress: { gap: SPACING.sm },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // The line must be as tall as its nested display text, or Android clips the number.
  countText: { flexShrink: 1, lineHeight: 34 },
});
