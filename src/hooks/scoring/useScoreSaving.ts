import type { ScoringTask } from './scoringTask';
import type { RenderRequest } from './useAnnotatedRender';
import type { ScoringEditor } from './useScoringEditor';

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { createTargetScore } from '@/domain/editorConversion';
import { formatCount } from '@/domain/formatting';
import { saveTargetImage } from '@/domain/pendingPhoto';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useSignatureClearConfirmation } from '@/hooks/session/useSignatureClearConfirmation';
import { useAppDispatch } from '@/hooks/store';
import { useServices } from '@/platform/ServicesContext';
import { getErrorMessage, releaseEvidence, updateDraft } from '@/store';

import { useAnnotatedRender } from './useAnnotatedRender';
import { useUnsavedWork } from './useUnsavedWork';

interface ScoreSaving {
  isSaving: boolean;
  renderRequest: RenderRequest | null;
  /** Saves the score with its annotated image, then goes back. */
  saveScore(): Promise<void>;
}

export function useScoreSaving(task: ScoringTask, editor: ScoringEditor): ScoreSaving {
  const { sheet, photo, editedTarget } = task;
  const sessionId = task.draft.content.id;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { crypto } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const confirmSignatureClear = useSignatureClearConfirmation();
  const { request, renderAnnotatedImage } = useAnnotatedRender(photo);
  const [isSaving, setIsSaving] = useState(false);
  const { hasScoreEdit, allowLeaving } = useUnsavedWork(task, editor);

  async function confirmMisses(): Promise<boolean> {
    const missCount = -editor.surplusCount;
    if (missCount === 0) return true;
    const shots = formatCount(missCount, 'shot');
    return requestConfirmation({
      title: missCount === 1 ? `${shots} counts as a miss` : `${shots} count as misses`,
      message: `You marked ${editor.hits.length} of ${formatCount(sheet.maxHitCount, 'hit')}. Check the paper for unmarked holes and for two shots through one hole.`,
      confirmLabel: `Save with ${formatCount(missCount, 'miss', 'misses')}`,
      cancelLabel: 'Keep scoring',
    });
  }

  async function storeTarget(): Promise<void> {
    const annotatedHash = await renderAnnotatedImage();
    const { editorState, ...photoFields } = photo;
    const id = editedTarget?.id ?? crypto.createUuid();
    const score = createTargetScore(editor.state, sheet.stage);
    const target = { ...photoFields, ...score, id, annotatedHash };
    try {
      await dispatch(updateDraft(sessionId, (draft) => saveTargetImage(draft, target)));
    } catch (error) {
      await dispatch(releaseEvidence(annotatedHash));
      throw error;
    }
  }

  async function saveScore(): Promise<void> {
    if (editedTarget && !hasScoreEdit) return navigation.goBack();
    if (!(await confirmMisses()) || !(await confirmSignatureClear([sessionId]))) return;
    setIsSaving(true);
    try {
      await storeTarget();
      allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      console.warn('Saving the score failed.', error);
      showToast(getErrorMessage(error, 'The score was not saved. Try again.'), 'error');
      setIsSaving(false);
    }
  }

  return { isSaving, renderRequest: request, saveScore };
}
