import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { Deadline } from '~/data/services/reports';

import { Select } from '@mantine/core';
import { CalendarCheck, CalendarClock } from 'lucide-react';
import { z } from 'zod';

import { countDaysBetween } from '@/domain/calendar';
import { FIREARM_TYPE_LABELS } from '@/domain/formatting';
import { DUE_SOON_DAY_COUNT } from '@/domain/requalification';
import { getStateName } from '@/domain/states';
import { DateText, Detail, StatusPill } from '~/components/atoms';
import { EmptyState, FilterSelect } from '~/components/molecules';
import { DataTable, ScopeFilters } from '~/components/organisms';
import { fetchDeadlineExport, fetchDeadlines } from '~/data/services/reports';
import { buildOptions } from '~/hooks/forms/options';
import { SCOPE_PARAM_SCHEMAS } from '~/hooks/forms/rosterFields';
import { useListParams } from '~/hooks/lists/useListParams';
import { useListQuery } from '~/hooks/lists/useListQuery';
import { useToday } from '~/hooks/useToday';
import { getGuardPath } from '~/navigation/paths';
import { formatDaysUntil } from '~/pages/guards/labels';

import { GUARD_COLUMN } from './guardColumn';
import { ReportToolbar } from './ReportToolbar';

const DAY_COUNTS = [30, 60, 90, 180, 365];
const PERIOD_OPTIONS = DAY_COUNTS.map((count) => ({
  value: String(count),
  label: `Next ${count} days`,
}));
const KIND_OPTIONS = buildOptions({
  requalification: 'Requalifications',
  license_expiry: 'License expiries',
});

const PARAM_SCHEMAS = {
  ...SCOPE_PARAM_SCHEMAS,
  dayCount: z.coerce.number().refine((count) => DAY_COUNTS.includes(count)),
  kind: z.enum(['requalification', 'license_expiry']),
};

function buildColumns(today: string): Column<Deadline>[] {
  return [
    GUARD_COLUMN,
    {
      header: 'What is due',
      render: ({ firearmType }) =>
        firearmType ? `${FIREARM_TYPE_LABELS[firearmType]} requalification` : 'License expiry',
    },
    {
      header: 'License',
      render: ({ state, licenseNumber }) => (
        <>
          {getStateName(state)}
          <Detail>{licenseNumber ?? 'Pending'}</Detail>
        </>
      ),
    },
    { header: 'Date', render: ({ dueOn }) => <DateText date={dueOn} /> },
    {
      header: 'Time left',
      render: ({ dueOn }) => (
        <StatusPill
          tone={countDaysBetween(today, dueOn) <= DUE_SOON_DAY_COUNT ? 'warning' : 'neutral'}
          icon={CalendarClock}
          label={formatDaysUntil(dueOn, today)}
        />
      ),
    },
  ];
}

export function UpcomingReport(): ReactElement {
  const today = useToday();
  const list = useListParams(PARAM_SCHEMAS, { dayCount: 90 });
  const query = useListQuery('deadlines', fetchDeadlines, list.query);
  const period = list.bindParam('dayCount');

  return (
    <>
      <ReportToolbar getFile={(format) => fetchDeadlineExport({ ...list.params, format })}>
        <Select
          aria-label="Period"
          data={PERIOD_OPTIONS}
          value={String(period.value)}
          allowDeselect={false}
          flex="1 1 9rem"
          maw={{ sm: '17.5rem' }}
          onChange={period.onChange}
        />
        <FilterSelect
          label="What is due"
          placeholder="Everything due"
          options={KIND_OPTIONS}
          {...list.bindParam('kind')}
        />
        <ScopeFilters bindParam={list.bindParam} />
      </ReportToolbar>
      <DataTable
        label="Coming up"
        columns={buildColumns(today)}
        query={query}
        list={list}
        getRowKey={(row) => [row.guardId, row.state, row.firearmType].join(' ')}
        getRowLink={(row) => getGuardPath(row.guardId)}
        emptyState={
          <EmptyState
            icon={CalendarCheck}
            title="Nothing is coming up"
            description="No requalification or license falls due in this period. Anything already overdue is in the compliance report."
          />
        }
      />
    </>
  );
}
