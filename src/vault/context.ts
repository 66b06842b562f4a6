import type { DevicePlatform } from '../platform/DevicePlatform';
import type { LocalNotification } from '../platform/Notifier';
import { VaultLockedError } from './errors';
import type { Session } from './Session';

/** The translated text that use cases hand to the platform or store. */
export interface VaultMessages {
  createLowAlert(remainingCount: number): LocalNotification;
  /** The name under which a service with an unreadable name is restored. */
  unnamedService: string;
}

/** The in-memory state that the use cases share. */
export interface VaultContext {
  readonly platform: DevicePlatform;
  readonly messages: VaultMessages;
  session: Session | null;
  /** Incremented by each lock, which cancels an unlock in flight. */
  lockCount: number;
  lastInteractionMs: number;
  encryptedDraft: string | null;
  hasPastedCodes: boolean;
  queueTail: Promise<unknown>;
}

export function createContext(
  platform: DevicePlatform,
  messages: VaultMessages,
): VaultContext {
  return {
    platform,
    messages,
    session: null,
    lockCount: 0,
    lastInteractionMs: 0,
    encryptedDraft: null,
    hasPastedCodes: false,
    queueTail: Promise.resolve(),
  };
}

/** Runs tasks one at a time, so that none writes on the basis of a stale read. */
export function runExclusive<Result>(
  context: VaultContext,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = context.queueTail.then(task);
  // The tail keeps neither the result, which can be plaintext, nor the error.
  context.queueTail = result.then(
    () => null,
    () => null,
  );
  return result;
}

/** Runs `task` with the current session. A lock discards its result. */
export async function runInSession<Result>(
  { session }: VaultContext,
  task: (session: Session) => Promise<Result>,
): Promise<Result> {
  if (!session) {
    throw new VaultLockedError();
  }
  const result = await task(session);
  session.assertOpen();
  return result;
}

/** Combines `runInSession` and `runExclusive`, for a use case on the database. */
export function runUnlocked<Result>(
  context: VaultContext,
  task: (session: Session) => Promise<Result>,
): Promise<Result> {
  return runInSession(context, (session) =>
    runExclusive(context, () => {
      session.assertOpen();
      return task(session);
    }),
  );
}
