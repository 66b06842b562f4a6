import { runBestEffort } from '../lib/runBestEffort';
import type { ServiceDraft } from '../lib/serviceDraft';
import type { VaultContext } from './context';

const DRAFT_LOCATION = 'memory/serviceForm/draft';

/** Keeps the open form's input in memory, encrypted, so that it survives a lock. */
export function saveDraft(context: VaultContext, draft: ServiceDraft): void {
  if (context.session) {
    context.encryptedDraft = context.session.encryptText(
      DRAFT_LOCATION,
      JSON.stringify(draft),
    );
  }
}

export function readDraft({
  session,
  encryptedDraft,
}: VaultContext): ServiceDraft | null {
  const json =
    encryptedDraft && session?.decryptText(DRAFT_LOCATION, encryptedDraft);
  return json ? (JSON.parse(json) as ServiceDraft) : null;
}

export function discardDraft(context: VaultContext): void {
  context.encryptedDraft = null;
  context.hasPastedCodes = false;
}

/**
 * Discards the draft and clears its pasted codes from the clipboard. It runs
 * right after the commit, so a lock cannot bring a saved form back.
 */
export function finishDraft(context: VaultContext): void {
  if (context.hasPastedCodes) {
    void runBestEffort(() => context.platform.clipboard.clearPastedText());
  }
  discardDraft(context);
}
