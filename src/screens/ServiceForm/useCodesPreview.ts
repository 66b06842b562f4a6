import { useCallback, useMemo } from 'react';
import { useVault } from '../../contexts/AppContext';
import { useQuery } from '../../hooks/useQuery';
import { previewCodes } from '../../lib/previewCodes';
import type { CodesPreview } from '../../lib/previewCodes';
import type { CodesInput } from '../../lib/serviceDraft';
import { validateCodes } from '../../lib/validateCodes';
import type { CodeValidation } from '../../lib/validateCodes';

export type ValidatedPreview = CodesPreview & CodeValidation;

/** `extendedServiceId` names the service whose saved codes stay, and so count as duplicates. */
export function useCodesPreview(
  input: CodesInput,
  extendedServiceId: string | null,
): ValidatedPreview {
  const vault = useVault();
  const preview = useMemo(() => {
    const { rows, skippedRows } = previewCodes(input);
    return { rows, skippedRows, ...validateCodes(rows) };
  }, [input]);

  const { data: vaultCheck } = useQuery(
    useCallback(async () => {
      if (extendedServiceId === null) {
        return null;
      }
      const validation = await vault.validateAddedCodes(
        extendedServiceId,
        preview.rows,
      );
      return { preview, validation };
    }, [extendedServiceId, preview, vault]),
  );

  return vaultCheck?.preview === preview
    ? { ...preview, ...vaultCheck.validation }
    : preview;
}
