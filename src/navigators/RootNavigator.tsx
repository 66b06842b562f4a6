import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { Splash } from '../components/Splash';
import { usePlatform, useVault } from '../contexts/AppContext';
import { useAutoLock } from '../hooks/useAutoLock';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { runBestEffort } from '../lib/runBestEffort';
import { ErrorBoundary } from '../screens/Launch/ErrorBoundary';
import { FailureScreen } from '../screens/Launch/FailureScreen';
import { ScreenProtectionGate } from '../screens/Launch/ScreenProtectionGate';
import { LockScreen } from '../screens/Lock/LockScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { launchApp, lockApp } from '../store/sessionThunks';
import { createStylesHook, useTheme } from '../theme/useTheme';
import { VaultNavigator } from './VaultNavigator';

/** Exactly one branch is mounted, so a lock leaves no vault screen behind. */
function PhaseScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const phase = useAppSelector(({ session }) => session.phase);
  switch (phase) {
    case 'launching':
      return <Splash />;
    case 'databaseUnreadable':
    case 'databaseNewer':
      return (
        <FailureScreen
          failure={phase}
          onRetry={() => void dispatch(launchApp())}
        />
      );
    case 'noVault':
      return <OnboardingScreen />;
    case 'locked':
      return <LockScreen />;
    case 'unlocked':
      // Checked again at each unlock, before any screen that shows or takes codes.
      return (
        <ScreenProtectionGate>
          <VaultNavigator />
        </ScreenProtectionGate>
      );
  }
}

export function RootNavigator(): ReactElement {
  const { lifecycle } = usePlatform();
  const vault = useVault();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { scheme } = useTheme();
  const isInForeground = useAppSelector(
    ({ session }) => session.isInForeground,
  );
  useAutoLock();

  useEffect(() => {
    void dispatch(launchApp()).then(() =>
      runBestEffort(() => lifecycle.hideSplash()),
    );
    return vault.lockVault;
  }, [dispatch, lifecycle, vault]);

  function recordTouch(): boolean {
    vault.recordInteraction();
    return false;
  }

  return (
    <View style={styles.root}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View
        aria-hidden={!isInForeground}
        onStartShouldSetResponderCapture={recordTouch}
        style={styles.root}
      >
        <ErrorBoundary
          onError={() => dispatch(lockApp('automatic'))}
          onRetry={() => dispatch(launchApp())}
        >
          <ScreenProtectionGate>
            <PhaseScreen />
          </ScreenProtectionGate>
        </ErrorBoundary>
      </View>
      {!isInForeground && <Splash />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
