import { z } from 'zod';

import { targetImageSchema } from './target';

/** A marked hole; `x`, `y` and `radius` are in pixels of the upright photo. */
const holeSchema = z.strictObject({
  id: z.int(),
  x: z.number(),
  y: z.number(),
  radius: z.number().positive(),
  /** `projected`: another photo of the same paper has this hole, and this photo has no mark there. */
  origin: z.enum(['detected', 'manual', 'projected']),
  /** `matched`: it belongs to another photo of the same paper. `excluded`: the instructor left it out. */
  status: z.enum(['counted', 'matched', 'excluded']),
  /** The detector's confidence, from 0 to 1. */
  confidence: z.number(),
  /** Null when it has to be estimated from the rings. */
  isOnFigure: z.boolean().nullable(),
  overriddenValue: z.int().nonnegative().nullable(),
  /** The instructor confirmed it as a shot of this sheet, so same-sheet matching skips it. */
  isConfirmed: z.boolean(),
  /** The instructor chose or accepted its value at its current position. */
  isValueReviewed: z.boolean(),
});

/** The scoring editor's work on one photo. Hit values are derived from it. */
export const editorStateSchema = z.strictObject({
  rings: targetImageSchema.shape.rings,
  /** `uncertain`: the detected rings may not line up with `ringValues`. */
  ringStatus: z.enum(['unplaced', 'uncertain', 'confirmed']),
  manual: targetImageSchema.shape.manual,
  holes: z.array(holeSchema),
  sameSheetMode: z.enum(['automatic', 'on', 'off']),
});

export type Hole = z.infer<typeof holeSchema>;
export type EditorState = z.infer<typeof editorStateSchema>;

export function createHole(fields: Pick<Hole, 'id' | 'x' | 'y' | 'radius'> & Partial<Hole>): Hole {
  return {
    origin: 'manual',
    status: 'counted',
    confidence: 1,
    isOnFigure: null,
    overriddenValue: null,
    isConfirmed: false,
    isValueReviewed: false,
    ...fields,
  };
}

export function getNextHoleId(holes: Hole[]): number {
  return Math.max(0, ...holes.map((hole) => hole.id)) + 1;
}

export function filterHoles<Item extends Hole>(holes: Item[], status: Hole['status']): Item[] {
  return holes.filter((hole) => hole.status === status);
}
