import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { BiometricType } from '../platform/Biometrics';
import type { LaunchStatus } from '../vault/access/launch';
import { createRoutes } from './routes';
import type { SavedRoute } from './routes';

export type LockReason = 'user' | 'automatic';

export interface BiometricOffer {
  reason: 'setup' | 'renewal';
  type: BiometricType;
}

interface SessionState {
  phase: 'launching' | 'unlocked' | LaunchStatus;
  lockReason: LockReason;
  isInForeground: boolean;
  biometricOffer: BiometricOffer | null;
  /** The stack to show after the next unlock. */
  routes: SavedRoute[];
  /** An object, so that picking the same URI again is a change. */
  pickedFile: { uri: string } | null;
}

const initialState: SessionState = {
  phase: 'launching',
  lockReason: 'automatic',
  isInForeground: true,
  biometricOffer: null,
  routes: createRoutes(),
  pickedFile: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    launched: (state, { payload }: PayloadAction<LaunchStatus>) => ({
      ...initialState,
      phase: payload,
      isInForeground: state.isInForeground,
    }),
    unlocked(state, { payload }: PayloadAction<BiometricOffer | null>) {
      state.phase = 'unlocked';
      state.biometricOffer = payload;
    },
    locked(state, { payload }: PayloadAction<LockReason>) {
      state.phase = 'locked';
      state.lockReason = payload;
      state.biometricOffer = null;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isInForeground = payload;
    },
    biometricOfferClosed(state) {
      state.biometricOffer = null;
    },
    routesChanged(state, { payload }: PayloadAction<SavedRoute[]>) {
      state.routes = payload;
    },
    pickedFileChanged(state, { payload }: PayloadAction<string | null>) {
      state.pickedFile = payload === null ? null : { uri: payload };
    },
  },
});

export const {
  launched,
  unlocked,
  locked,
  foregroundChanged,
  biometricOfferClosed,
  routesChanged,
  pickedFileChanged,
} = sessionSlice.actions;
