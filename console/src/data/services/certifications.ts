import type { Schemas } from '../apiTypes';

import { callApi } from '../api';

export type Certification = Schemas['CertificationDetail'];
export type Requirement = Schemas['Requirement'];

export function enterPriorQualification(
  guardId: string,
  body: Schemas['PriorQualification'],
): Promise<Certification> {
  return callApi('post', '/guards/{guard_id}/certifications', {
    path: { guard_id: guardId },
    body,
  });
}

export function removePriorQualification(certificationId: string): Promise<void> {
  const path = { certification_id: certificationId };
  return callApi('delete', '/certifications/{certification_id}', { path });
}

export function adjustDueDate(
  certificationId: string,
  body: Schemas['DueDateAdjustment'],
): Promise<Certification> {
  const path = { certification_id: certificationId };
  return callApi('put', '/certifications/{certification_id}/due-date', { path, body });
}
