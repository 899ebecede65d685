import fc from 'fast-check';

import { buildRings } from '../../../dev/builders';
import {
  getLineDistance,
  getOuterRingSize,
  projectToPhoto,
  projectToPlane,
  traceRing,
} from '../ringGeometry';
import { createTemplateRings, fitRingCount, shiftRings } from '../ringTemplates';
import { buildClosePoint, PHOTO_SIZE, TILTED_RINGS } from './scoringBuilders';

test('projectToPlane inverts projectToPhoto', () => {
  const coordinate = fc.double({ min: -900, max: 900, noNaN: true });
  fc.assert(
    fc.property(fc.record({ x: coordinate, y: coordinate }), (point) => {
      const photoPoint = projectToPhoto(TILTED_RINGS, point);
      expect(projectToPlane(TILTED_RINGS, photoPoint)).toEqual(buildClosePoint(point));
    }),
    { seed: 1 },
  );
});

test('a point beyond the horizon stays outside the rings', () => {
  const planePoint = projectToPlane(TILTED_RINGS, { x: 50_000, y: 1000 });
  expect(getLineDistance(getOuterRingSize(TILTED_RINGS), planePoint)).toBeGreaterThan(0);
});

test('a stadium has straight sides, where an ellipse curves in', () => {
  expect(getLineDistance({ halfWidth: 100, halfHeight: 150 }, { x: 100, y: 50 })).toBe(0);
});

test('the drawn outline lies on the line that scores', () => {
  const size = getOuterRingSize(TILTED_RINGS);
  const distances = traceRing(TILTED_RINGS, size, 16).map((vertex) =>
    getLineDistance(size, projectToPlane(TILTED_RINGS, vertex)),
  );
  expect(distances).toEqual(Array(16).fill(expect.closeTo(0, 6)));
});

test.each([
  ['silhouette', 1, 'stadium'],
  ['silhouette', 5, 'stadium'],
  ['bullseye', 11, 'circle'],
] as const)('a %s template has %d rings of shape %s', (targetType, ringCount, shape) => {
  const rings = createTemplateRings(targetType, ringCount, PHOTO_SIZE);
  expect([rings.shape, rings.radii.length]).toEqual([shape, ringCount]);
});

test('a template fits in a landscape photo', () => {
  const rings = createTemplateRings('silhouette', 5, { width: 2000, height: 900 });
  expect(getOuterRingSize(rings).halfHeight).toBeLessThan(450);
});

test('fitRingCount continues the spacing of the outer rings', () => {
  expect(fitRingCount(buildRings(), 6).radii.at(-1)).toBe(585);
});

test.each([
  ['inward', [33, 66, 117, 234, 351]],
  ['outward', [117, 234, 351, 468, 585]],
] as const)('shifting %s moves each value to the next line', (direction, expectedRadii) => {
  expect(shiftRings(buildRings(), direction).radii).toEqual(expectedRadii);
});
