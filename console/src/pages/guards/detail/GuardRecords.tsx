import type { ReactElement } from 'react';

import { fetchSessions } from '~/data/services/sessions';
import { useListQuery } from '~/hooks/lists/useListQuery';
import { RECORD_COLUMNS } from '~/pages/records/recordColumns';
import { RecordsPreview } from '~/pages/records/RecordsPreview';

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

  return (
    <>
      {query.data && <ScoreHistoryCard sessions={query.data.items} />}
      <RecordsPreview
        title="Records"
        query={query}
        columns={COLUMNS}
        rowCount={LISTED_RECORD_COUNT}
        listLink={`/records?guardId=${guardId}`}
      />
    </>
  );
}
