import { AppState, BackHandler } from 'react-native';
import type { AppStateStatus } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { AppLifecycle, LifecycleState } from '../AppLifecycle';

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createNativeLifecycle(): AppLifecycle {
  return {
    getState: () => toLifecycleState(AppState.currentState),

    subscribeToState(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toLifecycleState(status)),
      );
      return () => subscription.remove();
    },

    subscribeToBackPress(listener) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          listener();
          return true;
        },
      );
      return () => subscription.remove();
    },

    hideSplash: () => BootSplash.hide({ fade: true }),
  };
}
