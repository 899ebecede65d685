import type { QueueItem } from './queue';

import { getApiFailure, getErrorMessage, hasResponseStatus, UserFacingError } from '@/data/errors';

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

function isPermanentError(error: unknown): boolean {
  const failure = getApiFailure(error);
  if (failure?.type !== 'rejected') return error instanceof UserFacingError;
  return failure.status < 500 && !TRANSIENT_CLIENT_STATUSES.has(failure.status);
}

/** Returns the state of `item` after an attempt that ended with `error` at `nowMs`. */
export function applyFailure(item: QueueItem, error: unknown, nowMs: number): QueueItem {
  const attemptCount = item.attemptCount + 1;
  const message = getErrorMessage(error, 'The phone’s storage could not be read or written.');
  const failedItem: QueueItem = {
    ...item,
    state: hasResponseStatus(error, 410) ? 'erased' : 'failed',
    attemptCount,
    lastError: message.slice(0, MAX_ERROR_LENGTH),
    nextAttemptAtMs: null,
  };
  if (isPermanentError(error) || attemptCount >= MAX_ATTEMPT_COUNT) return failedItem;
  return {
    ...failedItem,
    state: 'pending',
    nextAttemptAtMs: nowMs + getRetryDelayMs(attemptCount),
  };
}
