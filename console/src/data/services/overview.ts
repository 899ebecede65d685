import type { Schemas } from '../apiTypes';

import { callApi } from '../api';

export type Overview = Schemas['Overview'];

export function fetchOverview(): Promise<Overview> {
  return callApi('get', '/overview');
}

export function fetchIntegrityStatus(): Promise<Schemas['IntegrityStatus']> {
  return callApi('get', '/integrity-check');
}
