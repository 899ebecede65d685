import type { Page, QueryParams, RequestBody, Schemas } from '../apiTypes';

import { callApi, fetchFile } from '../api';

export type GuardSummary = Schemas['GuardSummary'];
export type GuardDetail = Schemas['GuardDetail'];
export type ImportResult = Schemas['ImportResult'];
export type ImportRow = Schemas['ImportRow'];

export function fetchGuards(query: QueryParams<'/guards'>): Promise<Page<GuardSummary>> {
  return callApi('get', '/guards', { query });
}

export function fetchGuard(guardId: string): Promise<GuardDetail> {
  return callApi('get', '/guards/{guard_id}', { path: { guard_id: guardId } });
}

export function createGuard(body: RequestBody<'post', '/guards'>): Promise<Schemas['Guard']> {
  return callApi('post', '/guards', { body });
}

export function updateGuard(guardId: string, body: Schemas['GuardDraft']): Promise<void> {
  return callApi('put', '/guards/{guard_id}', { path: { guard_id: guardId }, body });
}

export function deactivateGuard(
  guardId: string,
  body: Schemas['GuardDeactivation'],
): Promise<void> {
  return callApi('post', '/guards/{guard_id}/deactivate', { path: { guard_id: guardId }, body });
}

export function reactivateGuard(guardId: string): Promise<void> {
  return callApi('post', '/guards/{guard_id}/reactivate', { path: { guard_id: guardId } });
}

export function fetchRosterExport(query: QueryParams<'/guards/export'>): Promise<File> {
  return fetchFile('/guards/export', { query });
}

export function fetchRosterTemplate(): Promise<File> {
  return fetchFile('/guards/import-template');
}

export function importRoster(
  file: File,
  query: QueryParams<'/guards/import', 'post'>,
): Promise<ImportResult> {
  const body = new FormData();
  body.append('file', file);
  return callApi('post', '/guards/import', { query, body, timeoutMs: 0 });
}
