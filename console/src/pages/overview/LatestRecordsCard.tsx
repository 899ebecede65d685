import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { SessionSummary } from '~/data/services/sessions';

import { FileCheck } from 'lucide-react';

import { getLocalDate } from '@/domain/calendar';
import { formatShortDate, formatTime } from '@/domain/formatting';
import { TextLink } from '~/components/atoms';
import { Card, EmptyState } from '~/components/molecules';
import { QueryState, Table } from '~/components/organisms';
import { fetchSessions } from '~/data/services/sessions';
import { useProfile } from '~/hooks/auth/useProfile';
import { useListQuery } from '~/hooks/lists/useListQuery';
import { useToday } from '~/hooks/useToday';
import { getRecordLink, RECORD_COLUMNS } from '~/pages/records/recordColumns';

const RECORD_COUNT = 5;

function buildColumns(timeZone: string, today: string): Column<SessionSummary>[] {
  const { course, instructor, score, result, status, seal } = RECORD_COLUMNS;
  return [
    { header: 'Guard', render: (session) => session.guardName ?? 'Erased record' },
    course,
    instructor,
    {
      header: 'Sealed',
      render: ({ sealedAt }) =>
        `${formatShortDate(getLocalDate(sealedAt, timeZone), today)}, ${formatTime(sealedAt, timeZone)}`,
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
    <Card
      title="Latest records"
      action={Boolean(query.data?.totalCount) && <TextLink to="/records">View all</TextLink>}
    >
      <QueryState query={query} isInsideCard>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={FileCheck}
              title="No records yet"
              description="A record appears here the moment an instructor’s phone syncs it."
            />
          ) : (
            <Table
              label="Latest records"
              columns={columns}
              rows={items}
              getRowKey={({ id }) => id}
              getRowLink={getRecordLink}
            />
          )
        }
      </QueryState>
    </Card>
  );
}
