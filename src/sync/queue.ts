import { z } from 'zod';

/** The id of the queue item for the instructor's deletion request. Every other id is a record's. */
export const DELETION_REQUEST_ID = 'deletion-request';

export const queueItemSchema = z.object({
  /**
   * `failed`: the attempts ran out, or the cause lies outside the item. `refused`: the item itself
   * is unacceptable. `erased`: it is a record whose guard was erased.
   */
  state: z.enum(['pending', 'failed', 'refused', 'erased']),
  attemptCount: z.int(),
  /** In the instructor's words. */
  lastError: z.string().nullable(),
  /** Milliseconds since the epoch; null when the item is due now. */
  nextAttemptAtMs: z.number().nullable(),
  /** How many of the record's files, in the record's order, the server has confirmed. */
  uploadedFileCount: z.int(),
});

export type QueueItem = z.infer<typeof queueItemSchema>;

export function createQueueItem(): QueueItem {
  return {
    state: 'pending',
    attemptCount: 0,
    lastError: null,
    nextAttemptAtMs: null,
    uploadedFileCount: 0,
  };
}

/** A record that a later attempt can still upload is never removable. */
export function isRemovable(item: QueueItem | undefined): boolean {
  return item?.state === 'refused' || item?.state === 'erased';
}

export interface QueueEntry extends QueueItem {
  id: string;
  /** True for a correction whose original is still in the queue. */
  isBlocked: boolean;
}

function listRunnableEntries<Entry extends QueueEntry>(entries: Entry[]): Entry[] {
  return entries.filter(({ state, isBlocked }) => state === 'pending' && !isBlocked);
}

/** Returns the first of `entries` that may be attempted at `nowMs`. */
export function findDueEntry<Entry extends QueueEntry>(
  entries: Entry[],
  nowMs: number,
): Entry | undefined {
  return listRunnableEntries(entries).find(
    ({ nextAttemptAtMs }) => (nextAttemptAtMs ?? 0) <= nowMs,
  );
}

/** Returns `Infinity` when no entry will become due without the instructor's action. */
export function getNextAttemptAtMs(entries: QueueEntry[]): number {
  return Math.min(...listRunnableEntries(entries).map((entry) => entry.nextAttemptAtMs ?? 0));
}
