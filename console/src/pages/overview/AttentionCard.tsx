import type { ReactElement } from 'react';
import type { StatusPillProps } from '~/components/atoms';
import type { Overview } from '~/data/services/overview';

import { Group } from '@mantine/core';
import { CalendarClock, CircleAlert, IdCard, ShieldCheck } from 'lucide-react';
import { Link } from 'react-router';

import { formatCount, formatShortDate } from '@/domain/formatting';
import { StatusPill, TextLink } from '~/components/atoms';
import { Card, EmptyState, PersonLabel } from '~/components/molecules';
import { getGuardPath } from '~/navigation/paths';
import { formatDaysUntil } from '~/pages/guards/labels';

import classes from './overview.module.css';

type UrgentGuard = Overview['urgentGuards'][number];

function formatDay(date: string, today: string): string {
  return date === today ? 'today' : formatShortDate(date, today);
}

/** Returns the guard's most urgent problem, in the order in which the server ranks them. */
function describeProblem(
  guard: UrgentGuard,
  today: string,
): { pill: StatusPillProps; detail: string } {
  const { requalDue, requalificationStatus, hasExpiredLicense, earliestLicenseExpiry } = guard;
  const isLate = requalDue !== null && requalificationStatus === 'overdue';
  if (!isLate && hasExpiredLicense && earliestLicenseExpiry) {
    return {
      pill: { tone: 'error', icon: IdCard, label: 'License expired' },
      detail: `Expired ${formatDay(earliestLicenseExpiry, today)}`,
    };
  }
  const failure = guard.lastFailedOn && `Failed ${formatDay(guard.lastFailedOn, today)}`;
  if (!requalDue) {
    return {
      pill: { tone: 'error', icon: CircleAlert, label: 'Never qualified' },
      detail: failure ?? `No. ${guard.employeeNo}`,
    };
  }
  const label = formatDaysUntil(requalDue, today);
  return {
    pill: isLate
      ? { tone: 'error', icon: CircleAlert, label }
      : { tone: 'warning', icon: CalendarClock, label },
    detail: failure ?? `Due ${formatDay(requalDue, today)}`,
  };
}

export function AttentionCard({ overview }: { overview: Overview }): ReactElement {
  const { urgentGuards, expiredLicenseCount, neverQualifiedCount, today } = overview;
  return (
    <Card title="Needs attention">
      {urgentGuards.length === 0 ? (
        <EmptyState
          icon={ShieldCheck}
          title="All clear"
          description="Nobody is overdue or due within 30 days, and no license has expired."
        />
      ) : (
        <ul className={classes.rows}>
          {urgentGuards.map((guard) => {
            const { pill, detail } = describeProblem(guard, today);
            return (
              <li key={guard.id}>
                <Link to={getGuardPath(guard.id)} className={classes.guardLink}>
                  <PersonLabel name={guard.fullName} detail={detail} />
                  <StatusPill {...pill} />
                </Link>
              </li>
            );
          })}
        </ul>
      )}
      {expiredLicenseCount + neverQualifiedCount > 0 && (
        <Group gap="lg">
          {expiredLicenseCount > 0 && (
            <TextLink to="/licenses?status=expired">
              {formatCount(expiredLicenseCount, 'expired license')}
            </TextLink>
          )}
          {neverQualifiedCount > 0 && (
            <TextLink to="/guards?status=never_qualified">
              {neverQualifiedCount} never qualified
            </TextLink>
          )}
        </Group>
      )}
    </Card>
  );
}
