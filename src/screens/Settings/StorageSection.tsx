import { useState } from 'react';

import { SectionLabel } from '@/components/atoms';
import { DetailRow, ListCard } from '@/components/molecules';
import { RemoveOldRecordsButton } from '@/components/organisms';
import { formatStorageSize } from '@/domain/formatting';
import { useAppSelector } from '@/hooks/store';
import { useThunkResult } from '@/hooks/useThunkResult';
import { measureStorage, selectRecordSummaries } from '@/store';

export function StorageSection() {
  const recordCount = useAppSelector((state) => selectRecordSummaries(state).length);
  const [removalCount, setRemovalCount] = useState(0);
  const usage = useThunkResult(measureStorage, removalCount);

  function formatUsage(field: 'usedBytes' | 'freeBytes'): string {
    if (usage.status === 'ready') return formatStorageSize(usage.value[field]);
    return usage.status === 'loading' ? 'Measuring…' : 'Unavailable';
  }

  return (
    <>
      <SectionLabel>Storage</SectionLabel>
      <ListCard>
        <DetailRow label="Records on this phone" value={String(recordCount)} />
        <DetailRow label="Photos and signatures" value={formatUsage('usedBytes')} />
        <DetailRow label="Free space" value={formatUsage('freeBytes')} />
      </ListCard>
      <RemoveOldRecordsButton onRemoved={() => setRemovalCount(removalCount + 1)} />
    </>
  );
}
