import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';

import { EmptyState, ListSkeleton } from '@/components/molecules';
import { useAppSelector } from '@/hooks/store';
import { useCatalogRefresh } from '@/hooks/sync/useCatalogRefresh';
import { selectCatalogStatus } from '@/store';

import { DownloadErrorState } from './DownloadErrorState';

/** Says why a list of guards has no rows: loading, a failed download, no match or an empty roster. */
export function RosterEmptyState({ query }: { query: string }) {
  const refreshCatalog = useCatalogRefresh();
  const status = useAppSelector(selectCatalogStatus);

  if (status === 'loading') return <ListSkeleton rowCount={7} />;
  if (status === 'unavailable') {
    return (
      <DownloadErrorState onRetry={refreshCatalog} title="The roster isn’t on this phone yet" />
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
