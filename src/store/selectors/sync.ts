import type { RecordSummary } from '@/domain/recordSummary';
import type { QueueEntry } from '@/sync/queue';
import type { RootState } from '../rootReducer';
import type { UploadProgress } from '../slices/connection';

import { createSelector } from '@reduxjs/toolkit';

import { DELETION_REQUEST_ID } from '@/sync/queue';

import { selectRecordSummaries } from './sessions';

export type RecordSyncState = 'local' | 'uploading' | 'synced' | 'failed';

export interface SyncEntry extends QueueEntry {
  /** Null for the deletion request. */
  summary: RecordSummary | null;
}

function selectQueue(state: RootState): RootState['queue'] {
  return state.queue;
}

export function selectUpload(state: RootState): UploadProgress | null {
  return state.connection.upload;
}

/** Records oldest first, then the deletion request. */
export const selectSyncEntries = createSelector(
  selectQueue,
  selectRecordSummaries,
  (queue, summaries): SyncEntry[] => {
    const recordEntries = [...summaries].reverse().flatMap((summary) => {
      const { id, correctedSessionId } = summary;
      const item = queue[id];
      const isBlocked = correctedSessionId !== null && correctedSessionId in queue;
      return item ? { ...item, id, isBlocked, summary } : [];
    });
    const deletionItem = queue[DELETION_REQUEST_ID];
    return deletionItem
      ? [
          ...recordEntries,
          { ...deletionItem, id: DELETION_REQUEST_ID, isBlocked: false, summary: null },
        ]
      : recordEntries;
  },
);

export function selectIsDeletionQueued(state: RootState): boolean {
  return DELETION_REQUEST_ID in state.queue;
}

export function selectRecordSyncState(state: RootState, id: string): RecordSyncState {
  if (state.sessions.records.entities[id]?.syncedAt) return 'synced';
  if (selectUpload(state)?.id === id) return 'uploading';
  return (state.queue[id]?.state ?? 'pending') === 'pending' ? 'local' : 'failed';
}

/** `pendingCount` includes the failed items. */
export const selectSyncSummary = createSelector(
  selectQueue,
  (state: RootState) => selectUpload(state) !== null,
  (state: RootState) => state.account.lastSyncedAt,
  (queue, isUploading, lastSyncedAt) => {
    const items = Object.values(queue);
    const failedCount = items.filter((item) => item.state !== 'pending').length;
    return { pendingCount: items.length, failedCount, isUploading, lastSyncedAt };
  },
);
