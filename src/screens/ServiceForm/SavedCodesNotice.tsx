import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import { useVault } from '../../contexts/AppContext';
import { useQuery } from '../../hooks/useQuery';
import { MAX_CODES_PER_SERVICE } from '../../lib/limits';
import type { ParsedCode } from '../../lib/parseCodes';

interface SavedCodesNoticeProps {
  serviceId: string;
  newCodes: ParsedCode[];
  onReplace: () => void;
}

/** Offers to replace the saved codes when the added ones look like a regenerated list. */
export function SavedCodesNotice({
  serviceId,
  newCodes,
  onReplace,
}: SavedCodesNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const vault = useVault();
  const loadCodes = useCallback(
    () => vault.loadCodes(serviceId),
    [serviceId, vault],
  );
  const { data: savedCodes } = useQuery(loadCodes);
  if (!savedCodes?.length) {
    return null;
  }

  const action = { label: t('form.replaceInstead'), onPress: onReplace };

  if (savedCodes.length + newCodes.length > MAX_CODES_PER_SERVICE) {
    return (
      <Banner
        tone="warning"
        text={t('form.savedCount', { count: savedCodes.length })}
        action={action}
      />
    );
  }
  const savedNumbers = new Set<number | null>(
    savedCodes.map((code) => code.displayNumber),
  );
  if (newCodes.some((code) => savedNumbers.has(code.listNumber))) {
    return (
      <Banner tone="warning" text={t('form.repeatedNumbers')} action={action} />
    );
  }
  return null;
}
