import type { ReactElement } from 'react';

import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { Link } from 'react-router';

import { formatCount } from '@/domain/formatting';
import { QueryState } from '~/components/organisms';
import { PageLayout } from '~/components/templates';
import { fetchOverview } from '~/data/services/overview';
import { useProfile } from '~/hooks/auth/useProfile';

import { AttentionCard } from './AttentionCard';
import { DueMonthsCard } from './DueMonthsCard';
import { Figures } from './Figures';
import { IntegrityNotice } from './IntegrityNotice';
import { LatestRecordsCard } from './LatestRecordsCard';
import classes from './overview.module.css';
import { OverviewSkeleton } from './OverviewSkeleton';
import { SetupChecklist } from './SetupChecklist';

export default function OverviewPage(): ReactElement {
  const { company } = useProfile();
  const query = useQuery({ queryKey: ['overview'], queryFn: fetchOverview });
  const guardCount = query.data && formatCount(query.data.activeGuardCount, 'active guard');

  return (
    <PageLayout
      title="Overview"
      subtitle={guardCount ? `${company.name} · ${guardCount}` : company.name}
      actions={
        query.data?.hasGuard && (
          <Button component={Link} to="/reports" leftSection={<Download size={18} />}>
            Compliance report
          </Button>
        )
      }
    >
      <QueryState query={query} skeleton={<OverviewSkeleton />}>
        {(overview) => (
          <>
            <IntegrityNotice outcome="modified" />
            <SetupChecklist overview={overview} />
            {overview.hasGuard && (
              <>
                <Figures overview={overview} />
                <div className={classes.columns}>
                  <DueMonthsCard months={overview.dueMonths} />
                  <AttentionCard overview={overview} />
                </div>
              </>
            )}
            <LatestRecordsCard />
            <IntegrityNotice outcome="intact" />
          </>
        )}
      </QueryState>
    </PageLayout>
  );
}
