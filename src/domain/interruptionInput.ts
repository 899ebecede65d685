import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';
import { INTERRUPTION_TYPES } from './record';

export const interruptionFieldsSchema = z.strictObject({
  /** A session id, or `ALL_LANES`. */
  lane: z.string(),
  type: z.enum(INTERRUPTION_TYPES),
  note: z.string(),
  refire: z.boolean(),
  roundCount: z.int().positive(),
});

/** The interruption form, stored while its camera is open, because Android may kill the app then. */
export const unloggedInterruptionSchema = z.strictObject({
  sessionIds: z.array(idSchema),
  stageOrder: z.int().positive(),
  stringNumber: z.int().positive().optional(),
  at: timestampSchema,
  input: interruptionFieldsSchema,
});

export type UnloggedInterruption = z.infer<typeof unloggedInterruptionSchema>;
