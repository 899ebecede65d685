import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { Page } from '~/data/apiTypes';
import type { ListControls } from '~/hooks/lists/useListParams';
import type { TableProps } from './Table';

import { Box, Button, Group } from '@mantine/core';
import { SearchX } from 'lucide-react';

import { Card, EmptyState, ErrorState, SkeletonRows } from '../../molecules';
import { PageControls } from './PageControls';
import { Table } from './Table';

interface DataTableProps<Row> extends Pick<
  TableProps<Row>,
  'label' | 'columns' | 'getRowKey' | 'getRowLink'
> {
  query: UseQueryResult<Page<Row>>;
  list: ListControls;
  /** The search field and filters. */
  toolbar?: ReactNode;
  /** Shown when there are no rows and no filter is set. */
  emptyState?: ReactNode;
}

function DataTableBody<Row>({
  query,
  list,
  emptyState,
  ...tableProps
}: Omit<DataTableProps<Row>, 'toolbar'>): ReactNode {
  if (!query.data) {
    return query.isError ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <SkeletonRows />
    );
  }
  const { items, totalCount } = query.data;
  if (totalCount === 0) {
    if (query.isPlaceholderData) return <SkeletonRows />;
    if (!list.hasFilters) return emptyState;
    return (
      <EmptyState
        icon={SearchX}
        title="No matches"
        description="Nothing matches this search and these filters."
        action={
          <Button variant="default" onClick={list.clearFilters}>
            Clear filters
          </Button>
        }
      />
    );
  }
  return (
    <>
      <Box aria-busy={query.isPlaceholderData}>
        <Table {...tableProps} rows={items} sort={list.sort} onSortChange={list.setSort} />
      </Box>
      <PageControls totalCount={totalCount} page={list.page} onPageChange={list.setPage} />
    </>
  );
}

/** A card with one page of a server-side list, and its loading, empty and error states. */
export function DataTable<Row>({ toolbar, ...bodyProps }: DataTableProps<Row>): ReactElement {
  return (
    <Card>
      {toolbar && <Group gap="xs">{toolbar}</Group>}
      <DataTableBody {...bodyProps} />
    </Card>
  );
}
