import type { ReactElement } from 'react';

import { formatDateTime } from '@/domain/formatting';
import { useProfile } from '~/hooks/auth/useProfile';

import { Notice } from '../molecules';

/** Warns that ending a user's access strands whatever their phone has not uploaded. */
export function LastSyncNotice({ lastSyncedAt }: { lastSyncedAt: string | null }): ReactElement {
  const { company } = useProfile();
  if (!lastSyncedAt) {
    return <Notice title="Never synced">No phone has synced with this account.</Notice>;
  }
  return (
    <Notice tone="warning" title={`Last synced ${formatDateTime(lastSyncedAt, company.timeZone)}`}>
      Records still on their phone can’t upload without this account. Ask them to sync first.
    </Notice>
  );
}
