import type { DevicePlatform } from '../platform/DevicePlatform';
import {
  disableBiometrics,
  enableBiometrics,
  getBiometricType,
} from './access/biometricSlot';
import { launchVault } from './access/launch';
import {
  getIdleMs,
  isUnlocked,
  lockVault,
  recordInteraction,
} from './access/lock';
import { changePin, verifyPin } from './access/pin';
import { setUpVault } from './access/setUpVault';
import {
  getLockStatus,
  unlockWithBiometrics,
  unlockWithPin,
} from './access/unlock';
import { wipeVault } from './access/wipeVault';
import { exportPdf, inspectExport, savePdf } from './backup/exportPdf';
import {
  inspectExportFile,
  openExportFile,
  restoreVault,
} from './backup/restore';
import {
  addCodes,
  deleteCode,
  loadCodes,
  replaceCodes,
} from './codes/codeList';
import { copyCode, revealCode } from './codes/codeValues';
import { pasteCodesText, readCodesFile } from './codes/importText';
import {
  markCodeUnused,
  markCodeUsed,
  markNextCodeUsed,
} from './codes/markCodes';
import { validateAddedCodes } from './codes/newCodes';
import { createContext } from './context';
import type { VaultContext, VaultMessages } from './context';
import { discardDraft, readDraft, saveDraft } from './draft';
import {
  addService,
  deleteService,
  loadServices,
  updateService,
} from './services/services';
import { dismissExportReminder, updatePreferences } from './settings';

const USE_CASES = {
  launchVault,
  setUpVault,
  wipeVault,

  getLockStatus,
  unlockWithPin,
  unlockWithBiometrics,
  isUnlocked,
  lockVault,
  recordInteraction,
  getIdleMs,
  verifyPin,
  changePin,
  getBiometricType,
  enableBiometrics,
  disableBiometrics,

  loadServices,
  addService,
  updateService,
  deleteService,

  loadCodes,
  validateAddedCodes,
  addCodes,
  replaceCodes,
  deleteCode,
  markCodeUsed,
  markCodeUnused,
  markNextCodeUsed,
  revealCode,
  copyCode,

  saveDraft,
  readDraft,
  discardDraft,
  pasteCodesText,
  readCodesFile,

  updatePreferences,
  dismissExportReminder,

  inspectExport,
  exportPdf,
  savePdf,
  inspectExportFile,
  openExportFile,
  restoreVault,
};

type WithoutContext<UseCase> = UseCase extends (
  context: VaultContext,
  ...parameters: infer Rest
) => infer Result
  ? (...parameters: Rest) => Result
  : never;

/** Every use case, with its `context` parameter bound. */
export type Vault = {
  [Name in keyof typeof USE_CASES]: WithoutContext<(typeof USE_CASES)[Name]>;
};

type UseCase = (context: VaultContext, ...parameters: never[]) => unknown;

export function createVault(
  platform: DevicePlatform,
  messages: VaultMessages,
): Vault {
  const context = createContext(platform, messages);
  return Object.fromEntries(
    Object.entries<UseCase>(USE_CASES).map(([name, useCase]) => [
      name,
      useCase.bind(null, context),
    ]),
  ) as Vault;
}
