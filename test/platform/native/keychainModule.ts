import { NativeModules } from 'react-native';

/**
 * Replaces the native half of react-native-keychain, so that its enums and
 * option defaults are real. Import it before the adapter.
 */
export const keychainModule = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
  getSupportedBiometryType: jest.fn(),
};

NativeModules.RNKeychainManager = keychainModule;
