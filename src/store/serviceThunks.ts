import type { ServiceSummary } from '../lib/service';
import type { VaultExport } from '../lib/vaultExport';
import { VaultLockedError } from '../vault/errors';
import type { AppThunk } from './createAppStore';
import {
  serviceDeleted,
  serviceSaved,
  servicesLoaded,
  servicesLoadFailed,
} from './servicesSlice';
import { settingsChanged } from './settingsSlice';

type ServiceUseCase = () => Promise<ServiceSummary>;

export function loadServices(): AppThunk {
  return async (dispatch, _getState, vault) => {
    try {
      dispatch(servicesLoaded(await vault.loadServices()));
    } catch (error) {
      if (!(error instanceof VaultLockedError)) {
        dispatch(servicesLoadFailed());
      }
    }
  };
}

/** Runs a use case that changes one service, and stores the service it returns. */
export function changeService(
  runUseCase: ServiceUseCase,
): AppThunk<Promise<ServiceSummary>> {
  return async (dispatch) => {
    const service = await runUseCase();
    dispatch(serviceSaved(service));
    return service;
  };
}

/** Like `changeService`, for a use case that saves new codes. */
export function saveNewCodes(
  runUseCase: ServiceUseCase,
): AppThunk<Promise<ServiceSummary>> {
  return async (dispatch) => {
    const service = await dispatch(changeService(runUseCase));
    dispatch(settingsChanged({ isExportReminderDue: true }));
    return service;
  };
}

/** Resolves the id of the code that was marked. */
export function markNextCodeUsed(serviceId: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, vault) => {
    const { service, codeId } = await vault.markNextCodeUsed(serviceId);
    dispatch(serviceSaved(service));
    return codeId;
  };
}

export function deleteService(serviceId: string): AppThunk {
  return async (dispatch, _getState, vault) => {
    await vault.deleteService(serviceId);
    dispatch(serviceDeleted(serviceId));
  };
}

export function restoreVault(vaultExport: VaultExport): AppThunk {
  return async (dispatch, _getState, vault) => {
    dispatch(settingsChanged(await vault.restoreVault(vaultExport)));
    await dispatch(loadServices());
  };
}
