import type { SqlJsStatic } from 'sql.js';
import type { CryptoProvider } from '../../src/platform/CryptoProvider';
import type { DevicePlatform } from '../../src/platform/DevicePlatform';
import type { FontLoader } from '../../src/platform/FontLoader';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeDatabase } from './FakeDatabase';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeKeyStore } from './FakeKeyStore';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeNotifier } from './FakeNotifier';
import { FakePdfExporter } from './FakePdfExporter';
import { FakeScreenGuard } from './FakeScreenGuard';

export interface FakePlatform extends DevicePlatform {
  biometrics: FakeBiometrics;
  clipboard: FakeClipboard;
  clock: FakeClock;
  database: FakeDatabase;
  filePicker: FakeFilePicker;
  keyStore: FakeKeyStore;
  lifecycle: FakeLifecycle;
  notifier: FakeNotifier;
  pdfExporter: FakePdfExporter;
  screenGuard: FakeScreenGuard;
}

export function createFakePlatform(
  sqlJs: SqlJsStatic,
  crypto: CryptoProvider,
  fontLoader: FontLoader,
): FakePlatform {
  const clock = new FakeClock();
  return {
    biometrics: new FakeBiometrics(),
    clipboard: new FakeClipboard(clock),
    clock,
    crypto,
    database: new FakeDatabase(sqlJs),
    filePicker: new FakeFilePicker(),
    fontLoader,
    keyStore: new FakeKeyStore(),
    lifecycle: new FakeLifecycle(),
    notifier: new FakeNotifier(),
    pdfExporter: new FakePdfExporter(),
    screenGuard: new FakeScreenGuard(),
  };
}
