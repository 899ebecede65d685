import type { RingHandle } from '../ringHandles';
import type { Rings } from '../target';

import { buildRings } from '../../../dev/builders';
import { getDeterminant } from '../ringGeometry';
import { dragRingHandle, getHandlePosition, listRingHandles } from '../ringHandles';
import { createTemplateRings } from '../ringTemplates';
import { buildClosePoint, PHOTO_SIZE, TILTED_RINGS } from './scoringBuilders';

const ALL_HANDLES = listRingHandles('stadium', null);
const RESIZE_THIRD_RING: RingHandle = { type: 'resize', axis: 'x', ringIndex: 2 };

/** Drags the center and the four edge handles of a template onto `printed`. */
function placeTemplateOn(printed: Rings): Rings {
  return ALL_HANDLES.filter(({ type }) => type === 'move' || type === 'tilt').reduce(
    (rings, handle) => dragRingHandle(rings, handle, getHandlePosition(printed, handle)) ?? rings,
    createTemplateRings('silhouette', 5, PHOTO_SIZE),
  );
}

test('the center and four edge handles reproduce rings in perspective', () => {
  const innerRingHandle: RingHandle = { type: 'resize', axis: 'y', ringIndex: 2 };
  expect(getHandlePosition(placeTemplateOn(TILTED_RINGS), innerRingHandle)).toEqual(
    buildClosePoint(getHandlePosition(TILTED_RINGS, innerRingHandle)),
  );
});

test('tilting keeps one unit of the ring plane at one pixel', () => {
  expect(getDeterminant(placeTemplateOn(TILTED_RINGS).transform)).toBeCloseTo(1);
});

test.each([...ALL_HANDLES, RESIZE_THIRD_RING])(
  'a drag of zero length on %j moves nothing',
  (handle) => {
    const rings = dragRingHandle(TILTED_RINGS, handle, getHandlePosition(TILTED_RINGS, handle));
    expect(getHandlePosition(rings ?? buildRings(), { type: 'scale' })).toEqual(
      buildClosePoint(getHandlePosition(TILTED_RINGS, { type: 'scale' })),
    );
  },
);

test('the scale handle follows the finger', () => {
  const { x, y } = getHandlePosition(TILTED_RINGS, { type: 'scale' });
  const halfway = { x: (x + 750) / 2, y: (y + 1000) / 2 };
  const rings = dragRingHandle(TILTED_RINGS, { type: 'scale' }, halfway) ?? TILTED_RINGS;
  expect(getHandlePosition(rings, { type: 'scale' })).toEqual(buildClosePoint(halfway));
});

test('the rotate handle turns the rings about their center', () => {
  const { x, y } = getHandlePosition(buildRings(), { type: 'rotate' });
  const quarterTurn = { x: 750 - (y - 1000), y: 1000 + (x - 750) };
  const rings = dragRingHandle(buildRings(), { type: 'rotate' }, quarterTurn) ?? buildRings();
  expect(getHandlePosition(rings, { type: 'tilt', axis: 'x', sign: 1 })).toEqual(
    buildClosePoint({ x: 750, y: 1468 }),
  );
});

test('resizing changes one ring', () => {
  const rings = dragRingHandle(buildRings(), RESIZE_THIRD_RING, { x: 950, y: 1000 });
  expect(rings?.radii).toEqual([66, 117, 200, 351, 468]);
});

test('a resized ring stays inside the next one', () => {
  const rings = dragRingHandle(buildRings(), RESIZE_THIRD_RING, { x: 1400, y: 1000 });
  expect(rings?.radii[2]).toBeLessThan(351);
});

test('a resized circle stays round', () => {
  const circles = createTemplateRings('bullseye', 7, PHOTO_SIZE);
  const rings = dragRingHandle(circles, RESIZE_THIRD_RING, { x: 880, y: 1000 }) ?? buildRings();
  expect(rings.halfHeights).toEqual(rings.radii);
});

test.each<RingHandle>([{ type: 'scale' }, { type: 'tilt', axis: 'x', sign: 1 }])(
  'dragging %j onto the center is refused',
  (handle) => {
    expect(dragRingHandle(buildRings(), handle, { x: 750, y: 1000 })).toBeNull();
  },
);
