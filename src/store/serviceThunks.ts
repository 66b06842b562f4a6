import type { UnknownAction } from '@reduxjs/toolkit';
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

/** A lock can fall between a use case's result and the thunk that awaits it. */
function dispatchWhileUnlocked(action: UnknownAction): AppThunk<void> {
  return (dispatch, _getState, vault) => {
    if (!vault.isUnlocked()) {
      throw new VaultLockedError();
    }
    dispatch(action);
  };
}

export function loadServices(): AppThunk {
  return async (dispatch, _getState, vault) => {
    try {
      const services = await vault.loadServices();
      dispatch(dispatchWhileUnlocked(servicesLoaded(services)));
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
    dispatch(dispatchWhileUnlocked(serviceSaved(service)));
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
    dispatch(dispatchWhileUnlocked(serviceSaved(service)));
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
