import type { CourseSnapshot, Stage } from '@/domain/course';

import { listSheets } from '@/domain/sheets';

import { generateTarget } from '../../dev/targets/generateTarget';

const SEED_ATTEMPT_COUNT = 100;
/** The shots do not depend on the photo's size, so the search renders small ones. */
const SEARCH_LONG_SIDE_PX = 200;

interface ScoredPhotoOptions {
  stage: Pick<Stage, 'ringValues' | 'silhouetteValue'>;
  maxHitCount: number;
  score: number;
  /** Another value gives another paper. */
  paperNumber: number;
}

/** Returns a clean silhouette whose holes are truly worth `score`, with as many misses as that takes. */
async function createScoredPhoto(options: ScoredPhotoOptions): Promise<Buffer> {
  const { stage, maxHitCount, score, paperNumber } = options;
  for (let attempt = 0; attempt < SEED_ATTEMPT_COUNT; attempt += 1) {
    const paper = {
      seed: paperNumber * SEED_ATTEMPT_COUNT + attempt,
      targetType: 'silhouette',
    } as const;
    const { truth } = await generateTarget({
      ...paper,
      hitCount: maxHitCount,
      longSidePx: SEARCH_LONG_SIDE_PX,
    });
    let total = 0;
    for (const [index, { ringIndex, isOnFigure }] of truth.holes.entries()) {
      total += stage.ringValues[ringIndex ?? -1] ?? (isOnFigure ? stage.silhouetteValue : 0);
      if (total === score) return (await generateTarget({ ...paper, hitCount: index + 1 })).jpeg;
    }
  }
  throw new Error(`No generated target with at most ${maxHitCount} holes has score ${score}.`);
}

/** Returns one photo for each of `scores`, in the order of the course's sheets. */
export function createScoredPhotos(
  course: CourseSnapshot,
  scores: number[],
  firstPaperNumber = 1,
): Promise<Buffer[]> {
  return Promise.all(
    listSheets(course).flatMap((sheet, index) => {
      const score = scores[index];
      const paperNumber = firstPaperNumber + index;
      return score === undefined ? [] : createScoredPhoto({ ...sheet, score, paperNumber });
    }),
  );
}
