import type { Draft } from '@/domain/draft';
import type { EditorState } from '@/domain/editorState';
import type { ScoringTask } from './scoringTask';
import type { ScoringEditor } from './useScoringEditor';

import { canonicalize } from 'json-canonicalize';
import { useEffect, useEffectEvent, useState } from 'react';

import { createTargetScore } from '@/domain/editorConversion';
import { formatCount } from '@/domain/formatting';
import { setEditorState } from '@/domain/pendingPhoto';
import { removeScoreEdit, setScoreEdit } from '@/domain/scoreEdits';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useLeaveConfirmation } from '@/hooks/feedback/useLeaveConfirmation';
import { useAppDispatch } from '@/hooks/store';
import { updateDraft } from '@/store';

interface UnsavedWork {
  /** True when the task is a saved target, and the editor holds another score for it. */
  hasScoreEdit: boolean;
  /** Call after a successful save, to leave without a question. */
  allowLeaving(): void;
}

/**
 * Stores each editor state in the draft, outside its signed content, so that a killed app resumes
 * with it. Leaving the editor keeps the work on a new photo, and asks to discard a score edit.
 */
export function useUnsavedWork(task: ScoringTask, { state, canUndo }: ScoringEditor): UnsavedWork {
  const { sheet, photo, editedTarget } = task;
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const [isResumed] = useState(task.storedState !== undefined);

  // Same-sheet matching can change the unscored holes on opening, which is not an edit.
  const hasScoreEdit =
    !!editedTarget &&
    (canUndo || isResumed) &&
    canonicalize({ ...editedTarget, ...createTargetScore(state, sheet.stage) }) !==
      canonicalize(editedTarget);

  async function storeChange(update: (draft: Draft) => Draft): Promise<void> {
    try {
      await dispatch(updateDraft(task.draft.content.id, update));
    } catch {
      showToast('Your last change could not be stored. Free some space on this phone.', 'error');
    }
  }

  const storeState = useEffectEvent((editorState: EditorState) =>
    storeChange((draft) => {
      if (!editedTarget) return setEditorState(draft, photo, editorState);
      const { id } = editedTarget;
      return hasScoreEdit ? setScoreEdit(draft, id, editorState) : removeScoreEdit(draft, id);
    }),
  );
  useEffect(() => {
    void storeState(state);
  }, [state]);

  const allowLeaving = useLeaveConfirmation(
    hasScoreEdit,
    {
      title: 'Discard your changes?',
      message: `The saved score of ${formatCount(editedTarget?.score ?? 0, 'point')} will stay.`,
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    },
    () => storeChange((draft) => (editedTarget ? removeScoreEdit(draft, editedTarget.id) : draft)),
  );

  return { hasScoreEdit, allowLeaving };
}
