import type { PayloadAction } from '@reduxjs/toolkit';

import { createSlice } from '@reduxjs/toolkit';

import { accountOpened, signedOut } from './actions';

export interface UploadProgress {
  id: string;
  /** The part of the record's bytes that is sent, from 0 to 1. */
  fraction: number;
}

interface ConnectionState {
  isOnline: boolean;
  /** Counts the changes to offline, so that an upload can tell that one interrupted it. */
  disconnectCount: number;
  /** The result of the last `GET /health`. */
  isServerReachable: boolean;
  /** The API's error code for a refused refresh. While it is set, the app shows Sign-in. */
  refusalCode: string | null;
  isSigningIn: boolean;
  upload: UploadProgress | null;
}

const initialState: ConnectionState = {
  isOnline: true,
  disconnectCount: 0,
  isServerReachable: true,
  refusalCode: null,
  isSigningIn: false,
  upload: null,
};

function clearAccountState(state: ConnectionState): void {
  state.refusalCode = null;
  state.upload = null;
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
      if (isOnline) return;
      state.disconnectCount += 1;
      // The app never demands a sign-in while offline.
      state.refusalCode = null;
    },
    serverProbed(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    refreshRefused(state, { payload }: PayloadAction<string>) {
      if (state.isOnline) state.refusalCode = payload;
    },
    signInDeferred(state) {
      state.refusalCode = null;
    },
    signingInChanged(state, { payload }: PayloadAction<boolean>) {
      state.isSigningIn = payload;
    },
    uploadProgressed(state, { payload }: PayloadAction<UploadProgress | null>) {
      state.upload = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountOpened, clearAccountState).addCase(signedOut, clearAccountState),
});

export const {
  connectivityChanged,
  refreshRefused,
  serverProbed,
  signInDeferred,
  signingInChanged,
  uploadProgressed,
} = connectionSlice.actions;
