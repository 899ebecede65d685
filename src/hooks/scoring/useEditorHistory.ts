import type { EditorState } from '@/domain/editorState';

import { useRef, useState } from 'react';

interface History {
  state: EditorState;
  previous: History | null;
}

interface EditorHistory {
  state: EditorState;
  canUndo: boolean;
  /** Returns the state including edits that have not rendered yet, so that fast taps add up. */
  getLatestState(): EditorState;
  pushState(state: EditorState): void;
  undoEdit(): void;
}

/** The undo stack. */
export function useEditorHistory(initialState: EditorState): EditorHistory {
  const [history, setHistory] = useState<History>({ state: initialState, previous: null });
  const latest = useRef(history);

  function replaceHistory(next: History): void {
    latest.current = next;
    setHistory(next);
  }

  return {
    state: history.state,
    canUndo: history.previous !== null,
    getLatestState: () => latest.current.state,
    pushState: (next) => replaceHistory({ state: next, previous: latest.current }),
    undoEdit: () => replaceHistory(latest.current.previous ?? latest.current),
  };
}
