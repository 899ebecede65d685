import type { ReactElement } from 'react';

import { Skeleton, Stack } from '@mantine/core';

import { StatGrid } from '~/components/molecules';

import classes from './overview.module.css';

export function OverviewSkeleton(): ReactElement {
  return (
    <Stack role="status" aria-label="Loading" gap="md">
      <StatGrid>
        {Array.from({ length: 4 }, (_, index) => (
          <Skeleton key={index} height={118} radius="lg" />
        ))}
      </StatGrid>
      <div className={classes.columns}>
        <Skeleton height={300} radius="lg" />
        <Skeleton height={300} radius="lg" />
      </div>
      <Skeleton height={260} radius="lg" />
    </Stack>
  );
}
