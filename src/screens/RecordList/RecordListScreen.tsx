import type { ScreenProps } from '@/navigation/routes';

import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';

import { EmptyState, GroupedList, SearchField } from '@/components/molecules';
import { OfflinePill, RecordRow } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { formatCount } from '@/domain/formatting';
import { createSearch } from '@/domain/text';
import { useAppSelector } from '@/hooks/store';
import { useCatalogRefresh } from '@/hooks/sync/useCatalogRefresh';
import { useToday } from '@/hooks/ui/useToday';
import { selectRecordSummaries } from '@/store';

export function RecordListScreen({ navigation }: ScreenProps<'RecordList'>) {
  const refreshCatalog = useCatalogRefresh();
  const today = useToday();
  const summaries = useAppSelector(selectRecordSummaries);
  const [query, setQuery] = useState('');
  const search = useMemo(
    () => createSearch(summaries, ({ guardName, courseName }) => `${guardName} ${courseName}`),
    [summaries],
  );
  const groups = useMemo(() => [{ items: search(query) }], [search, query]);

  return (
    <Screen
      layout="fixed"
      status={<OfflinePill />}
      subtitle={`${formatCount(summaries.length, 'record')} on this phone`}
      title="Sealed records"
    >
      <SearchField onChangeQuery={setQuery} placeholder="Guard or course" query={query} />
      <GroupedList
        emptyState={
          <EmptyState
            icon={SearchX}
            message="Older records leave this phone once they are synced. Your admin can find them in the console."
            title="No records found"
          />
        }
        getKey={(summary) => summary.id}
        groups={groups}
        onRefresh={refreshCatalog}
        renderItem={(summary) => (
          <RecordRow
            onPress={() => navigation.navigate('RecordDetail', { recordId: summary.id })}
            summary={summary}
            today={today}
          />
        )}
      />
    </Screen>
  );
}
