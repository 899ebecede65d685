import type { Draft } from '@/domain/draft';
import type { SessionContent } from '@/domain/record';

import { clearOutdatedSignatures, updateContent } from '@/domain/draft';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useAppDispatch } from '@/hooks/store';
import { getErrorMessage, updateDrafts } from '@/store';

import { useSignatureClearConfirmation } from './useSignatureClearConfirmation';

export const SAVE_ERROR_MESSAGE =
  'That could not be saved. Check the phone’s storage and try again.';

/** Each function asks before it clears signatures, reports a failure, and resolves to whether it saved. */
interface DraftEditor {
  saveTogether(drafts: Draft[], update: (drafts: Draft[]) => Draft[]): Promise<boolean>;
  saveEach(drafts: Draft[], update: (draft: Draft) => Draft): Promise<boolean>;
  saveContent(draft: Draft, changes: Partial<SessionContent>): Promise<boolean>;
}

export function useDraftEditor(): DraftEditor {
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const confirmSignatureClear = useSignatureClearConfirmation();

  const saveTogether: DraftEditor['saveTogether'] = async (drafts, update) => {
    const outdatedIds = update(drafts)
      .filter((next, index) => clearOutdatedSignatures(drafts[index] ?? next, next) !== next)
      .map(({ content }) => content.id);
    if (!(await confirmSignatureClear(outdatedIds))) return false;
    try {
      const sessionIds = drafts.map(({ content }) => content.id);
      await dispatch(updateDrafts(sessionIds, update));
      return true;
    } catch (error) {
      showToast(getErrorMessage(error, SAVE_ERROR_MESSAGE), 'error');
      return false;
    }
  };

  const saveEach: DraftEditor['saveEach'] = (drafts, update) =>
    saveTogether(drafts, (latest) => latest.map((draft) => update(draft)));

  return {
    saveTogether,
    saveEach,
    saveContent: (draft, changes) => saveEach([draft], (latest) => updateContent(latest, changes)),
  };
}
