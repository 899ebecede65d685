import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { GuardSummary } from '~/data/services/guards';

import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus, Upload, Users } from 'lucide-react';
import { Link } from 'react-router';
import { z } from 'zod';

import { dateSchema, lineSchema } from '@/domain/fields';
import { DateText, Detail } from '~/components/atoms';
import {
  EmptyState,
  FilterDate,
  FilterSelect,
  PersonLabel,
  SearchField,
} from '~/components/molecules';
import { DataTable, DownloadButton, ScopeFilters } from '~/components/organisms';
import { PageLayout } from '~/components/templates';
import { fetchGuards, fetchRosterExport } from '~/data/services/guards';
import { buildOptions } from '~/hooks/forms/options';
import { SCOPE_PARAM_SCHEMAS } from '~/hooks/forms/rosterFields';
import { createSortSchema, useListParams } from '~/hooks/lists/useListParams';
import { useListQuery } from '~/hooks/lists/useListQuery';
import { getGuardPath } from '~/navigation/paths';

import { NewGuardModal } from './guardModals';
import { formatFirearmTypes } from './labels';
import { GuardStatus } from './statusPills';

const STATUS_OPTIONS = buildOptions({
  qualified: 'Qualified',
  due_soon: 'Due within 30 days',
  overdue: 'Overdue',
  never_qualified: 'Never qualified',
  license_expired: 'License expired',
  inactive: 'Inactive',
  all: 'Active and inactive',
});

const PARAM_SCHEMAS = {
  ...SCOPE_PARAM_SCHEMAS,
  search: lineSchema,
  status: z.enum([
    'qualified',
    'due_soon',
    'overdue',
    'never_qualified',
    'license_expired',
    'inactive',
    'all',
  ]),
  dueFrom: dateSchema,
  dueTo: dateSchema,
  sort: createSortSchema(['name', 'employeeNo', 'requalDue', 'licenseExpiry']),
};

const COLUMNS: Column<GuardSummary>[] = [
  { header: 'Guard', sortKey: 'name', render: (guard) => <PersonLabel name={guard.fullName} /> },
  { header: 'Number', sortKey: 'employeeNo', render: (guard) => guard.employeeNo },
  {
    header: 'Licenses',
    render: ({ licenses }) =>
      licenses.map(({ id, state, firearmTypes }) => (
        <div key={id}>
          {state} · {formatFirearmTypes(firearmTypes)}
        </div>
      )),
  },
  {
    header: 'License expiry',
    sortKey: 'licenseExpiry',
    render: ({ earliestLicenseExpiry: date }) =>
      date ? <DateText date={date} /> : <Detail>Pending</Detail>,
  },
  {
    header: 'Requalification due',
    sortKey: 'requalDue',
    render: (guard) => <DateText date={guard.requalDue} />,
  },
  { header: 'Status', width: '10rem', render: (guard) => <GuardStatus guard={guard} /> },
];

export default function GuardsPage(): ReactElement {
  const list = useListParams(PARAM_SCHEMAS, { sort: 'name' });
  const query = useListQuery('guards', fetchGuards, list.query);
  const [isAdding, addition] = useDisclosure();
  const hasDuePeriod = Boolean(list.params.dueFrom ?? list.params.dueTo);

  return (
    <PageLayout
      title="Guards"
      subtitle="The roster that instructors see on their phones"
      actions={
        <>
          <DownloadButton getFile={() => fetchRosterExport(list.params)}>Export</DownloadButton>
          <Button
            component={Link}
            to="/guards/import"
            variant="default"
            leftSection={<Upload size={18} />}
          >
            Import
          </Button>
          <Button leftSection={<Plus size={18} />} onClick={addition.open}>
            Add guard
          </Button>
        </>
      }
    >
      <DataTable
        label="Guards"
        columns={COLUMNS}
        query={query}
        list={list}
        getRowKey={(guard) => guard.id}
        getRowLink={(guard) => getGuardPath(guard.id)}
        toolbar={
          <>
            <SearchField
              label="Search guards"
              placeholder="Name or employee number"
              {...list.bindParam('search')}
            />
            <FilterSelect
              label="Status"
              placeholder="All active"
              options={STATUS_OPTIONS}
              {...list.bindParam('status')}
            />
            <ScopeFilters bindParam={list.bindParam} />
            {hasDuePeriod && (
              <>
                <FilterDate label="Due from" {...list.bindParam('dueFrom')} />
                <FilterDate label="Due by" {...list.bindParam('dueTo')} />
              </>
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon={Users}
            title="No active guards"
            description="Import your roster from a spreadsheet, or add guards one at a time."
            action={
              <Button component={Link} to="/guards/import" variant="light">
                Import a roster
              </Button>
            }
          />
        }
      />
      {isAdding && <NewGuardModal onClose={addition.close} />}
    </PageLayout>
  );
}
