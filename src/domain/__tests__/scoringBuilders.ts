import type { EditorState, Hole } from '../editorState';
import type { Point } from '../geometry';

import { buildRings } from '../../../dev/builders';
import { createHole } from '../editorState';

export const PHOTO_SIZE = { width: 1500, height: 2000 };

/** Rotated, stretched and in perspective. */
export const TILTED_RINGS = buildRings({
  transform: { xx: 0.9, xy: -0.3, yx: 0.35, yy: 0.994, wx: 0.0002, wy: -0.00015 },
});

/** `buildRings()` has its center at (750, 1000) and half-widths of 66, 117, 234, 351 and 468. */
export function buildHole(overrides: Partial<Hole> = {}): Hole {
  return createHole({ id: 1, x: 750, y: 1000, radius: 10, origin: 'detected', ...overrides });
}

export function buildHoles(positions: Point[]): Hole[] {
  return positions.map(({ x, y }, index) => buildHole({ id: index + 1, x, y }));
}

export function buildEditorState(overrides: Partial<EditorState> = {}): EditorState {
  return {
    rings: buildRings(),
    ringStatus: 'confirmed',
    manual: false,
    holes: [buildHole()],
    sameSheetMode: 'automatic',
    ...overrides,
  };
}

export function buildClosePoint({ x, y }: Point) {
  return { x: expect.closeTo(x, 4), y: expect.closeTo(y, 4) };
}
