import type { Biometrics } from '../Biometrics';

/** Metro resolves the `.android.ts` or `.ios.ts` implementation. */
export function createNativeBiometrics(): Biometrics;
