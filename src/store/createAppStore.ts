import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Vault } from '../vault/createVault';
import { servicesSlice } from './servicesSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

const reducer = combineSlices(sessionSlice, settingsSlice, servicesSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, Vault, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

/**
 * Thunks are plain functions. createAsyncThunk would copy their arguments,
 * PINs and codes among them, into actions.
 */
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  AppState,
  Vault,
  UnknownAction
>;

export function createAppStore(vault: Vault): AppStore {
  return configureStore({
    reducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: vault } }),
  });
}
