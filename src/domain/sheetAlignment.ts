import type { Circle, Point, Size } from './geometry';
import type { Rings } from './target';

import { getAngle, getDistance, getMedian, isInside, rotatePoint } from './geometry';
import { getRingSize, projectCircleToPhoto, projectCircleToPlane } from './ringGeometry';

const ORIGIN = { x: 0, y: 0 };
/** Two marks are one hole when their centers are within this many hole radii. */
const MATCH_TOLERANCE_RADII = 0.8;
/** The tolerance before refinement, which allows for the error of both ring fits. */
const COARSE_TOLERANCE_RADII = 2;
/** A refinement has four parameters, so fewer pairs could fit by accident. */
const MIN_REFINEMENT_PAIR_COUNT = 4;
/** The share of one photo's holes that is marked again in another photo of the same paper. */
const REAPPEARANCE_PROBABILITY = 0.92;
/** The hole density around a position is measured at these distances, in tolerances. */
const DENSITY_DISTANCES = [3, 10];
/** The same paper must explain the pairs this many times better than chance does. */
const MIN_LIKELIHOOD_RATIO = 4000;
/** The free rotation of circles is about this many more opportunities for a coincidence. */
const ROTATION_PENALTY = 10;
const ANGLE_BIN_COUNT = 180;
const TRIED_ANGLE_COUNT = 8;

interface MarkedPhoto {
  rings: Rings;
  holes: Circle[];
}

export interface Alignment {
  /** False when the holes do not show that both photos are of one paper. */
  isSamePaper: boolean;
  /** Maps a hole of the source photo into the other photo. */
  projectHole(hole: Circle): Circle;
}

/** Maps the source's ring plane to the other photo's. */
type PlaneMap = (hole: Circle) => Circle;

/** Pairs each circle at most once, nearest first. */
export function pairCircles<First extends Circle, Second extends Circle>(
  firsts: First[],
  seconds: Second[],
  toleranceRadii = MATCH_TOLERANCE_RADII,
): [First, Second][] {
  const candidates: { first: First; second: Second; distance: number }[] = [];
  for (const first of firsts) {
    for (const second of seconds) {
      const distance = getDistance(first, second);
      if (distance <= toleranceRadii * Math.max(first.radius, second.radius)) {
        candidates.push({ first, second, distance });
      }
    }
  }
  candidates.sort((left, right) => left.distance - right.distance);
  const pairs: [First, Second][] = [];
  for (const { first, second } of candidates) {
    if (!pairs.some((pair) => pair[0] === first || pair[1] === second)) pairs.push([first, second]);
  }
  return pairs;
}

function createSimilarity(scale: number, angle: number, from = ORIGIN, to = ORIGIN): PlaneMap {
  return (hole) => {
    const { x, y } = rotatePoint({ x: hole.x - from.x, y: hole.y - from.y }, angle);
    return { x: to.x + x * scale, y: to.y + y * scale, radius: hole.radius * scale };
  };
}

function getCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

/** Returns the least-squares similarity from the first to the second point of each pair. */
function fitSimilarity(pairs: [Point, Point][]): PlaneMap {
  const from = getCentroid(pairs.map((pair) => pair[0]));
  const to = getCentroid(pairs.map((pair) => pair[1]));
  let dotSum = 0;
  let crossSum = 0;
  let squareSum = 0;
  for (const [first, second] of pairs) {
    const [x, y] = [first.x - from.x, first.y - from.y];
    dotSum += x * (second.x - to.x) + y * (second.y - to.y);
    crossSum += x * (second.y - to.y) - y * (second.x - to.x);
    squareSum += x * x + y * y;
  }
  const scale = Math.hypot(dotSum, crossSum) / squareSum;
  return createSimilarity(scale, Math.atan2(crossSum, dotSum), from, to);
}

function refineMap(map: PlaneMap, sourceHoles: Circle[], holes: Circle[]): PlaneMap {
  const pairs = pairCircles(sourceHoles.map(map), holes, COARSE_TOLERANCE_RADII);
  if (pairs.length < MIN_REFINEMENT_PAIR_COUNT) return map;
  const correctPosition = fitSimilarity(pairs);
  return (hole) => correctPosition(map(hole));
}

/**
 * Returns the rotations that the paper can have, most likely first. Stadium rings fix it up to a
 * half turn. For circles, each two holes at the same distance from the center vote for one.
 */
function listAngles(rings: Rings, sourceHoles: Circle[], holes: Circle[]): number[] {
  if (rings.shape === 'stadium') return [0, Math.PI];
  const votes = new Array<number>(ANGLE_BIN_COUNT).fill(0);
  const binWidth = (2 * Math.PI) / ANGLE_BIN_COUNT;
  for (const sourceHole of sourceHoles) {
    const distance = getDistance(ORIGIN, sourceHole);
    for (const hole of holes) {
      if (Math.abs(getDistance(ORIGIN, hole) - distance) > hole.radius) continue;
      const bin = Math.round((getAngle(ORIGIN, hole) - getAngle(ORIGIN, sourceHole)) / binWidth);
      // A hole near the center fits a wider range of angles.
      const spread = Math.ceil(Math.atan2(hole.radius, distance) / binWidth);
      for (let offset = -spread; offset <= spread; offset += 1) {
        const index = (bin + offset + 2 * ANGLE_BIN_COUNT) % ANGLE_BIN_COUNT;
        votes[index] = (votes[index] ?? 0) + 1 - Math.abs(offset) / (spread + 1);
      }
    }
  }
  return votes
    .map((count, bin) => ({ count, angle: bin * binWidth }))
    .sort((first, second) => second.count - first.count)
    .slice(0, TRIED_ANGLE_COUNT)
    .map(({ angle }) => angle);
}

/** Returns the probability that an unrelated hole near `hole` would pair with one of `holes`. */
function estimatePairChance(hole: Circle, holes: Circle[]): number {
  const tolerance = MATCH_TOLERANCE_RADII * hole.radius;
  const chances = DENSITY_DISTANCES.map((distance, index) => {
    const neighbors = holes.filter((other) => getDistance(hole, other) <= distance * tolerance);
    // The hole itself would dominate the smaller neighborhood.
    return (neighbors.length - (index === 0 ? 1 : 0)) / distance ** 2;
  });
  return Math.min(Math.max(...chances), REAPPEARANCE_PROBABILITY);
}

/** Returns the log-likelihood ratio of "same paper" to "different papers". */
function measureEvidence(mappedHoles: Circle[], holes: Circle[]): number {
  const pairs = pairCircles(mappedHoles, holes);
  const missingCount = Math.min(mappedHoles.length, holes.length) - pairs.length;
  return pairs.reduce(
    (sum, [, hole]) => sum + Math.log(REAPPEARANCE_PROBABILITY / estimatePairChance(hole, holes)),
    missingCount * Math.log(1 - REAPPEARANCE_PROBABILITY),
  );
}

function getPlaneScale(source: Rings, target: Rings): number {
  const ringCount = Math.min(source.radii.length, target.radii.length);
  const ratios = source.radii
    .slice(0, ringCount)
    .map((radius, index) => getRingSize(target, index).halfWidth / radius);
  return getMedian(ratios) ?? 1;
}

/** Finds where the holes of `source` lie in `photo`. Without evidence, the rings alone decide. */
export function alignPhotos(source: MarkedPhoto, photo: MarkedPhoto & Size): Alignment {
  const scaleToPlane = createSimilarity(getPlaneScale(source.rings, photo.rings), 0);
  const projectToPlane = (hole: Circle): Circle =>
    scaleToPlane(projectCircleToPlane(source.rings, hole));
  const sourceHoles = source.holes.map(projectToPlane);
  const holes = photo.holes.map((hole) => projectCircleToPlane(photo.rings, hole));
  const isVisible = (hole: Circle): boolean =>
    isInside(projectCircleToPhoto(photo.rings, hole), photo);

  const rotations = listAngles(photo.rings, sourceHoles, holes).map((angle) =>
    createSimilarity(1, angle),
  );
  const maps = rotations.flatMap((map) => [map, refineMap(map, sourceHoles, holes)]);
  const penalty = photo.rings.shape === 'circle' ? ROTATION_PENALTY : 1;
  let bestEvidence = Math.log(MIN_LIKELIHOOD_RATIO * penalty);
  let bestMap: PlaneMap | undefined;
  for (const map of maps) {
    const evidence = measureEvidence(sourceHoles.map(map).filter(isVisible), holes);
    if (evidence >= bestEvidence) [bestEvidence, bestMap] = [evidence, map];
  }

  const mapPlane = bestMap ?? createSimilarity(1, 0);
  return {
    isSamePaper: bestMap !== undefined,
    projectHole: (hole) => projectCircleToPhoto(photo.rings, mapPlane(projectToPlane(hole))),
  };
}
