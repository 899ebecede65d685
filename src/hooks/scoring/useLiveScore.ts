import type { ScoredHole } from '@/domain/hitScoring';
import type { ScoringEditor } from './useScoringEditor';

import { useSyncExternalStore } from 'react';

import { filterHoles } from '@/domain/editorState';
import { sumHitValues } from '@/domain/scoring';

/** Follows a drag, and renders the calling component only when the selected number changes. */
function useLiveNumber(
  { dragPreview, holes }: ScoringEditor,
  selectNumber: (holes: ScoredHole[]) => number,
): number {
  return useSyncExternalStore(dragPreview.subscribe, () =>
    selectNumber(dragPreview.getHoles() ?? holes),
  );
}

export function useLiveTotal(editor: ScoringEditor): number {
  return useLiveNumber(editor, (holes) => sumHitValues(filterHoles(holes, 'counted')));
}

export function useLiveHitValue(editor: ScoringEditor, holeId: number): number {
  return useLiveNumber(editor, (holes) => holes.find(({ id }) => id === holeId)?.value ?? 0);
}
