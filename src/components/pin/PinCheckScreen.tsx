import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVault } from '../../contexts/AppContext';
import { useAction } from '../../hooks/useAction';
import { useCountdown } from '../../hooks/useCountdown';
import { runBestEffort } from '../../lib/runBestEffort';
import type { AttemptStatus } from '../../vault/access/attempts';
import type { PinFailure } from '../../vault/access/checkPin';
import { LockoutCountdown } from './LockoutCountdown';
import { PinScreen } from './PinScreen';
import type { PinScreenFrame } from './PinScreen';
import { usePinInput } from './usePinInput';

interface PinCheckScreenProps extends PinScreenFrame {
  initialAttempts: AttemptStatus;
  /** Shown until a PIN check has something to say. */
  notice?: string | null;
  lockoutNote?: string;
  /** Resolves null when there is no failure to show. */
  checkPin: (pin: string) => Promise<PinFailure | null>;
}

/** Asks for the existing PIN, and shows the attempts left and any lockout. */
export function PinCheckScreen({
  initialAttempts,
  notice,
  lockoutNote,
  checkPin,
  ...frame
}: PinCheckScreenProps): ReactElement {
  const { t } = useTranslation();
  const vault = useVault();
  const input = usePinInput();
  const [attempts, setAttempts] = useState(initialAttempts);
  const [error, setError] = useState<string | null>(null);
  const lockoutSeconds = useCountdown(attempts.lockoutEndMs);
  const isLockedOut = lockoutSeconds > 0;

  // Reading the status clears the expired record, so a reboot cannot restart it.
  const hasLockoutExpired = attempts.lockoutEndMs !== null && !isLockedOut;
  useEffect(() => {
    if (hasLockoutExpired) {
      void runBestEffort(vault.getLockStatus);
    }
  }, [hasLockoutExpired, vault]);

  const submission = useAction(
    async () => {
      setError(null);
      const failure = await checkPin(input.pin);
      if (!failure) {
        input.clear();
      } else if ('attempts' in failure) {
        const { lockoutEndMs, remainingAttemptCount } = failure.attempts;
        input.reject();
        setAttempts(failure.attempts);
        setError(
          lockoutEndMs === null
            ? t('pin.wrong', { count: remainingAttemptCount })
            : null,
        );
      } else {
        setError(t(`pin.${failure.status}`));
      }
    },
    () => setError(t('pin.storageFailed')),
  );

  const attemptsNote = attempts.hasFailedAttempts
    ? t('pin.attemptsLeft', { count: attempts.remainingAttemptCount })
    : null;
  return (
    <PinScreen
      {...frame}
      title={isLockedOut ? t('pin.lockoutTitle') : frame.title}
      input={input}
      note={
        isLockedOut
          ? (lockoutNote ?? t('pin.lockoutBody'))
          : [notice, attemptsNote].filter(Boolean).join('\n')
      }
      error={error}
      lockout={
        isLockedOut ? <LockoutCountdown seconds={lockoutSeconds} /> : null
      }
      isSubmitting={submission.isRunning}
      onSubmit={submission.run}
    />
  );
}
