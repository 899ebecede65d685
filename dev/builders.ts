import type { CourseSnapshot, Stage } from '@/domain/course';
import type { Draft } from '@/domain/draft';
import type {
  Interruption,
  SealedRecord,
  SessionContent,
  Signature,
  Signer,
} from '@/domain/record';
import type { Certification, Course, Guard, License, Profile } from '@/domain/roster';
import type { Hit, Rings, TargetImage } from '@/domain/target';

import { createHash, randomUUID } from 'node:crypto';

import { computeMaxScore, sumHitValues } from '@/domain/scoring';
import { sealContent } from '@/domain/seal';
import { listSheets } from '@/domain/sheets';

const COMPANY_ID = '00000000-0000-4000-8000-0000000000c0';
const INSTRUCTOR_ID = '00000000-0000-4000-8000-0000000000a0';
const GUARD_ID = '00000000-0000-4000-8000-0000000000b0';
const COURSE_ID = '00000000-0000-4000-8000-0000000000d0';

export function computeSha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

export async function hashText(text: string): Promise<string> {
  return computeSha256(text);
}

export function buildProfile(user: Partial<Profile['user']> = {}): Profile {
  return {
    user: {
      id: INSTRUCTOR_ID,
      companyId: COMPANY_ID,
      email: 'dana@example.com',
      displayName: 'Dana Whitfield',
      instructorCertNo: 'K-2204417',
      role: 'instructor',
      ...user,
    },
    company: { id: COMPANY_ID, name: 'Harbor Point Security' },
  };
}

export function buildGuard(overrides: Partial<Guard> = {}): Guard {
  return {
    id: GUARD_ID,
    fullName: 'Marcus Bell',
    employeeNo: '1042',
    licenseState: 'FL',
    licenseNo: 'G 1904417',
    licenseExpiry: '2030-06-30',
    active: true,
    certifications: [],
    lastFirearms: [],
    ...overrides,
  };
}

export function buildLicense(overrides: Partial<License> = {}): License {
  return {
    id: randomUUID(),
    guardId: GUARD_ID,
    state: 'FL',
    licenseNumber: 'G 1904417',
    expiresOn: '2030-06-30',
    firearmTypes: ['handgun'],
    isPrimary: true,
    ...overrides,
  };
}

export function buildCertification(overrides: Partial<Certification> = {}): Certification {
  return {
    id: randomUUID(),
    guardId: GUARD_ID,
    sessionId: randomUUID(),
    courseId: COURSE_ID,
    caliber: '9 mm',
    state: 'FL',
    firearmType: 'handgun',
    qualifiedOn: '2027-01-01',
    requalDue: '2028-01-01',
    ...overrides,
  };
}

/** A stage in the plain form: one sheet that takes all of its rounds. */
export function buildStage(overrides: Partial<Stage> = {}): Stage {
  return {
    order: 1,
    distanceYards: 7,
    rounds: 10,
    timeLimitSec: 20,
    position: 'Standing, two hands',
    instructions: 'From the holster, fire 5 rounds, reload, then fire 5 more.',
    ringValues: [10, 10, 9, 8, 7],
    silhouetteValue: 5,
    timedStrings: [],
    targetSheets: [{ label: 'Target', maxHitCount: overrides.rounds ?? 10 }],
    ...overrides,
  };
}

/** Three stages of 10 rounds, `maxScore` 300, pass at 70%. */
export function buildCourseSnapshot(overrides: Partial<CourseSnapshot> = {}): CourseSnapshot {
  const stages = overrides.stages ?? [1, 2, 3].map((order) => buildStage({ order }));
  return {
    id: COURSE_ID,
    version: 1,
    name: 'Company handgun course',
    state: 'FL',
    firearmType: 'handgun',
    targetType: 'silhouette',
    sourceCitation: null,
    passPercent: 70,
    maxScore: computeMaxScore({ stages }),
    requalMonths: 12,
    stages,
    ...overrides,
  };
}

export function buildCourse(overrides: Partial<Course> = {}): Course {
  return { isArchived: false, ...buildCourseSnapshot(overrides) };
}

export function buildRings(overrides: Partial<Rings> = {}): Rings {
  return {
    shape: 'stadium',
    cx: 750,
    cy: 1000,
    radii: [66, 117, 234, 351, 468],
    halfHeights: [90, 177, 354, 531, 708],
    transform: { xx: 1, xy: 0, yx: 0, yy: 1, wx: 0, wy: 0 },
    ...overrides,
  };
}

export function buildHit(overrides: Partial<Hit> = {}): Hit {
  return {
    x: 750,
    y: 1000,
    radius: 10.5,
    value: 10,
    isOnFigure: true,
    inputMethod: 'detected',
    isValueOverridden: false,
    ...overrides,
  };
}

export function buildHits(values: number[]): Hit[] {
  return values.map((value, index) => buildHit({ value, x: 600 + index * 30.5 }));
}

/** The file hashes name no stored file unless `overrides` gives them. */
export function buildTargetImage(overrides: Partial<TargetImage> = {}): TargetImage {
  const id = overrides.id ?? randomUUID();
  const hits = overrides.hits ?? buildHits([10, 10, 10, 10, 9, 9, 9, 8, 8, 7]);
  return {
    id,
    stageOrder: 1,
    sheetIndex: 0,
    rawHash: computeSha256(`raw ${id}`),
    annotatedHash: computeSha256(`annotated ${id}`),
    width: 1500,
    height: 2000,
    rings: buildRings(),
    hits,
    excludedHoles: [],
    score: sumHitValues(hits),
    manual: false,
    capturedAt: '2027-01-10T15:20:00.000Z',
    replacementReason: null,
    ...overrides,
  };
}

export function buildInterruption(overrides: Partial<Interruption> = {}): Interruption {
  return {
    id: randomUUID(),
    stageOrder: 1,
    type: 'malfunction',
    note: 'Failure to feed on the fourth round.',
    photoHash: null,
    refire: false,
    supersededTargetIds: [],
    alibi: null,
    at: '2027-01-10T15:15:00.000Z',
    ...overrides,
  };
}

export function buildSignature(signer: Signer, overrides: Partial<Signature> = {}): Signature {
  return {
    id: randomUUID(),
    signer,
    name: signer === 'guard' ? 'Marcus Bell' : 'Dana Whitfield',
    attestationText: 'I confirm that this record of the course is accurate.',
    pngHash: computeSha256(`signature ${signer}`),
    signedAt: '2027-01-10T15:40:00.000Z',
    ...overrides,
  };
}

/** A session that is ready to seal: every sheet scored and both signatures present. */
export function buildSessionContent(overrides: Partial<SessionContent> = {}): SessionContent {
  const { company, user } = buildProfile();
  const { id, fullName, employeeNo, licenseState, licenseNo, licenseExpiry } = buildGuard();
  const course = overrides.course ?? buildCourseSnapshot();
  return {
    id: randomUUID(),
    company,
    guard: { id, fullName, employeeNo, licenseState, licenseNo, licenseExpiry },
    instructor: {
      id: user.id,
      displayName: user.displayName,
      instructorCertNo: user.instructorCertNo,
    },
    course,
    firearm: { make: 'Glock', model: '17', serial: 'BKXT204', caliber: '9 mm' },
    location: 'Bayside Range, bay 2',
    startedAt: '2027-01-10T15:00:00.000Z',
    timeZone: 'America/New_York',
    targetImages: listSheets(course).map(({ stageOrder, sheetIndex }) =>
      buildTargetImage({ stageOrder, sheetIndex }),
    ),
    interruptions: [],
    signatures: [buildSignature('guard'), buildSignature('trainer')],
    correctedSessionId: null,
    correctionReason: null,
    termination: null,
    remarks: null,
    laneNumber: null,
    ...overrides,
  };
}

export function buildDraft(
  content: Partial<SessionContent> = {},
  overrides: Partial<Omit<Draft, 'content'>> = {},
): Draft {
  return {
    content: buildSessionContent(content),
    currentStageOrder: 1,
    currentStringNumber: 1,
    pendingPhotos: [],
    scoreEdits: [],
    unloggedInterruption: null,
    lineId: null,
    lineLanes: [],
    ...overrides,
  };
}

export function buildSealedRecord(
  content: Partial<SessionContent> = {},
  sealedAt = '2027-01-10T15:42:00.000Z',
): Promise<SealedRecord> {
  return sealContent(buildSessionContent(content), sealedAt, hashText);
}
