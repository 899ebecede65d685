import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { Page } from '~/data/apiTypes';
import type { SessionSummary } from '~/data/services/sessions';

import { FileCheck } from 'lucide-react';

import { TextLink } from '~/components/atoms';
import { Card, EmptyState } from '~/components/molecules';
import { QueryState, Table } from '~/components/organisms';
import { getRecordPath } from '~/navigation/paths';

interface RecordsPreviewProps {
  title: string;
  query: UseQueryResult<Page<SessionSummary>>;
  columns: Column<SessionSummary>[];
  rowCount: number;
  /** The Records page with the same filters. */
  listLink: string;
}

/** A card with the first few records of `query`. */
export function RecordsPreview({
  title,
  query,
  columns,
  rowCount,
  listLink,
}: RecordsPreviewProps): ReactElement {
  return (
    <Card
      title={title}
      action={Boolean(query.data?.totalCount) && <TextLink to={listLink}>View all</TextLink>}
    >
      <QueryState query={query} isInsideCard>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={FileCheck}
              title="No records yet"
              description="A sealed record appears here as soon as the instructor’s phone syncs it."
            />
          ) : (
            <Table
              label={title}
              columns={columns}
              rows={items.slice(0, rowCount)}
              getRowKey={({ id }) => id}
              getRowLink={({ id }) => getRecordPath(id)}
            />
          )
        }
      </QueryState>
    </Card>
  );
}
