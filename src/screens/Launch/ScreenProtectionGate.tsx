import { useCallback } from 'react';
import type { ReactNode } from 'react';
import { usePlatform } from '../../contexts/AppContext';
import { useQuery } from '../../hooks/useQuery';
import { FailureScreen } from './FailureScreen';

/** Fails closed: `children` render only once screen protection is confirmed. */
export function ScreenProtectionGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { screenGuard } = usePlatform();
  const protection = useQuery(
    useCallback(() => screenGuard.ensureProtection(), [screenGuard]),
  );

  if (protection.hasFailed) {
    return (
      <FailureScreen failure="protectionFailed" onRetry={protection.reload} />
    );
  }
  return protection.data ? children : null;
}
