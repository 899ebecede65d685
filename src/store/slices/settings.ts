import type { PayloadAction } from '@reduxjs/toolkit';
import type { PersistedState } from '../persistence';

import { createSlice } from '@reduxjs/toolkit';

import { stateRestored } from './actions';

export type ThemePreference = PersistedState['settings']['themePreference'];

const initialState: PersistedState['settings'] = { themePreference: 'system' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themePreferenceChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.themePreference = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(stateRestored, (_state, { payload }) => payload.settings),
});

export const { themePreferenceChanged } = settingsSlice.actions;
