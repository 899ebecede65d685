import type { SealedRecord, SessionRecord } from './record';
import type { Certification } from './roster';

import { z } from 'zod';

import { FIREARM_TYPES } from './course';
import { sessionRecordSchema } from './record';
import { listRecordFiles } from './recordFiles';
import { computeRequalDue } from './seal';

const certificationSchema = z.object({
  id: z.string(),
  guardId: z.string(),
  sessionId: z.string().nullable(),
  courseId: z.string().nullable(),
  caliber: z.string().nullable(),
  state: z.string(),
  firearmType: z.enum(FIREARM_TYPES),
  qualifiedOn: z.string(),
  requalDue: z.string(),
}) satisfies z.ZodType<Certification>;

const recordDetailsSchema = z.object({
  firearm: sessionRecordSchema.shape.firearm,
  firearmType: z.enum(FIREARM_TYPES),
  location: z.string(),
  certification: certificationSchema.nullable(),
  fileHashes: z.array(z.string()),
});

/** What lists show of a sealed record, with the state that changes after sealing. */
export const recordSummarySchema = z.object({
  id: z.string(),
  sealHash: z.string(),
  guardId: z.string(),
  guardName: z.string(),
  courseId: z.string(),
  courseName: z.string(),
  sealedAt: z.string(),
  qualifiedOn: z.string(),
  percent: z.number(),
  result: sessionRecordSchema.shape.result,
  correctedSessionId: z.string().nullable(),
  correctedBySessionId: z.string().nullable(),
  voiding: z
    .object({ voidedAt: z.string(), voidedByName: z.string(), reason: z.string() })
    .nullable(),
  /** Null until the server has confirmed `sealHash`. */
  syncedAt: z.string().nullable(),
  /** A record from the server has its files downloaded on demand. */
  origin: z.enum(['phone', 'server']),
  /** Null until a record that the server listed is downloaded. */
  details: recordDetailsSchema.nullable(),
});

type RecordDetails = z.infer<typeof recordDetailsSchema>;
export type RecordSummary = z.infer<typeof recordSummarySchema>;

function createCertification(record: SessionRecord): Certification | null {
  const requalDue = computeRequalDue(record);
  if (requalDue === null) return null;
  return {
    id: record.id,
    guardId: record.guard.id,
    sessionId: record.id,
    courseId: record.course.id,
    caliber: record.firearm.caliber,
    state: record.course.state,
    firearmType: record.course.firearmType,
    qualifiedOn: record.qualifiedOn,
    requalDue,
  };
}

export function getRecordDetails(record: SessionRecord): RecordDetails {
  return {
    firearm: record.firearm,
    firearmType: record.course.firearmType,
    location: record.location,
    certification: createCertification(record),
    fileHashes: listRecordFiles(record).map((file) => file.hash),
  };
}

/** Returns the summary of a record that was sealed on this phone and is not synced. */
export function summarizeRecord({ record, sealHash }: SealedRecord): RecordSummary {
  return {
    id: record.id,
    sealHash,
    guardId: record.guard.id,
    guardName: record.guard.fullName,
    courseId: record.course.id,
    courseName: record.course.name,
    sealedAt: record.sealedAt,
    qualifiedOn: record.qualifiedOn,
    percent: record.percent,
    result: record.result,
    correctedSessionId: record.correctedSessionId,
    correctedBySessionId: null,
    voiding: null,
    syncedAt: null,
    origin: 'phone',
    details: getRecordDetails(record),
  };
}
