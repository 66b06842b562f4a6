import { useEffect, useEffectEvent, useState } from 'react';
import { useVault } from '../../contexts/AppContext';
import { useAction } from '../../hooks/useAction';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { isCodesTextTooLarge } from '../../lib/previewCodes';
import { runBestEffort } from '../../lib/runBestEffort';
import { pickedFileChanged } from '../../store/sessionSlice';
import type {
  TextFileFailure,
  TextFileResult,
} from '../../vault/codes/importText';

type ImportProblem =
  TextFileFailure | 'clipboardEmpty' | 'clipboardUnreadable' | 'textTooLarge';

interface CodesText {
  problem: ImportProblem | null;
  changeText: (text: string) => void;
  pasteText: () => void;
  openFile: () => void;
}

/** The three ways into the codes box. Rejected input leaves the box as it was. */
export function useCodesText(
  text: string,
  onChange: (text: string) => void,
): CodesText {
  const vault = useVault();
  const dispatch = useAppDispatch();
  const pickedFile = useAppSelector(({ session }) => session.pickedFile);
  const [problem, setProblem] = useState<ImportProblem | null>(null);

  function changeText(nextText: string): void {
    const isTooLarge = isCodesTextTooLarge(nextText);
    setProblem(isTooLarge ? 'textTooLarge' : null);
    if (!isTooLarge) {
      onChange(nextText);
    }
  }

  function appendText(addedText: string): void {
    changeText(
      text.trim() === '' ? addedText : `${text.trimEnd()}\n${addedText}`,
    );
  }

  const paste = useAction(
    async () => {
      const pastedText = await vault.pasteCodesText();
      if (pastedText.trim() === '') {
        setProblem('clipboardEmpty');
      } else {
        appendText(pastedText);
      }
    },
    () => setProblem('clipboardUnreadable'),
  );

  const picker = useFilePicker('text', () => setProblem('unreadable'));

  const applyFile = useEffectEvent((file: TextFileResult) => {
    dispatch(pickedFileChanged(null));
    if (file.status === 'success') {
      appendText(file.text);
    } else {
      setProblem(file.status);
    }
  });

  // A lock rejects the read and leaves the URI in the store for the next mount.
  useEffect(() => {
    if (pickedFile) {
      void runBestEffort(async () =>
        applyFile(await vault.readCodesFile(pickedFile.uri)),
      );
    }
  }, [pickedFile, vault]);

  return { problem, changeText, pasteText: paste.run, openFile: picker.run };
}
