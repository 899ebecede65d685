import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';

import { EmptyState, ErrorState, ListSkeleton } from '@/components/molecules';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { refreshCatalog, selectCatalogStatus, selectRefreshError } from '@/store';

/** Says why a list of guards has no rows: loading, a failed download, no match or an empty roster. */
export function RosterEmptyState({ query }: { query: string }) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectCatalogStatus);
  const refreshError = useAppSelector(selectRefreshError);

  if (status === 'loading') return <ListSkeleton rowCount={7} />;
  if (status === 'unavailable') {
    return (
      <ErrorState
        message={refreshError ?? 'Connect to download it. After that it works offline.'}
        onRetry={() => dispatch(refreshCatalog())}
        title="The roster isn’t on this phone yet"
      />
    );
  }
  if (query.trim() !== '') {
    return (
      <EmptyState
        icon={SearchX}
        message="Check the spelling, or try the employee number."
        title="No guard matches"
      />
    );
  }
  return (
    <EmptyState
      icon={Users}
      title="Your company has no guards yet; admins add them in the console."
    />
  );
}
