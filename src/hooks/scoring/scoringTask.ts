import type { Draft } from '@/domain/draft';
import type { EditorState } from '@/domain/editorState';
import type { PendingPhoto } from '@/domain/pendingPhoto';
import type { MatchContext } from '@/domain/sameSheet';
import type { CourseSheet } from '@/domain/sheets';
import type { TargetImage } from '@/domain/target';

import { findCurrentTarget, findPendingPhoto } from '@/domain/pendingPhoto';
import { listSourcePhotos } from '@/domain/sameSheet';
import { findScoreEdit } from '@/domain/scoreEdits';

/** The photo that is being scored, and what it belongs to. */
export interface ScoringTask {
  draft: Draft;
  sheet: CourseSheet;
  photo: PendingPhoto;
  /** Set when `photo` is a saved target that is being edited, and not a pending photo. */
  editedTarget: TargetImage | undefined;
  /** The saved target that a pending `photo` would replace. */
  replacedTarget: TargetImage | undefined;
  /** The unsaved work on `photo` that the draft holds. */
  storedState: EditorState | undefined;
  matchContext: MatchContext;
}

/** Returns null when the sheet needs a photo. */
export function findScoringTask(draft: Draft, sheet: CourseSheet): ScoringTask | null {
  const pendingPhoto = findPendingPhoto(draft, sheet);
  const target = findCurrentTarget(draft.content, sheet);
  const photo = pendingPhoto ?? target;
  if (!photo) return null;
  const editedTarget = pendingPhoto ? undefined : target;
  return {
    draft,
    sheet,
    photo,
    editedTarget,
    replacedTarget: pendingPhoto ? target : undefined,
    storedState: editedTarget ? findScoreEdit(draft, editedTarget.id) : pendingPhoto?.editorState,
    matchContext: { photo, sources: listSourcePhotos(draft.content, photo) },
  };
}
