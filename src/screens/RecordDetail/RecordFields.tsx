import type { SessionRecord } from '@/domain/record';

import { DetailRow, ListCard } from '@/components/molecules';
import { formatDate, formatFirearm } from '@/domain/formatting';

export function RecordFields({ record }: { record: SessionRecord }) {
  const { course, firearm, guard, instructor } = record;
  const rows = {
    Course: `${course.name}, version ${course.version}`,
    'Shot on': formatDate(record.qualifiedOn),
    Location: record.location,
    Lane: record.laneNumber?.toString(),
    Firearm: formatFirearm(firearm),
    Serial: firearm.serial,
    [`${guard.licenseState} license`]: guard.licenseNo ?? 'Pending',
    'License expiry': guard.licenseExpiry && formatDate(guard.licenseExpiry),
    Instructor: [instructor.displayName, instructor.instructorCertNo].filter(Boolean).join(', '),
    Remarks: record.remarks,
  };
  return (
    <ListCard>
      {Object.entries(rows).map(
        ([label, value]) => value && <DetailRow key={label} label={label} value={value} />,
      )}
    </ListCard>
  );
}
