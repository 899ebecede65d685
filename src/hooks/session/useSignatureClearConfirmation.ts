import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useAppStore } from '@/hooks/store';
import { selectDraft } from '@/store';

/**
 * Returns a function to call before changing the content of the sessions with `sessionIds`. It
 * resolves to whether the change may proceed, and asks only when one of them has a signature.
 */
export function useSignatureClearConfirmation(): (sessionIds: string[]) => Promise<boolean> {
  const store = useAppStore();
  const { requestConfirmation } = useFeedback();

  return async function confirmSignatureClear(sessionIds) {
    const guardNames = sessionIds.flatMap((sessionId) => {
      const content = selectDraft(store.getState(), sessionId)?.content;
      return content?.signatures.length ? content.guard.fullName : [];
    });
    if (guardNames.length === 0) return true;
    return requestConfirmation({
      title: 'Clear the signatures?',
      message: `This changes what was signed for ${guardNames.join(', ')}. The signatures will be cleared and must be collected again.`,
      confirmLabel: 'Clear signatures and continue',
      isDestructive: true,
    });
  };
}
