import type { Preferences } from '../lib/settings';
import type {
  BiometricPrompt,
  BiometricStoreStatus,
} from '../platform/Biometrics';
import type { ExportedPdf } from '../vault/backup/exportPdf';
import type { AppThunk } from './createAppStore';
import { settingsChanged } from './settingsSlice';

export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, _getState, vault) => {
    await vault.updatePreferences(changes);
    dispatch(settingsChanged(changes));
  };
}

export function enableBiometrics(
  prompt: BiometricPrompt,
): AppThunk<Promise<BiometricStoreStatus>> {
  return async (dispatch, _getState, vault) => {
    const status = await vault.enableBiometrics(prompt);
    if (status === 'success') {
      dispatch(settingsChanged({ biometricState: 'enabled' }));
    }
    return status;
  };
}

export function disableBiometrics(): AppThunk {
  return async (dispatch, _getState, vault) => {
    await vault.disableBiometrics();
    dispatch(settingsChanged({ biometricState: 'disabled' }));
  };
}

export function dismissExportReminder(): AppThunk {
  return async (dispatch, _getState, vault) => {
    await vault.dismissExportReminder();
    dispatch(settingsChanged({ isExportReminderDue: false }));
  };
}

export function savePdf(
  pdf: ExportedPdf,
): AppThunk<Promise<'saved' | 'cancelled'>> {
  return async (dispatch, _getState, vault) => {
    const status = await vault.savePdf(pdf);
    if (status === 'saved' && pdf.hasAllServices) {
      dispatch(
        settingsChanged({
          lastExportedAt: pdf.exportedAt,
          isExportReminderDue: false,
        }),
      );
    }
    return status;
  };
}
