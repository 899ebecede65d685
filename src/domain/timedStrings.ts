import type { Stage, TimedString } from './course';
import type { Draft } from './draft';

import { getCurrentStage } from './sessionProgress';

/** One repetition of a timed string. */
export interface StringStep extends Omit<TimedString, 'repeatCount'> {
  /** One-based within the stage. */
  stringNumber: number;
}

export function listStringSteps({ timedStrings }: Pick<Stage, 'timedStrings'>): StringStep[] {
  return timedStrings
    .flatMap(({ repeatCount, ...timedString }) =>
      Array.from({ length: repeatCount }, () => timedString),
    )
    .map((timedString, index) => ({ ...timedString, stringNumber: index + 1 }));
}

/** Returns undefined when the current stage has no timed strings. */
export function findCurrentString(draft: Draft): StringStep | undefined {
  return listStringSteps(getCurrentStage(draft))[draft.currentStringNumber - 1];
}
