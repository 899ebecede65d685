import type { EditorState, Hole } from './editorState';
import type { Circle, Size } from './geometry';
import type { PendingPhoto } from './pendingPhoto';
import type { SessionContent } from './record';
import type { Alignment } from './sheetAlignment';
import type { TargetImage } from './target';

import { createHole, filterHoles, getNextHoleId } from './editorState';
import { isInside } from './geometry';
import { alignPhotos, pairCircles } from './sheetAlignment';
import { findCountedTarget, findSupersedingRefire, isSameSheet } from './sheets';

/** Another photo of the session, which may show the same paper. */
export interface SourcePhoto {
  target: TargetImage;
  /** True when it was taken before this sheet was fired at, so all of its holes are older. */
  isEarlier: boolean;
}

export interface MatchContext {
  photo: Size;
  /** Newest first. */
  sources: SourcePhoto[];
}

/**
 * Returns the photos whose holes `photo` must not count: the latest of every other sheet, and
 * every re-fired attempt. A photo that is merely retaken is not one, and neither is one that an
 * alibi superseded: an alibi adds rounds to the same attempt, whose holes still count.
 */
export function listSourcePhotos(session: SessionContent, photo: PendingPhoto): SourcePhoto[] {
  const { targetImages } = session;
  const isRefired = (target: TargetImage): boolean => {
    const refire = findSupersedingRefire(session, target);
    return refire !== undefined && refire.alibi === null;
  };
  const ownTargets = targetImages.filter((target) => isSameSheet(target, photo));
  const attemptTargets = ownTargets.slice(ownTargets.map(isRefired).lastIndexOf(true) + 1);
  const firstCapturedAt = (attemptTargets[0] ?? photo).capturedAt;

  return targetImages
    .filter(
      (target) =>
        isRefired(target) ||
        (!isSameSheet(target, photo) && findCountedTarget(session, target) === target),
    )
    .map((target) => ({ target, isEarlier: target.capturedAt <= firstCapturedAt }))
    .sort(({ target: first }, { target: second }) =>
      first.capturedAt < second.capturedAt ? 1 : -1,
    );
}

function listAllHoles({ hits, excludedHoles }: TargetImage): Circle[] {
  return [...hits, ...excludedHoles];
}

function alignSources(
  state: EditorState,
  { photo, sources }: MatchContext,
): (SourcePhoto & Alignment)[] {
  const isForced = state.sameSheetMode === 'on';
  // A hit that the instructor has just added is a claim of a new shot, not evidence of an old one.
  const holes = state.holes.filter(
    (hole) => isForced || hole.origin === 'detected' || hole.isConfirmed,
  );
  const aligned = sources.map((source) => ({
    ...source,
    ...alignPhotos(
      { rings: source.target.rings, holes: listAllHoles(source.target) },
      { width: photo.width, height: photo.height, rings: state.rings, holes },
    ),
  }));
  const recognized = aligned.filter((source) => source.isSamePaper);
  if (!isForced || recognized.length > 0) return recognized;
  return [...aligned.filter((source) => source.isEarlier), ...aligned].slice(0, 1);
}

function removePaired(circles: Circle[], holes: Hole[]): Circle[] {
  const pairs = pairCircles(circles, holes);
  return circles.filter((circle) => !pairs.some(([paired]) => paired === circle));
}

function matchSource(holes: Hole[], source: SourcePhoto & Alignment, photo: Size): Hole[] {
  // What a later photo left unscored includes this sheet's own shots.
  const sourceHoles = source.isEarlier ? listAllHoles(source.target) : source.target.hits;
  const visibleHoles = sourceHoles.map(source.projectHole).filter((hole) => isInside(hole, photo));

  // Several sources can show one hole, which must not take a new neighbor with it.
  const unmatchedHoles = removePaired(visibleHoles, filterHoles(holes, 'matched'));
  const candidates = holes.filter((hole) => hole.status !== 'matched' && !hole.isConfirmed);
  const pairs = pairCircles(unmatchedHoles, candidates);
  const nextHoles = holes.map((hole): Hole =>
    pairs.some(([, paired]) => paired === hole) ? { ...hole, status: 'matched' } : hole,
  );
  if (!source.isEarlier) return nextHoles;

  const firstId = getNextHoleId(holes);
  const projectedHoles = removePaired(visibleHoles, holes).map((circle, index) =>
    createHole({ ...circle, id: firstId + index, origin: 'projected', status: 'matched' }),
  );
  return [...nextHoles, ...projectedHoles];
}

/**
 * Marks the holes that belong to other photos of the same paper. A matched hole stays matched until
 * the mode is `off`, so that a nudge of the rings cannot make it count a second time.
 */
export function matchSameSheet(state: EditorState, context: MatchContext): EditorState {
  const holes = state.holes.filter((hole) => hole.origin !== 'projected');
  if (state.sameSheetMode === 'off') {
    return {
      ...state,
      holes: holes.map((hole) =>
        hole.status === 'matched' ? { ...hole, status: 'counted' } : hole,
      ),
    };
  }
  const sources = alignSources({ ...state, holes }, context);
  return {
    ...state,
    holes: sources.reduce((next, source) => matchSource(next, source, context.photo), holes),
  };
}
