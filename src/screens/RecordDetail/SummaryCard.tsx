import type { SessionRecord } from '@/domain/record';

import { spacing } from '@/assets/theme';
import { Avatar, Card, Column, Row, Text } from '@/components/atoms';
import { ListRow, ResultPill } from '@/components/molecules';
import { FIREARM_TYPE_LABELS, formatDate, formatPercent } from '@/domain/formatting';

interface Props {
  record: SessionRecord;
  /** Null when the record certifies nothing. */
  requalDue: string | null;
}

export function SummaryCard({ record, requalDue }: Props) {
  const { guard, course, firearm } = record;
  const firearmSummary = [FIREARM_TYPE_LABELS[course.firearmType], firearm.caliber]
    .filter(Boolean)
    .join(', ');
  return (
    <Card style={{ gap: 0, paddingTop: spacing.tight }}>
      <ListRow
        leading={<Avatar name={guard.fullName} />}
        subtitle={`No. ${guard.employeeNo} · ${firearmSummary}`}
        title={guard.fullName}
        trailing={<ResultPill result={record.result} />}
      />
      <Row align="flex-end" gap={spacing.small} justify="space-between" wrap>
        <Column gap={0}>
          <Text variant="figure">{formatPercent(record.percent)}</Text>
          <Text color="textSecondary" variant="caption">
            {record.totalScore} of {course.maxScore} points
          </Text>
        </Column>
        <Column gap={0}>
          <Text variant="bodyStrong">{requalDue ? formatDate(requalDue) : 'No certification'}</Text>
          <Text color="textSecondary" variant="caption">
            {requalDue ? 'Requalification due' : `${course.passPercent}% to pass`}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
