import type { ReactElement } from 'react';
import type { GuardDetail } from '~/data/services/guards';

import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Eraser, Pencil, UserX } from 'lucide-react';
import { useState } from 'react';
import { useNavigate, useParams } from 'react-router';

import { formatDate } from '@/domain/formatting';
import { ActionMenu, Notice } from '~/components/molecules';
import { QueryState } from '~/components/organisms';
import { PageLayout } from '~/components/templates';
import { hasStatus } from '~/data/apiError';
import { fetchGuard, reactivateGuard } from '~/data/services/guards';
import { useAction } from '~/hooks/useAction';

import { DeactivateGuardModal, EditGuardModal } from '../guardModals';
import { GuardStatus } from '../statusPills';
import { GuardRecords } from './GuardRecords';
import { LicensesCard } from './LicensesCard';
import { QualificationsCard } from './QualificationsCard';

function GuardActions({ guard }: { guard: GuardDetail }): ReactElement {
  const navigate = useNavigate();
  const [modal, setModal] = useState<'edit' | 'deactivate' | null>(null);
  const closeModal = (): void => {
    setModal(null);
  };

  return (
    <>
      <Button
        variant="default"
        leftSection={<Pencil size={18} />}
        onClick={() => {
          setModal('edit');
        }}
      >
        Edit
      </Button>
      <ActionMenu
        label={`Actions for ${guard.fullName}`}
        actions={[
          !guard.deactivatedOn && {
            label: 'Deactivate',
            icon: UserX,
            onClick: () => {
              setModal('deactivate');
            },
          },
          {
            label: 'File a deletion request',
            icon: Eraser,
            isDestructive: true,
            onClick: () => void navigate(`/privacy?fileFor=${guard.id}`),
          },
        ]}
      />
      {modal === 'edit' && <EditGuardModal guard={guard} onClose={closeModal} />}
      {modal === 'deactivate' && <DeactivateGuardModal guard={guard} onClose={closeModal} />}
    </>
  );
}

function InactiveNotice({ guardId, since }: { guardId: string; since: string }): ReactElement {
  const reactivation = useAction(() => reactivateGuard(guardId), 'Guard reactivated.');
  return (
    <Notice
      action={
        <Button
          size="xs"
          variant="default"
          loading={reactivation.isPending}
          onClick={() => {
            reactivation.mutate();
          }}
        >
          Reactivate
        </Button>
      }
    >
      Inactive since {formatDate(since)}. Instructors can’t choose this guard.
    </Notice>
  );
}

function describeGuard({ employeeNo, hiredOn }: GuardDetail): string {
  return hiredOn ? `No. ${employeeNo} · Hired ${formatDate(hiredOn)}` : `No. ${employeeNo}`;
}

export default function GuardPage(): ReactElement {
  const { guardId = '' } = useParams();
  const query = useQuery({ queryKey: ['guard', guardId], queryFn: () => fetchGuard(guardId) });
  const shownGuard = hasStatus(query.error, 404) ? undefined : query.data;

  return (
    <PageLayout
      title={shownGuard?.fullName ?? 'Guard'}
      subtitle={shownGuard && describeGuard(shownGuard)}
      status={shownGuard && <GuardStatus guard={shownGuard} />}
      actions={shownGuard && <GuardActions guard={shownGuard} />}
      backLink={{ to: '/guards', label: 'Guards' }}
    >
      <QueryState query={query} notFoundTitle="Guard not found">
        {(guard) => (
          <>
            {guard.deactivatedOn && (
              <InactiveNotice guardId={guard.id} since={guard.deactivatedOn} />
            )}
            <QualificationsCard guard={guard} />
            <LicensesCard guard={guard} />
            <GuardRecords guardId={guard.id} />
          </>
        )}
      </QueryState>
    </PageLayout>
  );
}
