import type { Detection } from '../detection';

import { buildHit, buildRings, buildStage, buildTargetImage } from '../../../dev/builders';
import { createEditorState, createTargetScore, restoreEditorState } from '../editorConversion';
import { editorStateSchema } from '../editorState';
import { targetImageSchema } from '../target';
import { buildEditorState, buildHole, PHOTO_SIZE, TILTED_RINGS } from './scoringBuilders';

const stage = buildStage();

function createState(overrides: Partial<Detection>) {
  const detection = { rings: buildRings(), isRingOrderCertain: true, hits: [], ...overrides };
  return createEditorState(detection, 'silhouette', stage, PHOTO_SIZE);
}

test('no detection starts manual placement', () => {
  expect(createEditorState(null, 'silhouette', stage, PHOTO_SIZE)).toMatchObject({
    manual: true,
    ringStatus: 'unplaced',
  });
});

test('an uncertain ring order needs confirmation', () => {
  expect(createState({ isRingOrderCertain: false }).ringStatus).toBe('uncertain');
});

test('too few detected rings are completed and need confirmation', () => {
  const state = createState({ rings: buildRings({ radii: [66, 117], halfHeights: [90, 177] }) });
  expect([state.rings.radii.length, state.ringStatus]).toEqual([5, 'uncertain']);
});

test('every detected hole is kept, also past the limit', () => {
  const hole = { x: 1, y: 2, radius: 9, confidence: 1, ringIndex: null, isOnFigure: false };
  const state = createState({ hits: Array(12).fill(hole) });
  expect(editorStateSchema.parse(state).holes).toHaveLength(12);
});

test('only counted holes score, and the others are recorded', () => {
  const holes = (['counted', 'matched', 'excluded'] as const).map((status) =>
    buildHole({ status }),
  );
  const { score, excludedHoles } = createTargetScore(buildEditorState({ holes }), stage);
  expect([score, excludedHoles.length]).toEqual([10, 2]);
});

test('coordinates are stored with two decimals', () => {
  const state = buildEditorState({ holes: [buildHole({ x: 750.123_456 })] });
  expect(createTargetScore(state, stage).hits[0]?.x).toBe(750.12);
});

test('a saved target that is re-opened and saved is unchanged', () => {
  const holes = [
    buildHole({ x: 900.129, origin: 'manual' }),
    buildHole({ overriddenValue: 7 }),
    buildHole({ x: 1300, status: 'excluded' }),
  ];
  const score = createTargetScore(buildEditorState({ holes, rings: TILTED_RINGS }), stage);
  const target = targetImageSchema.parse(buildTargetImage(score));
  expect(createTargetScore(restoreEditorState(target, stage), stage)).toEqual(score);
});

test('re-opening keeps a saved value that the rounded geometry would change', () => {
  const target = buildTargetImage({ hits: [buildHit({ x: 994.01, radius: 10, value: 9 })] });
  expect(createTargetScore(restoreEditorState(target, stage), stage).score).toBe(9);
});
