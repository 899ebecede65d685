import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { LicenseSummary } from '~/data/services/licenses';

import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IdCard, Plus } from 'lucide-react';
import { Link } from 'react-router';
import { z } from 'zod';

import { lineSchema } from '@/domain/fields';
import { getStateName } from '@/domain/states';
import { DateText, Detail, StatusPill } from '~/components/atoms';
import { EmptyState, FilterSelect, PersonLabel, SearchField } from '~/components/molecules';
import { DataTable, ScopeFilters } from '~/components/organisms';
import { PageLayout } from '~/components/templates';
import { searchLicenses } from '~/data/services/licenses';
import { buildOptions } from '~/hooks/forms/options';
import { SCOPE_PARAM_SCHEMAS } from '~/hooks/forms/rosterFields';
import { createSortSchema, useListParams } from '~/hooks/lists/useListParams';
import { useListQuery } from '~/hooks/lists/useListQuery';
import { getGuardPath } from '~/navigation/paths';
import { formatFirearmTypes } from '~/pages/guards/labels';
import { LICENSE_PILLS } from '~/pages/guards/statusPills';

import { LicenseActions } from './LicenseActions';
import { LicenseModal } from './LicenseModal';

const EXPIRY_OPTIONS = buildOptions({
  expired: 'Expired',
  expiring: 'Within 60 days',
  current: 'Later',
  pending: 'Pending',
});

const PARAM_SCHEMAS = {
  ...SCOPE_PARAM_SCHEMAS,
  search: lineSchema,
  status: z.enum(['expired', 'expiring', 'current', 'pending']),
  sort: createSortSchema(['name', 'state', 'expiresOn']),
};

const COLUMNS: Column<LicenseSummary>[] = [
  {
    header: 'Guard',
    sortKey: 'name',
    render: (license) => (
      <PersonLabel name={license.guardName} detail={`No. ${license.employeeNo}`} />
    ),
  },
  {
    header: 'State',
    sortKey: 'state',
    render: ({ state, firearmTypes }) => (
      <>
        {getStateName(state)}
        <Detail>{formatFirearmTypes(firearmTypes)}</Detail>
      </>
    ),
  },
  { header: 'License number', render: (license) => license.licenseNumber ?? '—' },
  {
    header: 'Expires',
    sortKey: 'expiresOn',
    render: (license) => <DateText date={license.expiresOn} />,
  },
  { header: 'Status', render: ({ status }) => <StatusPill {...LICENSE_PILLS[status]} /> },
  {
    header: 'Actions',
    isActions: true,
    render: (license) => <LicenseActions license={license} guardName={license.guardName} />,
  },
];

export default function LicensesPage(): ReactElement {
  const list = useListParams(PARAM_SCHEMAS, { sort: 'expiresOn' });
  const query = useListQuery('licenses', searchLicenses, list.query);
  const [isAdding, addition] = useDisclosure();

  return (
    <PageLayout
      title="Licenses"
      subtitle="The state licenses that your active guards hold"
      actions={
        <Button leftSection={<Plus size={18} />} onClick={addition.open}>
          Add license
        </Button>
      }
    >
      <DataTable
        label="Licenses"
        columns={COLUMNS}
        query={query}
        list={list}
        getRowKey={(license) => license.id}
        getRowLink={(license) => getGuardPath(license.guardId)}
        toolbar={
          <>
            <SearchField
              label="Search licenses"
              placeholder="Name or number"
              {...list.bindParam('search')}
            />
            <FilterSelect
              label="Expiry"
              placeholder="Any expiry"
              options={EXPIRY_OPTIONS}
              {...list.bindParam('status')}
            />
            <ScopeFilters bindParam={list.bindParam} />
          </>
        }
        emptyState={
          <EmptyState
            icon={IdCard}
            title="No licenses yet"
            description="Each guard’s first license is added with the guard."
            action={
              <Button component={Link} to="/guards" variant="light">
                Go to guards
              </Button>
            }
          />
        }
      />
      {isAdding && <LicenseModal onClose={addition.close} />}
    </PageLayout>
  );
}
