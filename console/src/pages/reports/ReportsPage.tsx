import type { ReactElement } from 'react';

import { Stack, Tabs } from '@mantine/core';
import { useNavigate, useParams } from 'react-router';

import { PageLayout } from '~/components/templates';
import NotFoundPage from '~/pages/errors/NotFoundPage';

import { ComplianceReport } from './ComplianceReport';
import { ResultsReport } from './ResultsReport';
import { UpcomingReport } from './UpcomingReport';

const REPORTS = [
  {
    name: 'compliance',
    label: 'Compliance',
    subtitle: 'Who was qualified and licensed on a given day',
    Report: ComplianceReport,
  },
  {
    name: 'upcoming',
    label: 'Coming up',
    subtitle: 'Requalifications and license expiries ahead',
    Report: UpcomingReport,
  },
  {
    name: 'results',
    label: 'Results',
    subtitle: 'Passes and fails over a period',
    Report: ResultsReport,
  },
];

export default function ReportsPage(): ReactElement {
  const navigate = useNavigate();
  const { reportName = 'compliance' } = useParams();
  const report = REPORTS.find(({ name }) => name === reportName);
  if (!report) return <NotFoundPage />;

  return (
    <PageLayout title="Reports" subtitle={report.subtitle}>
      <Tabs value={report.name} onChange={(name) => void navigate(`/reports/${name ?? ''}`)}>
        <Tabs.List mb="md">
          {REPORTS.map(({ name, label }) => (
            <Tabs.Tab key={name} value={name}>
              {label}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={report.name}>
          <Stack gap="md">
            <report.Report />
          </Stack>
        </Tabs.Panel>
      </Tabs>
    </PageLayout>
  );
}
