import type { Page, QueryParams, Schemas } from '../apiTypes';

import { callApi, fetchFile } from '../api';

export type ExportFormat = 'csv' | 'pdf';
export type ComplianceRow = Schemas['ComplianceRow'];
export type ComplianceSummary = Schemas['ComplianceSummary'];
export type Deadline = Schemas['Deadline'];
export type ResultsReport = Schemas['ResultsReport'];

export function fetchComplianceRows(
  query: QueryParams<'/reports/compliance'>,
): Promise<Page<ComplianceRow>> {
  return callApi('get', '/reports/compliance', { query });
}

export function fetchComplianceSummary(
  query: QueryParams<'/reports/compliance/summary'>,
): Promise<ComplianceSummary> {
  return callApi('get', '/reports/compliance/summary', { query });
}

export function fetchComplianceExport(
  query: QueryParams<'/reports/compliance/export'>,
): Promise<File> {
  return fetchFile('/reports/compliance/export', { query });
}

export function fetchDeadlines(query: QueryParams<'/reports/upcoming'>): Promise<Page<Deadline>> {
  return callApi('get', '/reports/upcoming', { query });
}

export function fetchDeadlineExport(query: QueryParams<'/reports/upcoming/export'>): Promise<File> {
  return fetchFile('/reports/upcoming/export', { query });
}

export function fetchResults(query: QueryParams<'/reports/results'>): Promise<ResultsReport> {
  return callApi('get', '/reports/results', { query });
}

export function fetchResultsExport(query: QueryParams<'/reports/results/export'>): Promise<File> {
  return fetchFile('/reports/results/export', { query });
}
