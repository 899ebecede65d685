import type { PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '@/domain/roster';
import type { PersistedState } from '../persistence';

import { createSlice } from '@reduxjs/toolkit';

import { accountOpened, deletionRequestSent, signedOut, stateRestored } from './actions';

const initialState: PersistedState['account'] = {
  profile: null,
  lastSyncedAt: null,
  deletionRequestSentAt: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    profileUpdated(state, { payload }: PayloadAction<Profile>) {
      state.profile = payload;
    },
    syncCompleted(state, { payload }: PayloadAction<string>) {
      state.lastSyncedAt = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(stateRestored, (_state, { payload }) => payload.account)
      .addCase(accountOpened, (state, { payload }) => {
        state.profile = payload.profile;
      })
      .addCase(deletionRequestSent, (state, { payload }) => {
        state.deletionRequestSentAt = payload;
      })
      .addCase(signedOut, () => initialState),
});

export const { profileUpdated, syncCompleted } = accountSlice.actions;
