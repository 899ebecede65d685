import type { Draft } from './draft';
import type { PendingPhoto } from './pendingPhoto';
import type { SessionContent } from './record';
import type { CourseSheet, SheetReference } from './sheets';

import { updateContent } from './draft';
import {
  findCurrentTarget,
  findPendingPhoto,
  removePendingPhoto,
  setPendingPhoto,
} from './pendingPhoto';
import { listUnscoredSheets } from './sessionProgress';
import { listSheets } from './sheets';

export const MAX_LINE_SIZE = 20;

export interface LaneSheet {
  draft: Draft;
  sheet: CourseSheet;
}

export function formLine(drafts: Draft[], lineId: string): Draft[] {
  const lineLanes = drafts.map(({ content }, index) => ({
    sessionId: content.id,
    laneNumber: content.laneNumber ?? index + 1,
  }));
  lineLanes.sort((first, second) => first.laneNumber - second.laneNumber);
  return drafts.map((draft) => ({ ...draft, lineId, lineLanes }));
}

/** The lane number stays in the content: it is where the guard shot. */
export function leaveLine(draft: Draft): Draft {
  return { ...draft, lineId: null, lineLanes: [] };
}

/** Returns the line's open drafts in lane order. */
export function listLineDrafts(drafts: Draft[], lineId: string): Draft[] {
  return drafts
    .filter((draft) => draft.lineId === lineId)
    .sort((first, second) => (first.content.laneNumber ?? 0) - (second.content.laneNumber ?? 0));
}

/** Returns "Lane 2 · Marcus Bell", or only the name for a guard without a lane. */
export function formatShooter({
  guard,
  laneNumber,
}: Pick<SessionContent, 'guard' | 'laneNumber'>): string {
  return laneNumber === null ? guard.fullName : `Lane ${laneNumber} · ${guard.fullName}`;
}

/** Returns the unscored sheets that are photographed after `stageOrder` or earlier, lane by lane. */
export function listDueSheets(drafts: Draft[], stageOrder: number): LaneSheet[] {
  return drafts.flatMap((draft) =>
    listUnscoredSheets(draft)
      .filter((sheet) => sheet.stageOrder <= stageOrder)
      .map((sheet) => ({ draft, sheet })),
  );
}

/** A photo can be moved out of a session, or into it, until that session has a signature. */
export function isSignedFor({ content }: Draft): boolean {
  return content.signatures.length > 0;
}

function detachPhoto(draft: Draft, sheet: SheetReference): [Draft, PendingPhoto | undefined] {
  const pendingPhoto = findPendingPhoto(draft, sheet);
  if (pendingPhoto) return [removePendingPhoto(draft, sheet), pendingPhoto];
  const target = findCurrentTarget(draft.content, sheet);
  const targetImages = draft.content.targetImages.filter((saved) => saved !== target);
  return [updateContent(draft, { targetImages }), target];
}

function attachPhoto(draft: Draft, photo: PendingPhoto | undefined, origin: Draft): Draft {
  if (!photo) return draft;
  const replacementReason = findCurrentTarget(draft.content, photo)
    ? `Photo moved from lane ${origin.content.laneNumber}`
    : undefined;
  return setPendingPhoto(draft, photo, photo, replacementReason);
}

/**
 * Exchanges two lanes' photos of `sheet`; when only one lane has a photo, it moves. A scored photo
 * arrives unscored, because its holes were matched against the wrong guard's earlier photos.
 */
export function exchangePhotos(drafts: Draft[], sheet: SheetReference): Draft[] {
  const [first, second] = drafts;
  if (!first || !second || drafts.some((draft) => isSignedFor(draft))) {
    throw new Error('exchangePhotos requires two drafts without signatures.');
  }
  const [firstRemainder, firstPhoto] = detachPhoto(first, sheet);
  const [secondRemainder, secondPhoto] = detachPhoto(second, sheet);
  return [
    attachPhoto(firstRemainder, secondPhoto, second),
    attachPhoto(secondRemainder, firstPhoto, first),
  ];
}

/** Returns the photo that `exchangePhotos` would take from `draft`, scored or not. */
export function findLatestPhoto(draft: Draft, sheet: SheetReference): PendingPhoto | undefined {
  return findPendingPhoto(draft, sheet) ?? findCurrentTarget(draft.content, sheet);
}

export function listMovableSheets(draft: Draft): CourseSheet[] {
  if (draft.lineId === null || isSignedFor(draft)) return [];
  return listSheets(draft.content.course).filter((sheet) => findLatestPhoto(draft, sheet));
}
