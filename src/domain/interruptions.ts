import type { Draft } from './draft';
import type { Interruption, SessionContent } from './record';

import { updateContent } from './draft';
import { formatCount } from './formatting';
import {
  findCountedTarget,
  findSupersedingRefire,
  isSameSheet,
  listCountedTargets,
  listExclusiveSheets,
} from './sheets';

export type InterruptionEntry = Omit<Interruption, 'supersededTargetIds'>;

/**
 * A re-fire supersedes the scored photos of the stage's own sheets and drops their unscored ones.
 * A sheet that is shared with other stages keeps its photo and its holes.
 */
export function addInterruption(draft: Draft, entry: InterruptionEntry): Draft {
  const { content } = draft;
  const refiredSheets = entry.refire ? listExclusiveSheets(content.course, entry.stageOrder) : [];
  const supersededTargetIds = refiredSheets.flatMap((sheet) => {
    const target = findCountedTarget(content, sheet);
    return target && !findSupersedingRefire(content, target) ? target.id : [];
  });
  return {
    ...updateContent(draft, {
      interruptions: [...content.interruptions, { ...entry, supersededTargetIds }],
    }),
    pendingPhotos: draft.pendingPhotos.filter(
      (photo) => !refiredSheets.some((sheet) => isSameSheet(sheet, photo)),
    ),
  };
}

/** A re-fire must stay once its new photo is taken, because it explains that replacement. */
export function isInterruptionRemovable(draft: Draft, interruption: Interruption): boolean {
  const untouchedTargets = listCountedTargets(draft.content).filter(
    (target) => !draft.pendingPhotos.some((photo) => isSameSheet(photo, target)),
  );
  return interruption.supersededTargetIds.every((targetId) =>
    untouchedTargets.some((target) => target.id === targetId),
  );
}

export function removeInterruption(draft: Draft, interruptionId: string): Draft {
  return updateContent(draft, {
    interruptions: draft.content.interruptions.filter(({ id }) => id !== interruptionId),
  });
}

/** Returns the latest re-fire of a whole stage, which an alibi in one string is not. */
export function findStageRefire(
  { interruptions }: Pick<SessionContent, 'interruptions'>,
  stageOrder: number,
): Interruption | undefined {
  return interruptions
    .filter((entry) => entry.stageOrder === stageOrder && entry.refire && !entry.alibi)
    .at(-1);
}

/** Returns the latest alibi in the draft's current string. */
export function findCurrentAlibi(draft: Draft): Interruption | undefined {
  return draft.content.interruptions
    .filter(
      ({ stageOrder, alibi }) =>
        stageOrder === draft.currentStageOrder && alibi?.stringNumber === draft.currentStringNumber,
    )
    .at(-1);
}

/** Returns what was fired again, or null when nothing was. */
export function formatRefire({ alibi, refire }: Interruption): string | null {
  if (alibi) {
    return `Alibi: ${formatCount(alibi.roundCount, 'round')} in string ${alibi.stringNumber}`;
  }
  return refire ? 'Re-fire' : null;
}
