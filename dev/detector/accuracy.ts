import type { DetectedHole } from '../../src/domain/detection';

export interface LabelledHole {
  x: number;
  y: number;
  radius: number;
}

/** A hit matches within the hole's radius, or this fraction of the photo's short side if larger. */
const MIN_TOLERANCE_FRACTION = 0.01;

/** Returns one-to-one pairs of a labelled hole and a detected one, the nearest first. */
export function matchHoles<Hole extends LabelledHole>(
  holes: Hole[],
  hits: DetectedHole[],
  shortSidePx: number,
): { hole: Hole; hit: DetectedHole }[] {
  const pairs = holes
    .flatMap((hole) =>
      hits.map((hit) => ({ hole, hit, distance: Math.hypot(hit.x - hole.x, hit.y - hole.y) })),
    )
    .filter(
      ({ hole, distance }) =>
        distance <= Math.max(hole.radius, MIN_TOLERANCE_FRACTION * shortSidePx),
    )
    .toSorted((first, second) => first.distance - second.distance);
  const matched = new Set<LabelledHole>();
  return pairs.filter(({ hole, hit }) => {
    if (matched.has(hole) || matched.has(hit)) return false;
    matched.add(hole).add(hit);
    return true;
  });
}
