import { createContext, useContext } from 'react';
import type { DevicePlatform } from '../platform/DevicePlatform';
import type { Vault } from '../vault/createVault';

interface AppDependencies {
  platform: DevicePlatform;
  vault: Vault;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (!dependencies) {
    throw new Error('AppContext has no provider');
  }
  return dependencies;
}

export function usePlatform(): DevicePlatform {
  return useAppDependencies().platform;
}

export function useVault(): Vault {
  return useAppDependencies().vault;
}
