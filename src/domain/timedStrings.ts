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

/** Returns "13.4" below 100 seconds and "2:30" from there. It shows zero only when time is up. */
export function formatCountdown(remainingMs: number): string {
  const tenths = Math.ceil(remainingMs / 100);
  if (tenths < 1000) return (tenths / 10).toFixed(1);
  const seconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
