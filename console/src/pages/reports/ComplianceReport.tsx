import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { ComplianceRow, ComplianceSummary } from '~/data/services/reports';

import { Text, Title } from '@mantine/core';
import { CalendarClock, CircleAlert, IdCard, ShieldCheck, Users } from 'lucide-react';
import { z } from 'zod';

import { dateSchema } from '@/domain/fields';
import { formatCount } from '@/domain/formatting';
import { DateText, Detail } from '~/components/atoms';
import {
  Card,
  EmptyState,
  FilterDate,
  FilterSelect,
  StatCard,
  StatGrid,
} from '~/components/molecules';
import { DataTable, QueryState, ScopeFilters, Table } from '~/components/organisms';
import {
  fetchComplianceExport,
  fetchComplianceRows,
  fetchComplianceSummary,
} from '~/data/services/reports';
import { buildOptions } from '~/hooks/forms/options';
import { SCOPE_PARAM_SCHEMAS } from '~/hooks/forms/rosterFields';
import { useListParams } from '~/hooks/lists/useListParams';
import { useListQuery } from '~/hooks/lists/useListQuery';
import { useToday } from '~/hooks/useToday';
import { getGuardPath } from '~/navigation/paths';
import { formatRequirement } from '~/pages/guards/labels';
import { CompliancePills } from '~/pages/guards/statusPills';

import { GUARD_COLUMN } from './guardColumn';
import { ReportToolbar } from './ReportToolbar';

const STATUS_OPTIONS = buildOptions({
  qualified: 'Qualified',
  due_soon: 'Due within 30 days',
  overdue: 'Overdue',
  license_expired: 'License expired',
});

const PARAM_SCHEMAS = {
  ...SCOPE_PARAM_SCHEMAS,
  asOf: dateSchema,
  status: z.enum(['qualified', 'due_soon', 'overdue', 'license_expired']),
};

type ComplianceGroup = ComplianceSummary['groups'][number];

function buildCountColumn(
  header: string,
  countName: keyof ComplianceSummary['total'],
): Column<ComplianceGroup> {
  return { header, width: '15%', render: (group) => group[countName].toLocaleString('en-US') };
}

const GROUP_COLUMNS: Column<ComplianceGroup>[] = [
  {
    header: 'State and firearm',
    render: (group) => (
      <Text inherit fw={600}>
        {formatRequirement(group)}
      </Text>
    ),
  },
  buildCountColumn('Guards', 'guardCount'),
  buildCountColumn('Qualified', 'qualifiedCount'),
  buildCountColumn('Due within 30 days', 'dueSoonCount'),
  buildCountColumn('Overdue', 'overdueCount'),
  buildCountColumn('License expired', 'licenseExpiredCount'),
];

const ROW_COLUMNS: Column<ComplianceRow>[] = [
  GUARD_COLUMN,
  {
    header: 'License',
    render: (row) => (
      <>
        {formatRequirement(row)}
        <Detail>{row.licenseNumber ?? 'Pending'}</Detail>
      </>
    ),
  },
  { header: 'Expires', render: (row) => <DateText date={row.expiresOn} /> },
  {
    header: 'Last qualified',
    render: (row) => (
      <>
        <DateText date={row.qualifiedOn} />
        {row.isEnteredByAdmin && <Detail>Entered by admin</Detail>}
      </>
    ),
  },
  { header: 'Due', render: (row) => <DateText date={row.requalDue} /> },
  { header: 'Status', width: '10rem', render: (row) => <CompliancePills {...row} /> },
];

function Summary({ summary: { total, groups } }: { summary: ComplianceSummary }): ReactElement {
  return (
    <>
      <StatGrid>
        <StatCard
          label="Qualified"
          value={total.qualifiedCount}
          caption={`Of ${formatCount(total.guardCount, 'guard')} employed`}
          icon={ShieldCheck}
          tone="success"
        />
        <StatCard
          label="Due within 30 days"
          value={total.dueSoonCount}
          caption="From that date"
          icon={CalendarClock}
          tone="warning"
        />
        <StatCard
          label="Overdue"
          value={total.overdueCount}
          caption="Or never qualified"
          icon={CircleAlert}
          tone="error"
        />
        <StatCard
          label="License expired"
          value={total.licenseExpiredCount}
          caption="Not counted as qualified"
          icon={IdCard}
          tone="error"
        />
      </StatGrid>
      <Card title="By state and firearm type">
        <Table
          label="By state and firearm type"
          columns={GROUP_COLUMNS}
          rows={groups}
          getRowKey={formatRequirement}
        />
      </Card>
    </>
  );
}

export function ComplianceReport(): ReactElement {
  const list = useListParams(PARAM_SCHEMAS, { asOf: useToday() });
  const { asOf, state, firearmType } = list.params;
  const summaryQuery = useListQuery('complianceSummary', fetchComplianceSummary, {
    asOf,
    state,
    firearmType,
  });
  const rowsQuery = useListQuery('complianceRows', fetchComplianceRows, list.query);

  return (
    <>
      <ReportToolbar getFile={(format) => fetchComplianceExport({ ...list.params, format })}>
        <FilterDate label="As of" {...list.bindParam('asOf')} />
        <ScopeFilters bindParam={list.bindParam} />
      </ReportToolbar>
      <QueryState query={summaryQuery}>
        {(summary) =>
          summary.total.guardCount === 0 ? (
            <Card>
              <EmptyState
                icon={Users}
                title="No guards to report on"
                description={
                  state || firearmType
                    ? 'Nobody with this state and firearm type was employed on this date.'
                    : 'Nobody on the roster was employed on this date.'
                }
              />
            </Card>
          ) : (
            <>
              <Summary summary={summary} />
              <DataTable
                label="Compliance by guard"
                columns={ROW_COLUMNS}
                query={rowsQuery}
                list={list}
                getRowKey={(row) => `${row.guardId} ${formatRequirement(row)}`}
                getRowLink={(row) => getGuardPath(row.guardId)}
                toolbar={
                  <>
                    <Title order={2} flex="6 1 8rem">
                      By guard
                    </Title>
                    <FilterSelect
                      label="Status"
                      placeholder="Any status"
                      options={STATUS_OPTIONS}
                      {...list.bindParam('status')}
                    />
                  </>
                }
                emptyState={null}
              />
            </>
          )
        }
      </QueryState>
    </>
  );
}
