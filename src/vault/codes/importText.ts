import { decodeTextFile } from '../../lib/decodeTextFile';
import { MAX_CODES_TEXT_BYTES } from '../../lib/limits';
import { runBestEffort } from '../../lib/runBestEffort';
import { runInSession } from '../context';
import type { VaultContext } from '../context';

export type TextFileFailure =
  'tooLarge' | 'binary' | 'undecodable' | 'empty' | 'unreadable';

export type TextFileResult =
  { status: 'success'; text: string } | { status: TextFileFailure };

/** Reads the clipboard, which the form's next successful save clears. */
export function pasteCodesText(context: VaultContext): Promise<string> {
  return runInSession(context, async () => {
    const text = await context.platform.clipboard.readText();
    context.hasPastedCodes = true;
    return text;
  });
}

export function readCodesFile(
  context: VaultContext,
  uri: string,
): Promise<TextFileResult> {
  return runInSession(context, async () => {
    const file = await runBestEffort(() =>
      context.platform.filePicker.readFile(uri, MAX_CODES_TEXT_BYTES),
    );
    if (!file) {
      return { status: 'unreadable' };
    }
    return file.status === 'success' ? decodeTextFile(file.bytes) : file;
  });
}
