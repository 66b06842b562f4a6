import { runBestEffort } from '../../lib/runBestEffort';
import type { VaultContext } from '../context';
import { Session } from '../Session';

export function recordInteraction(context: VaultContext): void {
  context.lastInteractionMs = context.platform.clock.getMonotonicMs();
}

export function getIdleMs(context: VaultContext): number {
  return context.platform.clock.getMonotonicMs() - context.lastInteractionMs;
}

export function isUnlocked(context: VaultContext): boolean {
  return context.session !== null;
}

export function lockVault(context: VaultContext): void {
  context.session?.close();
  context.session = null;
  context.lockCount += 1;
  void runBestEffort(() => context.platform.clipboard.clearCopiedText());
}

export function openSession(context: VaultContext, dataKey: Uint8Array): void {
  context.session?.close();
  context.session = new Session(context.platform.crypto, dataKey);
  recordInteraction(context);
}
