import type { TargetType } from './course';
import type { Point, Size } from './geometry';
import type { RingSize } from './ringGeometry';
import type { Rings } from './target';

import { getRingSize, listRingSizes, setRingSizes } from './ringGeometry';

/** In inches: the X, 10, 9, 8 and 7 rings of a B-27. The B-29 and B-34 are reductions of it. */
export const SILHOUETTE_RINGS: RingSize[] = [
  { halfWidth: 1.1, halfHeight: 1.5 },
  { halfWidth: 1.95, halfHeight: 2.95 },
  { halfWidth: 3.9, halfHeight: 5.9 },
  { halfWidth: 5.85, halfHeight: 8.85 },
  { halfWidth: 7.8, halfHeight: 11.8 },
];

/** In inches: the X to 5 rings of a B-8. */
const BULLSEYE_RINGS: RingSize[] = [0.85, 1.68, 2.77, 4, 5.5, 7.4, 9.84].map((radius) => ({
  halfWidth: radius,
  halfHeight: radius,
}));

/** In inches from the B-27's ring center, downward: head, neck, shoulders and body. */
const FIGURE_SECTIONS = [
  { top: -21.5, bottom: -15, halfWidth: 3.3 },
  { top: -15, bottom: -12.5, halfWidth: 2.4 },
  { top: -12.5, bottom: -10.5, halfWidth: 7.5 },
  { top: -10.5, bottom: 21.1, halfWidth: 10.6 },
];

const NINE_MM_RADIUS_INCHES = 0.178;
/** The share of the photo that the outer ring spans when manual placement starts. */
const PLACEMENT_SPAN = 0.7;

function getTemplate(shape: Rings['shape']): RingSize[] {
  return shape === 'stadium' ? SILHOUETTE_RINGS : BULLSEYE_RINGS;
}

/** Continues the spacing from `neighbor` to `ring` by one more ring. */
function extrapolateRing(ring: RingSize, neighbor: RingSize): RingSize {
  return {
    halfWidth: Math.max(2 * ring.halfWidth - neighbor.halfWidth, ring.halfWidth / 2),
    halfHeight: Math.max(2 * ring.halfHeight - neighbor.halfHeight, ring.halfHeight / 2),
  };
}

function scaleRingSize({ halfWidth, halfHeight }: RingSize, factor: number): RingSize {
  return { halfWidth: halfWidth * factor, halfHeight: halfHeight * factor };
}

function addOuterRing(sizes: RingSize[]): RingSize[] {
  const [outer, neighbor] = [...sizes].reverse();
  return outer ? [...sizes, extrapolateRing(outer, neighbor ?? scaleRingSize(outer, 0))] : sizes;
}

function addInnerRing(sizes: RingSize[]): RingSize[] {
  const [inner, neighbor] = sizes;
  return inner ? [extrapolateRing(inner, neighbor ?? scaleRingSize(inner, 2)), ...sizes] : sizes;
}

function fitSizeCount(sizes: RingSize[], ringCount: number): RingSize[] {
  return sizes.length < ringCount
    ? fitSizeCount(addOuterRing(sizes), ringCount)
    : sizes.slice(0, ringCount);
}

/** Drops or adds outer rings until there are `ringCount`. */
export function fitRingCount(rings: Rings, ringCount: number): Rings {
  return setRingSizes(rings, fitSizeCount(listRingSizes(rings), ringCount));
}

/** Moves every ring value onto the next printed line. */
export function shiftRings(rings: Rings, direction: 'inward' | 'outward'): Rings {
  const sizes = listRingSizes(rings);
  return setRingSizes(
    rings,
    direction === 'inward' ? addInnerRing(sizes).slice(0, -1) : addOuterRing(sizes).slice(1),
  );
}

/** Returns the standard rings of `targetType`, centered in the photo. */
export function createTemplateRings(targetType: TargetType, ringCount: number, photo: Size): Rings {
  const shape = targetType === 'silhouette' ? 'stadium' : 'circle';
  const sizes = fitSizeCount(getTemplate(shape), ringCount);
  const pixelsPerInch = Math.min(
    ...sizes.flatMap(({ halfWidth, halfHeight }) => [
      (PLACEMENT_SPAN * photo.width) / (2 * halfWidth),
      (PLACEMENT_SPAN * photo.height) / (2 * halfHeight),
    ]),
  );
  return {
    shape,
    cx: photo.width / 2,
    cy: photo.height / 2,
    radii: sizes.map((size) => size.halfWidth * pixelsPerInch),
    halfHeights: sizes.map((size) => size.halfHeight * pixelsPerInch),
    transform: { xx: 1, xy: 0, yx: 0, yy: 1, wx: 0, wy: 0 },
  };
}

/** Returns the units of the ring plane per inch of the full-size standard target. */
function getUnitsPerInch(rings: Rings): number {
  const template = setRingSizes(rings, getTemplate(rings.shape));
  const ringIndex = Math.min(rings.radii.length, template.radii.length) - 1;
  return getRingSize(rings, ringIndex).halfWidth / getRingSize(template, ringIndex).halfWidth;
}

/** Returns the radius of a 9 mm hole in the full-size standard target, in the ring plane. */
export function estimateHoleRadius(rings: Rings): number {
  return NINE_MM_RADIUS_INCHES * getUnitsPerInch(rings);
}

/** Tests `planePoint` against the B-27's outline. A bullseye has no figure. */
export function estimateIsOnFigure(rings: Rings, planePoint: Point): boolean {
  const unitsPerInch = getUnitsPerInch(rings);
  const x = Math.abs(planePoint.x) / unitsPerInch;
  const y = planePoint.y / unitsPerInch;
  return (
    rings.shape === 'stadium' &&
    FIGURE_SECTIONS.some(({ top, bottom, halfWidth }) => y >= top && y <= bottom && x <= halfWidth)
  );
}
