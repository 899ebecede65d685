import type { Certification, License } from '../roster';

import {
  buildCertification,
  buildGuard,
  buildLicense,
  buildSealedRecord,
  buildSessionContent,
} from '../../../dev/builders';
import cases from '../../../test-cases/requalification.json';
import { summarizeRecord } from '../recordSummary';
import { listRequalifications } from '../requalification';

const TODAY = '2027-01-10';
const OTHER_GUARD_ID = '00000000-0000-4000-8000-0000000000b1';

function buildCatalog(certifications: Certification[] = [], licenses = [buildLicense()]) {
  return { guards: [buildGuard({ certifications })], licenses };
}

test.each(cases)('$name is $status', ({ today, licenses, certifications, requalDue, status }) => {
  const catalog = buildCatalog(
    certifications.map((fields) => buildCertification(fields as Partial<Certification>)),
    licenses.map((fields) => buildLicense(fields as Partial<License>)),
  );

  expect(listRequalifications(catalog, [], today)).toMatchObject([
    { status, requirement: { requalDue } },
  ]);
});

test('an unsynced pass counts', async () => {
  const record = summarizeRecord(await buildSealedRecord());

  expect(listRequalifications(buildCatalog(), [record], TODAY)).toMatchObject([
    { requirement: { requalDue: '2028-01-10' } },
  ]);
});

test('an unsynced correction that names another guard removes the original pass', async () => {
  const certification = buildCertification();
  const record = summarizeRecord(
    await buildSealedRecord({
      guard: { ...buildSessionContent().guard, id: OTHER_GUARD_ID },
      correctedSessionId: certification.sessionId,
      correctionReason: 'Wrong guard selected',
    }),
  );

  expect(listRequalifications(buildCatalog([certification]), [record], TODAY)).toMatchObject([
    { status: 'overdue' },
  ]);
});

test('a due date that an admin set wins over the local copy of the record', async () => {
  const record = summarizeRecord(await buildSealedRecord());
  const certification = buildCertification({
    sessionId: record.id,
    qualifiedOn: record.qualifiedOn,
    requalDue: '2027-06-01',
  });

  expect(listRequalifications(buildCatalog([certification]), [record], TODAY)).toMatchObject([
    { requirement: { requalDue: '2027-06-01' } },
  ]);
});

test('an inactive guard is not listed', () => {
  const catalog = { guards: [buildGuard({ active: false })], licenses: [buildLicense()] };

  expect(listRequalifications(catalog, [], TODAY)).toEqual([]);
});

test.each([
  { expiresOn: '2027-01-09', hasExpiredLicense: true },
  { expiresOn: TODAY, hasExpiredLicense: false },
  { expiresOn: null, hasExpiredLicense: false },
])(
  'a license expiring $expiresOn is expired: $hasExpiredLicense',
  ({ expiresOn, hasExpiredLicense }) => {
    const catalog = buildCatalog([], [buildLicense({ expiresOn })]);

    expect(listRequalifications(catalog, [], TODAY)).toMatchObject([{ hasExpiredLicense }]);
  },
);
