import type { KeyStore } from '../KeyStore';

/** Metro resolves the `.android.ts` or `.ios.ts` implementation. */
export function createNativeKeyStore(): KeyStore;
