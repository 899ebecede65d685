import type { z } from 'zod';
import type { Draft } from './draft';
import type { EditorState } from './editorState';
import type { SessionContent } from './record';
import type { SheetReference } from './sheets';
import type { TargetImage } from './target';

import { editorStateSchema } from './editorState';
import { INTERRUPTION_TYPE_LABELS } from './formatting';
import { removeScoreEdit } from './scoreEdits';
import { findCountedTarget, findSupersedingRefire, isSameSheet } from './sheets';
import { targetImageSchema } from './target';

/** A stored and hashed target photo that has no saved score yet. */
export const pendingPhotoSchema = targetImageSchema
  .pick({
    stageOrder: true,
    sheetIndex: true,
    rawHash: true,
    width: true,
    height: true,
    capturedAt: true,
    replacementReason: true,
  })
  .extend({
    /** Absent until detection has run. */
    editorState: editorStateSchema.optional(),
  });

export type PendingPhoto = z.infer<typeof pendingPhotoSchema>;

export type CapturedPhoto = Pick<PendingPhoto, 'rawHash' | 'width' | 'height' | 'capturedAt'>;

export function findPendingPhoto(draft: Draft, sheet: SheetReference): PendingPhoto | undefined {
  return draft.pendingPhotos.find((photo) => isSameSheet(photo, sheet));
}

/** Returns the sheet's saved photo, unless a re-fire superseded it. */
export function findCurrentTarget(
  session: SessionContent,
  sheet: SheetReference,
): TargetImage | undefined {
  const target = findCountedTarget(session, sheet);
  return target && !findSupersedingRefire(session, target) ? target : undefined;
}

function formatRefireReason(session: SessionContent, sheet: SheetReference): string | null {
  const target = findCountedTarget(session, sheet);
  const refire = target && findSupersedingRefire(session, target);
  return refire ? `Re-fire: ${INTERRUPTION_TYPE_LABELS[refire.type]}` : null;
}

export function removePendingPhoto(draft: Draft, sheet: SheetReference): Draft {
  return {
    ...draft,
    pendingPhotos: draft.pendingPhotos.filter((photo) => !isSameSheet(photo, sheet)),
  };
}

/**
 * Makes `photo` the sheet's pending photo, in place of an earlier one and its editor state.
 * `replacementReason` defaults to that earlier photo's reason, or to the re-fire.
 */
export function setPendingPhoto(
  draft: Draft,
  sheet: SheetReference,
  { rawHash, width, height, capturedAt }: CapturedPhoto,
  replacementReason?: string,
): Draft {
  const photo: PendingPhoto = {
    stageOrder: sheet.stageOrder,
    sheetIndex: sheet.sheetIndex,
    rawHash,
    width,
    height,
    capturedAt,
    replacementReason:
      replacementReason ??
      findPendingPhoto(draft, sheet)?.replacementReason ??
      formatRefireReason(draft.content, sheet),
  };
  return { ...draft, pendingPhotos: [...removePendingPhoto(draft, sheet).pendingPhotos, photo] };
}

/** Does nothing when `photo` is no longer pending. */
export function setEditorState(
  draft: Draft,
  photo: SheetReference & Pick<PendingPhoto, 'rawHash'>,
  editorState: EditorState,
): Draft {
  return {
    ...draft,
    pendingPhotos: draft.pendingPhotos.map((pending) =>
      isSameSheet(pending, photo) && pending.rawHash === photo.rawHash
        ? { ...pending, editorState }
        : pending,
    ),
  };
}

/** Replaces the target with the same id, or appends a new one, and clears the unsaved work on it. */
export function saveTargetImage(draft: Draft, target: TargetImage): Draft {
  const { targetImages } = draft.content;
  const isEdit = targetImages.some(({ id }) => id === target.id);
  return {
    ...removeScoreEdit(removePendingPhoto(draft, target), target.id),
    content: {
      ...draft.content,
      targetImages: isEdit
        ? targetImages.map((saved) => (saved.id === target.id ? target : saved))
        : [...targetImages, target],
    },
  };
}
