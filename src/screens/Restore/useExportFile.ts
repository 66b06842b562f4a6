import { useCallback, useState } from 'react';
import { useVault } from '../../contexts/AppContext';
import { useAction } from '../../hooks/useAction';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useQuery } from '../../hooks/useQuery';
import { useAppSelector } from '../../hooks/useStore';
import type { VaultExport } from '../../lib/vaultExport';
import type {
  ExportFileFailure,
  ExportFileResult,
} from '../../vault/backup/restore';

export type ExportFileState =
  | { step: 'pick'; failure: ExportFileFailure | null }
  | { step: 'password'; isPasswordWrong: boolean }
  | { step: 'summary'; vaultExport: VaultExport };

interface ExportFile {
  state: ExportFileState;
  isBusy: boolean;
  pickFile: () => void;
  openFile: (password: string) => void;
}

function getState(
  result: ExportFileResult | { status: 'encrypted' } | null,
): ExportFileState {
  switch (result?.status) {
    case 'success':
      return { step: 'summary', vaultExport: result.vaultExport };
    case 'encrypted':
    case 'wrongPassword':
      return {
        step: 'password',
        isPasswordWrong: result.status === 'wrongPassword',
      };
    default:
      return { step: 'pick', failure: result?.status ?? null };
  }
}

/** Takes the picked file from a URI to its decrypted contents. */
export function useExportFile(): ExportFile {
  const vault = useVault();
  const pickedFile = useAppSelector(({ session }) => session.pickedFile);
  // Each result names its file, so that picking another one outdates it.
  const [opened, setOpened] = useState<{
    file: typeof pickedFile;
    result: ExportFileResult;
  } | null>(null);
  const setResult = (result: ExportFileResult): void =>
    setOpened({ file: pickedFile, result });
  const reportUnreadable = (): void => setResult({ status: 'unreadable' });

  const inspection = useQuery(
    useCallback(
      async () =>
        pickedFile && {
          file: pickedFile,
          status: await vault.inspectExportFile(pickedFile.uri),
        },
      [pickedFile, vault],
    ),
  );
  const picker = useFilePicker('pdf', reportUnreadable);
  const opening = useAction(async (password: string) => {
    if (pickedFile) {
      setResult(await vault.openExportFile(pickedFile.uri, password));
    }
  }, reportUnreadable);

  const inspected =
    inspection.data?.file === pickedFile ? inspection.data : null;
  const result = opened?.file === pickedFile ? opened.result : inspected;
  return {
    state: getState(inspection.hasFailed ? { status: 'unreadable' } : result),
    isBusy:
      opening.isRunning ||
      (pickedFile !== null && !inspected && !inspection.hasFailed),
    pickFile: picker.run,
    openFile: opening.run,
  };
}
