import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useStore } from 'react-redux';
import { useReducedMotion } from 'react-native-reanimated';
import { ToastProvider } from '../components/ui/ToastProvider';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { AboutScreen } from '../screens/About/AboutScreen';
import { LicensesScreen } from '../screens/About/LicensesScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { FailureScreen } from '../screens/Launch/FailureScreen';
import { BiometricOfferScreen } from '../screens/Onboarding/BiometricOfferScreen';
import { RestoreScreen } from '../screens/Restore/RestoreScreen';
import { ServiceDetailScreen } from '../screens/ServiceDetail/ServiceDetailScreen';
import { ServiceFormScreen } from '../screens/ServiceForm/ServiceFormScreen';
import { ServiceListScreen } from '../screens/ServiceList/ServiceListScreen';
import { ServiceListSkeleton } from '../screens/ServiceList/ServiceListSkeleton';
import { ChangePinScreen } from '../screens/Settings/ChangePinScreen';
import { EnableBiometricsScreen } from '../screens/Settings/EnableBiometricsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { WipeVaultScreen } from '../screens/Settings/WipeVaultScreen';
import type { AppState } from '../store/createAppStore';
import type { RouteParams } from '../store/routes';
import { loadServices } from '../store/serviceThunks';
import { saveRoutes } from '../store/sessionThunks';
import { useTheme } from '../theme/useTheme';

const Stack = createStackNavigator<RouteParams>();

function VaultStack(): ReactElement {
  const dispatch = useAppDispatch();
  const store = useStore<AppState>();
  const { colors, scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  // Read once: subscribing would render the stack again on each navigation.
  const [routes] = useState(() => store.getState().session.routes);
  return (
    <NavigationContainer
      initialState={{ routes }}
      onStateChange={(state) => {
        if (state) {
          dispatch(
            saveRoutes(
              state.routes.map(({ name, params }) => ({ name, params })),
            ),
          );
        }
      }}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        <Stack.Screen name="ServiceList" component={ServiceListScreen} />
        <Stack.Screen name="ServiceDetail" component={ServiceDetailScreen} />
        <Stack.Screen name="ServiceForm" component={ServiceFormScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ChangePin" component={ChangePinScreen} />
        <Stack.Screen
          name="EnableBiometrics"
          component={EnableBiometricsScreen}
        />
        <Stack.Screen name="WipeVault" component={WipeVaultScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Everything behind the lock. */
export function VaultNavigator(): ReactElement {
  const dispatch = useAppDispatch();
  const offer = useAppSelector(({ session }) => session.biometricOffer);
  const status = useAppSelector(({ services }) => services.status);

  if (offer) {
    return <BiometricOfferScreen {...offer} />;
  }
  if (status === 'loading') {
    return <ServiceListSkeleton />;
  }
  if (status === 'failed') {
    return (
      <FailureScreen
        failure="databaseUnreadable"
        onRetry={() => void dispatch(loadServices())}
      />
    );
  }
  return (
    <ToastProvider>
      <VaultStack />
    </ToastProvider>
  );
}
