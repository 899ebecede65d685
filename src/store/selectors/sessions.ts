import type { Draft } from '@/domain/draft';
import type { RecordSummary } from '@/domain/recordSummary';
import type { RootState } from '../rootReducer';

import { createSelector } from '@reduxjs/toolkit';

export const RECENT_RECORD_COUNT = 20;

function sortNewestFirst<Item>(items: Item[], getTimestamp: (item: Item) => string): Item[] {
  return [...items].sort((first, second) => {
    const [firstTimestamp, secondTimestamp] = [getTimestamp(first), getTimestamp(second)];
    if (firstTimestamp === secondTimestamp) return 0;
    return firstTimestamp < secondTimestamp ? 1 : -1;
  });
}

/** Newest first. */
export const selectDrafts = createSelector(
  (state: RootState) => state.sessions.drafts.entities,
  (drafts) => sortNewestFirst(Object.values(drafts), (draft) => draft.content.startedAt),
);

/** Returns undefined once the session is sealed or discarded. */
export function selectDraft(state: RootState, id: string): Draft | undefined {
  return state.sessions.drafts.entities[id];
}

export function selectDamagedSessionIds(state: RootState): string[] {
  return state.sessions.damagedIds;
}

/** Every record on the phone, newest first. */
export const selectRecordSummaries = createSelector(
  (state: RootState) => state.sessions.records.entities,
  (summaries) => sortNewestFirst(Object.values(summaries), (summary) => summary.sealedAt),
);

export const selectRecentRecords = createSelector(selectRecordSummaries, (summaries) =>
  summaries.slice(0, RECENT_RECORD_COUNT),
);

export function selectRecordSummary(state: RootState, id: string): RecordSummary | undefined {
  return state.sessions.records.entities[id];
}

export const selectSyncedRecords = createSelector(selectRecordSummaries, (summaries) =>
  summaries.filter((summary) => summary.syncedAt !== null),
);

/** The records sealed here that reached the server after the cached roster was requested, or never. */
export const selectUnreflectedRecords = createSelector(
  selectRecordSummaries,
  (state: RootState) => state.catalog.cached?.requestedAt ?? '',
  (summaries, rosterRequestedAt) =>
    summaries.filter(
      ({ origin, syncedAt }) =>
        syncedAt === null || (origin === 'phone' && syncedAt > rosterRequestedAt),
    ),
);

/** The synced records beyond the newest 20, except those whose certification the roster lacks. */
export const selectRemovableRecords = createSelector(
  selectSyncedRecords,
  selectUnreflectedRecords,
  (synced, unreflected) =>
    synced.slice(RECENT_RECORD_COUNT).filter((summary) => !unreflected.includes(summary)),
);

export function selectRemovableRecordCount(state: RootState): number {
  return selectRemovableRecords(state).length;
}

export const selectRecordFileHashes = createSelector(
  selectRecordSummaries,
  (summaries) => new Set(summaries.flatMap((summary) => summary.details?.fileHashes ?? [])),
);
