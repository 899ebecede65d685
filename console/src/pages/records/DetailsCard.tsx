import type { ReactElement } from 'react';
import type { SessionRecord } from '@/domain/record';

import { Text } from '@mantine/core';

import {
  FIREARM_TYPE_LABELS,
  formatDate,
  formatDateTime,
  formatFirearm,
} from '@/domain/formatting';
import { TextLink } from '~/components/atoms';
import { Card, DetailList } from '~/components/molecules';
import { getGuardPath } from '~/navigation/paths';

import classes from './records.module.css';

function formatLicenseExpiry({
  guard: { licenseExpiry },
  qualifiedOn,
}: SessionRecord): string | null {
  if (licenseExpiry === null) return null;
  return `${formatDate(licenseExpiry)}${licenseExpiry < qualifiedOn ? ' (expired)' : ''}`;
}

export function DetailsCard({ record }: { record: SessionRecord }): ReactElement {
  const { guard, instructor, course, firearm, remarks } = record;
  const items = [
    { label: 'Guard', value: <TextLink to={getGuardPath(guard.id)}>{guard.fullName}</TextLink> },
    { label: 'Employee number', value: guard.employeeNo },
    { label: `${guard.licenseState} license`, value: guard.licenseNo ?? 'Pending' },
    { label: 'License expiry', value: formatLicenseExpiry(record) },
    { label: FIREARM_TYPE_LABELS[course.firearmType], value: formatFirearm(firearm) },
    { label: 'Serial number', value: firearm.serial },
    { label: 'Instructor', value: instructor.displayName },
    { label: 'Instructor certificate', value: instructor.instructorCertNo },
    { label: 'Course', value: `${course.name}, v${course.version}` },
    { label: 'Range', value: record.location },
    { label: 'Started', value: formatDateTime(record.startedAt, record.timeZone) },
    { label: 'Lane', value: record.laneNumber },
  ];
  return (
    <Card title="Details" subtitle="As sealed at the range, in the range’s time">
      <DetailList items={items.filter(({ value }) => value)} />
      {remarks && (
        <div className={classes.entry}>
          <Text size="xs" fw={600} c="dimmed">
            Remarks
          </Text>
          <span className={classes.userText}>{remarks}</span>
        </div>
      )}
    </Card>
  );
}
