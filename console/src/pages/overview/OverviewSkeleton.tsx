import type { ReactElement } from 'react';

import { Skeleton } from '@mantine/core';

import { Card, SkeletonRows, StatGrid } from '~/components/molecules';

import classes from './overview.module.css';

export function OverviewSkeleton(): ReactElement {
  return (
    <>
      <StatGrid>
        {Array.from({ length: 4 }, (_, index) => (
          <Card key={index}>
            <Skeleton height={14} width="60%" />
            <Skeleton height={34} width={56} />
            <Skeleton height={12} width="45%" />
          </Card>
        ))}
      </StatGrid>
      <div className={classes.columns}>
        <Card>
          <Skeleton height={18} width="35%" />
          <Skeleton height={206} />
        </Card>
        <Card>
          <SkeletonRows rowCount={4} />
        </Card>
      </div>
    </>
  );
}
