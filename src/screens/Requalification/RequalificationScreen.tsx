import type { ScreenProps } from '@/navigation/routes';

import { useMemo, useState } from 'react';

import { GroupedList, SearchField } from '@/components/molecules';
import { OfflinePill, RosterEmptyState } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { formatCount } from '@/domain/formatting';
import { DUE_SOON_DAY_COUNT } from '@/domain/requalification';
import { createSearch } from '@/domain/text';
import { useRequalifications } from '@/hooks/requalification/useRequalifications';
import { useCatalogRefresh } from '@/hooks/sync/useCatalogRefresh';
import { useToday } from '@/hooks/ui/useToday';

import { RequalificationRow } from './RequalificationRow';

const SECTIONS = [
  { status: 'overdue', label: 'Overdue', titleColor: 'error' },
  { status: 'due_soon', label: `Due within ${DUE_SOON_DAY_COUNT} days`, titleColor: 'warning' },
  { status: 'later', label: 'Later', titleColor: 'textSecondary' },
] as const;

export function RequalificationScreen({ navigation }: ScreenProps<'Requalification'>) {
  const refreshCatalog = useCatalogRefresh();
  const today = useToday();
  const requalifications = useRequalifications(today);
  const [query, setQuery] = useState('');
  const search = useMemo(
    () => createSearch(requalifications, ({ guard }) => `${guard.fullName} ${guard.employeeNo}`),
    [requalifications],
  );
  const groups = useMemo(() => {
    const matches = search(query);
    return SECTIONS.map(({ status, label, titleColor }) => {
      const items = matches.filter((match) => match.status === status);
      return { title: `${label} · ${items.length}`, titleColor, items };
    });
  }, [search, query]);
  const hasGuards = requalifications.length > 0;

  return (
    <Screen
      layout="fixed"
      status={<OfflinePill />}
      subtitle={hasGuards ? formatCount(requalifications.length, 'guard') : undefined}
      title="Requalification"
    >
      {hasGuards && <SearchField onChangeQuery={setQuery} query={query} />}
      <GroupedList
        emptyState={<RosterEmptyState query={query} />}
        getKey={({ guard }) => guard.id}
        groups={groups}
        onRefresh={refreshCatalog}
        renderItem={(requalification) => (
          <RequalificationRow
            onPress={() =>
              navigation.navigate('SessionSetup', { guardIds: [requalification.guard.id] })
            }
            requalification={requalification}
            today={today}
          />
        )}
      />
    </Screen>
  );
}
