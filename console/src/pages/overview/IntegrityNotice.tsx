import type { ReactElement } from 'react';

import { useQuery } from '@tanstack/react-query';
import { DateTime } from 'luxon';

import { formatCount, formatDateTime } from '@/domain/formatting';
import { TextLink } from '~/components/atoms';
import { Notice } from '~/components/molecules';
import { fetchIntegrityStatus } from '~/data/services/overview';
import { useProfile } from '~/hooks/auth/useProfile';

/** An older check means that the nightly job has stopped. */
const MAX_CHECK_AGE_DAYS = 2;

/** Shows the last nightly check if it had this `outcome`, so that bad news can lead the page. */
export function IntegrityNotice({
  outcome,
}: {
  outcome: 'intact' | 'modified';
}): ReactElement | null {
  const { timeZone } = useProfile().company;
  const check = useQuery({ queryKey: ['integrity'], queryFn: fetchIntegrityStatus }).data
    ?.lastCheck;
  if (!check || check.recordCount === 0) return null;
  if (outcome !== (check.modifiedCount > 0 ? 'modified' : 'intact')) return null;

  const checkedAt = formatDateTime(check.checkedAt, timeZone);
  if (outcome === 'modified') {
    return (
      <Notice
        tone="error"
        title={`${formatCount(check.modifiedCount, 'record')} failed the nightly check`}
        action={<TextLink to="/records?status=modified">View records</TextLink>}
      >
        On {checkedAt}, the stored record or one of its files no longer matched the seal.
      </Notice>
    );
  }
  if (DateTime.fromISO(check.checkedAt).diffNow('days').days < -MAX_CHECK_AGE_DAYS) {
    return (
      <Notice tone="warning">
        The nightly check of seals and files last ran on {checkedAt}. Ask whoever runs your server
        to check its scheduler.
      </Notice>
    );
  }
  return (
    <Notice tone="success">
      Nightly check, {checkedAt}: {formatCount(check.recordCount, 'seal')} and{' '}
      {formatCount(check.fileCount, 'file')} intact.
    </Notice>
  );
}
