import type { UseQueryResult } from '@tanstack/react-query';

import { keepPreviousData, useQuery } from '@tanstack/react-query';

/** Runs `fetchList(query)`, and keeps the previous rows on screen while a new query loads. */
export function useListQuery<Query, Data>(
  name: string,
  fetchList: (query: Query) => Promise<Data>,
  query: NoInfer<Query>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [name, query],
    queryFn: () => fetchList(query),
    placeholderData: keepPreviousData,
  });
}
