import type { Hole } from '../editorState';

import { buildRings, buildStage } from '../../../dev/builders';
import { generateTarget } from '../../../dev/targets/generateTarget';
import { scoreHole } from '../hitScoring';
import { buildHole } from './scoringBuilders';

/** The line between the 9 and 8 rings, on the horizontal axis. */
const LINE_X = 750 + 234;

function scoreTestHole(hole: Partial<Hole>) {
  return scoreHole(buildHole(hole), buildRings(), buildStage());
}

test('a hole that touches a line takes the higher value', () => {
  expect(scoreTestHole({ x: LINE_X + 10 }).value).toBe(9);
});

test('a hole that is clear of the line takes the lower value', () => {
  expect(scoreTestHole({ x: LINE_X + 10.1 }).value).toBe(8);
});

test.each([
  [true, 5],
  [false, 0],
])('outside the rings, isOnFigure %s scores %d', (isOnFigure, expectedValue) => {
  expect(scoreTestHole({ x: 1300, isOnFigure }).value).toBe(expectedValue);
});

test.each([
  ['on the flank', { x: 1300, y: 1000 }, 5],
  ['beside the body', { x: 1450, y: 1000 }, 0],
  ['on the head', { x: 750, y: -100 }, 5],
  ['beside the head', { x: 1100, y: -100 }, 0],
])('a hand-placed hit %s is scored from the standard figure', (_name, position, expectedValue) => {
  expect(scoreTestHole({ ...position, origin: 'manual' }).value).toBe(expectedValue);
});

test('an override wins over the position', () => {
  expect(scoreTestHole({ overriddenValue: 7 })).toMatchObject({ value: 7, computedValue: 10 });
});

test.each<[string, Partial<Hole>, string | null]>([
  ['a clear hole', {}, null],
  ['an uncertain hole', { confidence: 0.4 }, 'low_confidence'],
  ['a hole whose edge is at a line', { x: LINE_X + 11 }, 'near_line'],
  ['a hole centered on a line', { x: LINE_X }, null],
  ['a hole at a line between equal values', { x: 750 + 66 + 11 }, null],
  ['a reviewed hole at a line', { x: LINE_X + 11, isValueReviewed: true }, null],
  ['a hand-placed hit outside the rings', { x: 1300, origin: 'manual' }, 'outside_rings'],
])('the review reason of %s', (_name, hole, expectedReason) => {
  expect(scoreTestHole(hole).reviewReason).toBe(expectedReason);
});

test.each(['silhouette', 'bullseye'] as const)(
  'holes on a tilted %s get the generator’s ring or a second look',
  async (targetType) => {
    for (let seed = 1; seed <= 8; seed += 1) {
      const options = { seed, targetType, hitCount: 30, longSidePx: 200 };
      const { truth } = await generateTarget({ ...options, difficulty: 'field' });
      const stage = buildStage({ ringValues: truth.rings.radii.map((_, index) => 20 - index) });
      const wrongHoles = truth.holes.filter((hole) => {
        const { ringIndex, reviewReason } = scoreHole(buildHole(hole), truth.rings, stage);
        // The generator also warps the paper, which can carry a hole's edge across a line.
        return ringIndex !== hole.ringIndex && reviewReason !== 'near_line';
      });
      expect(wrongHoles).toEqual([]);
    }
  },
);
