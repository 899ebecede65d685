import type { ReactNode } from 'react';
import type { Guard } from '@/domain/roster';

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState } from 'react';

import { IconButton } from '@/components/atoms';
import { GroupedList, SearchField } from '@/components/molecules';
import { OfflinePill, RosterEmptyState } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { formatCount } from '@/domain/formatting';
import { getStateName } from '@/domain/states';
import { useRosterEntries } from '@/hooks/session/useRosterEntries';
import { useAppSelector } from '@/hooks/store';
import { useCatalogRefresh } from '@/hooks/sync/useCatalogRefresh';
import { selectIsRefreshing } from '@/store';

import { GuardRow } from './GuardRow';

interface Props {
  title: string;
  /** Lists only the guards who are licensed in this state. */
  requiredState?: string;
  /** Shows the rows as checkboxes. */
  selectedIds?: string[];
  onPressGuard(guard: Guard): void;
  renderFooter?(guardCount: number): ReactNode;
}

/** The searchable roster, for starting a session and for changing its guard. */
export function RosterScreen({
  title,
  requiredState,
  selectedIds,
  onPressGuard,
  renderFooter,
}: Props) {
  const isRefreshing = useAppSelector(selectIsRefreshing);
  const refreshCatalog = useCatalogRefresh();
  const [query, setQuery] = useState('');
  const { matches, totalCount } = useRosterEntries(query, requiredState);
  const groups = useMemo(() => [{ items: matches }], [matches]);
  const stateSuffix = requiredState ? ` licensed in ${getStateName(requiredState)}` : '';

  return (
    <Screen
      actions={
        <IconButton
          icon={RefreshCw}
          isDisabled={isRefreshing}
          label="Refresh"
          onPress={refreshCatalog}
        />
      }
      footer={renderFooter?.(totalCount)}
      layout="fixed"
      status={<OfflinePill />}
      subtitle={totalCount > 0 ? formatCount(totalCount, 'guard') + stateSuffix : undefined}
      title={title}
    >
      {totalCount > 0 && <SearchField onChangeQuery={setQuery} query={query} />}
      <GroupedList
        emptyState={<RosterEmptyState query={query} />}
        getKey={({ guard }) => guard.id}
        groups={groups}
        onRefresh={refreshCatalog}
        renderItem={(entry) => (
          <GuardRow
            entry={entry}
            onPress={() => onPressGuard(entry.guard)}
            selectedIds={selectedIds}
          />
        )}
      />
    </Screen>
  );
}
