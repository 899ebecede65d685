import type { QueueItem } from './queue';

import { getApiFailure, getErrorMessage, UserFacingError } from '@/data/errors';

export const MAX_ATTEMPT_COUNT = 5;
const MAX_DELAY_MINUTES = 60;
const MS_PER_MINUTE = 60_000;
/** Keeps the persisted queue under the size limit of a stored value. */
const MAX_ERROR_LENGTH = 300;
/** A 401 that reaches the queue came after a successful refresh, so the item is not its cause. */
const TRANSIENT_CLIENT_STATUSES = new Set([401, 408, 429]);

export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(2 ** (attemptCount - 1), MAX_DELAY_MINUTES) * MS_PER_MINUTE;
}

/** Returns the state that `error` leads to while attempts remain. */
function classifyError(error: unknown): QueueItem['state'] {
  // The phone found the record modified, or a file of it missing.
  if (error instanceof UserFacingError) return 'refused';
  const failure = getApiFailure(error);
  if (failure?.type !== 'rejected') return 'pending';
  const { status } = failure;
  if (status >= 500 || TRANSIENT_CLIENT_STATUSES.has(status)) return 'pending';
  if (status === 410) return 'erased';
  // Sizes are checked at capture, so a 413 comes from a proxy's limit, which an admin can raise.
  return status === 422 ? 'refused' : 'failed';
}

/** Returns the state of `item` after an attempt that ended with `error` at `nowMs`. */
export function applyFailure(item: QueueItem, error: unknown, nowMs: number): QueueItem {
  const attemptCount = item.attemptCount + 1;
  const message = getErrorMessage(error, 'The phone’s storage could not be read or written.');
  const errorState = classifyError(error);
  const state =
    errorState === 'pending' && attemptCount >= MAX_ATTEMPT_COUNT ? 'failed' : errorState;
  return {
    ...item,
    state,
    attemptCount,
    lastError: message.slice(0, MAX_ERROR_LENGTH),
    nextAttemptAtMs: state === 'pending' ? nowMs + getRetryDelayMs(attemptCount) : null,
  };
}
