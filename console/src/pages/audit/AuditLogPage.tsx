import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { AuditEntry } from '~/data/services/auditEntries';

import { History } from 'lucide-react';
import { z } from 'zod';

import { dateSchema, idSchema, lineSchema } from '@/domain/fields';
import { formatDateTime } from '@/domain/formatting';
import { Detail } from '~/components/atoms';
import { EmptyState, FilterDate, FilterSelect, SearchField } from '~/components/molecules';
import { DataTable } from '~/components/organisms';
import { PageLayout } from '~/components/templates';
import { fetchAuditEntries } from '~/data/services/auditEntries';
import { useProfile } from '~/hooks/auth/useProfile';
import { buildOptions } from '~/hooks/forms/options';
import { useListParams } from '~/hooks/lists/useListParams';
import { useListQuery } from '~/hooks/lists/useListQuery';
import { useUserOptions } from '~/hooks/records/useFilterOptions';

import { AuditEvent } from './AuditEvent';

const KIND_OPTIONS = buildOptions({
  changed: 'Changes',
  voided: 'Voided records',
  exported: 'Exports',
  erased: 'Erasures',
});

const PARAM_SCHEMAS = {
  search: lineSchema,
  kind: z.enum(['changed', 'voided', 'exported', 'erased']),
  actorId: idSchema,
  fromDate: dateSchema,
  toDate: dateSchema,
};

export default function AuditLogPage(): ReactElement {
  const { company } = useProfile();
  const list = useListParams(PARAM_SCHEMAS);
  const query = useListQuery('auditEntries', fetchAuditEntries, list.query);
  const actorOptions = useUserOptions();

  const columns: Column<AuditEntry>[] = [
    { header: 'Event', render: (entry) => <AuditEvent entry={entry} /> },
    {
      header: 'When',
      width: '11.5rem',
      render: ({ createdAt }) => <Detail>{formatDateTime(createdAt, company.timeZone)}</Detail>,
    },
  ];

  return (
    <PageLayout title="Audit log" subtitle="Who changed, voided, exported or erased what, and when">
      <DataTable
        label="Audit log"
        columns={columns}
        query={query}
        list={list}
        getRowKey={({ id }) => id}
        toolbar={
          <>
            <SearchField
              label="Search the audit log"
              placeholder="Guard, course or name"
              {...list.bindParam('search')}
            />
            <FilterSelect
              label="Event"
              placeholder="All events"
              options={KIND_OPTIONS}
              {...list.bindParam('kind')}
            />
            <FilterSelect
              label="Person"
              placeholder="By anyone"
              options={actorOptions}
              searchable
              {...list.bindParam('actorId')}
            />
            <FilterDate label="From" {...list.bindParam('fromDate')} />
            <FilterDate label="To" {...list.bindParam('toDate')} />
          </>
        }
        emptyState={
          <EmptyState
            icon={History}
            title="Nothing has happened yet"
            description="Every change, void, export and erasure in your company will be listed here."
          />
        }
      />
    </PageLayout>
  );
}
