import type { Stage } from './course';
import type { Draft } from './draft';
import type { SessionContent } from './record';
import type { Outcome } from './scoring';
import type { SealBlocker } from './sealBlockers';
import type { CourseSheet, SheetReference } from './sheets';

import { findCurrentTarget } from './pendingPhoto';
import { findScoreEdit } from './scoreEdits';
import { computeOutcome } from './scoring';
import { listSealBlockers } from './sealBlockers';
import { findCountedTarget, findSupersedingRefire, isSameSheet, listSheets } from './sheets';

type SheetStatus = 'needs_photo' | 'needs_refire_photo' | 'needs_score' | 'scored';

/** What a session needs next. */
export type SessionStep = 'photo' | 'score' | 'details' | 'signatures' | 'seal';

export function getCurrentStage({ content, currentStageOrder }: Draft): Stage {
  const stage = content.course.stages[currentStageOrder - 1];
  if (!stage) throw new RangeError(`The course has no stage with order ${currentStageOrder}.`);
  return stage;
}

export function moveToStage(draft: Draft, stageOrder: number, stringNumber = 1): Draft {
  return { ...draft, currentStageOrder: stageOrder, currentStringNumber: stringNumber };
}

export function listStageSheets({ content }: Draft, stageOrder: number): CourseSheet[] {
  return listSheets(content.course).filter((sheet) => sheet.stageOrder === stageOrder);
}

export function getSheetStatus(
  draft: Pick<Draft, 'content' | 'pendingPhotos'>,
  sheet: SheetReference,
): SheetStatus {
  if (draft.pendingPhotos.some((photo) => isSameSheet(photo, sheet))) return 'needs_score';
  const target = findCountedTarget(draft.content, sheet);
  if (!target) return 'needs_photo';
  // A terminated session fires no re-fire, so its last photo counts.
  const isRefireDue = !draft.content.termination && findSupersedingRefire(draft.content, target);
  return isRefireDue ? 'needs_refire_photo' : 'scored';
}

export function isPhotoNeeded(draft: Draft, sheet: SheetReference): boolean {
  const status = getSheetStatus(draft, sheet);
  return status === 'needs_photo' || status === 'needs_refire_photo';
}

/** Returns the sheets that still need a photo or a score. A terminated session needs none. */
export function listUnscoredSheets(draft: Draft): CourseSheet[] {
  if (draft.content.termination) return [];
  return listSheets(draft.content.course).filter(
    (sheet) => getSheetStatus(draft, sheet) !== 'scored',
  );
}

/** Leaves out the photos that await a re-fire. With none outstanding it is the sealed outcome. */
export function computeRunningOutcome(session: SessionContent): Outcome {
  if (session.termination) return computeOutcome(session);
  const targetImages = listSheets(session.course).flatMap(
    (sheet) => findCurrentTarget(session, sheet) ?? [],
  );
  return computeOutcome({ ...session, targetImages });
}

/** Returns the scored sheets whose editor holds changes that were neither saved nor discarded. */
function listEditedSheets(draft: Draft): CourseSheet[] {
  return listSheets(draft.content.course).filter((sheet) => {
    const target = findCurrentTarget(draft.content, sheet);
    return target && getSheetStatus(draft, sheet) === 'scored' && findScoreEdit(draft, target.id);
  });
}

/** Adds to the record's seal blockers each unscored replacement photo and each unsaved score edit. */
export function listDraftBlockers(draft: Draft): SealBlocker[] {
  const replacementBlockers = listUnscoredSheets(draft)
    .filter((sheet) => findCurrentTarget(draft.content, sheet))
    .map((sheet): SealBlocker => ({ code: 'target_missing', sheet }));
  const editBlockers = listEditedSheets(draft).map((sheet): SealBlocker => ({
    code: 'score_unsaved',
    sheet,
  }));
  return [...replacementBlockers, ...editBlockers, ...listSealBlockers(draft.content)];
}

export function getNextStep(draft: Draft): SessionStep {
  const unscoredSheets = listUnscoredSheets(draft);
  if (unscoredSheets.some((sheet) => isPhotoNeeded(draft, sheet))) return 'photo';
  if (unscoredSheets.length > 0 || listEditedSheets(draft).length > 0) return 'score';
  const blockers = listSealBlockers(draft.content);
  if (blockers.some(({ code }) => code !== 'signature_missing')) return 'details';
  return blockers.length > 0 ? 'signatures' : 'seal';
}

/** A signature attests to the final content, so it is collected last. */
export function isReadyToSign(draft: Draft): boolean {
  const step = getNextStep(draft);
  return step === 'signatures' || step === 'seal';
}
