import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves whether screenshots are blocked. Rejects if no protection applies. */
  ensureProtection(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ScreenGuard');
