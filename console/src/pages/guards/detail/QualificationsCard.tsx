import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { Certification, Requirement } from '~/data/services/certifications';
import type { GuardDetail } from '~/data/services/guards';

import { Button, Text, Title } from '@mantine/core';
import { CalendarCog, Plus, Trash2 } from 'lucide-react';
import { useState } from 'react';

import { formatDate } from '@/domain/formatting';
import { DateText, Detail, TextLink } from '~/components/atoms';
import { ActionMenu, Card } from '~/components/molecules';
import { ConfirmModal, Table } from '~/components/organisms';
import { removePriorQualification } from '~/data/services/certifications';
import { useToday } from '~/hooks/useToday';
import { getRecordPath } from '~/navigation/paths';

import { formatDaysUntil, formatRequirement } from '../labels';
import { CompliancePills } from '../statusPills';
import { DueDateModal, PriorQualificationModal } from './qualificationModals';

type OpenModal =
  | { type: 'enter'; requirement?: Requirement }
  | { type: 'adjust' | 'remove'; certification: Certification };

function LastPass({ certification }: { certification: Certification }): ReactElement {
  const { sessionId, qualifiedOn, caliber } = certification;
  const date = <DateText date={qualifiedOn} />;
  return (
    <>
      {sessionId ? <TextLink to={getRecordPath(sessionId)}>{date}</TextLink> : date}
      <Detail>{sessionId ? caliber : 'Entered by admin'}</Detail>
    </>
  );
}

function DueDate({ certification }: { certification: Certification }): ReactElement {
  const { requalDue, originalRequalDue, adjustmentReason } = certification;
  return (
    <>
      <DateText date={requalDue} />
      <Detail>{formatDaysUntil(requalDue, useToday())}</Detail>
      {originalRequalDue && (
        <Detail>
          Adjusted from {formatDate(originalRequalDue)}: {adjustmentReason}
        </Detail>
      )}
    </>
  );
}

function buildColumns(
  guard: GuardDetail,
  openModal: (modal: OpenModal) => void,
): Column<Requirement>[] {
  const expiredStates = new Set(
    guard.licenses.filter(({ status }) => status === 'expired').map(({ state }) => state),
  );
  return [
    {
      header: 'Firearm',
      width: '24%',
      render: (row) => (
        <Text inherit fw={600}>
          {formatRequirement(row)}
        </Text>
      ),
    },
    {
      header: 'Last qualified',
      width: '22%',
      render: ({ certification }) =>
        certification ? <LastPass certification={certification} /> : <DateText date={null} />,
    },
    {
      header: 'Due',
      width: '30%',
      render: ({ certification }) =>
        certification ? <DueDate certification={certification} /> : <DateText date={null} />,
    },
    {
      header: 'Status',
      render: ({ status, certification, state }) => (
        <CompliancePills
          requalificationStatus={status}
          requalDue={certification?.requalDue ?? null}
          hasExpiredLicense={expiredStates.has(state)}
        />
      ),
    },
    {
      header: 'Actions',
      isActions: true,
      render: (requirement) => {
        const { certification } = requirement;
        return (
          <ActionMenu
            label={`Actions for ${formatRequirement(requirement)}`}
            actions={[
              {
                label: 'Enter prior qualification',
                icon: Plus,
                onClick: () => {
                  openModal({ type: 'enter', requirement });
                },
              },
              certification !== null && {
                label: 'Adjust due date',
                icon: CalendarCog,
                onClick: () => {
                  openModal({ type: 'adjust', certification });
                },
              },
              certification?.sessionId === null && {
                label: 'Remove prior qualification',
                icon: Trash2,
                isDestructive: true,
                onClick: () => {
                  openModal({ type: 'remove', certification });
                },
              },
            ]}
          />
        );
      },
    },
  ];
}

function buildEarlierColumns(openModal: (modal: OpenModal) => void): Column<Certification>[] {
  return [
    { header: 'Firearm', width: '24%', render: formatRequirement },
    { header: 'Qualified', width: '22%', render: (row) => <DateText date={row.qualifiedOn} /> },
    { header: 'Due', render: (row) => <DateText date={row.requalDue} /> },
    {
      header: 'Actions',
      isActions: true,
      render: (certification) => (
        <Button
          size="xs"
          variant="subtle"
          color="error"
          onClick={() => {
            openModal({ type: 'remove', certification });
          }}
        >
          Remove
        </Button>
      ),
    },
  ];
}

export function QualificationsCard({ guard }: { guard: GuardDetail }): ReactElement {
  const [modal, setModal] = useState<OpenModal | null>(null);
  const closeModal = (): void => {
    setModal(null);
  };
  const countedIds = new Set(guard.requirements.map(({ certification }) => certification?.id));
  const uncountedEntries = guard.priorQualifications.filter(({ id }) => !countedIds.has(id));

  return (
    <Card
      title="Qualifications"
      subtitle="The latest pass for each firearm type on each license"
      action={
        <Button
          size="xs"
          variant="light"
          leftSection={<Plus size={16} />}
          onClick={() => {
            setModal({ type: 'enter' });
          }}
        >
          Enter prior qualification
        </Button>
      }
    >
      <Table
        label="Qualifications"
        columns={buildColumns(guard, setModal)}
        rows={guard.requirements}
        getRowKey={formatRequirement}
      />
      {uncountedEntries.length > 0 && (
        <>
          <Title order={3}>Other qualifications entered by an admin</Title>
          <Table
            label="Other qualifications"
            columns={buildEarlierColumns(setModal)}
            rows={uncountedEntries}
            getRowKey={({ id }) => id}
          />
        </>
      )}
      {modal?.type === 'enter' && (
        <PriorQualificationModal
          guard={guard}
          requirement={modal.requirement}
          onClose={closeModal}
        />
      )}
      {modal?.type === 'adjust' && (
        <DueDateModal certification={modal.certification} onClose={closeModal} />
      )}
      {modal?.type === 'remove' && (
        <ConfirmModal
          title="Remove this prior qualification?"
          description={`The ${formatRequirement(modal.certification)} pass of ${formatDate(modal.certification.qualifiedOn)} will no longer count, today or in reports for earlier dates.`}
          submitLabel="Remove"
          isDestructive
          successMessage="Prior qualification removed."
          onConfirm={() => removePriorQualification(modal.certification.id)}
          onClose={closeModal}
        />
      )}
    </Card>
  );
}
