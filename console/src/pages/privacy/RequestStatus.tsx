import type { ReactElement } from 'react';
import type { StatusPillProps } from '~/components/atoms';
import type { DeletionRequest } from '~/data/services/deletionRequests';

import { Ban, CalendarClock, Check, Hourglass } from 'lucide-react';

import { formatDate } from '@/domain/formatting';
import { Detail, StatusPill } from '~/components/atoms';
import { useProfile } from '~/hooks/auth/useProfile';

export const STATUS_PILLS: Record<DeletionRequest['status'], StatusPillProps> = {
  pending: { tone: 'warning', icon: Hourglass, label: 'Pending' },
  scheduled: { tone: 'neutral', icon: CalendarClock, label: 'Scheduled' },
  declined: { tone: 'error', icon: Ban, label: 'Declined' },
  erased: { tone: 'success', icon: Check, label: 'Erased' },
};

function describeOutcome(request: DeletionRequest, timeZone: string): string | null {
  const { status, retentionEndsAt, decidedAt, erasedAt, deciderName } = request;
  if (status === 'scheduled') {
    return retentionEndsAt
      ? `Erases on ${formatDate(retentionEndsAt, timeZone)}`
      : 'Erasing shortly';
  }
  if (erasedAt) return formatDate(erasedAt, timeZone);
  return decidedAt && [formatDate(decidedAt, timeZone), deciderName].filter(Boolean).join(' by ');
}

export function RequestStatus({ request }: { request: DeletionRequest }): ReactElement {
  const { company } = useProfile();
  return (
    <>
      <StatusPill {...STATUS_PILLS[request.status]} />
      <Detail>{describeOutcome(request, company.timeZone)}</Detail>
      {request.declineReason && <Detail>“{request.declineReason}”</Detail>}
    </>
  );
}
