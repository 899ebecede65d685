import type { ReactElement } from 'react';
import type { DeletionRequest } from '~/data/services/deletionRequests';

import { formatCount, formatDate } from '@/domain/formatting';
import { Notice } from '~/components/molecules';
import { ConfirmModal, LastSyncNotice, ReasonModal } from '~/components/organisms';
import { approveDeletionRequest, declineDeletionRequest } from '~/data/services/deletionRequests';
import { useProfile } from '~/hooks/auth/useProfile';

export interface Decision {
  type: 'approve' | 'decline';
  request: DeletionRequest;
}

function RetentionNotice({ retentionEndsAt }: { retentionEndsAt: string | null }): ReactElement {
  const { company } = useProfile();
  return retentionEndsAt ? (
    <Notice title={`Erases on ${formatDate(retentionEndsAt, company.timeZone)}`}>
      Their newest record is within your retention period. Until then nothing changes, and you can
      still decline.
    </Notice>
  ) : (
    <Notice tone="warning" title="Erases now">
      No record is within your retention period. This can’t be undone.
    </Notice>
  );
}

export function DecisionModal({
  type,
  request,
  onClose,
}: Decision & { onClose: () => void }): ReactElement {
  const { id, subjectName, subjectType, recordCount, retentionEndsAt } = request;

  if (type === 'decline') {
    return (
      <ReasonModal
        title={`Decline the request for ${subjectName}?`}
        description="Nothing is erased. The requester gets your reason by email."
        submitLabel="Decline request"
        onConfirm={(reason) => declineDeletionRequest(id, reason)}
        successMessage="Request declined."
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmModal
      title={`Erase ${subjectName}?`}
      description={
        subjectType === 'guard'
          ? `This removes their details, their licenses, ${formatCount(recordCount, 'record')} with all photos and signatures, and their name in the audit log.`
          : 'This removes their account now, and can’t be undone. The records they signed stay, as your company’s evidence.'
      }
      submitLabel={retentionEndsAt ? 'Approve and schedule' : 'Approve and erase'}
      isDestructive
      onConfirm={() => approveDeletionRequest(id)}
      successMessage="Request approved."
      onClose={onClose}
    >
      {subjectType === 'guard' ? (
        <RetentionNotice retentionEndsAt={retentionEndsAt} />
      ) : (
        <LastSyncNotice lastSyncedAt={request.lastSyncedAt} />
      )}
    </ConfirmModal>
  );
}
