import QuickCrypto from 'react-native-quick-crypto';
import { createOpenSslCrypto } from '../createOpenSslCrypto';
import type { DevicePlatform } from '../DevicePlatform';
import { createNativeBiometrics } from './createNativeBiometrics';
import { createNativeClipboard } from './createNativeClipboard';
import { createNativeClock } from './createNativeClock';
import { createNativeDatabase } from './createNativeDatabase';
import { createNativeFilePicker } from './createNativeFilePicker';
import { createNativeFontLoader } from './createNativeFontLoader';
import { createNativeKeyStore } from './createNativeKeyStore';
import { createNativeLifecycle } from './createNativeLifecycle';
import { createNativeNotifier } from './createNativeNotifier';
import { createNativePdfExporter } from './createNativePdfExporter';
import { createNativeScreenGuard } from './createNativeScreenGuard';

export function createNativePlatform(): DevicePlatform {
  return {
    biometrics: createNativeBiometrics(),
    clipboard: createNativeClipboard(),
    clock: createNativeClock(),
    crypto: createOpenSslCrypto(QuickCrypto),
    database: createNativeDatabase(),
    filePicker: createNativeFilePicker(),
    fontLoader: createNativeFontLoader(),
    keyStore: createNativeKeyStore(),
    lifecycle: createNativeLifecycle(),
    notifier: createNativeNotifier(),
    pdfExporter: createNativePdfExporter(),
    screenGuard: createNativeScreenGuard(),
  };
}
