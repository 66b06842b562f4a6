import { useState } from 'react';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DoubleTapGuard } from './components/ui/DoubleTapGuard';
import { AppContext } from './contexts/AppContext';
import { RootNavigator } from './navigators/RootNavigator';
import type { DevicePlatform } from './platform/DevicePlatform';
import { createAppStore } from './store/createAppStore';
import { createVaultMessages } from './translations/createVaultMessages';
import { i18n } from './translations/i18n';
import { createVault } from './vault/createVault';

export function App({ platform }: { platform: DevicePlatform }): ReactElement {
  const [dependencies] = useState(() => ({
    platform,
    vault: createVault(platform, createVaultMessages(i18n.t)),
  }));
  const [store] = useState(() => createAppStore(dependencies.vault));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider preload={false}>
          <I18nextProvider i18n={i18n}>
            <AppContext value={dependencies}>
              <StoreProvider store={store}>
                <DoubleTapGuard>
                  <RootNavigator />
                </DoubleTapGuard>
              </StoreProvider>
            </AppContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
