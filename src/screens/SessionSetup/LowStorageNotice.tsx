import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, useState } from 'react';

import { Button } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { formatCount, formatMegabytes } from '@/domain/formatting';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useServices } from '@/platform/ServicesContext';
import { removeSyncedRecords, selectRemovableRecordCount } from '@/store';

const LOW_STORAGE_BYTES = 200_000_000;

export function LowStorageNotice() {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { requestConfirmation } = useFeedback();
  const removableCount = useAppSelector(selectRemovableRecordCount);
  const [freeBytes, setFreeBytes] = useState(Number.POSITIVE_INFINITY);

  useEffect(() => {
    files.getFreeBytes().then(setFreeBytes, (error: unknown) => {
      console.warn('getFreeBytes failed.', error);
    });
  }, [files]);

  if (freeBytes >= LOW_STORAGE_BYTES) return null;
  const records = formatCount(removableCount, 'older synced record');

  async function removeRecords(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${records}?`,
      message: 'They leave this phone and stay in the console.',
      confirmLabel: 'Remove from this phone',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(removeSyncedRecords());
    setFreeBytes(await files.getFreeBytes());
  }

  return (
    <>
      <Notice
        icon={HardDrive}
        message="Target photos may fail to save. Free some space before you start."
        title={`Storage is low: ${formatMegabytes(freeBytes)} free`}
      />
      {removableCount > 0 && (
        <Button isCompact label={`Remove ${records}`} onPress={removeRecords} variant="secondary" />
      )}
    </>
  );
}
