import type { Draft } from './draft';
import type { EditorState } from './editorState';

import { z } from 'zod';

import { editorStateSchema } from './editorState';
import { idSchema } from './fields';

/** Unsaved changes to a saved target. The saved score counts until they are saved. */
export const scoreEditSchema = z.strictObject({
  targetId: idSchema,
  editorState: editorStateSchema,
});

export function findScoreEdit(draft: Draft, targetId: string): EditorState | undefined {
  return draft.scoreEdits.find((edit) => edit.targetId === targetId)?.editorState;
}

export function removeScoreEdit(draft: Draft, targetId: string): Draft {
  return { ...draft, scoreEdits: draft.scoreEdits.filter((edit) => edit.targetId !== targetId) };
}

export function setScoreEdit(draft: Draft, targetId: string, editorState: EditorState): Draft {
  const { scoreEdits } = removeScoreEdit(draft, targetId);
  return { ...draft, scoreEdits: [...scoreEdits, { targetId, editorState }] };
}
