import type { ReactElement } from 'react';
import type { SessionDetail } from '~/data/services/sessions';

import { Box, Group, Progress } from '@mantine/core';

import { formatDate, formatPercent, TERMINATION_LABELS } from '@/domain/formatting';
import { computePassingScore } from '@/domain/scoring';
import { Detail } from '~/components/atoms';
import { Card, DetailList, Notice } from '~/components/molecules';

import { ResultPill } from './recordPills';
import classes from './records.module.css';

export function ResultCard({ session }: { session: SessionDetail }): ReactElement {
  const { record, requalDue } = session;
  const { course, percent, result, termination } = record;
  return (
    <Card>
      <Group gap="xl" align="center">
        <div>
          <Group gap="sm">
            <span className={classes.percent}>{formatPercent(percent)}</span>
            <ResultPill session={session} />
          </Group>
          <Detail>
            {record.totalScore} of {course.maxScore} points
          </Detail>
        </div>
        <Box flex="1 1 19rem">
          <DetailList
            items={[
              {
                label: 'Pass mark',
                value: `${computePassingScore(course)} (${formatPercent(course.passPercent)})`,
              },
              {
                label: 'Requalification due',
                value: requalDue ? formatDate(requalDue) : 'No certification',
              },
            ]}
          />
        </Box>
      </Group>
      <Progress
        value={percent}
        color={result === 'pass' ? 'success' : 'error'}
        aria-label="Score"
      />
      {termination && (
        <Notice
          tone="warning"
          title={`${TERMINATION_LABELS[termination.type]}: a fail, whatever the points`}
        >
          <span className={classes.userText}>{termination.reason}</span>
        </Notice>
      )}
    </Card>
  );
}
