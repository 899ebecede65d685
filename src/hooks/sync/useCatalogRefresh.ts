import { refreshCatalog, selectIsOnline, selectRefreshError } from '@/store';

import { useFeedback } from '../feedback/useFeedback';
import { useAppStore } from '../store';

/** Returns a function that runs `refreshCatalog` and reports its outcome in a toast. */
export function useCatalogRefresh(): () => Promise<void> {
  const store = useAppStore();
  const { showToast } = useFeedback();

  return async function refreshAndReport() {
    await store.dispatch(refreshCatalog());
    const state = store.getState();
    const refreshError = selectRefreshError(state);
    if (refreshError === null) showToast('The roster and courses are up to date.', 'success');
    else if (selectIsOnline(state)) showToast(refreshError, 'error');
    else showToast('Offline. Updates resume when the phone reconnects.');
  };
}
