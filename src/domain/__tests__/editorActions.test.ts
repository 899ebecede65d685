import type { EditorState } from '../editorState';

import { buildRings, buildStage } from '../../../dev/builders';
import {
  addHit,
  addHitThroughHole,
  excludeUncertainSurplus,
  moveHit,
  setHitValue,
  setRings,
} from '../editorActions';
import { createTargetScore } from '../editorConversion';
import { buildEditorState, buildHole } from './scoringBuilders';

const CENTER_HIT = { id: 1, computedValue: 10 };
const IN_RING_8 = { x: 1050, y: 1000 };
const SHIFTED_RINGS = buildRings({ cx: 450 });

function listValues(state: EditorState): number[] {
  return createTargetScore(state, buildStage()).hits.map((hit) => hit.value);
}

test('moving a hit recomputes its value', () => {
  expect(listValues(moveHit(buildEditorState(), 1, IN_RING_8))).toEqual([8]);
});

test('moving the rings recomputes values', () => {
  expect(listValues(setRings(buildEditorState(), SHIFTED_RINGS))).toEqual([8]);
});

test('a value that the instructor set survives a move of the hit', () => {
  const state = setHitValue(buildEditorState(), CENTER_HIT, 7);
  expect(listValues(moveHit(state, 1, IN_RING_8))).toEqual([7]);
});

test('a value that the instructor set survives a move of the rings', () => {
  const state = setHitValue(buildEditorState(), CENTER_HIT, 7);
  expect(listValues(setRings(state, SHIFTED_RINGS))).toEqual([7]);
});

test('choosing the computed value removes the override', () => {
  const state = setHitValue(setHitValue(buildEditorState(), CENTER_HIT, 7), CENTER_HIT, 10);
  expect(state.holes[0]?.overriddenValue).toBeNull();
});

test('an added hit has the size of the detected holes', () => {
  const state = buildEditorState({ holes: [buildHole({ radius: 17 })] });
  expect(addHit(state, IN_RING_8).holes[1]?.radius).toBe(17);
});

test('a ragged hole counts as several hits', () => {
  expect(listValues(addHitThroughHole(buildEditorState(), buildHole()))).toEqual([10, 10]);
});

test('a new shot through a matched hole counts once', () => {
  const hole = buildHole({ status: 'matched' });
  expect(listValues(addHitThroughHole(buildEditorState({ holes: [hole] }), hole))).toEqual([10]);
});

test.each([
  [2, ['counted', 'counted', 'excluded']],
  [0, ['counted', 'excluded', 'excluded']],
])('with a limit of %d, only the least certain surplus is left out', (limit, expectedStatuses) => {
  const holes = [0.9, 0.5, 0.3].map((confidence, id) => buildHole({ id, confidence }));
  const state = excludeUncertainSurplus(buildEditorState({ holes }), limit);
  expect(state.holes.map((hole) => hole.status)).toEqual(expectedStatuses);
});
