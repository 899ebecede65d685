import type { Confirmation } from '../feedback/useFeedback';

import { formatCount } from '@/domain/formatting';
import { selectDrafts, selectSyncSummary, signOut } from '@/store';

import { useFeedback } from '../feedback/useFeedback';
import { useAppStore } from '../store';

function buildConfirmation(pendingCount: number, draftCount: number): Confirmation {
  const keptWork = [
    pendingCount > 0 && formatCount(pendingCount, 'unsynced item'),
    draftCount > 0 && formatCount(draftCount, 'open session'),
  ].filter(Boolean);
  if (keptWork.length === 0) {
    return {
      title: 'Sign out?',
      message:
        'Everything is synced. The roster and your records are removed from this phone, and you need a connection to sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: 'Sign out with unsynced work?',
    message: `${keptWork.join(' and ')} will stay only on this phone. Your company gets none of it until you sign in here again, and nobody else can see or upload it.`,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

/** Returns a function that asks, naming any unsynced work, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const store = useAppStore();
  const { requestConfirmation } = useFeedback();
  return async () => {
    const state = store.getState();
    const { pendingCount } = selectSyncSummary(state);
    if (await requestConfirmation(buildConfirmation(pendingCount, selectDrafts(state).length))) {
      await store.dispatch(signOut());
    }
  };
}
