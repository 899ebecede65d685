import { Button } from '@/components/atoms';
import { formatCount } from '@/domain/formatting';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { removeSyncedRecords, selectRemovableRecordCount } from '@/store';

/** Frees storage. It shows nothing when no synced record can be removed. */
export function RemoveOldRecordsButton({ onRemoved }: { onRemoved(): void }) {
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useFeedback();
  const removableCount = useAppSelector(selectRemovableRecordCount);
  if (removableCount === 0) return null;
  const label = `Remove ${formatCount(removableCount, 'older record')}`;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `${label} from this phone?`,
      message: 'Your company keeps them in the console. The newest 20 and all unsynced work stay.',
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    await dispatch(removeSyncedRecords());
    onRemoved();
  }

  return <Button isCompact label={label} onPress={confirmRemoval} variant="secondary" />;
}
