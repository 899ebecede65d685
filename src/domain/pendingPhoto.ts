import { z } from 'zod';

import { targetImageSchema } from './target';

/** A stored and hashed target photo that has no saved score yet. */
export const pendingPhotoSchema = targetImageSchema.pick({
  stageOrder: true,
  sheetIndex: true,
  rawHash: true,
  width: true,
  height: true,
  capturedAt: true,
  replacementReason: true,
});

export type PendingPhoto = z.infer<typeof pendingPhotoSchema>;
