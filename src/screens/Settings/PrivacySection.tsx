import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import { SectionLabel } from '@/components/atoms';
import { ActionRow, ListCard, Notice } from '@/components/molecules';
import { formatDate } from '@/domain/formatting';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { requestDeletion, selectDeletionRequestSentAt, selectIsDeletionQueued } from '@/store';

import { PrivacyStatement } from './PrivacyStatement';

export function PrivacySection({ onOpenSyncStatus }: { onOpenSyncStatus(): void }) {
  const dispatch = useAppDispatch();
  const { requestConfirmation, showToast } = useFeedback();
  const isQueued = useAppSelector(selectIsDeletionQueued);
  const sentAt = useAppSelector(selectDeletionRequestSentAt);
  const [isStatementOpen, setIsStatementOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Request deletion of your data?',
      message:
        'Your company’s admin decides, and you get the answer by email. If approved, your account is deleted. Records that you signed stay, with your name and signature, as the employer’s evidence.',
      confirmLabel: 'Send request',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(requestDeletion()).catch(() =>
      showToast('The request could not be saved. Try again.', 'error'),
    );
  }

  return (
    <>
      <SectionLabel>Privacy</SectionLabel>
      <ListCard>
        <ActionRow
          icon={ShieldCheck}
          onPress={() => setIsStatementOpen(true)}
          subtitle="What is collected, and who sees it"
          title="Privacy statement"
        />
        {!isQueued && (
          <ActionRow
            icon={UserX}
            isDestructive
            onPress={() => void confirmDeletion()}
            subtitle="Have your account deleted"
            title="Request data deletion"
          />
        )}
      </ListCard>
      {isQueued && (
        <Notice
          icon={CloudUpload}
          message="It stays in the sync queue until the server has it."
          onPress={onOpenSyncStatus}
          title="Deletion request waiting to sync"
        />
      )}
      {!isQueued && sentAt !== null && (
        <Notice
          message="Your admin’s answer comes by email."
          title={`Deletion request sent on ${formatDate(sentAt)}`}
          tone="success"
        />
      )}
      {isStatementOpen && <PrivacyStatement onDismiss={() => setIsStatementOpen(false)} />}
    </>
  );
}
