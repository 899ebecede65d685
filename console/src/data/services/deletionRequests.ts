import type { Page, QueryParams, Schemas } from '../apiTypes';

import { callApi } from '../api';

export type DeletionRequest = Schemas['DeletionRequest'];

export function fetchDeletionRequests(
  query: QueryParams<'/deletion-requests'>,
): Promise<Page<DeletionRequest>> {
  return callApi('get', '/deletion-requests', { query });
}

export function fileDeletionRequest(body: Schemas['NewDeletionRequest']): Promise<DeletionRequest> {
  return callApi('post', '/deletion-requests', { body });
}

export function approveDeletionRequest(requestId: string): Promise<undefined> {
  return callApi('post', '/deletion-requests/{request_id}/approve', {
    path: { request_id: requestId },
  });
}

export function declineDeletionRequest(requestId: string, reason: string): Promise<undefined> {
  return callApi('post', '/deletion-requests/{request_id}/decline', {
    path: { request_id: requestId },
    body: { reason },
  });
}
