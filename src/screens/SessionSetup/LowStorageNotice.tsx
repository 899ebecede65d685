import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useCallback, useEffect, useState } from 'react';

import { Notice } from '@/components/molecules';
import { RemoveOldRecordsButton } from '@/components/organisms';
import { formatMegabytes } from '@/domain/formatting';
import { useServices } from '@/platform/ServicesContext';

const LOW_STORAGE_BYTES = 200_000_000;

export function LowStorageNotice() {
  const { files } = useServices();
  const [freeBytes, setFreeBytes] = useState(Number.POSITIVE_INFINITY);

  const measureFreeBytes = useCallback(() => {
    files.getFreeBytes().then(setFreeBytes, (error: unknown) => {
      console.warn('getFreeBytes failed.', error);
    });
  }, [files]);

  useEffect(measureFreeBytes, [measureFreeBytes]);

  if (freeBytes >= LOW_STORAGE_BYTES) return null;
  return (
    <>
      <Notice
        icon={HardDrive}
        message="Target photos may fail to save. Free some space before you start."
        title={`Storage is low: ${formatMegabytes(freeBytes)} free`}
      />
      <RemoveOldRecordsButton onRemoved={measureFreeBytes} />
    </>
  );
}
