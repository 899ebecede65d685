import type { PayloadAction } from '@reduxjs/toolkit';
import type { CachedCatalog } from '@/data/catalogCache';

import { createSlice, freeze } from '@reduxjs/toolkit';

import { accountOpened, signedOut } from './actions';

interface CatalogState {
  /** Frozen shallowly, which stops Immer from walking every guard of a large roster. */
  cached: CachedCatalog | null;
  isRefreshing: boolean;
  /** Why the last refresh failed, in the instructor's words. */
  refreshError: string | null;
}

const initialState: CatalogState = { cached: null, isRefreshing: false, refreshError: null };

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    refreshStarted(state) {
      state.isRefreshing = true;
    },
    catalogDownloaded(state, { payload }: PayloadAction<CachedCatalog>) {
      state.cached = freeze(payload);
    },
    refreshEnded(state, { payload: refreshError }: PayloadAction<string | null>) {
      state.isRefreshing = false;
      state.refreshError = refreshError;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (_state, { payload }) => ({
        ...initialState,
        cached: freeze(payload.catalog),
      }))
      .addCase(signedOut, () => initialState),
});

export const { catalogDownloaded, refreshEnded, refreshStarted } = catalogSlice.actions;
