import type { ReactElement } from 'react';
import type { SessionSummary } from '~/data/services/sessions';

import { LineChart } from '@mantine/charts';

import { FIREARM_TYPES } from '@/domain/course';
import { FIREARM_TYPE_LABELS, formatDate, formatPercent } from '@/domain/formatting';
import { Card } from '~/components/molecules';

const SERIES_STYLES = {
  handgun: { color: 'var(--color-chart)' },
  shotgun: { color: 'var(--evidence-hit-marker)', strokeDasharray: '6 4' },
  rifle: { color: 'var(--color-success)', strokeDasharray: '2 4' },
};

/** Charts the completed sessions that are neither voided nor corrected. Renders nothing without any. */
export function ScoreHistoryCard({
  sessions,
}: {
  sessions: SessionSummary[];
}): ReactElement | null {
  const points = sessions
    .filter(
      (session) =>
        session.status === 'sealed' && !session.correctedBySessionId && !session.terminationType,
    )
    .flatMap(({ qualifiedOn, firearmType, percent }) =>
      qualifiedOn && firearmType && percent !== null ? { qualifiedOn, firearmType, percent } : [],
    )
    .toReversed()
    .toSorted((first, second) => first.qualifiedOn.localeCompare(second.qualifiedOn));
  if (points.length === 0) return null;

  const series = FIREARM_TYPES.filter((type) =>
    points.some(({ firearmType }) => firearmType === type),
  ).map((type) => ({ name: type, label: FIREARM_TYPE_LABELS[type], ...SERIES_STYLES[type] }));
  const lowestPercent = Math.min(...points.map(({ percent }) => percent));
  const ticks = lowestPercent >= 60 ? [60, 70, 80, 90, 100] : [0, 25, 50, 75, 100];

  return (
    <Card title="Score history" subtitle="Percent of the course’s maximum score">
      <LineChart
        h={220}
        data={points.map(({ qualifiedOn, firearmType, percent }) => ({
          date: formatDate(qualifiedOn),
          [firearmType]: percent,
        }))}
        dataKey="date"
        series={series}
        curveType="linear"
        withLegend={series.length > 1}
        valueFormatter={formatPercent}
        xAxisProps={{ padding: { left: 48, right: 48 } }}
        yAxisProps={{
          domain: [ticks[0] ?? 0, 100],
          ticks,
          width: 54,
          tickFormatter: (percent: number) => `${percent}%`,
        }}
        lineChartProps={{ margin: { top: 8 } }}
        dotProps={{ r: 4 }}
        gridColor="var(--color-border)"
        textColor="var(--color-text-secondary)"
      />
    </Card>
  );
}
