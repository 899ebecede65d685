import type { Stage } from './course';
import type { Point } from './geometry';
import type { ScoredHole } from './hitScoring';
import type { Marker, Scene } from './overlayLayout';

import { getOuterRingSize, traceRing } from './ringGeometry';
import { listHitValues } from './scoring';

const OUTLINE_VERTEX_COUNT = 16;

function getMarkerType({ status, reviewReason }: ScoredHole): Marker['type'] {
  if (status !== 'counted') return 'unscored';
  return reviewReason ? 'flagged' : 'hit';
}

export function formatBadge(type: Marker['type'], value: number): string {
  return type === 'flagged' ? `${value}?` : String(value);
}

/** Where every hit is worth the same, as pellets are, only the exceptions carry a badge. */
export function createMarkers(holes: ScoredHole[], stage: Stage): Marker[] {
  const [topValue, nextValue] = listHitValues(stage);
  const unlabeledValue = nextValue === 0 ? topValue : undefined;
  return holes.map((hole) => {
    const { id, x, y, radius, value } = hole;
    const type = getMarkerType(hole);
    const hasBadge = type === 'flagged' || (type === 'hit' && value !== unlabeledValue);
    return { id, x, y, radius, type, label: hasBadge ? formatBadge(type, value) : null };
  });
}

/** Returns the points that a view of the whole scene must include. */
export function listSceneExtent({ rings, markers }: Scene): Point[] {
  return [...traceRing(rings, getOuterRingSize(rings), OUTLINE_VERTEX_COUNT), ...markers];
}
