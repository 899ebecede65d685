import type { Requalification } from '@/domain/requalification';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';

import { Avatar, Pill } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { countDaysBetween } from '@/domain/calendar';
import { FIREARM_TYPE_LABELS, formatCount, formatShortDate } from '@/domain/formatting';

function DuePill({ requalDue, today }: { requalDue: string | null; today: string }) {
  if (requalDue === null) return <Pill icon={CircleAlert} label="Never qualified" tone="error" />;
  const dayCount = countDaysBetween(today, requalDue);
  if (dayCount < 0) {
    return <Pill icon={CircleAlert} label={`${formatCount(-dayCount, 'day')} late`} tone="error" />;
  }
  return (
    <Pill
      icon={Clock}
      label={dayCount === 0 ? 'Today' : formatCount(dayCount, 'day')}
      tone="warning"
    />
  );
}

interface Props {
  requalification: Requalification;
  today: string;
  onPress(): void;
}

export function RequalificationRow({ requalification, today, onPress }: Props) {
  const { guard, requirement, status, hasExpiredLicense } = requalification;
  const { requalDue, state, firearmType } = requirement;
  const details = [
    requalDue && `Due ${requalDue === today ? 'today' : formatShortDate(requalDue, today)}`,
    state,
    (firearmType !== 'handgun' || !requalDue) && FIREARM_TYPE_LABELS[firearmType],
    hasExpiredLicense && 'License expired',
  ];
  return (
    <ListRow
      leading={<Avatar name={guard.fullName} />}
      onPress={onPress}
      subtitle={details.filter(Boolean).join(' · ')}
      title={guard.fullName}
      trailing={status !== 'later' && <DuePill requalDue={requalDue} today={today} />}
    />
  );
}
