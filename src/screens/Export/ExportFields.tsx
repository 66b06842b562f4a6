import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { PasswordField } from '../../components/ui/PasswordField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useAppSelector } from '../../hooks/useStore';
import { formatDate } from '../../lib/formatTime';
import { MIN_PDF_PASSWORD_LENGTH } from '../../lib/limits';
import { SPACING } from '../../theme/tokens';
import type { ExportForm } from './useExportForm';

export function ExportFields({ form }: { form: ExportForm }): ReactElement {
  const { t } = useTranslation();
  const lastExportedAt = useAppSelector(
    ({ settings }) => settings.lastExportedAt,
  );
  return (
    <View style={styles.fields}>
      <Banner
        tone="warning"
        title={t('export.warningTitle')}
        text={t('export.warningBody')}
      />
      <PasswordField
        label={t('export.password')}
        hint={t('export.passwordHint', { min: MIN_PDF_PASSWORD_LENGTH })}
        value={form.password}
        onChangeText={form.setPassword}
        error={form.errors.password}
      />
      <PasswordField
        label={t('export.repeatPassword')}
        value={form.repeatedPassword}
        onChangeText={form.setRepeatedPassword}
        error={form.errors.repeatedPassword}
      />
      <SegmentedControl
        title={t('export.scope')}
        options={[
          { label: t('export.allServices'), value: false },
          { label: t('export.choose'), value: true },
        ]}
        selectedValue={form.isChoosing}
        onSelect={form.setIsChoosing}
      />
      <View style={styles.status}>
        <AppText variant="secondaryStrong">
          {t('export.serviceCount', { count: form.serviceIds.length })}
        </AppText>
        <AppText
          variant="secondary"
          color="textMuted"
          style={styles.lastExport}
        >
          {lastExportedAt === null
            ? t('export.neverSaved')
            : t('export.lastSaved', { date: formatDate(lastExportedAt) })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  lastExport: { flexShrink: 1 },
});
