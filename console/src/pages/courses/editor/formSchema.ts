import type { Control } from 'react-hook-form';

import { z } from 'zod';

import { FIREARM_TYPES, TARGET_TYPES } from '@/domain/course';
import { optionalLineSchema, optionalParagraphSchema } from '~/hooks/forms/fieldSchemas';
import { stateSchema } from '~/hooks/forms/rosterFields';

// The rules that relate fields to each other are the server's, whose messages show at the fields.

/** A number field is null while it is empty. */
function createNumberSchema(minimum: number): z.ZodType<number | null, number | null> {
  return z
    .number()
    .min(minimum, `Use ${minimum} or more.`)
    .nullable()
    .refine((value) => value !== null, 'Enter a number.');
}

const timedStringSchema = z.object({
  roundCount: createNumberSchema(1),
  timeLimitSec: createNumberSchema(1),
  repeatCount: createNumberSchema(1),
  instructions: optionalParagraphSchema,
});

const targetSheetSchema = z.object({
  label: optionalLineSchema.min(1, 'Enter a name.'),
  maxHitCount: z.number().nullable(),
});

const stageSchema = z.object({
  distance: createNumberSchema(1),
  distanceUnit: z.enum(['yard', 'feet']),
  /** Unused while the stage has strings, which then give the count. */
  rounds: z.number().nullable(),
  timeLimitSec: z.number().nullable(),
  position: optionalLineSchema,
  instructions: optionalParagraphSchema,
  ringValues: z.array(z.number().nullable()),
  silhouetteValue: z.number().nullable(),
  timedStrings: z.array(timedStringSchema),
  targetSheets: z.array(targetSheetSchema),
});

export const courseFormSchema = z.object({
  name: optionalLineSchema.min(1, 'Enter a name.'),
  state: stateSchema,
  firearmType: z.enum(FIREARM_TYPES),
  targetType: z.enum(TARGET_TYPES),
  sourceCitation: optionalParagraphSchema,
  requalMonths: createNumberSchema(1),
  passPercent: createNumberSchema(0.1),
  stages: z.array(stageSchema),
  isSourceChecked: z.boolean().refine(Boolean, 'Check the course against the current rule first.'),
});

export type CourseValues = z.input<typeof courseFormSchema>;
export type StageValues = CourseValues['stages'][number];
export type CourseControl = Control<CourseValues, unknown, CourseValues>;
