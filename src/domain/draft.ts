import type { SessionContent } from './record';

import { canonicalize } from 'json-canonicalize';
import { z } from 'zod';

import { idSchema } from './fields';
import { unloggedInterruptionSchema } from './interruptionInput';
import { pendingPhotoSchema } from './pendingPhoto';
import { sessionContentSchema } from './record';
import { listRecordFiles } from './recordFiles';
import { scoreEditSchema } from './scoreEdits';

/** An open session. Only `content` is sealed. */
export const draftSchema = z.strictObject({
  content: sessionContentSchema,
  currentStageOrder: z.int().positive(),
  /** One-based within the current stage; counts repetitions. */
  currentStringNumber: z.int().positive(),
  /** At most one for each sheet. */
  pendingPhotos: z.array(pendingPhotoSchema),
  /** At most one for each saved target. */
  scoreEdits: z.array(scoreEditSchema),
  unloggedInterruption: unloggedInterruptionSchema.nullable(),
  /** Shared by the sessions of one firing line; null for a guard who shoots alone. */
  lineId: idSchema.nullable(),
  /** Every session that started on the line, so that the sealed ones can still be listed. */
  lineLanes: z.array(z.strictObject({ sessionId: idSchema, laneNumber: z.int().positive() })),
});

export type Draft = z.infer<typeof draftSchema>;

/** What is known when a session starts. */
type SessionStart = Pick<
  SessionContent,
  | 'id'
  | 'company'
  | 'guard'
  | 'instructor'
  | 'course'
  | 'firearm'
  | 'location'
  | 'startedAt'
  | 'timeZone'
  | 'laneNumber'
>;

export function createDraft(start: SessionStart): Draft {
  return {
    content: {
      ...start,
      targetImages: [],
      interruptions: [],
      signatures: [],
      correctedSessionId: null,
      correctionReason: null,
      termination: null,
      remarks: null,
    },
    currentStageOrder: 1,
    currentStringNumber: 1,
    pendingPhotos: [],
    scoreEdits: [],
    unloggedInterruption: null,
    lineId: null,
    lineLanes: [],
  };
}

export function updateContent(draft: Draft, changes: Partial<SessionContent>): Draft {
  return { ...draft, content: { ...draft.content, ...changes } };
}

function serializeAttestedContent({ content }: Draft): string {
  return canonicalize({ ...content, signatures: [] });
}

/** A signature attests to the content that was signed, so any change to that content clears both. */
export function clearOutdatedSignatures(previous: Draft, next: Draft): Draft {
  const isOutdated =
    next.content.signatures.length > 0 &&
    serializeAttestedContent(previous) !== serializeAttestedContent(next);
  return isOutdated ? updateContent(next, { signatures: [] }) : next;
}

export function listDraftFileHashes({ content, pendingPhotos }: Draft): string[] {
  return [
    ...listRecordFiles(content).map((file) => file.hash),
    ...pendingPhotos.map((photo) => photo.rawHash),
  ];
}
