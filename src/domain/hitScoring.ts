import type { Stage } from './course';
import type { EditorState, Hole } from './editorState';
import type { Rings } from './target';

import { getLineDistance, listRingSizes, projectCircleToPlane } from './ringGeometry';
import { estimateIsOnFigure } from './ringTemplates';

const MIN_CERTAIN_CONFIDENCE = 0.6;
/** How close a hole's edge is to a line, in hole radii, when it needs a second look. */
const DETECTED_LINE_MARGIN_RADII = 0.3;
/** A mark that a thumb placed is less exact, and its size is an estimate. */
const MANUAL_LINE_MARGIN_RADII = 1;

export type ReviewReason = 'low_confidence' | 'near_line' | 'outside_rings';

export interface ScoredHole extends Hole {
  /** The innermost ring that the hole touches, or null outside the rings. */
  ringIndex: number | null;
  isOnFigure: boolean;
  /** What its position is worth. */
  computedValue: number;
  value: number;
  /** Why it needs a second look. */
  reviewReason: ReviewReason | null;
}

type ScoringRules = Pick<Stage, 'ringValues' | 'silhouetteValue'>;

export function isUncertain({ confidence, isConfirmed }: Hole): boolean {
  return !isConfirmed && confidence < MIN_CERTAIN_CONFIDENCE;
}

export function scoreHole(hole: Hole, rings: Rings, stage: ScoringRules): ScoredHole {
  const planeHole = projectCircleToPlane(rings, hole);
  // In hole radii, from the hole's edge to each line; a hole that touches a line has a gap of 0 or less.
  const gaps = listRingSizes(rings).map(
    (size) => getLineDistance(size, planeHole) / planeHole.radius - 1,
  );
  const isOnFigureOutsideRings = hole.isOnFigure ?? estimateIsOnFigure(rings, planeHole);
  const outsideValue = isOnFigureOutsideRings ? stage.silhouetteValue : 0;
  const findRingIndex = (maxGap: number): number => gaps.findIndex((gap) => gap <= maxGap);
  const getValue = (maxGap: number): number =>
    stage.ringValues[findRingIndex(maxGap)] ?? outsideValue;
  const ringIndex = findRingIndex(0);
  const isInRings = ringIndex !== -1;

  function findReviewReason(): ReviewReason | null {
    if (hole.status !== 'counted' || hole.isValueReviewed || hole.overriddenValue !== null) {
      return null;
    }
    if (isUncertain(hole)) return 'low_confidence';
    const margin = hole.origin === 'manual' ? MANUAL_LINE_MARGIN_RADII : DETECTED_LINE_MARGIN_RADII;
    if (getValue(margin) !== getValue(-margin)) return 'near_line';
    const isFigureEstimated = !isInRings && hole.isOnFigure === null && stage.silhouetteValue > 0;
    return isFigureEstimated ? 'outside_rings' : null;
  }

  return {
    ...hole,
    ringIndex: isInRings ? ringIndex : null,
    isOnFigure: isInRings || isOnFigureOutsideRings,
    computedValue: getValue(0),
    value: hole.overriddenValue ?? getValue(0),
    reviewReason: findReviewReason(),
  };
}

export function scoreHoles({ holes, rings }: EditorState, stage: ScoringRules): ScoredHole[] {
  return holes.map((hole) => scoreHole(hole, rings, stage));
}
