import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

/**
 * `read` of react-native-fs cannot do this: on Android it returns one short
 * read from a streaming provider and throws at end of file, and on iOS it does
 * not coordinate with the file provider.
 */
export interface Spec extends TurboModule {
  /** Resolves the first `maxByteCount` bytes at `uri`, in base64. */
  readBase64(uri: string, maxByteCount: number): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BoundedFileReader');
