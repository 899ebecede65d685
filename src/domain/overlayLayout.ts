'worklet';

import type { Circle, Point } from './geometry';
import type { Rings } from './target';
import type { FrameTransform } from './viewport';

import { getDistance } from './geometry';
import { listRingSizes, traceRing } from './ringGeometry';
import { mapToFrame } from './viewport';

const RING_VERTEX_COUNT = 96;
/** Lengths are in dp. */
export const BADGE_RADIUS = 9;
const MIN_MARKER_RADIUS = 5.5;
/** Keeps a marker's line off the edge of its hole. */
const MARKER_CLEARANCE = 2.5;
const SELECTION_CLEARANCE = 5;
/** The share of a badge's radius that overlaps its own marker. */
const BADGE_OVERLAP = 0.25;
/** In eighths of a turn, most preferred first: upper right, then around. */
const BADGE_DIRECTIONS = [-1, -3, 1, 3, -2, 0, 4, 2];

export interface Marker extends Circle {
  id: number;
  type: 'hit' | 'flagged' | 'unscored';
  /** The badge's text; null for a marker without a badge. */
  label: string | null;
}

/** What is drawn over a target photo, in its pixels. */
export interface Scene {
  rings: Rings;
  markers: Marker[];
  selectedMarkerId: number | null;
  selectedRingIndex: number | null;
}

/** SVG path data in the frame. */
export type OverlayPaths = Record<Marker['type'] | 'rings' | 'selection', string>;

function mapMarker<Item extends Circle>(marker: Item, transform: FrameTransform): Item {
  const radius = Math.max(marker.radius * transform.scale + MARKER_CLEARANCE, MIN_MARKER_RADIUS);
  return { ...marker, ...mapToFrame(transform, marker), radius };
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function formatCircle({ x, y, radius }: Circle): string {
  const left = formatPoint({ x: x - radius, y });
  const arc = `A${formatPoint({ x: radius, y: radius })} 0 0 0 `;
  return `M${left}${arc}${formatPoint({ x: x + radius, y })}${arc}${left}Z`;
}

export function createOverlayPaths(scene: Scene, transform: FrameTransform): OverlayPaths {
  const paths = { rings: '', hit: '', flagged: '', unscored: '', selection: '' };
  for (const [ringIndex, size] of listRingSizes(scene.rings).entries()) {
    const vertices = traceRing(scene.rings, size, RING_VERTEX_COUNT).map((vertex) =>
      formatPoint(mapToFrame(transform, vertex)),
    );
    const layer = ringIndex === scene.selectedRingIndex ? 'selection' : 'rings';
    paths[layer] += `M${vertices.join('L')}Z`;
  }
  for (const marker of scene.markers) {
    const circle = mapMarker(marker, transform);
    paths[marker.type] += formatCircle(circle);
    if (marker.id === scene.selectedMarkerId) {
      paths.selection += formatCircle({ ...circle, radius: circle.radius + SELECTION_CLEARANCE });
    }
  }
  return paths;
}

function measureOverlap(position: Point, obstacles: Circle[]): number {
  return obstacles.reduce(
    (sum, obstacle) =>
      sum + Math.max(0, obstacle.radius + BADGE_RADIUS - getDistance(position, obstacle)) ** 2,
    0,
  );
}

/**
 * Returns each badge's center by marker id, on the side where it covers the least. A plain hit's
 * badge is omitted when that is more than `maxOverlap`, the sum of the squared depths in dp.
 */
export function placeBadges(
  markers: Marker[],
  transform: FrameTransform,
  maxOverlap = Number.POSITIVE_INFINITY,
): Record<number, Point> {
  const circles = markers.map((marker) => mapMarker(marker, transform));
  const obstacles: Circle[] = [...circles];
  const positions: Record<number, Point> = {};
  for (const circle of circles) {
    if (circle.label === null) continue;
    const distance = circle.radius + BADGE_RADIUS * (1 - BADGE_OVERLAP);
    const neighbors = obstacles.filter(
      (obstacle) =>
        obstacle !== circle &&
        getDistance(circle, obstacle) < distance + BADGE_RADIUS + obstacle.radius,
    );
    let best = { x: circle.x, y: circle.y, overlap: Number.POSITIVE_INFINITY };
    for (const direction of BADGE_DIRECTIONS) {
      const x = circle.x + distance * Math.cos((direction * Math.PI) / 4);
      const y = circle.y + distance * Math.sin((direction * Math.PI) / 4);
      const overlap = measureOverlap({ x, y }, neighbors);
      if (overlap < best.overlap) best = { x, y, overlap };
    }
    if (circle.type === 'hit' && best.overlap > maxOverlap) continue;
    positions[circle.id] = { x: best.x, y: best.y };
    obstacles.push({ x: best.x, y: best.y, radius: BADGE_RADIUS });
  }
  return positions;
}

/** Returns the markers that a touch at `position` in the frame reaches, nearest first. */
export function findTouchedMarkers(
  markers: Marker[],
  transform: FrameTransform,
  position: Point,
  touchRadius: number,
): Marker[] {
  return markers
    .map((marker) => {
      const circle = mapMarker(marker, transform);
      return { marker, radius: circle.radius, distance: getDistance(circle, position) };
    })
    .filter(({ radius, distance }) => distance <= Math.max(radius, touchRadius))
    .sort((first, second) => first.distance - second.distance)
    .map(({ marker }) => marker);
}
