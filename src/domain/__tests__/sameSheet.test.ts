import type { TargetOptions } from '../../../dev/targets/generateTarget';
import type { EditorState } from '../editorState';
import type { Point } from '../geometry';
import type { SourcePhoto } from '../sameSheet';

import { buildHit, buildRings, buildTargetImage } from '../../../dev/builders';
import { generateTarget } from '../../../dev/targets/generateTarget';
import { addHit, addHitThroughHole } from '../editorActions';
import { filterHoles } from '../editorState';
import { matchSameSheet } from '../sameSheet';
import { buildEditorState, buildHole, buildHoles, PHOTO_SIZE } from './scoringBuilders';

const OLD_SHOTS = [
  { x: 600, y: 800 },
  { x: 900, y: 950 },
  { x: 720, y: 1300 },
  { x: 500, y: 1120 },
];
const NEW_SHOT = { x: 820, y: 700 };

function buildSource(hits: Point[], excludedHoles: Point[] = [], isEarlier = true): SourcePhoto {
  const target = buildTargetImage({
    hits: hits.map((position) => buildHit(position)),
    excludedHoles: excludedHoles.map((position) => buildHit(position)),
  });
  return { target, isEarlier };
}

function matchState(state: Partial<EditorState>, sources = [buildSource(OLD_SHOTS)]): EditorState {
  return matchSameSheet(buildEditorState(state), { photo: PHOTO_SIZE, sources });
}

function listHitPositions({ holes }: EditorState): Point[] {
  return filterHoles(holes, 'counted').map(({ x, y }) => ({ x, y }));
}

/** Matches the true holes of two generated photos. */
async function matchGeneratedPhotos(first: TargetOptions, second: TargetOptions) {
  const common = { difficulty: 'field', longSidePx: 200 } as const;
  const { truth: source } = await generateTarget({ ...common, ...first });
  const { truth } = await generateTarget({ ...common, cameraSeed: 1, ...second });
  const hits = source.holes.map((hole) => buildHit(hole));
  const holes = truth.holes.map((hole, id) => buildHole({ ...hole, id }));
  const state = matchSameSheet(buildEditorState({ rings: truth.rings, holes }), {
    photo: truth,
    sources: [{ target: buildTargetImage({ rings: source.rings, hits }), isEarlier: true }],
  });
  return { holeCount: holes.length, hitCount: filterHoles(state.holes, 'counted').length };
}

describe.each(['silhouette', 'bullseye'] as const)('generated %s sheets', (targetType) => {
  test.each([1, 2, 3, 4, 5])('seed %d from another angle counts no old hole', async (seed) => {
    const sheet = { seed, targetType, hitCount: 10 };
    expect((await matchGeneratedPhotos(sheet, sheet)).hitCount).toBe(0);
  });

  test.each([1, 2, 3, 4, 5])(
    'seed %d, a tight group, is not taken for another paper',
    async (seed) => {
      const sheet = { seed, targetType, hitCount: 15, spread: 0.12 };
      const { holeCount, hitCount } = await matchGeneratedPhotos(sheet, {
        ...sheet,
        seed: seed + 50,
      });
      expect(hitCount).toBe(holeCount);
    },
  );
});

test('only the new hole counts', () => {
  const state = matchState({ holes: buildHoles([...OLD_SHOTS, NEW_SHOT]) });
  expect(listHitPositions(state)).toEqual([NEW_SHOT]);
});

test('circles are matched at any rotation', () => {
  const circles = buildRings({ shape: 'circle', halfHeights: buildRings().radii });
  const turnedShots = OLD_SHOTS.map(({ x, y }) => ({ x: 750 - (y - 1000), y: 1000 + (x - 750) }));
  const state = matchState({ rings: circles, holes: buildHoles([...turnedShots, NEW_SHOT]) });
  expect(listHitPositions(state)).toEqual([NEW_SHOT]);
});

test('rings that are off by a hole’s width still match', () => {
  const state = matchState({ rings: buildRings({ cx: 768 }), holes: buildHoles(OLD_SHOTS) });
  expect(listHitPositions(state)).toEqual([]);
});

test('one coinciding hole does not make it the same paper', () => {
  const shots = [...OLD_SHOTS.slice(0, 1), NEW_SHOT];
  expect(listHitPositions(matchState({ holes: buildHoles(shots) }))).toEqual(shots);
});

test('an old hole that was not detected again is shown where it should be', () => {
  const { holes } = matchState({ holes: buildHoles(OLD_SHOTS.slice(1)) });
  expect(holes.at(-1)).toMatchObject({ x: 600, y: 800, origin: 'projected', status: 'matched' });
});

test('a new hole that overlaps an old one counts, though two photos show the old one', () => {
  const overlappingShot = { x: 607, y: 800 };
  const sources = [
    buildSource([], [{ x: 605, y: 800 }, ...OLD_SHOTS.slice(1)]),
    buildSource(OLD_SHOTS),
  ];
  const state = matchState({ holes: buildHoles([...OLD_SHOTS, overlappingShot]) }, sources);
  expect(listHitPositions(state)).toHaveLength(1);
});

test('a retake after a later stage keeps its own holes and leaves that stage’s', () => {
  const sources = [buildSource([NEW_SHOT], OLD_SHOTS, false)];
  const state = matchState({ holes: buildHoles([...OLD_SHOTS, NEW_SHOT]) }, sources);
  expect(listHitPositions(state)).toEqual(OLD_SHOTS);
});

test('a hit added on a hole that a later stage counted is not counted again', () => {
  const state = addHit(buildEditorState({ holes: buildHoles(OLD_SHOTS) }), NEW_SHOT);
  const matched = matchState(state, [buildSource([NEW_SHOT], OLD_SHOTS, false)]);
  expect(listHitPositions(matched)).toEqual(OLD_SHOTS);
});

test('a claimed hole stays counted when matching runs again', () => {
  const matched = matchState({ holes: buildHoles(OLD_SHOTS) });
  const claimed = addHitThroughHole(matched, buildHole(OLD_SHOTS[0]));
  expect(listHitPositions(matchState(claimed))).toEqual(OLD_SHOTS.slice(0, 1));
});

test('matched holes stay matched when the rings move away', () => {
  const matched = matchState({ holes: buildHoles(OLD_SHOTS) });
  expect(listHitPositions(matchState({ ...matched, rings: buildRings({ cx: 900 }) }))).toEqual([]);
});

test('switching it off counts every hole of this photo and no other', () => {
  const matched = matchState({ holes: buildHoles(OLD_SHOTS.slice(1)) });
  const state = matchState({ ...matched, sameSheetMode: 'off' });
  expect(listHitPositions(state)).toEqual(OLD_SHOTS.slice(1));
});

test('switching it on shows the old holes through hand-placed rings', () => {
  const { holes } = matchState({ holes: [], rings: buildRings({ cx: 760 }), sameSheetMode: 'on' });
  expect(holes.map((hole) => hole.x)).toEqual(OLD_SHOTS.map(({ x }) => x + 10));
});
