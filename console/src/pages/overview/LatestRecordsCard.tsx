import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { SessionSummary } from '~/data/services/sessions';

import { Text } from '@mantine/core';

import { getLocalDate } from '@/domain/calendar';
import { formatShortDate, formatTime } from '@/domain/formatting';
import { fetchSessions } from '~/data/services/sessions';
import { useProfile } from '~/hooks/auth/useProfile';
import { useListQuery } from '~/hooks/lists/useListQuery';
import { useToday } from '~/hooks/useToday';
import { RECORD_COLUMNS } from '~/pages/records/recordColumns';
import { RecordsPreview } from '~/pages/records/RecordsPreview';

const RECORD_COUNT = 5;

function buildColumns(timeZone: string, today: string): Column<SessionSummary>[] {
  const { course, instructor, score, result, status, seal } = RECORD_COLUMNS;
  return [
    { header: 'Guard', render: (session) => session.guardName ?? 'Erased record' },
    course,
    instructor,
    {
      header: 'Sealed',
      render: ({ sealedAt }) => (
        <>
          {formatShortDate(getLocalDate(sealedAt, timeZone), today)},{' '}
          <Text span inherit textWrap="nowrap">
            {formatTime(sealedAt, timeZone)}
          </Text>
        </>
      ),
    },
    score,
    {
      header: 'Result',
      // The result of a voided, corrected or modified record does not stand.
      render: (session) => {
        const isValid =
          session.status === 'sealed' && !session.correctedBySessionId && !session.isModified;
        return (isValid ? result : status).render(session);
      },
    },
    seal,
  ];
}

export function LatestRecordsCard(): ReactElement {
  const columns = buildColumns(useProfile().company.timeZone, useToday());
  const query = useListQuery('sessions', fetchSessions, { pageSize: RECORD_COUNT });

  return (
    <RecordsPreview
      title="Latest records"
      query={query}
      columns={columns}
      rowCount={RECORD_COUNT}
      listLink="/records"
    />
  );
}
