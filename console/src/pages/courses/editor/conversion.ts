import type { FirearmType, Stage } from '@/domain/course';
import type { CourseContent } from '~/data/services/courses';
import type { CourseValues, StageValues } from './formSchema';

import { FEET_PER_YARD, getDisplayDistance } from '@/domain/formatting';
import { computeMaxScore } from '@/domain/scoring';

import { findScoringStage } from '../courseFacts';

export const SINGLE_SHEET = { label: 'Target', maxHitCount: null };

const FIRST_STAGE: StageValues = {
  distance: null,
  distanceUnit: 'yard',
  rounds: null,
  timeLimitSec: null,
  position: '',
  instructions: '',
  ringValues: [10, 10, 9, 8, 7],
  silhouetteValue: 0,
  timedStrings: [],
  targetSheets: [SINGLE_SHEET],
};

export const BLANK_COURSE: CourseValues = {
  name: '',
  state: '',
  firearmType: 'handgun',
  targetType: 'silhouette',
  sourceCitation: '',
  requalMonths: 12,
  passPercent: 70,
  stages: [FIRST_STAGE],
  isSourceChecked: true,
};

/** Returns a blank stage that scores like `previous`. */
export function createNextStage({
  ringValues,
  silhouetteValue,
  distanceUnit,
}: StageValues = FIRST_STAGE): StageValues {
  return { ...FIRST_STAGE, ringValues, silhouetteValue, distanceUnit };
}

/** Otherwise a stage's only sheet takes one hit for each round. */
export function hasEditableHitCounts(firearmType: FirearmType, sheetCount: number): boolean {
  return firearmType === 'shotgun' || sheetCount > 1;
}

export function countStageRounds({ rounds, timedStrings }: StageValues): number {
  return timedStrings.length === 0
    ? (rounds ?? 0)
    : timedStrings.reduce((sum, item) => sum + (item.roundCount ?? 0) * (item.repeatCount ?? 0), 0);
}

/** Counts the rounds from after the previous scored stage through the stage at `stageIndex`. */
export function countScoredRounds(stages: StageValues[], stageIndex: number): number {
  const previousIndex = stages
    .slice(0, stageIndex)
    .findLastIndex((stage) => stage.targetSheets.length > 0);
  return stages
    .slice(previousIndex + 1, stageIndex + 1)
    .reduce((sum, stage) => sum + countStageRounds(stage), 0);
}

export function convertToValues(course: CourseContent): CourseValues {
  const { name, state, firearmType, targetType, sourceCitation, requalMonths, passPercent } =
    course;
  return {
    ...BLANK_COURSE,
    name,
    state,
    firearmType,
    targetType,
    requalMonths,
    passPercent,
    sourceCitation: sourceCitation ?? '',
    stages: course.stages.map((stage) => {
      const { value, unit } = getDisplayDistance(stage.distanceYards);
      return { ...stage, distance: value, distanceUnit: unit };
    }),
  };
}

function convertStage(
  { stages, firearmType, targetType }: CourseValues,
  stage: StageValues,
  index: number,
): Stage {
  const distance = stage.distance ?? 0;
  const scoringStage = findScoringStage(stages, index) ?? stage;
  const isEditable = hasEditableHitCounts(firearmType, stage.targetSheets.length);
  return {
    order: index + 1,
    distanceYards:
      stage.distanceUnit === 'yard' ? distance : Number((distance / FEET_PER_YARD).toFixed(2)),
    rounds: countStageRounds(stage),
    timeLimitSec: stage.timedStrings.length > 0 ? null : stage.timeLimitSec,
    position: stage.position,
    instructions: stage.instructions,
    ringValues: scoringStage.ringValues.map((value) => value ?? 0),
    silhouetteValue: targetType === 'silhouette' ? (scoringStage.silhouetteValue ?? 0) : 0,
    timedStrings: stage.timedStrings.map((timedString) => ({
      roundCount: timedString.roundCount ?? 0,
      timeLimitSec: timedString.timeLimitSec ?? 0,
      repeatCount: timedString.repeatCount ?? 0,
      instructions: timedString.instructions,
    })),
    targetSheets: stage.targetSheets.map(({ label, maxHitCount }) => ({
      label,
      maxHitCount: isEditable ? (maxHitCount ?? 0) : countScoredRounds(stages, index),
    })),
  };
}

/** An empty number counts as 0, so that the preview can show an unfinished course. */
export function convertToCourse(values: CourseValues): CourseContent {
  const { name, state, firearmType, targetType } = values;
  const stages = values.stages.map((stage, index) => convertStage(values, stage, index));
  return {
    name,
    state,
    firearmType,
    targetType,
    stages,
    sourceCitation: values.sourceCitation || null,
    requalMonths: values.requalMonths ?? 0,
    passPercent: values.passPercent ?? 0,
    maxScore: computeMaxScore({ stages }),
  };
}
