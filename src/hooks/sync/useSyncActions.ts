import { removeDamagedSession, removeErasedRecord, retryUploads, selectIsOnline } from '@/store';

import { useFeedback } from '../feedback/useFeedback';
import { useAppStore } from '../store';

export function useSyncActions() {
  const store = useAppStore();
  const { requestConfirmation, showToast } = useFeedback();

  function confirmRemoval(title: string, message: string): Promise<boolean> {
    return requestConfirmation({ title, message, confirmLabel: 'Remove', isDestructive: true });
  }

  async function retryEntries(ids: string[]): Promise<void> {
    await store.dispatch(retryUploads(ids));
    if (!selectIsOnline(store.getState())) {
      showToast('Still offline. Uploads start when the phone reconnects.');
    }
  }

  async function removeErased(id: string, guardName: string): Promise<void> {
    const message = `The record of ${guardName}, with its photos and signatures, is deleted from this phone. There is no other copy.`;
    if (await confirmRemoval('Remove this record?', message)) {
      await store.dispatch(removeErasedRecord(id));
    }
  }

  async function removeDamaged(id: string): Promise<void> {
    const message =
      'The session and its photos are deleted from this phone. There is no other copy.';
    if (await confirmRemoval('Remove the damaged session?', message)) {
      await store.dispatch(removeDamagedSession(id));
    }
  }

  return { retryEntries, removeErased, removeDamaged };
}
