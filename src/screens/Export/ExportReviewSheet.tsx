import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { formatCodePoint } from '../../lib/formatCodePoint';
import type { ExportInspection } from '../../vault/backup/exportPdf';

/** Adds the code point that the page prints, because the character can be invisible. */
function describeCharacter(character: string): string {
  return `${character} ${formatCodePoint(character)}`;
}

interface ExportReviewSheetProps {
  inspection: ExportInspection;
  onConfirm: () => void;
  onClose: () => void;
}

export function ExportReviewSheet({
  inspection,
  onConfirm,
  onClose,
}: ExportReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { unprintableCharacters, unreadableCodeCount, unreadableServiceCount } =
    inspection;
  return (
    <ConfirmSheet
      icon={TriangleAlert}
      tone="warning"
      title={t('export.reviewTitle')}
      confirmLabel={t('export.exportAnyway')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {unreadableCodeCount > 0 && (
        <AppText color="textMuted">
          {t('export.unreadableCodes', { count: unreadableCodeCount })}
        </AppText>
      )}
      {unreadableServiceCount > 0 && (
        <AppText color="textMuted">
          {t('export.unreadableServices', { count: unreadableServiceCount })}
        </AppText>
      )}
      {unprintableCharacters.length > 0 && (
        <>
          <AppText color="textMuted">{t('export.unprintable')}</AppText>
          <AppText>
            {unprintableCharacters.map(describeCharacter).join(', ')}
          </AppText>
        </>
      )}
    </ConfirmSheet>
  );
}
