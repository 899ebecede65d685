import type { ScoredHole } from '@/domain/hitScoring';

/**
 * The holes as they would score if the drag ended now. They are kept outside React state, so that a
 * drag does not render the screen.
 */
export interface DragPreview {
  /** Returns null while nothing is dragged. */
  getHoles(): ScoredHole[] | null;
  setHoles(holes: ScoredHole[] | null): void;
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
}

export function createDragPreview(): DragPreview {
  const listeners = new Set<() => void>();
  let previewHoles: ScoredHole[] | null = null;
  return {
    getHoles: () => previewHoles,
    setHoles(holes) {
      previewHoles = holes;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
