import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../lib/formatTime';
import { Banner } from './ui/Banner';

/** Says what would be left after erasing the vault. */
export function LastExportBanner({
  lastExportedAt,
}: {
  lastExportedAt: number | null;
}): ReactElement {
  const { t } = useTranslation();
  return lastExportedAt === null ? (
    <Banner tone="warning" text={t('lock.neverExported')} />
  ) : (
    <Banner
      tone="neutral"
      text={t('lock.lastExported', { date: formatDate(lastExportedAt) })}
    />
  );
}
