import {
  buildCourseSnapshot,
  buildHits,
  buildSessionContent,
  buildStage,
  buildTargetImage,
} from '../../../dev/builders';
import resultCases from '../../../test-cases/result.json';
import { computeMaxScore, computeOutcome, computePassingScore, listHitValues } from '../scoring';

test.each(resultCases)(
  '$totalScore of $maxScore is a $result at $percent percent',
  ({ totalScore, maxScore, passPercent, percent, result }) => {
    const session = buildSessionContent({
      course: buildCourseSnapshot({ maxScore, passPercent }),
      targetImages: [buildTargetImage({ hits: buildHits([totalScore]) })],
    });

    expect(computeOutcome(session)).toEqual({ totalScore, percent, result });
  },
);

test('only the latest photo of a sheet counts', () => {
  const targetImages = [
    buildTargetImage({ stageOrder: 2, hits: buildHits([10, 10]) }),
    buildTargetImage({ stageOrder: 2, hits: buildHits([7]) }),
  ];

  expect(computeOutcome(buildSessionContent({ targetImages })).totalScore).toBe(7);
});

test('excluded holes score nothing', () => {
  const targetImages = [buildTargetImage({ hits: buildHits([9]), excludedHoles: buildHits([10]) })];

  expect(computeOutcome(buildSessionContent({ targetImages })).totalScore).toBe(9);
});

test('a terminated session fails with a passing score', () => {
  const session = buildSessionContent({
    termination: { type: 'disqualified', reason: 'Unsafe draw' },
  });

  expect(computeOutcome(session)).toMatchObject({ percent: 90, result: 'fail' });
});

test('the maximum score comes from the sheets and their best ring', () => {
  const targetSheets = [
    { label: 'Right target', maxHitCount: 23 },
    { label: 'Left target', maxHitCount: 25 },
  ];
  const stages = [
    buildStage({ order: 1, targetSheets: [] }),
    buildStage({ order: 2, ringValues: [5, 5, 5, 5, 4], silhouetteValue: 3, targetSheets }),
  ];

  expect(computeMaxScore({ stages })).toBe(240);
});

test('the passing score is the lowest total whose rounded percent passes', () => {
  expect(computePassingScore({ maxScore: 72, passPercent: 69.4 })).toBe(50);
});

test('hit values are distinct, highest first, and include a miss', () => {
  expect(listHitValues({ ringValues: [5, 5, 5, 5, 4], silhouetteValue: 3 })).toEqual([5, 4, 3, 0]);
});
