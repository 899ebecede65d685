import type { ListGroup } from '@/components/molecules';
import type { RecordSummary } from '@/domain/recordSummary';
import type { ScreenProps } from '@/navigation/routes';
import type { SyncEntry } from '@/store';

import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { Button, SectionLabel } from '@/components/atoms';
import { EmptyState, GroupedList, ListCard } from '@/components/molecules';
import { OfflinePill } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { useAppSelector } from '@/hooks/store';
import { useCatalogRefresh } from '@/hooks/sync/useCatalogRefresh';
import { useSyncActions } from '@/hooks/sync/useSyncActions';
import { useTimestampFormat } from '@/hooks/sync/useTimestampFormat';
import {
  selectDamagedSessionIds,
  selectSyncedRecords,
  selectSyncEntries,
  selectSyncSummary,
} from '@/store';

import { DamagedSessionRow, QueueRow, SyncedRow } from './SyncRows';

const SYNCED_ROW_COUNT = 3;
const SYNCED_TITLE = 'Recently synced';

type Item =
  | { type: 'queued'; id: string; entry: SyncEntry }
  | { type: 'damaged'; id: string }
  | { type: 'synced'; id: string; summary: RecordSummary };

function groupItems(
  entries: SyncEntry[],
  damagedIds: string[],
  synced: RecordSummary[],
): ListGroup<Item>[] {
  const queued = entries.map((entry) => ({ type: 'queued' as const, id: entry.id, entry }));
  const waiting = queued.filter(({ entry }) => entry.state === 'pending');
  const stopped = [
    ...queued.filter(({ entry }) => entry.state !== 'pending'),
    ...damagedIds.map((id): Item => ({ type: 'damaged', id })),
  ];
  return [
    { title: `Needs attention · ${stopped.length}`, titleColor: 'error', items: stopped },
    { title: `Waiting to sync · ${waiting.length}`, items: waiting },
    {
      title: SYNCED_TITLE,
      items: synced.map((summary) => ({ type: 'synced', id: summary.id, summary })),
    },
  ];
}

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>) {
  const entries = useAppSelector(selectSyncEntries);
  const damagedIds = useAppSelector(selectDamagedSessionIds);
  const synced = useAppSelector(selectSyncedRecords).slice(0, SYNCED_ROW_COUNT);
  const { lastSyncedAt } = useAppSelector(selectSyncSummary);
  const { retryEntries } = useSyncActions();
  const refreshCatalog = useCatalogRefresh();
  const formatTimestamp = useTimestampFormat();
  const retryableIds = entries.filter(({ state }) => state !== 'erased').map(({ id }) => id);
  const isSynced = entries.length === 0 && damagedIds.length === 0;

  function renderSyncedRow(summary: RecordSummary) {
    return (
      <SyncedRow
        key={summary.id}
        onPress={() => navigation.navigate('RecordDetail', { recordId: summary.id })}
        summary={summary}
      />
    );
  }

  function renderItem(item: Item) {
    if (item.type === 'queued') return <QueueRow entry={item.entry} />;
    return item.type === 'damaged' ? (
      <DamagedSessionRow id={item.id} />
    ) : (
      renderSyncedRow(item.summary)
    );
  }

  return (
    <Screen
      footer={
        retryableIds.length > 0 ? (
          <Button icon={RotateCw} label="Retry all" onPress={() => retryEntries(retryableIds)} />
        ) : (
          <Button icon={RefreshCw} label="Sync now" onPress={refreshCatalog} />
        )
      }
      layout={isSynced ? 'scroll' : 'fixed'}
      onRefresh={refreshCatalog}
      status={<OfflinePill />}
      subtitle={lastSyncedAt ? `Last sync ${formatTimestamp(lastSyncedAt)}` : 'Not synced yet'}
      title="Sync status"
    >
      {isSynced ? (
        <>
          <EmptyState
            icon={CloudCheck}
            message="Sealed records upload by themselves whenever the phone has a connection."
            title="Everything is synced"
            tone="success"
          />
          {synced.length > 0 && (
            <>
              <SectionLabel>{SYNCED_TITLE}</SectionLabel>
              <ListCard>{synced.map((summary) => renderSyncedRow(summary))}</ListCard>
            </>
          )}
        </>
      ) : (
        <GroupedList
          getKey={(item) => item.id}
          groups={groupItems(entries, damagedIds, synced)}
          onRefresh={refreshCatalog}
          renderItem={renderItem}
        />
      )}
    </Screen>
  );
}
