import { z } from 'zod';

import { idSchema, lineSchema, paragraphSchema, stateCodeSchema } from './fields';

export const FIREARM_TYPES = ['handgun', 'shotgun', 'rifle'] as const;
export const TARGET_TYPES = ['silhouette', 'bullseye'] as const;

const timedStringSchema = z.strictObject({
  /** Rounds in one repetition. */
  roundCount: z.int().positive(),
  timeLimitSec: z.int().positive(),
  repeatCount: z.int().positive(),
  instructions: paragraphSchema,
});

const targetSheetSchema = z.strictObject({
  /** Such as "Right target"; "Target" for a stage's only sheet. */
  label: lineSchema,
  maxHitCount: z.int().positive(),
});

const stageSchema = z.strictObject({
  /** One-based and consecutive. */
  order: z.int().positive(),
  distanceYards: z.number().positive(),
  rounds: z.int().positive(),
  timeLimitSec: z.int().positive().nullable(),
  position: lineSchema,
  instructions: paragraphSchema,
  /** Points per ring, innermost first. */
  ringValues: z.array(z.int().nonnegative()).min(1),
  /** Points for a hit on the figure outside the rings. */
  silhouetteValue: z.int().nonnegative(),
  timedStrings: z.array(timedStringSchema),
  /** The sheets photographed after this stage; empty when a later stage's sheets score it. */
  targetSheets: z.array(targetSheetSchema),
});

/** The immutable content of one course version, as it is sealed into a record. */
export const courseSnapshotSchema = z.strictObject({
  id: idSchema,
  version: z.int().positive(),
  name: lineSchema,
  state: stateCodeSchema,
  firearmType: z.enum(FIREARM_TYPES),
  targetType: z.enum(TARGET_TYPES),
  sourceCitation: paragraphSchema.nullable(),
  passPercent: z.number().positive().max(100),
  maxScore: z.int().positive(),
  requalMonths: z.int().positive(),
  stages: z.array(stageSchema).min(1),
});

export type FirearmType = (typeof FIREARM_TYPES)[number];
export type TargetType = (typeof TARGET_TYPES)[number];
export type TimedString = z.infer<typeof timedStringSchema>;
export type TargetSheet = z.infer<typeof targetSheetSchema>;
export type Stage = z.infer<typeof stageSchema>;
export type CourseSnapshot = z.infer<typeof courseSnapshotSchema>;
