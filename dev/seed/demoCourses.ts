import type { CourseDraft } from '../apiClient';

const STAGES = [
  {
    distanceYards: 3,
    timeLimitSec: 20,
    position: 'Standing, two hands',
    instructions: 'From the holster, fire 5 rounds, reload, then fire 5 more.',
  },
  {
    distanceYards: 7,
    timeLimitSec: 25,
    position: 'Standing, strong hand, then support hand',
    instructions:
      'From low ready, fire 5 rounds with the strong hand, then 5 with the support hand.',
  },
  {
    distanceYards: 15,
    timeLimitSec: 40,
    position: 'Standing, then kneeling',
    instructions: 'From the holster, fire 5 rounds standing. Kneel, reload, then fire 5 more.',
  },
];

/** The plain form: three stages of 10 rounds, one photo a stage, 300 points, pass at 70%. */
export const SILHOUETTE_COURSE: CourseDraft = {
  name: 'Company handgun course',
  state: 'FL',
  targetType: 'silhouette',
  passPercent: 70,
  requalMonths: 12,
  stages: STAGES.map((stage) => ({
    ...stage,
    rounds: 10,
    ringValues: [10, 10, 9, 8, 7],
    silhouetteValue: 5,
  })),
};

/** The same stages on a B-8 bullseye. */
export const BULLSEYE_COURSE: CourseDraft = {
  ...SILHOUETTE_COURSE,
  name: 'Company bullseye course',
  targetType: 'bullseye',
  stages: STAGES.map((stage) => ({ ...stage, rounds: 10, ringValues: [10, 10, 9, 8, 7, 6, 5] })),
};
