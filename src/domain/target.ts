import { z } from 'zod';

import { idSchema, paragraphSchema, sha256Schema, timestampSchema } from './fields';

/**
 * Maps a point (u, v) of the ring plane, whose origin is the ring center, to the upright photo:
 *
 *     w = 1 + wx * u + wy * v
 *     x = cx + (xx * u + xy * v) / w
 *     y = cy + (yx * u + yy * v) / w
 *
 * One unit of the ring plane is about one photo pixel at the center. The v axis points to the
 * bottom of the printed figure.
 */
const ringTransformSchema = z.strictObject({
  xx: z.number(),
  xy: z.number(),
  yx: z.number(),
  yy: z.number(),
  wx: z.number(),
  wy: z.number(),
});

const ringsSchema = z.strictObject({
  shape: z.enum(['circle', 'stadium']),
  cx: z.number(),
  cy: z.number(),
  /** Half-widths in the ring plane, innermost first. */
  radii: z.array(z.number().positive()).min(1),
  /** Half-heights in the ring plane, one for each of `radii`; equal to them for circles. */
  halfHeights: z.array(z.number().positive()).min(1),
  transform: ringTransformSchema,
});

/** A hole; `x`, `y` and `radius` are in pixels of the upright photo. */
const hitSchema = z.strictObject({
  x: z.number(),
  y: z.number(),
  radius: z.number().positive(),
  value: z.int().nonnegative(),
  isOnFigure: z.boolean(),
  inputMethod: z.enum(['detected', 'manual']),
  isValueOverridden: z.boolean(),
});

export const targetImageSchema = z.strictObject({
  id: idSchema,
  stageOrder: z.int().positive(),
  sheetIndex: z.int().nonnegative(),
  rawHash: sha256Schema,
  annotatedHash: sha256Schema,
  /** Pixel size of the upright raw photo. */
  width: z.int().positive(),
  height: z.int().positive(),
  rings: ringsSchema,
  hits: z.array(hitSchema),
  /** Holes that are shown and not scored. */
  excludedHoles: z.array(hitSchema),
  score: z.int().nonnegative(),
  /** True when detection failed and the instructor placed the rings. */
  manual: z.boolean(),
  capturedAt: timestampSchema,
  /** Why this photo replaced an earlier one of the same sheet. */
  replacementReason: paragraphSchema.nullable(),
});

export type RingTransform = z.infer<typeof ringTransformSchema>;
export type Rings = z.infer<typeof ringsSchema>;
export type Hit = z.infer<typeof hitSchema>;
export type TargetImage = z.infer<typeof targetImageSchema>;
