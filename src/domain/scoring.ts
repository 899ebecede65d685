import type { CourseSnapshot, Stage } from './course';
import type { SessionContent, SessionRecord } from './record';
import type { CourseSheet } from './sheets';
import type { Hit } from './target';

import { listCountedTargets, listSheets } from './sheets';

export type Outcome = Pick<SessionRecord, 'totalScore' | 'percent' | 'result'>;

function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}

export function sumHitValues(hits: Pick<Hit, 'value'>[]): number {
  return sumNumbers(hits.map((hit) => hit.value));
}

/** Returns the distinct values that a hit can have, highest first, ending with 0. */
export function listHitValues(stage: Pick<Stage, 'ringValues' | 'silhouetteValue'>): number[] {
  const values = new Set([...stage.ringValues, stage.silhouetteValue, 0]);
  return [...values].sort((first, second) => second - first);
}

export function computeSheetMaxScore({ stage, maxHitCount }: CourseSheet): number {
  return maxHitCount * Math.max(...listHitValues(stage));
}

export function computeMaxScore(course: Pick<CourseSnapshot, 'stages'>): number {
  return sumNumbers(listSheets(course).map((sheet) => computeSheetMaxScore(sheet)));
}

/** Rounds half up to one decimal in integer arithmetic, so that the server gets the same value. */
export function computePercent(totalScore: number, maxScore: number): number {
  return Math.floor((totalScore * 2000 + maxScore) / (maxScore * 2)) / 10;
}

/** Returns the lowest total that passes. */
export function computePassingScore({
  maxScore,
  passPercent,
}: Pick<CourseSnapshot, 'maxScore' | 'passPercent'>): number {
  let score = 0;
  while (score < maxScore && computePercent(score, maxScore) < passPercent) score += 1;
  return score;
}

export function computeOutcome(
  session: Pick<SessionContent, 'course' | 'targetImages' | 'termination'>,
): Outcome {
  const totalScore = sumHitValues(listCountedTargets(session).flatMap((target) => target.hits));
  const percent = computePercent(totalScore, session.course.maxScore);
  const isPass = session.termination === null && percent >= session.course.passPercent;
  return { totalScore, percent, result: isPass ? 'pass' : 'fail' };
}
