import type { Page, QueryParams, Schemas } from '../apiTypes';

import { callApi } from '../api';

export type AuditEntry = Schemas['AuditEntry'];

export function fetchAuditEntries(query: QueryParams<'/audit-entries'>): Promise<Page<AuditEntry>> {
  return callApi('get', '/audit-entries', { query });
}
