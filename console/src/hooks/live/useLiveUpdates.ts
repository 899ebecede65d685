import { useThrottledCallback } from '@mantine/hooks';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';

import { openLiveConnection } from '~/data/liveConnection';

/** Bounds the refetch rate while a range full of phones syncs. */
const REFETCH_INTERVAL_MS = 1000;

export type LiveStatus = 'connecting' | 'connected' | 'disconnected';

export const LiveStatusContext = createContext<LiveStatus>('connecting');

/** Refetches the mounted queries whenever the company's data changes. */
export function useLiveUpdates(): LiveStatus {
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<LiveStatus>('connecting');
  const refetchQueries = useThrottledCallback(
    () => void queryClient.invalidateQueries(),
    REFETCH_INTERVAL_MS,
  );

  useEffect(
    () =>
      openLiveConnection({
        onChange: refetchQueries,
        onConnectionChange: (isConnected) => {
          setStatus(isConnected ? 'connected' : 'disconnected');
        },
      }),
    [refetchQueries],
  );

  return status;
}
