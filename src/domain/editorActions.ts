import type { EditorState, Hole } from './editorState';
import type { Point } from './geometry';

import { createHole, filterHoles, getNextHoleId } from './editorState';
import { getMedian } from './geometry';
import { isUncertain } from './hitScoring';
import { projectCircleToPhoto, projectCircleToPlane, projectToPlane } from './ringGeometry';
import { estimateHoleRadius } from './ringTemplates';

/** What a drag changes: the position of one hit, or the rings. */
export type DragEdit = { holeId: number; position: Point } | { rings: EditorState['rings'] };

function updateHole(state: EditorState, holeId: number, changes: Partial<Hole>): EditorState {
  return {
    ...state,
    holes: state.holes.map((hole) => (hole.id === holeId ? { ...hole, ...changes } : hole)),
  };
}

/** Returns the typical size of the detected holes, or else the standard size, at `position`. */
function getHoleRadius({ holes, rings }: EditorState, position: Point): number {
  const detectedRadii = holes
    .filter((hole) => hole.origin === 'detected')
    .map((hole) => projectCircleToPlane(rings, hole).radius);
  const radius = getMedian(detectedRadii) ?? estimateHoleRadius(rings);
  return projectCircleToPhoto(rings, { ...projectToPlane(rings, position), radius }).radius;
}

/** Adds a hit whose id is `getNextHoleId(state.holes)`. */
export function addHit(state: EditorState, { x, y }: Point): EditorState {
  const radius = getHoleRadius(state, { x, y });
  const hit = createHole({ id: getNextHoleId(state.holes), x, y, radius });
  return { ...state, holes: [...state.holes, hit] };
}

/** Counts one more shot through `hole`: a ragged hole, or a hole of another stage that was hit again. */
export function addHitThroughHole(state: EditorState, hole: Hole): EditorState {
  const { x, y, radius, isOnFigure } = hole;
  const overriddenValue = hole.status === 'counted' ? hole.overriddenValue : null;
  const id = getNextHoleId(state.holes);
  const hit = createHole({ id, x, y, radius, isOnFigure, overriddenValue, isConfirmed: true });
  return { ...state, holes: [...state.holes, hit] };
}

export function moveHit(state: EditorState, holeId: number, { x, y }: Point): EditorState {
  const changes = { x, y, isOnFigure: null, isConfirmed: true, isValueReviewed: false };
  return updateHole(state, holeId, changes);
}

/** Choosing `computedValue` accepts it and removes an override. */
export function setHitValue(
  state: EditorState,
  hole: { id: number; computedValue: number },
  value: number,
): EditorState {
  const overriddenValue = value === hole.computedValue ? null : value;
  return updateHole(state, hole.id, { overriddenValue, isConfirmed: true, isValueReviewed: true });
}

export function removeHole(state: EditorState, holeId: number): EditorState {
  return { ...state, holes: state.holes.filter((hole) => hole.id !== holeId) };
}

/** Deletes the counted hits, for marking the target by hand. */
export function removeAllHits(state: EditorState): EditorState {
  return { ...state, holes: state.holes.filter((hole) => hole.status !== 'counted') };
}

export function excludeHit(state: EditorState, holeId: number): EditorState {
  return updateHole(state, holeId, { status: 'excluded' });
}

export function includeHole(state: EditorState, holeId: number): EditorState {
  return updateHole(state, holeId, { status: 'counted', isConfirmed: true });
}

/** Returns the uncertain hits that are over the limit, least certain first. A clear hole is never one. */
export function listUncertainSurplus({ holes }: EditorState, maxHitCount: number): Hole[] {
  const hits = filterHoles(holes, 'counted');
  return hits
    .filter(isUncertain)
    .sort((first, second) => first.confidence - second.confidence)
    .slice(0, Math.max(hits.length - maxHitCount, 0));
}

export function excludeUncertainSurplus(state: EditorState, maxHitCount: number): EditorState {
  return listUncertainSurplus(state, maxHitCount).reduce(
    (next, hole) => excludeHit(next, hole.id),
    state,
  );
}

/** New lines can change any value, so earlier reviews lapse. Overrides stay. */
export function setRings(state: EditorState, rings: EditorState['rings']): EditorState {
  return {
    ...state,
    rings,
    holes: state.holes.map((hole) => ({ ...hole, isValueReviewed: false })),
  };
}

export function applyDragEdit(state: EditorState, edit: DragEdit): EditorState {
  return 'rings' in edit ? setRings(state, edit.rings) : moveHit(state, edit.holeId, edit.position);
}
