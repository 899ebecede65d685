import type { SessionContent } from '../record';

import { randomUUID } from 'node:crypto';

import {
  buildCertification,
  buildCourse,
  buildDraft,
  buildGuard,
  buildLicense,
  buildProfile,
  buildSealedRecord,
} from '../../../dev/builders';
import { draftSchema } from '../draft';
import { summarizeRecord } from '../recordSummary';
import {
  createGuardSnapshot,
  createSetupDrafts,
  EMPTY_FIREARM,
  findDefaultCourse,
  findLastFirearm,
  listOfferedCourses,
  listRecentLocations,
  listSharedStates,
  setupSchema,
} from '../sessionSetup';

const FIREARM = { make: 'SIG Sauer', model: 'P320', serial: '58A1', caliber: '9 mm' };

async function buildSummary(content: Partial<SessionContent> = {}) {
  return summarizeRecord(await buildSealedRecord(content));
}

function buildSetup(laneNumbers: string[], location = 'Bay 2') {
  const lanes = laneNumbers.map((laneNumber) => ({ laneNumber, firearm: FIREARM }));
  return { courseId: buildCourse().id, location, lanes };
}

function createDraftsFor(laneNumbers: string[]) {
  return createSetupDrafts(buildSetup(laneNumbers), {
    profile: buildProfile(),
    course: buildCourse(),
    licenses: [buildLicense()],
    shooters: laneNumbers.map(() => ({ guard: buildGuard(), sessionId: randomUUID() })),
    lineId: randomUUID(),
    startedAt: '2027-01-10T15:00:00.000Z',
    timeZone: 'America/New_York',
  });
}

test('a line is offered only the states that all of its guards share', () => {
  const [first, second] = [buildGuard(), buildGuard({ id: randomUUID() })];
  const licenses = [
    buildLicense({ state: 'FL' }),
    buildLicense({ state: 'GA' }),
    buildLicense({ state: 'GA', guardId: second.id }),
  ];

  expect(listSharedStates([first, second], licenses)).toEqual(['GA']);
});

test('archived courses and those of other states are not offered', () => {
  const offered = buildCourse();
  const courses = [offered, { ...offered, isArchived: true }, buildCourse({ state: 'TX' })];

  expect(listOfferedCourses(courses, ['FL'])).toEqual([offered]);
});

test('the default course is that of the guard’s latest pass', () => {
  const [older, newer] = [buildCourse(), buildCourse({ id: randomUUID() })];
  const certifications = [
    buildCertification({ courseId: older.id, qualifiedOn: '2025-01-01' }),
    buildCertification({ courseId: newer.id, qualifiedOn: '2026-01-01' }),
  ];

  expect(findDefaultCourse([older, newer], [buildGuard({ certifications })], [])).toBe(newer);
});

test('a new guard has no default among several courses', () => {
  const courses = [buildCourse(), buildCourse({ id: randomUUID() })];

  expect(findDefaultCourse(courses, [buildGuard()], [])).toBeUndefined();
});

test('an unsynced record’s firearm takes precedence over the roster’s', async () => {
  const guard = buildGuard({
    lastFirearms: [{ ...FIREARM, serial: 'OLD', firearmType: 'handgun' }],
  });

  const firearm = findLastFirearm(guard, 'handgun', [await buildSummary({ firearm: FIREARM })]);

  expect(firearm).toEqual(FIREARM);
});

test('a handgun is not prefilled for a shotgun course', () => {
  const guard = buildGuard({ lastFirearms: [{ ...FIREARM, firearmType: 'handgun' }] });

  expect(findLastFirearm(guard, 'shotgun', [])).toEqual(EMPTY_FIREARM);
});

test('recent locations are distinct, the latest first, with their local date', async () => {
  const draft = buildDraft({ location: 'Bay 3', startedAt: '2027-01-12T02:00:00.000Z' });
  const records = [
    await buildSummary({ location: 'Bay 2' }),
    await buildSummary({ location: 'Bay 3' }),
  ];

  expect(listRecentLocations([draft], records)).toEqual([
    { location: 'Bay 3', date: '2027-01-11' },
    { location: 'Bay 2', date: '2027-01-10' },
  ]);
});

test('the guard snapshot holds the license of the course’s state', () => {
  const licenses = [buildLicense(), buildLicense({ state: 'GA', licenseNumber: 'GA-77' })];

  expect(createGuardSnapshot(buildGuard(), licenses, 'GA')).toMatchObject({
    licenseState: 'GA',
    licenseNo: 'GA-77',
  });
});

test('two guards cannot share a lane', () => {
  expect(setupSchema.safeParse(buildSetup(['3', '3'])).error?.issues).toMatchObject([
    { path: ['lanes', 1, 'laneNumber'], message: 'Lane 3 is taken.' },
  ]);
});

test('a location of spaces is refused', () => {
  expect(setupSchema.safeParse(buildSetup(['1'], '  ')).success).toBe(false);
});

test('one guard gets neither a lane nor a line', () => {
  expect(createDraftsFor(['1'])).toMatchObject([{ lineId: null, content: { laneNumber: null } }]);
});

test('the drafts of a line fit the stored format', () => {
  const drafts = createDraftsFor(['4', '5']).map((draft) => draftSchema.parse(draft));

  expect(drafts.map(({ content }) => content.laneNumber)).toEqual([4, 5]);
});
