'worklet';

import type { Point } from './geometry';
import type { Rings } from './target';

import { clampNumber, getAngle, getDistance, rotatePoint } from './geometry';
import {
  getDeterminant,
  getLinePoint,
  getOuterRingSize,
  getRingSize,
  listRingSizes,
  projectToPhoto,
  projectToPlane,
  setRingSizes,
} from './ringGeometry';

const MIN_OUTER_HALF_SIZE_PX = 20;
/** The outer ring's near edge may be at most 3 times as far from the center as its far edge. */
const MAX_FORESHORTENING = 0.5;
/** The sine of the smallest angle between the two axes of the rings in the photo. */
const MIN_AXIS_SINE = 0.5;
/** The smallest ratio between the sizes of two neighboring rings. */
const MIN_RING_RATIO = 1.03;

type Axis = 'x' | 'y';

export type RingHandle =
  | { type: 'move' }
  | { type: 'scale' }
  | { type: 'rotate' }
  /** Moves one edge of the outer ring and keeps the center, which stretches and tilts all rings. */
  | { type: 'tilt'; axis: Axis; sign: 1 | -1 }
  | { type: 'resize'; axis: Axis; ringIndex: number };

/** Returns the handles of one ring, or of all rings together when `ringIndex` is null. */
export function listRingHandles(shape: Rings['shape'], ringIndex: number | null): RingHandle[] {
  if (ringIndex !== null) {
    const axes: Axis[] = shape === 'circle' ? ['x'] : ['x', 'y'];
    return axes.map((axis) => ({ type: 'resize', axis, ringIndex }));
  }
  return [
    { type: 'move' },
    { type: 'scale' },
    { type: 'rotate' },
    { type: 'tilt', axis: 'x', sign: -1 },
    { type: 'tilt', axis: 'x', sign: 1 },
    { type: 'tilt', axis: 'y', sign: -1 },
    { type: 'tilt', axis: 'y', sign: 1 },
  ];
}

function projectAxisPoint(rings: Rings, axis: Axis, ringIndex: number, sign: number): Point {
  const { halfWidth, halfHeight } = getRingSize(rings, ringIndex);
  return projectToPhoto(
    rings,
    axis === 'x' ? { x: sign * halfWidth, y: 0 } : { x: 0, y: sign * halfHeight },
  );
}

export function getHandlePosition(rings: Rings, handle: RingHandle): Point {
  switch (handle.type) {
    case 'move':
      return { x: rings.cx, y: rings.cy };
    case 'scale':
      return projectToPhoto(rings, getLinePoint(getOuterRingSize(rings), Math.PI / 4));
    case 'rotate':
      return projectToPhoto(rings, getLinePoint(getOuterRingSize(rings), -Math.PI / 4));
    case 'tilt':
      return projectAxisPoint(rings, handle.axis, rings.radii.length - 1, handle.sign);
    case 'resize':
      return projectAxisPoint(rings, handle.axis, handle.ringIndex, 1);
  }
}

/** Multiplies the size of the rings in the photo by `factor`. */
function scaleRings(rings: Rings, factor: number): Rings {
  const { transform } = rings;
  return {
    ...rings,
    radii: rings.radii.map((radius) => radius * factor),
    halfHeights: rings.halfHeights.map((halfHeight) => halfHeight * factor),
    transform: { ...transform, wx: transform.wx / factor, wy: transform.wy / factor },
  };
}

function mapAxes(rings: Rings, mapAxis: (direction: Point) => Point): Rings {
  const { transform } = rings;
  const xAxis = mapAxis({ x: transform.xx, y: transform.yx });
  const yAxis = mapAxis({ x: transform.xy, y: transform.yy });
  return {
    ...rings,
    transform: { ...transform, xx: xAxis.x, yx: xAxis.y, xy: yAxis.x, yy: yAxis.y },
  };
}

/** Restores the rule that one unit of the ring plane is one pixel at the center. */
function normalizeRings(rings: Rings): Rings {
  const factor = Math.sqrt(Math.abs(getDeterminant(rings.transform)));
  return mapAxes(scaleRings(rings, factor), ({ x, y }) => ({ x: x / factor, y: y / factor }));
}

function tiltRings(rings: Rings, axis: Axis, sign: number, edge: Point): Rings {
  const center = { x: rings.cx, y: rings.cy };
  const outer = getOuterRingSize(rings);
  const halfSize = axis === 'x' ? outer.halfWidth : outer.halfHeight;
  const distance = getDistance(center, edge);
  const oppositeEdge = projectAxisPoint(rings, axis, rings.radii.length - 1, -sign);
  const oppositeDistance = getDistance(center, oppositeEdge);

  // Solves scale * halfSize / (1 ± w * halfSize) = the two distances.
  const sum = distance + oppositeDistance;
  const w = (sign * (oppositeDistance - distance)) / sum / halfSize;
  const scale = (2 * distance * oppositeDistance) / sum / halfSize;
  const { x, y } = rotatePoint({ x: sign * scale, y: 0 }, getAngle(center, edge));
  const changes = axis === 'x' ? { xx: x, yx: y, wx: w } : { xy: x, yy: y, wy: w };
  return normalizeRings({ ...rings, transform: { ...rings.transform, ...changes } });
}

function resizeRing(rings: Rings, axis: Axis, ringIndex: number, edge: Point): Rings {
  const halfSizes = axis === 'x' ? rings.radii : rings.halfHeights;
  const halfSize = clampNumber(
    projectToPlane(rings, edge)[axis],
    (halfSizes[ringIndex - 1] ?? 1) * MIN_RING_RATIO,
    (halfSizes[ringIndex + 1] ?? Number.POSITIVE_INFINITY) / MIN_RING_RATIO,
  );
  const sizes = listRingSizes(rings).map((size, index) => {
    if (index !== ringIndex) return size;
    if (rings.shape === 'circle') return { halfWidth: halfSize, halfHeight: halfSize };
    return axis === 'x' ? { ...size, halfWidth: halfSize } : { ...size, halfHeight: halfSize };
  });
  return setRingSizes(rings, sizes);
}

function transformRings(rings: Rings, handle: RingHandle, position: Point): Rings {
  const center = { x: rings.cx, y: rings.cy };
  const start = getHandlePosition(rings, handle);
  switch (handle.type) {
    case 'move':
      return { ...rings, cx: position.x, cy: position.y };
    case 'scale':
      return scaleRings(rings, getDistance(center, position) / getDistance(center, start));
    case 'rotate': {
      const angle = getAngle(center, position) - getAngle(center, start);
      return mapAxes(rings, (direction) => rotatePoint(direction, angle));
    }
    case 'tilt':
      return tiltRings(rings, handle.axis, handle.sign, position);
    case 'resize':
      return resizeRing(rings, handle.axis, handle.ringIndex, position);
  }
}

/** Returns false for rings that are tiny, collapsed onto a line or tilted past any real photo. */
export function areRingsUsable(rings: Rings): boolean {
  const { xx, xy, yx, yy, wx, wy } = rings.transform;
  const { halfWidth, halfHeight } = getOuterRingSize(rings);
  const axisSine = getDeterminant(rings.transform) / (Math.hypot(xx, yx) * Math.hypot(xy, yy));
  return (
    Math.min(halfWidth, halfHeight) >= MIN_OUTER_HALF_SIZE_PX &&
    Math.max(Math.abs(wx * halfWidth), Math.abs(wy * halfHeight)) <= MAX_FORESHORTENING &&
    Math.abs(axisSine) >= MIN_AXIS_SINE
  );
}

/** Returns the rings after `handle` is dragged to `position`, or null when they would be unusable. */
export function dragRingHandle(rings: Rings, handle: RingHandle, position: Point): Rings | null {
  const next = transformRings(rings, handle, position);
  return areRingsUsable(next) ? next : null;
}
