import type { ReactElement } from 'react';
import type { SessionDetail, SessionSummary } from '~/data/services/sessions';

import { formatDateTime } from '@/domain/formatting';
import { TextLink } from '~/components/atoms';
import { Notice } from '~/components/molecules';
import { useProfile } from '~/hooks/auth/useProfile';
import { getRecordPath } from '~/navigation/paths';

import classes from './records.module.css';

export function RecordNotices({
  session,
}: {
  session: SessionSummary & Partial<SessionDetail>;
}): ReactElement {
  const { timeZone } = useProfile().company;
  const { voidedAt, voidedByName, correctedSessionId, correctedBySessionId } = session;
  return (
    <>
      {voidedAt && (
        <Notice
          tone="error"
          title={`Voided by ${voidedByName ?? 'an admin'} on ${formatDateTime(voidedAt, timeZone)}`}
        >
          <span className={classes.userText}>{session.voidReason}</span>
        </Notice>
      )}
      {correctedBySessionId && (
        <Notice
          tone="warning"
          title="A newer record corrects this one"
          action={<TextLink to={getRecordPath(correctedBySessionId)}>Open the correction</TextLink>}
        >
          This record stays on file as evidence and no longer counts.
        </Notice>
      )}
      {correctedSessionId && (
        <Notice
          title="This record corrects an earlier one"
          action={<TextLink to={getRecordPath(correctedSessionId)}>Open the original</TextLink>}
        >
          <span className={classes.userText}>{session.record?.correctionReason}</span>
        </Notice>
      )}
      {session.isClockAhead && (
        <Notice tone="warning" title="The phone’s clock was ahead">
          The seal is dated {formatDateTime(session.sealedAt, timeZone)}, but the server received it
          on {formatDateTime(session.receivedAt, timeZone)}. Check the qualification date with the
          instructor.
        </Notice>
      )}
    </>
  );
}
