import type { Random } from './random';
import type { Point, Shape, Sheet } from './shapes';

import { getRingDistance, isInsideOutline, offsetPoint } from './shapes';

/** In inches of the sheet's plane. */
export interface Shot extends Point {
  radius: number;
}

interface ShotGroup {
  hitCount: number;
  radius: number;
  /** The standard deviation, as a fraction of the outer ring's half-size. */
  spread: number;
  isField: boolean;
  /** Accepts a position that the photo shows. */
  isVisible: (point: Point) => boolean;
}

/** Closer holes are one hole to any observer. */
const MIN_FIELD_SEPARATION_RADII = 1;
const MIN_CLEAN_SEPARATION_RADII = 4;
/** A clean hole's edge keeps this distance from every line, so its ring is beyond doubt. */
const CLEAN_LINE_MARGIN_RADII = 0.6;
const CLEAN_LABEL_MARGIN_INCHES = 0.65;
/** Each rejected position widens the group by this factor, so that any hit count fits. */
const SPREAD_GROWTH = 1.01;
const MAX_ATTEMPT_COUNT = 5000;
const OUTLINE_VERTEX_COUNT = 22;

function isClearOfPrint(shot: Shot, sheet: Sheet): boolean {
  const isClearOfLines = sheet.rings.every(
    (ring) => Math.abs(getRingDistance(shot, ring)) > shot.radius * (1 + CLEAN_LINE_MARGIN_RADII),
  );
  const axisDistance = Math.min(Math.abs(shot.x), Math.abs(shot.y));
  const isInsideFigure = [0, 1, 2, 3].every((quarter) =>
    isInsideOutline(offsetPoint(shot, (quarter * Math.PI) / 2, 2 * shot.radius), sheet.figure),
  );
  return isClearOfLines && isInsideFigure && axisDistance > CLEAN_LABEL_MARGIN_INCHES + shot.radius;
}

/** A larger `hitCount` with the same random source appends to the same shots. */
export function placeShots(random: Random, sheet: Sheet, group: ShotGroup): Shot[] {
  const { hitCount, radius, spread, isField, isVisible } = group;
  const { halfWidth, halfHeight } = sheet.rings.at(-1) ?? { halfWidth: 1, halfHeight: 1 };
  const { left, top, right, bottom } = sheet.bounds;
  const aim = { x: random.getNormal(spread / 3), y: random.getNormal(spread / 3) };
  const separation = radius * (isField ? MIN_FIELD_SEPARATION_RADII : MIN_CLEAN_SEPARATION_RADII);
  const shots: Shot[] = [];

  const isAllowed = (shot: Shot): boolean =>
    shot.x > left + 1 &&
    shot.x < right - 1 &&
    shot.y > top + 1 &&
    shot.y < bottom - 1 &&
    isVisible(shot) &&
    (isField || isClearOfPrint(shot, sheet)) &&
    shots.every((other) => Math.hypot(other.x - shot.x, other.y - shot.y) >= separation);

  let attemptCount = 0;
  while (shots.length < hitCount) {
    if (attemptCount > MAX_ATTEMPT_COUNT) {
      throw new RangeError(`hitCount ${String(hitCount)} does not fit on the sheet`);
    }
    const deviation = Math.min(spread * SPREAD_GROWTH ** attemptCount, Math.max(spread, 1));
    const x = halfWidth * (aim.x + random.getNormal(deviation));
    const y = halfHeight * (aim.y + random.getNormal(deviation));
    attemptCount += 1;
    if (isAllowed({ x, y, radius })) {
      shots.push({ x, y, radius });
      attemptCount = 0;
    }
  }
  return shots;
}

export function createRaggedOutline(random: Random, disc: Shot, raggedness: number): Point[] {
  return Array.from({ length: OUTLINE_VERTEX_COUNT }, (_, index) => {
    const distance = disc.radius * (1 + random.getUniform(-raggedness, raggedness));
    return offsetPoint(disc, (index * 2 * Math.PI) / OUTLINE_VERTEX_COUNT, distance);
  });
}

function createTears(random: Random, shot: Shot, count: number, color: string): Shape {
  const outlines = Array.from({ length: count }, () => {
    const angle = random.getAngle();
    const halfAngle = random.getUniform(0.08, 0.3);
    return [
      offsetPoint(shot, angle - halfAngle, shot.radius * 0.8),
      offsetPoint(shot, angle, shot.radius * random.getUniform(1.2, 1.9)),
      offsetPoint(shot, angle + halfAngle, shot.radius * 0.8),
    ];
  });
  return { outlines, color, opacity: 0.85 };
}

/** Draws every rim before any opening, so that overlapping holes merge as they do in paper. */
export function drawShots(
  random: Random,
  shots: Shot[],
  { paperColor, backingColor }: { paperColor: string; backingColor: string },
  isField: boolean,
): Shape[] {
  const raggedness = isField ? random.getUniform(0.04, 0.2) : 0.07;
  const fiberOpacity = isField ? random.getUniform(0.15, 0.85) : 0.55;
  const wipeOpacity = isField ? random.getUniform(0.1, 0.7) : 0.35;
  const maxTearCount = isField ? random.getInteger(0, 6) : 1;
  const coreOpacity = isField ? random.pickItem([0, 0, 0.4, 0.85]) : 0.45;
  const layers = shots.map((shot) => {
    const createDisc = (scale: number, color: string, opacity: number): Shape => {
      const disc = { ...shot, radius: shot.radius * scale };
      return { outlines: [createRaggedOutline(random, disc, raggedness)], color, opacity };
    };
    const rim = [
      createTears(random, shot, random.getInteger(0, maxTearCount), paperColor),
      createDisc(1.08, paperColor, fiberOpacity),
      createDisc(1, '#3a3835', wipeOpacity),
    ];
    const opening = [
      createTears(random, shot, random.getInteger(0, maxTearCount / 2), backingColor),
      createDisc(random.getUniform(0.8, 0.95), backingColor, 1),
    ];
    // The bullet also pierces the backing, which shows as a dark core.
    const core = createDisc(random.getUniform(0.35, 0.6), '#14110e', coreOpacity);
    return { rim, opening, core };
  });
  return [
    ...layers.flatMap(({ rim }) => rim),
    ...layers.flatMap(({ opening }) => opening),
    ...layers.map(({ core }) => core),
  ];
}
