import { z } from 'zod';

import { courseSnapshotSchema } from './course';
import {
  dateSchema,
  idSchema,
  lineSchema,
  paragraphSchema,
  sha256Schema,
  stateCodeSchema,
  timestampSchema,
} from './fields';
import { targetImageSchema } from './target';

export const RECORD_FORMAT_VERSION = 1;

export const INTERRUPTION_TYPES = [
  'malfunction',
  'equipment_failure',
  'weather',
  'range_safety_hold',
  'other',
] as const;

/** The license fields are those of the guard's license in the course's state; null while it is pending. */
const guardSnapshotSchema = z.strictObject({
  id: idSchema,
  fullName: lineSchema,
  employeeNo: lineSchema,
  licenseState: stateCodeSchema,
  licenseNo: lineSchema.nullable(),
  licenseExpiry: dateSchema.nullable(),
});

const firearmSchema = z.strictObject({
  make: lineSchema,
  model: lineSchema,
  serial: lineSchema,
  caliber: lineSchema,
});

const interruptionSchema = z.strictObject({
  id: idSchema,
  stageOrder: z.int().positive(),
  type: z.enum(INTERRUPTION_TYPES),
  note: paragraphSchema,
  photoHash: sha256Schema.nullable(),
  refire: z.boolean(),
  /** The photos that this re-fire made obsolete. Each must be replaced before sealing. */
  supersededTargetIds: z.array(idSchema),
  /** Set for an alibi in a timed string. `stringNumber` is one-based and counts repetitions. */
  alibi: z
    .strictObject({ stringNumber: z.int().positive(), roundCount: z.int().positive() })
    .nullable(),
  at: timestampSchema,
});

const signatureSchema = z.strictObject({
  id: idSchema,
  signer: z.enum(['guard', 'trainer']),
  name: lineSchema,
  attestationText: paragraphSchema,
  pngHash: sha256Schema,
  signedAt: timestampSchema,
});

const terminationSchema = z.strictObject({
  type: z.enum(['disqualified', 'withdrawn']),
  reason: paragraphSchema,
});

/** What an open session and its sealed record have in common. Children keep creation order. */
export const sessionContentSchema = z.strictObject({
  id: idSchema,
  company: z.strictObject({ id: idSchema, name: lineSchema }),
  guard: guardSnapshotSchema,
  instructor: z.strictObject({
    id: idSchema,
    displayName: lineSchema,
    instructorCertNo: lineSchema,
  }),
  course: courseSnapshotSchema,
  firearm: firearmSchema,
  location: lineSchema,
  startedAt: timestampSchema,
  /** IANA name of the range's time zone. */
  timeZone: lineSchema,
  targetImages: z.array(targetImageSchema),
  interruptions: z.array(interruptionSchema),
  signatures: z.array(signatureSchema),
  correctedSessionId: idSchema.nullable(),
  correctionReason: paragraphSchema.nullable(),
  termination: terminationSchema.nullable(),
  remarks: paragraphSchema.nullable(),
  laneNumber: z.int().positive().nullable(),
});

/** The hashed content of a sealed session. Every key is present; an absent value is null. */
export const sessionRecordSchema = sessionContentSchema.extend({
  formatVersion: z.literal(RECORD_FORMAT_VERSION),
  sealedAt: timestampSchema,
  qualifiedOn: dateSchema,
  totalScore: z.int().nonnegative(),
  percent: z.number().min(0).max(100),
  result: z.enum(['pass', 'fail']),
});

export type GuardSnapshot = z.infer<typeof guardSnapshotSchema>;
export type Firearm = z.infer<typeof firearmSchema>;
export type Interruption = z.infer<typeof interruptionSchema>;
export type InterruptionType = Interruption['type'];
export type Signature = z.infer<typeof signatureSchema>;
export type Signer = Signature['signer'];
export type Termination = z.infer<typeof terminationSchema>;
export type SessionContent = z.infer<typeof sessionContentSchema>;
export type SessionRecord = z.infer<typeof sessionRecordSchema>;
export type SessionResult = SessionRecord['result'];

export interface SealedRecord {
  record: SessionRecord;
  sealHash: string;
}
