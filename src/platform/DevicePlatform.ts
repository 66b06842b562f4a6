import type { AppLifecycle } from './AppLifecycle';
import type { Biometrics } from './Biometrics';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { CryptoProvider } from './CryptoProvider';
import type { Database } from './Database';
import type { FilePicker } from './FilePicker';
import type { FontLoader } from './FontLoader';
import type { KeyStore } from './KeyStore';
import type { Notifier } from './Notifier';
import type { PdfExporter } from './PdfExporter';
import type { ScreenGuard } from './ScreenGuard';

/** Every capability that the app takes from the phone. */
export interface DevicePlatform {
  biometrics: Biometrics;
  clipboard: Clipboard;
  clock: Clock;
  crypto: CryptoProvider;
  database: Database;
  filePicker: FilePicker;
  fontLoader: FontLoader;
  keyStore: KeyStore;
  lifecycle: AppLifecycle;
  notifier: Notifier;
  pdfExporter: PdfExporter;
  screenGuard: ScreenGuard;
}
