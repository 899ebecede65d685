import type { ReactElement } from 'react';
import type { Overview } from '~/data/services/overview';

import { CalendarClock, CircleAlert, IdCard, ShieldCheck } from 'lucide-react';

import { countDaysBetween } from '@/domain/calendar';
import { formatCount, formatShortDate } from '@/domain/formatting';
import { StatCard, StatGrid } from '~/components/molecules';

function describeQualified({ qualifiedCount, activeGuardCount }: Overview): string {
  if (activeGuardCount === 0) return 'No active guards';
  const percent = Math.round((100 * qualifiedCount) / activeGuardCount);
  // 100% is reserved for a roster on which everyone is qualified.
  return `${qualifiedCount < activeGuardCount ? Math.min(percent, 99) : percent}% of active guards`;
}

function describeOverdue({ oldestMissedDueDate, neverQualifiedCount, today }: Overview): string {
  if (oldestMissedDueDate)
    return `Longest: ${formatCount(countDaysBetween(oldestMissedDueDate, today), 'day')}`;
  return neverQualifiedCount > 0 ? `${neverQualifiedCount} never qualified` : 'Nobody is late';
}

export function Figures({ overview }: { overview: Overview }): ReactElement {
  const { nextDueDate, today } = overview;
  return (
    <StatGrid>
      <StatCard
        label="Qualified"
        value={overview.qualifiedCount}
        caption={describeQualified(overview)}
        icon={ShieldCheck}
        tone="success"
        to="/guards?status=qualified"
      />
      <StatCard
        label="Due within 30 days"
        value={overview.dueSoonCount}
        caption={nextDueDate ? `Next: ${formatShortDate(nextDueDate, today)}` : 'No due date ahead'}
        icon={CalendarClock}
        tone="warning"
        to="/guards?status=due_soon&sort=requalDue"
      />
      <StatCard
        label="Overdue"
        value={overview.overdueCount}
        caption={describeOverdue(overview)}
        icon={CircleAlert}
        tone="error"
        to="/guards?status=overdue&sort=requalDue"
      />
      <StatCard
        label="Licenses expiring"
        value={overview.expiringLicenseCount}
        caption="Within 60 days"
        icon={IdCard}
        tone="warning"
        to="/licenses?status=expiring"
      />
    </StatGrid>
  );
}
