import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { Message } from '../../components/ui/Message';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useStore';
import { formatDate } from '../../lib/formatTime';
import { summarizeExport } from '../../lib/summarizeExport';
import type { VaultExport } from '../../lib/vaultExport';
import { restoreVault } from '../../store/serviceThunks';
import { SPACING } from '../../theme/tokens';

interface SummaryStepProps {
  header: ReactNode;
  vaultExport: VaultExport;
}

export function SummaryStep({
  header,
  vaultExport,
}: SummaryStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const restoring = useAction(() => dispatch(restoreVault(vaultExport)));
  const summary = summarizeExport(vaultExport);
  const date = formatDate(vaultExport.exportedAt);
  const facts = [
    { label: t('restore.exportDate'), value: date },
    { label: t('restore.services'), value: summary.serviceCount },
    { label: t('restore.unusedCodes'), value: summary.unusedCodeCount },
    { label: t('restore.usedCodes'), value: summary.usedCodeCount },
  ];

  return (
    <ScrollScreen
      header={header}
      hasFooterDivider
      footer={
        <>
          {restoring.hasFailed && (
            <Banner tone="danger" text={t('common.saveFailed')} />
          )}
          <Button
            label={t(
              restoring.isRunning ? 'restore.progress' : 'restore.confirm',
            )}
            isLoading={restoring.isRunning}
            onPress={restoring.run}
          />
        </>
      }
    >
      <Message icon={ArchiveRestore} title={t('restore.summaryTitle')}>
        <Banner tone="warning" text={t('restore.staleNotice', { date })} />
        {summary.unreadableCodeCount > 0 && (
          <Banner
            tone="danger"
            text={t('restore.skippedCodes', {
              count: summary.unreadableCodeCount,
            })}
          />
        )}
        {summary.unreadableServiceCount > 0 && (
          <Banner
            tone="danger"
            text={t('restore.skippedDetails', {
              count: summary.unreadableServiceCount,
            })}
          />
        )}
        <RowGroup>
          {facts.map(({ label, value }) => (
            <View key={label} accessible style={styles.fact}>
              <AppText color="textMuted">{label}</AppText>
              <AppText variant="bodyStrong">{value.toLocaleString()}</AppText>
            </View>
          ))}
        </RowGroup>
      </Message>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
