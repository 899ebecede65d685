import type { CourseSnapshot, Stage } from '@/domain/course';

import { formatCount, formatPercent } from '@/domain/formatting';
import { computePassingScore } from '@/domain/scoring';

export function countRounds(stages: Pick<Stage, 'rounds'>[]): number {
  return stages.reduce((sum, stage) => sum + stage.rounds, 0);
}

/** Returns "6 stages · 48 rounds". */
export function formatCourseLength(stages: Stage[]): string {
  return `${formatCount(stages.length, 'stage')} · ${formatCount(countRounds(stages), 'round')}`;
}

/** Returns "168 of 240 (70.0%)". */
export function formatPassMark(course: Pick<CourseSnapshot, 'maxScore' | 'passPercent'>): string {
  return `${computePassingScore(course)} of ${course.maxScore} (${formatPercent(course.passPercent)})`;
}

/** Returns the stage whose sheets score the rounds of the stage at `stageIndex`. */
export function findScoringStage<Item extends { targetSheets: unknown[] }>(
  stages: Item[],
  stageIndex: number,
): Item | undefined {
  return stages.slice(stageIndex).find((stage) => stage.targetSheets.length > 0);
}
