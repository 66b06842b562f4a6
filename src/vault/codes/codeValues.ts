import { readCode } from '../../storage/codeRepository';
import { readSettings } from '../../storage/settingsRepository';
import { runUnlocked } from '../context';
import type { VaultContext } from '../context';
import { VaultStateError } from '../errors';
import type { Session } from '../Session';
import { decryptCode } from './codeRecords';

async function readCodeValue(
  { platform }: VaultContext,
  session: Session,
  codeId: string,
): Promise<string> {
  const code = await readCode(platform.database, codeId);
  const value = decryptCode(session, code);
  if (value === null) {
    throw new VaultStateError(`Code ${codeId} is unreadable`);
  }
  return value;
}

export function revealCode(
  context: VaultContext,
  codeId: string,
): Promise<string> {
  return runUnlocked(context, (session) =>
    readCodeValue(context, session, codeId),
  );
}

export function copyCode(context: VaultContext, codeId: string): Promise<void> {
  const { clipboard, database } = context.platform;
  return runUnlocked(context, async (session) => {
    const { clipboardClearSeconds } = await readSettings(database);
    const value = await readCodeValue(context, session, codeId);
    // A lock has already cleared the clipboard, so a later write would remain.
    session.assertOpen();
    await clipboard.copySensitiveText(value, clipboardClearSeconds * 1000);
  });
}
