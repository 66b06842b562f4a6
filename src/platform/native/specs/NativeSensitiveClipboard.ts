import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  copyText(text: string, clearDelayMs: number): Promise<void>;
  clearCopiedText(): Promise<void>;
  /** Records the identity of the current entry for `clearPastedText`, without reading it. */
  trackPastedText(): Promise<void>;
  clearPastedText(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SensitiveClipboard');
