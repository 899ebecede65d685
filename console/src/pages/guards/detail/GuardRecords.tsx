import type { ReactElement } from 'react';

import { FileCheck } from 'lucide-react';

import { TextLink } from '~/components/atoms';
import { Card, EmptyState } from '~/components/molecules';
import { QueryState, Table } from '~/components/organisms';
import { fetchSessions } from '~/data/services/sessions';
import { useListQuery } from '~/hooks/lists/useListQuery';
import { getRecordLink, RECORD_COLUMNS } from '~/pages/records/recordColumns';

import { ScoreHistoryCard } from './ScoreHistoryCard';

const CHARTED_RECORD_COUNT = 50;
const LISTED_RECORD_COUNT = 10;

const { date, course, instructor, score, result, status } = RECORD_COLUMNS;
const COLUMNS = [date, course, instructor, score, result, status];

/** The score history and the latest records of one guard. */
export function GuardRecords({ guardId }: { guardId: string }): ReactElement {
  const query = useListQuery('sessions', fetchSessions, {
    guardId,
    pageSize: CHARTED_RECORD_COUNT,
  });
  const totalCount = query.data?.totalCount ?? 0;

  return (
    <>
      {query.data && <ScoreHistoryCard sessions={query.data.items} />}
      <Card
        title="Records"
        action={
          totalCount > 0 && (
            <TextLink to={`/records?guardId=${guardId}`}>View all {totalCount}</TextLink>
          )
        }
      >
        <QueryState query={query} isInsideCard>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon={FileCheck}
                title="No records yet"
                description="Scores and records appear here once an instructor seals and syncs a session."
              />
            ) : (
              <Table
                label="Records"
                columns={COLUMNS}
                rows={items.slice(0, LISTED_RECORD_COUNT)}
                getRowKey={({ id }) => id}
                getRowLink={getRecordLink}
              />
            )
          }
        </QueryState>
      </Card>
    </>
  );
}
