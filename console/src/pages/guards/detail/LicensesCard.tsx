import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { GuardDetail } from '~/data/services/guards';

import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus } from 'lucide-react';

import { formatDate } from '@/domain/formatting';
import { getStateName } from '@/domain/states';
import { DateText, Detail, StatusPill } from '~/components/atoms';
import { Card } from '~/components/molecules';
import { Table } from '~/components/organisms';
import { LicenseActions } from '~/pages/licenses/LicenseActions';
import { LicenseModal } from '~/pages/licenses/LicenseModal';

import { formatFirearmTypes } from '../labels';
import { LICENSE_PILLS } from '../statusPills';

type LicenseDetail = GuardDetail['licenses'][number];

function describeTerm({ expiresOn, replacedOn }: LicenseDetail['earlierTerms'][number]): string {
  return expiresOn
    ? `Earlier term to ${formatDate(expiresOn)}, renewed ${formatDate(replacedOn)}`
    : `Pending until ${formatDate(replacedOn)}`;
}

function buildColumns({ fullName, licenses }: GuardDetail): Column<LicenseDetail>[] {
  return [
    {
      header: 'State',
      width: '24%',
      render: ({ state, isPrimary, firearmTypes }) => (
        <>
          <Text inherit fw={600}>
            {getStateName(state)}
            {isPrimary && licenses.length > 1 && ' (primary)'}
          </Text>
          <Detail>{formatFirearmTypes(firearmTypes)}</Detail>
        </>
      ),
    },
    { header: 'Number', width: '22%', render: ({ licenseNumber }) => licenseNumber ?? '—' },
    {
      header: 'Expires',
      width: '30%',
      render: ({ expiresOn, earlierTerms }) => (
        <>
          <DateText date={expiresOn} />
          {earlierTerms.map((term) => (
            <Detail key={term.id}>{describeTerm(term)}</Detail>
          ))}
        </>
      ),
    },
    { header: 'Status', render: ({ status }) => <StatusPill {...LICENSE_PILLS[status]} /> },
    {
      header: 'Actions',
      isActions: true,
      render: (license) => <LicenseActions license={license} guardName={fullName} />,
    },
  ];
}

export function LicensesCard({ guard }: { guard: GuardDetail }): ReactElement {
  const [isAdding, addition] = useDisclosure();
  return (
    <Card
      title="Licenses"
      action={
        <Button size="xs" variant="light" leftSection={<Plus size={16} />} onClick={addition.open}>
          Add license
        </Button>
      }
    >
      <Table
        label="Licenses"
        columns={buildColumns(guard)}
        rows={guard.licenses}
        getRowKey={({ id }) => id}
      />
      {isAdding && <LicenseModal guardId={guard.id} onClose={addition.close} />}
    </Card>
  );
}
