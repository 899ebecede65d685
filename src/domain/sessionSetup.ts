import type { FirearmType } from './course';
import type { Draft } from './draft';
import type { Firearm, GuardSnapshot } from './record';
import type { RecordSummary } from './recordSummary';
import type { Course, Guard, License, Profile } from './roster';

import { z } from 'zod';

import { getLocalDate } from './calendar';
import { createDraft } from './draft';
import { formLine } from './firingLine';
import { sanitizeText } from './text';

const LANE_NUMBER_PATTERN = /^[1-9]\d?$/;

export const EMPTY_FIREARM: Firearm = { make: '', model: '', serial: '', caliber: '' };

export const optionalTextSchema = z.string().transform(sanitizeText);

export function createRequiredTextSchema(message: string) {
  return optionalTextSchema.refine((text) => text !== '', message);
}

export const locationSchema = createRequiredTextSchema('Enter the range location.');

/** The serial is a precondition of sealing, not of starting. */
export const firearmInputSchema = z.object({
  make: createRequiredTextSchema('Enter the make.'),
  model: createRequiredTextSchema('Enter the model.'),
  serial: optionalTextSchema,
  caliber: createRequiredTextSchema('Enter the caliber.'),
});

export const setupSchema = z.object({
  courseId: z.string().min(1, 'Choose a course.'),
  location: locationSchema,
  /** One for each guard, in the same order. */
  lanes: z
    .array(
      z.object({
        laneNumber: z.string().trim().regex(LANE_NUMBER_PATTERN, 'Enter a lane from 1 to 99.'),
        firearm: firearmInputSchema,
      }),
    )
    .superRefine((lanes, context) => {
      for (const [index, { laneNumber }] of lanes.entries()) {
        if (lanes.findIndex((lane) => lane.laneNumber === laneNumber) < index) {
          const message = `Lane ${laneNumber} is taken.`;
          context.addIssue({ code: 'custom', message, path: [index, 'laneNumber'] });
        }
      }
    }),
});

export type Setup = z.infer<typeof setupSchema>;

function findLicense(licenses: License[], guard: Guard, state: string): License | undefined {
  return licenses.find((license) => license.guardId === guard.id && license.state === state);
}

/** Returns the states in which every one of `guards` holds a license, expired or not. */
export function listSharedStates(guards: Guard[], licenses: License[]): string[] {
  const states = licenses
    .filter((license) => license.guardId === guards[0]?.id)
    .map((license) => license.state);
  return states.filter((state) => guards.every((guard) => findLicense(licenses, guard, state)));
}

export function listOfferedCourses(courses: Course[], states: string[]): Course[] {
  return courses.filter((course) => !course.isArchived && states.includes(course.state));
}

/** Returns the only course, or the one that any of `guards` shot last. `records` are newest first. */
export function findDefaultCourse(
  courses: Course[],
  guards: Guard[],
  records: RecordSummary[],
): Course | undefined {
  if (courses.length === 1) return courses[0];
  const passes = guards
    .flatMap((guard) => guard.certifications)
    .sort(
      (first, second) =>
        Number(first.qualifiedOn < second.qualifiedOn) -
        Number(first.qualifiedOn > second.qualifiedOn),
    );
  return [...records.filter(({ guardId }) => guards.some(({ id }) => id === guardId)), ...passes]
    .map(({ courseId }) => courses.find((course) => course.id === courseId))
    .find((course) => course !== undefined);
}

/** `unreflectedRecords` are the records that the roster does not know yet, newest first. */
export function findLastFirearm(
  guard: Guard,
  firearmType: FirearmType,
  unreflectedRecords: RecordSummary[],
): Firearm {
  const localRecord = unreflectedRecords.find(
    ({ guardId, details }) => guardId === guard.id && details?.firearmType === firearmType,
  );
  const { make, model, serial, caliber } =
    localRecord?.details?.firearm ??
    guard.lastFirearms.find((firearm) => firearm.firearmType === firearmType) ??
    EMPTY_FIREARM;
  return { make, model, serial, caliber };
}

interface LocationUse {
  location: string;
  date: string;
}

/** Returns each range that the open and sealed sessions name, once, the latest first. */
export function listRecentLocations(drafts: Draft[], records: RecordSummary[]): LocationUse[] {
  const uses = [
    ...drafts.map(({ content }) => ({
      location: content.location,
      date: getLocalDate(content.startedAt, content.timeZone),
      usedAt: content.startedAt,
      isCorrection: content.correctedSessionId !== null,
    })),
    ...records.map((record) => ({
      location: record.details?.location ?? '',
      date: record.qualifiedOn,
      usedAt: record.sealedAt,
      isCorrection: record.correctedSessionId !== null,
    })),
  ]
    .filter(({ location, isCorrection }) => location !== '' && !isCorrection)
    .sort((first, second) => Date.parse(second.usedAt) - Date.parse(first.usedAt));
  const latestUses = new Map<string, LocationUse>();
  for (const { location, date } of uses) {
    if (!latestUses.has(location)) latestUses.set(location, { location, date });
  }
  return [...latestUses.values()];
}

export function createGuardSnapshot(
  guard: Guard,
  licenses: License[],
  state: string,
): GuardSnapshot {
  const license = findLicense(licenses, guard, state);
  return {
    id: guard.id,
    fullName: guard.fullName,
    employeeNo: guard.employeeNo,
    licenseState: state,
    licenseNo: license?.licenseNumber ?? null,
    licenseExpiry: license?.expiresOn ?? null,
  };
}

interface SetupContext {
  profile: Profile;
  course: Course;
  licenses: License[];
  /** One for each of the setup's lanes. */
  shooters: { guard: Guard; sessionId: string }[];
  /** Used when there are several shooters. */
  lineId: string;
  startedAt: string;
  timeZone: string;
}

export function createSetupDrafts({ location, lanes }: Setup, context: SetupContext): Draft[] {
  const { profile, licenses, shooters, lineId, startedAt, timeZone } = context;
  const { isArchived, ...course } = context.course;
  const { id, displayName, instructorCertNo } = profile.user;
  const isLine = shooters.length > 1;
  const drafts = shooters.map(({ guard, sessionId }, index) =>
    createDraft({
      id: sessionId,
      company: { id: profile.company.id, name: profile.company.name },
      guard: createGuardSnapshot(guard, licenses, course.state),
      instructor: { id, displayName, instructorCertNo },
      course,
      firearm: lanes[index]?.firearm ?? EMPTY_FIREARM,
      location,
      startedAt,
      timeZone,
      laneNumber: isLine ? Number(lanes[index]?.laneNumber) : null,
    }),
  );
  return isLine ? formLine(drafts, lineId) : drafts;
}
