import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CONTROL_HEIGHT, SPACING } from '../../theme/tokens';
import type { Destination, ExportState } from './useExport';

function ExportProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('export.progress'));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('export.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.progress}
    >
      <AppText variant="bodyStrong" isCentered>
        {t('export.progress')}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar fraction={fraction} height={8} />
      </View>
    </View>
  );
}

interface ExportFooterProps {
  state: ExportState;
  /** Why the form cannot be submitted. */
  formError?: string;
  onSubmit: (destination: Destination) => void;
}

export function ExportFooter({
  state,
  formError,
  onSubmit,
}: ExportFooterProps): ReactElement {
  const { t } = useTranslation();
  if (state.status === 'running') {
    return (
      <Footer hasDivider>
        <ExportProgress fraction={state.fraction} />
      </Footer>
    );
  }
  const error =
    formError ?? (state.status === 'failed' ? t('export.failed') : null);
  return (
    <Footer hasDivider>
      {error && <Banner tone="danger" text={error} />}
      {!error && state.status === 'cancelled' && (
        <Banner tone="neutral" text={t('export.cancelled')} isAlert />
      )}
      <Button
        label={t('export.save')}
        icon={Download}
        onPress={() => onSubmit('save')}
      />
      <Button
        label={t('export.share')}
        icon={Share}
        variant="secondary"
        onPress={() => onSubmit('share')}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: CONTROL_HEIGHT * 2 + SPACING.sm,
    justifyContent: 'center',
    gap: SPACING.md,
  },
  bar: { flexDirection: 'row' },
});
