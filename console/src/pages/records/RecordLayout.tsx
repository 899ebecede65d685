import type { ReactElement, ReactNode } from 'react';
import type { SessionSummary } from '~/data/services/sessions';

import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Ban } from 'lucide-react';

import { formatDate } from '@/domain/formatting';
import { DownloadButton, ReasonModal } from '~/components/organisms';
import { PageLayout } from '~/components/templates';
import { fetchEvidenceArchive, voidSession } from '~/data/services/sessions';

import { RecordNotices } from './RecordNotices';
import { RecordStatusPills } from './recordPills';

export const BACK_LINK = { to: '/records', label: 'Records' };

interface RecordLayoutProps {
  session: SessionSummary;
  /** False when there is no content to make a PDF from. */
  isReadable: boolean;
  children: ReactNode;
}

/** The PDF libraries are 1 MB, so they load on first use. */
async function loadPdfFile(sessionId: string): Promise<File> {
  const { createRecordPdfFile } = await import('./recordPdf');
  return createRecordPdfFile(sessionId);
}

function describeSession({ courseName, qualifiedOn, attemptNumber }: SessionSummary): string {
  const parts = [
    courseName,
    qualifiedOn && formatDate(qualifiedOn),
    attemptNumber > 1 && `Attempt ${attemptNumber}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

function describeVoiding({ result, correctedBySessionId, guardName }: SessionSummary): string {
  const certificationLoss =
    result === 'pass' && !correctedBySessionId
      ? `${guardName ?? 'The guard'} loses the certification from this pass. `
      : '';
  return `${certificationLoss}The record stays on file, marked as voided with your name and reason. This can’t be undone.`;
}

/** A record's heading, actions and notices. */
export function RecordLayout({ session, isReadable, children }: RecordLayoutProps): ReactElement {
  const [isVoidOpen, voidModal] = useDisclosure();
  const { id, status } = session;
  return (
    <PageLayout
      title={session.guardName ?? 'Erased record'}
      subtitle={describeSession(session)}
      status={<RecordStatusPills session={session} />}
      backLink={BACK_LINK}
      actions={
        <>
          {status === 'sealed' && (
            <Button variant="default" leftSection={<Ban size={18} />} onClick={voidModal.open}>
              Void
            </Button>
          )}
          {status !== 'erased' && (
            <DownloadButton getFile={() => fetchEvidenceArchive(id)}>Evidence ZIP</DownloadButton>
          )}
          {isReadable && (
            <DownloadButton variant="filled" getFile={() => loadPdfFile(id)}>
              PDF
            </DownloadButton>
          )}
        </>
      }
    >
      <RecordNotices session={session} />
      {children}
      {isVoidOpen && (
        <ReasonModal
          title="Void this record?"
          description={describeVoiding(session)}
          submitLabel="Void record"
          isDestructive
          successMessage="Record voided."
          onConfirm={(reason) => voidSession(id, reason)}
          onClose={voidModal.close}
        />
      )}
    </PageLayout>
  );
}
