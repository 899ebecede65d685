import type { Page, QueryParams, Schemas } from '../apiTypes';

import { callApi } from '../api';

export type License = Schemas['ManagedLicense'];
export type LicenseSummary = Schemas['LicenseSummary'];

export function searchLicenses(
  query: QueryParams<'/licenses/search'>,
): Promise<Page<LicenseSummary>> {
  return callApi('get', '/licenses/search', { query });
}

export function createLicense(guardId: string, body: Schemas['LicenseDraft']): Promise<unknown> {
  return callApi('post', '/guards/{guard_id}/licenses', { path: { guard_id: guardId }, body });
}

export function updateLicense(licenseId: string, body: Schemas['LicenseDraft']): Promise<unknown> {
  return callApi('put', '/licenses/{license_id}', { path: { license_id: licenseId }, body });
}

export function renewLicense(licenseId: string, body: Schemas['LicenseRenewal']): Promise<unknown> {
  return callApi('post', '/licenses/{license_id}/renew', { path: { license_id: licenseId }, body });
}

export function removeLicense(licenseId: string): Promise<void> {
  return callApi('delete', '/licenses/{license_id}', { path: { license_id: licenseId } });
}
