'worklet';

import type { Circle, Point } from './geometry';
import type { Rings, RingTransform } from './target';

/** Keeps a point beyond the horizon of the ring plane finite, and far outside the rings. */
const MIN_PERSPECTIVE_DIVISOR = 0.01;

export interface RingSize {
  halfWidth: number;
  halfHeight: number;
}

export function listRingSizes({ radii, halfHeights }: Rings): RingSize[] {
  return radii.map((halfWidth, index) => ({
    halfWidth,
    halfHeight: halfHeights[index] ?? halfWidth,
  }));
}

export function getRingSize(rings: Rings, ringIndex: number): RingSize {
  const size = listRingSizes(rings)[ringIndex];
  if (!size) throw new RangeError(`ringIndex ${ringIndex} is outside the rings.`);
  return size;
}

export function getOuterRingSize(rings: Rings): RingSize {
  return getRingSize(rings, rings.radii.length - 1);
}

export function setRingSizes(rings: Rings, sizes: RingSize[]): Rings {
  return {
    ...rings,
    radii: sizes.map((size) => size.halfWidth),
    halfHeights: sizes.map((size) => size.halfHeight),
  };
}

export function getDeterminant({ xx, xy, yx, yy }: RingTransform): number {
  return xx * yy - xy * yx;
}

function getPerspectiveDivisor({ wx, wy }: RingTransform, planePoint: Point): number {
  return Math.max(1 + wx * planePoint.x + wy * planePoint.y, MIN_PERSPECTIVE_DIVISOR);
}

/** Returns the photo pixels per unit of the ring plane at `planePoint`. */
function getLocalScale({ transform }: Rings, planePoint: Point): number {
  const divisor = getPerspectiveDivisor(transform, planePoint);
  return Math.sqrt(Math.abs(getDeterminant(transform)) / divisor ** 3);
}

export function projectToPhoto({ cx, cy, transform }: Rings, planePoint: Point): Point {
  const { x, y } = planePoint;
  const divisor = getPerspectiveDivisor(transform, planePoint);
  return {
    x: cx + (transform.xx * x + transform.xy * y) / divisor,
    y: cy + (transform.yx * x + transform.yy * y) / divisor,
  };
}

export function projectToPlane({ cx, cy, transform }: Rings, photoPoint: Point): Point {
  const { xx, xy, yx, yy, wx, wy } = transform;
  const determinant = getDeterminant(transform);
  const x = (yy * (photoPoint.x - cx) - xy * (photoPoint.y - cy)) / determinant;
  const y = (xx * (photoPoint.y - cy) - yx * (photoPoint.x - cx)) / determinant;
  const divisor = Math.max(1 - wx * x - wy * y, MIN_PERSPECTIVE_DIVISOR);
  return { x: x / divisor, y: y / divisor };
}

export function projectCircleToPlane(rings: Rings, circle: Circle): Circle {
  const center = projectToPlane(rings, circle);
  return { ...center, radius: circle.radius / getLocalScale(rings, center) };
}

export function projectCircleToPhoto(rings: Rings, circle: Circle): Circle {
  return { ...projectToPhoto(rings, circle), radius: circle.radius * getLocalScale(rings, circle) };
}

/** Returns the distance from a ring's line in the ring plane: negative inside, positive outside. */
export function getLineDistance({ halfWidth, halfHeight }: RingSize, planePoint: Point): number {
  const capRadius = Math.min(halfWidth, halfHeight);
  const x = Math.max(Math.abs(planePoint.x) - (halfWidth - capRadius), 0);
  const y = Math.max(Math.abs(planePoint.y) - (halfHeight - capRadius), 0);
  return Math.hypot(x, y) - capRadius;
}

/** Returns the point of a ring's line, in the ring plane, whose outward normal has `angle`. */
export function getLinePoint({ halfWidth, halfHeight }: RingSize, angle: number): Point {
  const capRadius = Math.min(halfWidth, halfHeight);
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return {
    x: Math.sign(cosine) * (halfWidth - capRadius) + capRadius * cosine,
    y: Math.sign(sine) * (halfHeight - capRadius) + capRadius * sine,
  };
}

/** Returns a ring's line as a polygon in the photo. `vertexCount` is a multiple of 4. */
export function traceRing(rings: Rings, size: RingSize, vertexCount: number): Point[] {
  // The half step keeps every vertex off the axes, where a stadium's straight sides are.
  return Array.from({ length: vertexCount }, (_, index) =>
    projectToPhoto(rings, getLinePoint(size, ((index + 0.5) * 2 * Math.PI) / vertexCount)),
  );
}
