import type { ReviewReason, ScoredHole } from './hitScoring';
import type { Rings } from './target';

import { filterHoles } from './editorState';
import { getAngle } from './geometry';
import { projectToPlane } from './ringGeometry';

const HOUR_COUNT = 12;

const REVIEW_REASON_LABELS: Record<ReviewReason, string> = {
  low_confidence: 'May not be a hole',
  near_line: 'Near a line',
  outside_rings: 'Is it on the figure?',
};

/** Returns "Hit 3", "Earlier hole 2" or "Uncounted hole 1". */
export function formatHoleName(hole: ScoredHole, holes: ScoredHole[]): string {
  const noun = { counted: 'Hit', matched: 'Earlier hole', excluded: 'Uncounted hole' }[hole.status];
  return `${noun} ${filterHoles(holes, hole.status).indexOf(hole) + 1}`;
}

/** Rings are numbered from the center. */
export function formatRingName(ringIndex: number): string {
  return `Ring ${ringIndex + 1}`;
}

function formatHoleZone({ ringIndex, isOnFigure }: ScoredHole): string {
  if (ringIndex !== null) return formatRingName(ringIndex);
  return isOnFigure ? 'On the figure' : 'Outside the rings';
}

/** Returns "Ring 2, 4 o’clock". */
export function formatHolePosition(hole: ScoredHole, rings: Rings): string {
  const turns = getAngle({ x: 0, y: 0 }, projectToPlane(rings, hole)) / (2 * Math.PI) + 1.25;
  const hour = Math.round(turns * HOUR_COUNT) % HOUR_COUNT || HOUR_COUNT;
  return `${formatHoleZone(hole)}, ${hour}\u00A0o’clock`;
}

/** Returns what the instructor should know about a hole's value, or null when it is plain. */
export function formatHoleNote({ reviewReason, overriddenValue }: ScoredHole): string | null {
  if (reviewReason) return REVIEW_REASON_LABELS[reviewReason];
  return overriddenValue === null ? null : 'Value set by you';
}
