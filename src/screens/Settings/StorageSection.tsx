import { useState } from 'react';

import { Button, SectionLabel } from '@/components/atoms';
import { DetailRow, ListCard } from '@/components/molecules';
import { formatCount, formatStorageSize } from '@/domain/formatting';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useThunkResult } from '@/hooks/useThunkResult';
import {
  measureStorage,
  removeSyncedRecords,
  selectRecordSummaries,
  selectRemovableRecordCount,
} from '@/store';

export function StorageSection() {
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useFeedback();
  const recordCount = useAppSelector((state) => selectRecordSummaries(state).length);
  const removableCount = useAppSelector(selectRemovableRecordCount);
  const [removalCount, setRemovalCount] = useState(0);
  const usage = useThunkResult(measureStorage, removalCount);
  const removableRecords = formatCount(removableCount, 'older record');

  function formatUsage(field: 'usedBytes' | 'freeBytes'): string {
    if (usage.status === 'ready') return formatStorageSize(usage.value[field]);
    return usage.status === 'loading' ? 'Measuring…' : 'Unavailable';
  }

  async function freeStorage(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${removableRecords} from this phone?`,
      message: 'Your company keeps them in the console. The newest 20 and all unsynced work stay.',
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    await dispatch(removeSyncedRecords());
    setRemovalCount(removalCount + 1);
  }

  return (
    <>
      <SectionLabel>Storage</SectionLabel>
      <ListCard>
        <DetailRow label="Records on this phone" value={String(recordCount)} />
        <DetailRow label="Photos and signatures" value={formatUsage('usedBytes')} />
        <DetailRow label="Free space" value={formatUsage('freeBytes')} />
      </ListCard>
      {removableCount > 0 && (
        <Button
          isCompact
          label={`Remove ${removableRecords}`}
          onPress={freeStorage}
          variant="secondary"
        />
      )}
    </>
  );
}
