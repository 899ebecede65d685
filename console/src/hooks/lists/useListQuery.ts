import type { UseQueryResult } from '@tanstack/react-query';

import { keepPreviousData, useQuery } from '@tanstack/react-query';

const JOB_POLL_INTERVAL_MS = 2000;

/**
 * Runs `fetchList(query)`, and keeps the previous rows on screen while a new query loads. Polls while
 * `isWaitingForJob` holds, because a background job's changes send no live update.
 */
export function useListQuery<Query, Data>(
  name: string,
  fetchList: (query: Query) => Promise<Data>,
  query: NoInfer<Query>,
  isWaitingForJob?: (data: Data) => boolean,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [name, query],
    queryFn: () => fetchList(query),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state: { data } }) =>
      data !== undefined && isWaitingForJob?.(data) ? JOB_POLL_INTERVAL_MS : false,
  });
}
