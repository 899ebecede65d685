import type { PayloadAction } from '@reduxjs/toolkit';
import type { QueueItem } from '@/sync/queue';

import { createSlice } from '@reduxjs/toolkit';

import { createQueueItem, DELETION_REQUEST_ID } from '@/sync/queue';

import {
  allRecordsLoaded,
  deletionRequestSent,
  recordsSaved,
  sessionsRemoved,
  signedOut,
  stateRestored,
} from './actions';

type QueueState = Record<string, QueueItem>;

const initialState: QueueState = {};

function omitItems(state: QueueState, ids: string[]): QueueState {
  return Object.fromEntries(Object.entries(state).filter(([id]) => !ids.includes(id)));
}

function pickOrCreateItems(state: QueueState, ids: string[]): QueueState {
  return Object.fromEntries(ids.map((id) => [id, state[id] ?? createQueueItem()]));
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    deletionRequestQueued(state) {
      state[DELETION_REQUEST_ID] = createQueueItem();
    },
    queueItemChanged(state, { payload }: PayloadAction<Partial<QueueItem> & { id: string }>) {
      const { id, ...changes } = payload;
      const item = state[id];
      if (item) Object.assign(item, changes);
    },
    waitsCancelled(state) {
      for (const item of Object.values(state)) item.nextAttemptAtMs = null;
    },
    retryRequested(state, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) {
        const item = state[id];
        if (item && item.state !== 'erased') {
          state[id] = { ...createQueueItem(), uploadedFileCount: item.uploadedFileCount };
        }
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(stateRestored, (_state, { payload }) => payload.queue)
      // Storage decides what is in the queue; the persisted queue only adds attempts and errors.
      .addCase(allRecordsLoaded, (state, { payload: { summaries, hasDeletionRequest } }) => {
        const ids = summaries.filter(({ syncedAt }) => !syncedAt).map(({ id }) => id);
        return pickOrCreateItems(state, hasDeletionRequest ? [...ids, DELETION_REQUEST_ID] : ids);
      })
      .addCase(recordsSaved, (state, { payload: summaries }) => {
        const syncedIds = summaries.filter(({ syncedAt }) => syncedAt).map(({ id }) => id);
        const savedIds = summaries.map(({ id }) => id);
        return omitItems({ ...state, ...pickOrCreateItems(state, savedIds) }, syncedIds);
      })
      .addCase(sessionsRemoved, (state, { payload: ids }) => omitItems(state, ids))
      .addCase(deletionRequestSent, (state) => omitItems(state, [DELETION_REQUEST_ID]))
      .addCase(signedOut, () => initialState),
});

export const { deletionRequestQueued, queueItemChanged, retryRequested, waitsCancelled } =
  queueSlice.actions;
