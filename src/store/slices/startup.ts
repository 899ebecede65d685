import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

import { accountOpened } from './actions';

export type StartupStatus = 'loading' | 'failed' | 'ready';

const initialState: { status: StartupStatus } = { status: 'loading' };

export const startupSlice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    startupStatusChanged(state, { payload }: PayloadAction<StartupStatus>) {
      state.status = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountOpened, (state) => {
      state.status = 'ready';
    }),
});

export const { startupStatusChanged } = startupSlice.actions;
