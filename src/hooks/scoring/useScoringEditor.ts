import type { DragEdit } from '@/domain/editorActions';
import type { EditorState } from '@/domain/editorState';
import type { Point } from '@/domain/geometry';
import type { ScoredHole } from '@/domain/hitScoring';
import type { Rings } from '@/domain/target';
import type { DragPreview } from './dragPreview';
import type { ScoringTask } from './scoringTask';

import { useMemo, useState } from 'react';

import * as actions from '@/domain/editorActions';
import { filterHoles, getNextHoleId } from '@/domain/editorState';
import { formatCount } from '@/domain/formatting';
import { scoreHoles } from '@/domain/hitScoring';
import { matchSameSheet } from '@/domain/sameSheet';
import { useFeedback } from '@/hooks/feedback/useFeedback';

import { createDragPreview } from './dragPreview';
import { useEditorHistory } from './useEditorHistory';

export interface ScoringEditor {
  state: EditorState;
  holes: ScoredHole[];
  hits: ScoredHole[];
  /** Hits over the sheet's limit; negative when some are missing. */
  surplusCount: number;
  selectedHole: ScoredHole | undefined;
  isAdjustingRings: boolean;
  dragPreview: DragPreview;
  canUndo: boolean;
  undoEdit(): void;
  selectHole(holeId: number | null): void;
  addHit(position: Point): void;
  addHitThroughHole(hole: ScoredHole): void;
  includeHole(hole: ScoredHole): void;
  /** Shows the values that `edit` would give, without applying it. */
  previewDrag(edit: DragEdit): void;
  /** `edit` is null for a cancelled drag. */
  finishDrag(edit: DragEdit | null): void;
  setHitValue(hole: ScoredHole, value: number): void;
  excludeHit(hole: ScoredHole): void;
  removeHole(hole: ScoredHole): void;
  removeAllHits(): void;
  excludeUncertainSurplus(): void;
  setSameSheet(isSameSheet: boolean): void;
  startAdjustingRings(): void;
  setRings(rings: Rings): void;
  confirmRings(): void;
}

export function useScoringEditor(task: ScoringTask, initialState: EditorState): ScoringEditor {
  const { stage, maxHitCount } = task.sheet;
  const { showToast } = useFeedback();
  const history = useEditorHistory(initialState);
  const { state, getLatestState, pushState } = history;
  const [selectedHoleId, selectHole] = useState<number | null>(null);
  const [isRingPanelOpen, setIsRingPanelOpen] = useState(false);
  const [dragPreview] = useState(createDragPreview);
  const holes = useMemo(() => scoreHoles(state, stage), [stage, state]);
  const hits = filterHoles(holes, 'counted');

  function applyEdit(edit: (current: EditorState) => EditorState): void {
    pushState(edit(getLatestState()));
  }

  function matchState(current: EditorState): EditorState {
    return matchSameSheet(current, task.matchContext);
  }

  /** Applies an edit that counts one more hit and selects it, unless the sheet is full. */
  function countHit(edit: (current: EditorState) => EditorState, holeId?: number): void {
    const current = getLatestState();
    if (filterHoles(current.holes, 'counted').length >= maxHitCount) {
      const limit = formatCount(maxHitCount, 'hit');
      showToast(`This target allows only ${limit}. Remove one to add another.`, 'warning');
      return;
    }
    const hitId = holeId ?? getNextHoleId(current.holes);
    const next = edit(current);
    if (next.holes.some(({ id, status }) => id === hitId && status === 'matched')) {
      showToast('That hole belongs to another photo of this paper, so it is not counted.');
    }
    pushState(next);
    selectHole(hitId);
  }

  function confirmRings(): void {
    const current = getLatestState();
    setIsRingPanelOpen(false);
    const next = matchState({ ...current, ringStatus: 'confirmed' });
    if (JSON.stringify(next) !== JSON.stringify(current)) pushState(next);
  }

  return {
    state,
    holes,
    hits,
    surplusCount: hits.length - maxHitCount,
    selectedHole: holes.find((hole) => hole.id === selectedHoleId),
    isAdjustingRings: isRingPanelOpen || state.ringStatus !== 'confirmed',
    dragPreview,
    canUndo: history.canUndo,
    undoEdit: history.undoEdit,
    selectHole,
    addHit: (position) => countHit((current) => matchState(actions.addHit(current, position))),
    addHitThroughHole: (hole) => countHit((current) => actions.addHitThroughHole(current, hole)),
    includeHole: ({ id }) => countHit((current) => actions.includeHole(current, id), id),
    previewDrag: (edit) =>
      dragPreview.setHoles(scoreHoles(actions.applyDragEdit(getLatestState(), edit), stage)),
    finishDrag(edit) {
      dragPreview.setHoles(null);
      if (!edit) return;
      applyEdit((current) => actions.applyDragEdit(current, edit));
      if ('holeId' in edit) selectHole(edit.holeId);
    },
    setHitValue: (hole, value) => applyEdit((current) => actions.setHitValue(current, hole, value)),
    excludeHit: ({ id }) => applyEdit((current) => actions.excludeHit(current, id)),
    removeHole: ({ id }) => applyEdit((current) => actions.removeHole(current, id)),
    removeAllHits: () => applyEdit(actions.removeAllHits),
    excludeUncertainSurplus: () =>
      applyEdit((current) => actions.excludeUncertainSurplus(current, maxHitCount)),
    setSameSheet(isSameSheet) {
      applyEdit((current) => matchState({ ...current, sameSheetMode: isSameSheet ? 'on' : 'off' }));
      selectHole(null);
    },
    startAdjustingRings() {
      setIsRingPanelOpen(true);
      selectHole(null);
    },
    setRings: (rings) => applyEdit((current) => actions.setRings(current, rings)),
    confirmRings,
  };
}
