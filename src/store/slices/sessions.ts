import type { PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '@/domain/draft';
import type { RecordSummary } from '@/domain/recordSummary';

import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

import {
  accountOpened,
  allRecordsLoaded,
  recordsSaved,
  sessionsRemoved,
  signedOut,
} from './actions';

const draftAdapter = createEntityAdapter({ selectId: (draft: Draft) => draft.content.id });
const recordAdapter = createEntityAdapter<RecordSummary>();

const initialState = {
  drafts: draftAdapter.getInitialState(),
  records: recordAdapter.getInitialState(),
  /** Sessions whose stored value cannot be read. They stay in storage until the instructor removes them. */
  damagedIds: [] as string[],
};

/** Mirrors storage: every action here follows the write that it describes. */
export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState,
  reducers: {
    draftsSaved(state, { payload }: PayloadAction<Draft[]>) {
      draftAdapter.setMany(state.drafts, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (state, { payload }) => {
        draftAdapter.setAll(state.drafts, payload.drafts);
        recordAdapter.setAll(state.records, payload.summaries);
        state.damagedIds = payload.damagedIds;
      })
      .addCase(allRecordsLoaded, (state, { payload }) => {
        recordAdapter.setAll(state.records, payload.summaries);
        state.damagedIds.push(...payload.damagedIds);
      })
      .addCase(recordsSaved, (state, { payload: summaries }) => {
        recordAdapter.setMany(state.records, summaries);
        draftAdapter.removeMany(
          state.drafts,
          summaries.map((summary) => summary.id),
        );
      })
      .addCase(sessionsRemoved, (state, { payload: ids }) => {
        draftAdapter.removeMany(state.drafts, ids);
        recordAdapter.removeMany(state.records, ids);
        state.damagedIds = state.damagedIds.filter((id) => !ids.includes(id));
      })
      .addCase(signedOut, () => initialState),
});

export const { draftsSaved } = sessionsSlice.actions;
