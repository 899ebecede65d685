import type { Hole } from '../editorState';

import { buildStage } from '../../../dev/builders';
import { getDistance } from '../geometry';
import { scoreHoles } from '../hitScoring';
import { BADGE_RADIUS, findTouchedMarkers, placeBadges } from '../overlayLayout';
import { createMarkers } from '../scene';
import { buildEditorState, buildHole, buildHoles } from './scoringBuilders';

const IDENTITY = { scale: 1, offsetX: 0, offsetY: 0 };

function buildMarkers(holes: Hole[], stage = buildStage()) {
  return createMarkers(scoreHoles(buildEditorState({ holes }), stage), stage);
}

test('two shots through one hole get separate badges', () => {
  const markers = buildMarkers([buildHole({ id: 1 }), buildHole({ id: 2 })]);
  const [first, second] = Object.values(placeBadges(markers, IDENTITY));
  expect(first && second && getDistance(first, second)).toBeGreaterThan(2 * BADGE_RADIUS);
});

test('a pellet has a badge only when it scores nothing', () => {
  const stage = buildStage({ ringValues: [1, 1, 1, 1, 1], silhouetteValue: 1 });
  const markers = buildMarkers([buildHole(), buildHole({ x: 10, isOnFigure: false })], stage);
  expect(markers.map((marker) => marker.label)).toEqual([null, '0']);
});

test('a hit that needs a second look says so without color', () => {
  expect(buildMarkers([buildHole({ confidence: 0.3 })])[0]?.label).toBe('10?');
});

test('a touch finds the markers in reach, nearest first', () => {
  const markers = buildMarkers(buildHoles([100, 120, 200].map((x) => ({ x, y: 0 }))));
  const touched = findTouchedMarkers(markers, IDENTITY, { x: 115, y: 0 }, 20);
  expect(touched.map((marker) => marker.id)).toEqual([2, 1]);
});
