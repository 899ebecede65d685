import type { EditorState } from '@/domain/editorState';
import type { ScoringTask } from './scoringTask';

import { useEffect, useRef, useState } from 'react';

import { setEditorState } from '@/domain/pendingPhoto';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useAppDispatch } from '@/hooks/store';
import { updateDraft } from '@/store';

interface History {
  state: EditorState;
  previous: History | null;
}

export interface EditorHistory {
  state: EditorState;
  canUndo: boolean;
  /** Returns the state including edits that have not rendered yet, so that fast taps add up. */
  getLatestState(): EditorState;
  pushState(state: EditorState): void;
  undoEdit(): void;
}

/** The undo stack. It stores each state with the pending photo, so that a killed app resumes with it. */
export function useEditorHistory(task: ScoringTask, initialState: EditorState): EditorHistory {
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const [history, setHistory] = useState<History>({ state: initialState, previous: null });
  const latest = useRef(history);
  const { state } = history;

  const sessionId = task.draft.content.id;
  const { stageOrder, sheetIndex, rawHash } = task.photo;
  const isPending = !task.editedTarget;
  useEffect(() => {
    if (!isPending) return;
    const photo = { stageOrder, sheetIndex, rawHash };
    dispatch(updateDraft(sessionId, (draft) => setEditorState(draft, photo, state))).catch(() =>
      showToast('Your last change could not be stored. Free some space on this phone.', 'error'),
    );
  }, [dispatch, isPending, rawHash, sessionId, sheetIndex, showToast, stageOrder, state]);

  function replaceHistory(next: History): void {
    latest.current = next;
    setHistory(next);
  }

  return {
    state,
    canUndo: history.previous !== null,
    getLatestState: () => latest.current.state,
    pushState: (next) => replaceHistory({ state: next, previous: latest.current }),
    undoEdit: () => replaceHistory(latest.current.previous ?? latest.current),
  };
}
