import type { Page, QueryParams, RequestBody, Schemas } from '../apiTypes';

import { callApi, fetchFile } from '../api';

export type SessionSummary = Schemas['SessionSummary'];
export type SessionDetail = Schemas['SessionDetail'];
export type SessionFilters = RequestBody<'post', '/session-exports'>;
export type SessionVerification = Schemas['Verification'];

export function fetchSessions(query: QueryParams<'/sessions'>): Promise<Page<SessionSummary>> {
  return callApi('get', '/sessions', { query });
}

export function fetchSession(sessionId: string): Promise<SessionDetail> {
  return callApi('get', '/sessions/{session_id}', { path: { session_id: sessionId } });
}

export function verifySession(sessionId: string): Promise<SessionVerification> {
  return callApi('post', '/sessions/{session_id}/verification', {
    path: { session_id: sessionId },
  });
}

export function voidSession(sessionId: string, reason: string): Promise<SessionSummary> {
  return callApi('post', '/sessions/{session_id}/void', {
    path: { session_id: sessionId },
    body: { reason },
  });
}

/** Writes the export to the audit log, and verifies the record for the PDF. */
export function preparePdfExport(sessionId: string): Promise<SessionVerification> {
  return callApi('post', '/sessions/{session_id}/pdf-exports', { path: { session_id: sessionId } });
}

export function fetchEvidenceArchive(sessionId: string): Promise<File> {
  return fetchFile('/sessions/{session_id}/evidence', { path: { session_id: sessionId } });
}

export function createExportLink(filters: SessionFilters): Promise<Schemas['ExportLink']> {
  return callApi('post', '/session-exports', { body: filters });
}
