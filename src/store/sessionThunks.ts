import { runBestEffort } from '../lib/runBestEffort';
import { DEFAULT_SETTINGS } from '../lib/settings';
import type { Settings } from '../lib/settings';
import type { BiometricPrompt } from '../platform/Biometrics';
import type {
  BiometricUnlockResult,
  PinUnlockResult,
} from '../vault/access/unlock';
import type { AppThunk } from './createAppStore';
import { createRoutes } from './routes';
import type { RouteName, SavedRoute } from './routes';
import { loadServices } from './serviceThunks';
import {
  foregroundChanged,
  launched,
  locked,
  pickedFileChanged,
  routesChanged,
  unlocked,
} from './sessionSlice';
import type { BiometricOffer, LockReason } from './sessionSlice';
import { settingsChanged } from './settingsSlice';
import { disableBiometrics } from './settingsThunks';

function hasRoute(routes: SavedRoute[], name: RouteName): boolean {
  return routes.some((route) => route.name === name);
}

function enterVault(
  settings: Settings,
  offer: BiometricOffer | null,
): AppThunk<void> {
  return (dispatch, getState, vault) => {
    // A lock can fall between the unlock and the thunk that awaits it.
    if (!vault.isUnlocked()) {
      return;
    }
    // A form without a draft was saved while the app was locking.
    if (!vault.readDraft()) {
      const { routes } = getState().session;
      dispatch(
        routesChanged(routes.filter(({ name }) => name !== 'ServiceForm')),
      );
    }
    dispatch(settingsChanged(settings));
    dispatch(unlocked(offer));
    // The process can have been suspended since the unlock.
    dispatch(lockIfIdle());
    void dispatch(loadServices());
  };
}

export function launchApp(): AppThunk {
  return async (dispatch, _getState, vault) => {
    vault.lockVault();
    vault.discardDraft();
    dispatch(launched(await vault.launchVault()));
  };
}

export function setUpVault(pin: string, firstRoute?: RouteName): AppThunk {
  return async (dispatch, _getState, vault) => {
    const type = await vault.getBiometricType();
    await vault.setUpVault(pin);
    dispatch(routesChanged(createRoutes(firstRoute)));
    dispatch(enterVault(DEFAULT_SETTINGS, type && { reason: 'setup', type }));
  };
}

export function unlockWithPin(pin: string): AppThunk<Promise<PinUnlockResult>> {
  return async (dispatch, _getState, vault) => {
    const result = await vault.unlockWithPin(pin);
    if (result.status !== 'success') {
      return result;
    }
    const isInvalidated = result.settings.biometricState === 'invalidated';
    const type = isInvalidated ? await vault.getBiometricType() : null;
    const offer: BiometricOffer | null = type && { reason: 'renewal', type };
    dispatch(enterVault(result.settings, offer));
    if (isInvalidated && !offer) {
      await runBestEffort(() => dispatch(disableBiometrics()));
    }
    return result;
  };
}

/** `firstRoute` replaces the screen that was locked. */
export function unlockWithBiometrics(
  prompt: BiometricPrompt,
  firstRoute?: RouteName,
): AppThunk<Promise<BiometricUnlockResult>> {
  return async (dispatch, _getState, vault) => {
    const result = await vault.unlockWithBiometrics(prompt);
    if (result.status === 'success') {
      if (firstRoute) {
        dispatch(saveRoutes(createRoutes(firstRoute)));
      }
      dispatch(enterVault(result.settings, null));
    }
    return result;
  };
}

export function lockApp(reason: LockReason): AppThunk<void> {
  return (dispatch, _getState, vault) => {
    vault.lockVault();
    dispatch(locked(reason));
  };
}

export function lockIfIdle(): AppThunk<void> {
  return (dispatch, getState, vault) => {
    const { session, settings } = getState();
    const hasTimedOut = vault.getIdleMs() >= settings.autoLockSeconds * 1000;
    if (session.phase === 'unlocked' && hasTimedOut) {
      dispatch(lockApp('automatic'));
    }
  };
}

/** Timers pause in the background, so the timeout is checked before the overlay lifts. */
export function updateForeground(isInForeground: boolean): AppThunk<void> {
  return (dispatch) => {
    dispatch(lockIfIdle());
    dispatch(foregroundChanged(isInForeground));
  };
}

/** Remembers the stack for the next unlock, and drops the input of closed screens. */
export function saveRoutes(routes: SavedRoute[]): AppThunk<void> {
  return (dispatch, _getState, vault) => {
    dispatch(routesChanged(routes));
    if (hasRoute(routes, 'ServiceForm')) {
      return;
    }
    vault.discardDraft();
    if (!hasRoute(routes, 'Restore')) {
      dispatch(pickedFileChanged(null));
    }
  };
}

export function wipeVault(): AppThunk {
  return async (dispatch, _getState, vault) => {
    await vault.wipeVault();
    dispatch(launched('noVault'));
  };
}
