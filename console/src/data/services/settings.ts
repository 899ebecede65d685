import type { Schemas } from '../apiTypes';

import { callApi } from '../api';

export type CompanySettings = Schemas['CompanySettings'];

export function fetchCompanySettings(): Promise<CompanySettings> {
  return callApi('get', '/company');
}

export function updateCompanySettings(body: CompanySettings): Promise<CompanySettings> {
  return callApi('put', '/company', { body });
}

export function fetchPreferences(): Promise<Schemas['Preferences']> {
  return callApi('get', '/me/preferences');
}

export function updatePreferences(body: Schemas['Preferences']): Promise<Schemas['Preferences']> {
  return callApi('put', '/me/preferences', { body });
}
