import type { Page, QueryParams, Schemas } from '../apiTypes';

import { callApi } from '../api';

export function fetchGuards(query: QueryParams<'/guards'>): Promise<Page<Schemas['GuardSummary']>> {
  return callApi('get', '/guards', { query });
}

export function fetchGuard(guardId: string): Promise<Schemas['GuardDetail']> {
  return callApi('get', '/guards/{guard_id}', { path: { guard_id: guardId } });
}
