import type { Draft } from './draft';
import type { Interruption, SessionContent } from './record';

import { updateContent } from './draft';
import { formatCount } from './formatting';
import { findCurrentTarget, findPendingPhoto } from './pendingPhoto';
import { isSameSheet, listCountedTargets, listExclusiveSheets } from './sheets';

export type InterruptionEntry = Omit<Interruption, 'supersededTargetIds'>;

/**
 * A re-fire supersedes the scored photos of the stage's own sheets and drops their unscored ones.
 * A sheet that is shared with other stages keeps its photo and its holes.
 */
export function addInterruption(draft: Draft, entry: InterruptionEntry): Draft {
  const { content } = draft;
  const refiredSheets = entry.refire ? listExclusiveSheets(content.course, entry.stageOrder) : [];
  const supersededTargetIds = refiredSheets.flatMap(
    (sheet) => findCurrentTarget(content, sheet)?.id ?? [],
  );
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
    (target) => !findPendingPhoto(draft, target),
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

/** Returns each draft's latest alibi in its current string. */
export function listCurrentAlibis(
  drafts: Draft[],
): { id: string; laneNumber: number | null; roundCount: number }[] {
  return drafts.flatMap(({ content, currentStageOrder, currentStringNumber }) =>
    content.interruptions
      .flatMap(({ id, stageOrder, alibi }) =>
        stageOrder === currentStageOrder && alibi?.stringNumber === currentStringNumber
          ? { id, laneNumber: content.laneNumber, roundCount: alibi.roundCount }
          : [],
      )
      .slice(-1),
  );
}

/** Returns what was fired again, or null when nothing was. */
export function formatRefire({ alibi, refire }: Interruption): string | null {
  if (alibi) {
    return `Alibi: ${formatCount(alibi.roundCount, 'round')} in string ${alibi.stringNumber}`;
  }
  return refire ? 'Re-fire' : null;
}
