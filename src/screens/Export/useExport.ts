import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform, useVault } from '../../contexts/AppContext';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useStore';
import { savePdf } from '../../store/settingsThunks';
import { createPdfLabels } from '../../translations/createPdfLabels';
import type { ExportInspection } from '../../vault/backup/exportPdf';

export type Destination = 'save' | 'share';

export type ExportState =
  | { status: 'idle' | 'saved' | 'cancelled' | 'failed' }
  | { status: 'review'; destination: Destination; inspection: ExportInspection }
  | { status: 'running'; fraction: number };

interface Export {
  state: ExportState;
  /** Stops at a review if the PDF cannot show everything, unless `isReviewed`. */
  start: (destination: Destination, isReviewed?: boolean) => void;
  cancelReview: () => void;
}

function needsReview(inspection: ExportInspection): boolean {
  return (
    inspection.unprintableCharacters.length > 0 ||
    inspection.unreadableCodeCount > 0 ||
    inspection.unreadableServiceCount > 0
  );
}

export function useExport(serviceIds: string[], password: string): Export {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pdfExporter } = usePlatform();
  const vault = useVault();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  const exporting = useAction(
    async (destination: Destination, isReviewed: boolean = false) => {
      setState({ status: 'running', fraction: 0 });
      const inspection = isReviewed
        ? null
        : await vault.inspectExport(serviceIds);
      if (inspection && needsReview(inspection)) {
        setState({ status: 'review', destination, inspection });
        return;
      }
      const pdf = await vault.exportPdf({
        serviceIds,
        password,
        labels: createPdfLabels(t),
        onProgress: (fraction) => setState({ status: 'running', fraction }),
      });
      // Leaving the screen cancels the export, so no dialog opens over another screen.
      if (!navigation.isFocused()) {
        return;
      }
      if (destination === 'save') {
        setState({ status: await dispatch(savePdf(pdf)) });
      } else {
        await pdfExporter.sharePdf(pdf);
        setState({ status: 'idle' });
      }
    },
    () => setState({ status: 'failed' }),
  );

  return {
    state,
    start: exporting.run,
    cancelReview: () => setState({ status: 'idle' }),
  };
}
