import type { ReactElement } from 'react';
import type { SessionSummary, SessionVerification } from '~/data/services/sessions';

import { Button } from '@mantine/core';
import { ShieldCheck } from 'lucide-react';

import { formatCount, formatDateTime, splitHash } from '@/domain/formatting';
import { Card, DetailList, Notice } from '~/components/molecules';
import { verifySession } from '~/data/services/sessions';
import { useProfile } from '~/hooks/auth/useProfile';
import { useAction } from '~/hooks/useAction';

import classes from './records.module.css';

const GROUPS_PER_LINE = 4;

function VerificationNotice({ verification }: { verification: SessionVerification }): ReactElement {
  const { status, isRecordModified, modifiedFiles, fileCount } = verification;
  if (status === 'intact') {
    return (
      <Notice tone="success" title="Intact">
        The record and its {formatCount(fileCount, 'file')} match the seal.
      </Notice>
    );
  }
  return (
    <Notice tone="error" title="Modified">
      {isRecordModified && <div>The record differs from what was sealed.</div>}
      {modifiedFiles.map(({ hash, label }) => (
        <div key={hash}>{label} is missing or differs from what was sealed.</div>
      ))}
    </Notice>
  );
}

interface SealCardProps {
  session: SessionSummary;
  /** The zone of the page's other times. Without it, the company's zone applies. */
  recordTimeZone?: string;
}

export function SealCard({ session, recordTimeZone }: SealCardProps): ReactElement {
  const { company } = useProfile();
  const timeZone = recordTimeZone ?? company.timeZone;
  const verification = useAction(() => verifySession(session.id));
  const hashGroups = splitHash(session.sealHash);
  return (
    <Card
      title="Seal"
      subtitle="SHA-256"
      action={
        session.status !== 'erased' && (
          <Button
            variant="light"
            leftSection={<ShieldCheck size={18} />}
            loading={verification.isPending}
            onClick={() => {
              verification.mutate();
            }}
          >
            Verify
          </Button>
        )
      }
    >
      <div className={classes.hash}>
        <span>{hashGroups.slice(0, GROUPS_PER_LINE).join(' ')}</span>{' '}
        <span>{hashGroups.slice(GROUPS_PER_LINE).join(' ')}</span>
      </div>
      <div role="status" className={classes.liveRegion}>
        {verification.data && <VerificationNotice verification={verification.data} />}
      </div>
      {session.isModified && !verification.data && (
        <Notice tone="error" title="Modified">
          The last check found a change. Verify to see what differs.
        </Notice>
      )}
      <DetailList
        items={[
          { label: 'Sealed', value: formatDateTime(session.sealedAt, timeZone) },
          { label: 'Received', value: formatDateTime(session.receivedAt, timeZone) },
        ]}
      />
    </Card>
  );
}
