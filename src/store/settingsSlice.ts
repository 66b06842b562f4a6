import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../lib/settings';
import type { Settings } from '../lib/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (
      state,
      { payload }: PayloadAction<Partial<Settings>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
