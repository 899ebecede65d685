import type { ReactElement } from 'react';
import type { StatusPillProps } from '~/components/atoms';
import type { GuardSummary } from '~/data/services/guards';
import type { License } from '~/data/services/licenses';

import { Group } from '@mantine/core';
import {
  CalendarClock,
  Check,
  CircleAlert,
  Hourglass,
  IdCard,
  ShieldCheck,
  UserX,
} from 'lucide-react';

import { StatusPill } from '~/components/atoms';

type Compliance = Pick<GuardSummary, 'requalificationStatus' | 'requalDue' | 'hasExpiredLicense'>;

const REQUALIFICATION_PILLS: Record<Compliance['requalificationStatus'], StatusPillProps> = {
  later: { tone: 'success', icon: ShieldCheck, label: 'Qualified' },
  due_soon: { tone: 'warning', icon: CalendarClock, label: 'Due soon' },
  overdue: { tone: 'error', icon: CircleAlert, label: 'Overdue' },
};

export const LICENSE_PILLS: Record<License['status'], StatusPillProps> = {
  current: { tone: 'success', icon: Check, label: 'Current' },
  expiring: { tone: 'warning', icon: CalendarClock, label: 'Expiring' },
  expired: { tone: 'error', icon: CircleAlert, label: 'Expired' },
  pending: { tone: 'neutral', icon: Hourglass, label: 'Pending' },
};

/** A guard with an expired license is never shown as qualified. */
export function CompliancePills({
  requalificationStatus,
  requalDue,
  hasExpiredLicense,
}: Compliance): ReactElement {
  const pill = REQUALIFICATION_PILLS[requalificationStatus];
  return (
    <Group gap={4}>
      {!(hasExpiredLicense && requalificationStatus === 'later') && (
        <StatusPill {...pill} label={requalDue ? pill.label : 'Never qualified'} />
      )}
      {hasExpiredLicense && <StatusPill tone="error" icon={IdCard} label="License expired" />}
    </Group>
  );
}

export function GuardStatus({ guard }: { guard: GuardSummary }): ReactElement {
  return guard.deactivatedOn ? (
    <StatusPill tone="neutral" icon={UserX} label="Inactive" />
  ) : (
    <CompliancePills {...guard} />
  );
}
