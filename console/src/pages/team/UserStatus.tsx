import type { ReactElement } from 'react';
import type { User } from '~/data/services/users';

import { Check, Clock, Mail, MailWarning, UserX } from 'lucide-react';

import { formatDate } from '@/domain/formatting';
import { Detail, StatusPill } from '~/components/atoms';
import { useProfile } from '~/hooks/auth/useProfile';

export function UserStatus({ user: { status, invitation } }: { user: User }): ReactElement {
  const { company } = useProfile();

  if (status === 'active') return <StatusPill tone="success" icon={Check} label="Active" />;
  if (status === 'deactivated')
    return <StatusPill tone="neutral" icon={UserX} label="Deactivated" />;
  if (!invitation || invitation.isExpired) {
    return <StatusPill tone="error" icon={MailWarning} label="Invitation expired" />;
  }
  return (
    <>
      <StatusPill tone="warning" icon={invitation.isSent ? Mail : Clock} label="Invited" />
      <Detail>
        {invitation.isSent
          ? `Expires ${formatDate(invitation.expiresAt, company.timeZone)}`
          : 'Email not sent yet'}
      </Detail>
    </>
  );
}
