import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { SessionSummary } from '~/data/services/sessions';

import { Group, Text } from '@mantine/core';
import { Eraser, Target } from 'lucide-react';

import { formatDate, formatPercent, splitHash } from '@/domain/formatting';
import { Avatar, Detail } from '~/components/atoms';

import { EvidenceImage } from './EvidenceImage';
import { RecordStatusPills, ResultPill } from './recordPills';
import classes from './records.module.css';

const THUMBNAIL_SIZE_PX = 40;

function GuardCell({ session }: { session: SessionSummary }): ReactElement {
  const { thumbnailHash, guardName, employeeNo, status } = session;
  return (
    <Group gap="sm" wrap="nowrap">
      {thumbnailHash ? (
        <EvidenceImage hash={thumbnailHash} size="small" alt="" className={classes.thumbnail} />
      ) : (
        <Avatar icon={status === 'erased' ? Eraser : Target} size={THUMBNAIL_SIZE_PX} />
      )}
      <div className={classes.wrappingText}>
        {guardName ?? 'Erased record'}
        {employeeNo && <Detail>No. {employeeNo}</Detail>}
      </div>
    </Group>
  );
}

/** The columns of a table of records. An erased record has only its status and seal. */
export const RECORD_COLUMNS = {
  guard: { header: 'Guard', render: (session) => <GuardCell session={session} /> },
  date: {
    header: 'Date',
    render: ({ qualifiedOn, attemptNumber }) =>
      qualifiedOn && (
        <div className={classes.unbrokenText}>
          {formatDate(qualifiedOn)}
          {attemptNumber > 1 && <Detail>Attempt {attemptNumber}</Detail>}
        </div>
      ),
  },
  course: {
    header: 'Course',
    render: ({ courseName, courseVersion }) =>
      courseVersion && `${courseName ?? ''}, v${courseVersion}`,
  },
  instructor: { header: 'Instructor', render: (session) => session.instructorName },
  score: { header: 'Score', render: ({ percent }) => percent !== null && formatPercent(percent) },
  result: { header: 'Result', render: (session) => <ResultPill session={session} /> },
  status: {
    header: 'Status',
    width: '8rem',
    render: (session) => (
      <Group gap={4}>
        <RecordStatusPills session={session} />
      </Group>
    ),
  },
  seal: {
    header: 'Seal',
    render: ({ sealHash }) => (
      <Text span ff="monospace" size="xs">
        {splitHash(sealHash)[0]}
      </Text>
    ),
  },
} satisfies Record<string, Column<SessionSummary>>;
