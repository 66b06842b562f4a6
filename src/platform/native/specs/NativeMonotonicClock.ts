import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Milliseconds since boot, sleep included. */
  getMonotonicMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('MonotonicClock');
