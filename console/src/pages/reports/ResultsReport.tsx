import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { ResultsReport as Results } from '~/data/services/reports';

import { BarChart } from '@mantine/charts';
import { ChartColumn, Check, Percent, Target, X } from 'lucide-react';

import { dateSchema } from '@/domain/fields';
import { formatCount, formatPercent } from '@/domain/formatting';
import { Card, EmptyState, FilterDate, StatCard, StatGrid } from '~/components/molecules';
import { QueryState, ScopeFilters, Table } from '~/components/organisms';
import { fetchResults, fetchResultsExport } from '~/data/services/reports';
import { SCOPE_PARAM_SCHEMAS } from '~/hooks/forms/rosterFields';
import { useListParams } from '~/hooks/lists/useListParams';
import { useListQuery } from '~/hooks/lists/useListQuery';

import { ReportToolbar } from './ReportToolbar';

type ResultGroup = Results['courses'][number];

const PARAM_SCHEMAS = { ...SCOPE_PARAM_SCHEMAS, fromDate: dateSchema, toDate: dateSchema };

const SERIES = [
  { name: 'passCount', label: 'Passed', color: 'var(--color-chart)' },
  { name: 'failCount', label: 'Failed', color: 'var(--color-error)' },
];

function formatOptionalPercent(percent: number | null): string {
  return percent === null ? '—' : formatPercent(percent);
}

function GroupsCard({
  subject,
  groups,
  report,
}: {
  subject: 'Course' | 'Instructor';
  groups: ResultGroup[];
  report: Results;
}): ReactElement {
  const columns: Column<ResultGroup>[] = [
    { header: subject, width: '40%', render: ({ name }) => name },
    { header: 'Passed', render: ({ counts }) => counts.passCount },
    { header: 'Failed', render: ({ counts }) => counts.failCount },
    { header: 'Pass rate', render: ({ counts }) => formatOptionalPercent(counts.passPercent) },
    {
      header: 'Average score',
      render: ({ counts }) => formatOptionalPercent(counts.averagePercent),
    },
  ];
  const filterName = subject.toLowerCase();
  const period = `fromDate=${report.fromDate}&toDate=${report.toDate}`;
  return (
    <Card title={`By ${filterName}`}>
      <Table
        label={`By ${filterName}`}
        columns={columns}
        rows={groups}
        getRowKey={({ id }) => id}
        getRowLink={({ id }) => `/records?${filterName}Id=${id}&${period}&status=current`}
      />
    </Card>
  );
}

function ResultsContent({ report }: { report: Results }): ReactElement {
  const { passCount, failCount, passPercent, averagePercent } = report.total;
  if (passCount + failCount === 0) {
    return (
      <Card>
        <EmptyState
          icon={ChartColumn}
          title="No results in this period"
          description="Choose a longer period, or come back once instructors have synced records."
        />
      </Card>
    );
  }
  return (
    <>
      <StatGrid>
        <StatCard
          label="Passed"
          value={passCount}
          caption={`Of ${formatCount(passCount + failCount, 'session')}`}
          icon={Check}
          tone="success"
        />
        <StatCard label="Failed" value={failCount} caption="Or ended early" icon={X} tone="error" />
        <StatCard
          label="Pass rate"
          value={formatOptionalPercent(passPercent)}
          caption="Every attempt counts"
          icon={Percent}
        />
        <StatCard
          label="Average score"
          value={formatOptionalPercent(averagePercent)}
          caption="Of completed sessions"
          icon={Target}
        />
      </StatGrid>
      <Card
        title={`Sessions by ${report.periodUnit}`}
        subtitle="Voided and corrected records are left out"
      >
        <BarChart
          h={260}
          type="stacked"
          data={report.periods.map(({ label, counts }) => ({ label, ...counts }))}
          dataKey="label"
          series={SERIES}
          withLegend
          legendProps={{ itemSorter: null }}
          barProps={{ radius: 4 }}
          maxBarWidth={44}
          yAxisProps={{ allowDecimals: false, width: 40 }}
          gridColor="var(--color-border)"
          textColor="var(--color-text-secondary)"
        />
      </Card>
      <GroupsCard subject="Course" groups={report.courses} report={report} />
      <GroupsCard subject="Instructor" groups={report.instructors} report={report} />
    </>
  );
}

export function ResultsReport(): ReactElement {
  const { params, bindParam } = useListParams(PARAM_SCHEMAS);
  const query = useListQuery('results', fetchResults, params);

  return (
    <>
      <ReportToolbar getFile={(format) => fetchResultsExport({ ...params, format })}>
        <FilterDate
          label="From"
          {...bindParam('fromDate')}
          value={params.fromDate ?? query.data?.fromDate}
        />
        <FilterDate
          label="To"
          {...bindParam('toDate')}
          value={params.toDate ?? query.data?.toDate}
        />
        <ScopeFilters bindParam={bindParam} />
      </ReportToolbar>
      <QueryState query={query}>{(report) => <ResultsContent report={report} />}</QueryState>
    </>
  );
}
