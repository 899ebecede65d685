import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SearchX } from 'lucide-react';

import { hasStatus } from '~/data/apiError';

import { Card, EmptyState, ErrorState, SkeletonRows } from '../molecules';

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  /** Such as "Guard not found". */
  notFoundTitle?: string;
  /** Leaves out the card around the default skeleton and the error states. */
  isInsideCard?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once `query` has data. A failed refetch leaves that data on screen. */
export function QueryState<Data>({
  query,
  skeleton,
  notFoundTitle = 'Not found',
  isInsideCard = false,
  children,
}: QueryStateProps<Data>): ReactNode {
  const wrapState = (state: ReactNode): ReactNode => (isInsideCard ? state : <Card>{state}</Card>);

  if (hasStatus(query.error, 404)) {
    return wrapState(
      <EmptyState
        icon={SearchX}
        title={notFoundTitle}
        description="The link may be wrong, or what it led to was erased."
      />,
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return wrapState(<ErrorState error={query.error} onRetry={query.refetch} />);
  return skeleton ?? wrapState(<SkeletonRows />);
}
