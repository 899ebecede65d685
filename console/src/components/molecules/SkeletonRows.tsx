import type { ReactElement } from 'react';

import { Group, Skeleton, Stack } from '@mantine/core';

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Stack role="status" aria-label="Loading" gap="lg" py="xs">
      {Array.from({ length: rowCount }, (_, index) => (
        <Group key={index} gap="sm" wrap="nowrap">
          <Skeleton width={40} height={40} radius="md" flex="none" />
          <Stack gap="xs" flex={1}>
            <Skeleton height={12} width="40%" />
            <Skeleton height={10} width="25%" />
          </Stack>
          <Skeleton width={72} height={24} radius="xl" flex="none" />
        </Group>
      ))}
    </Stack>
  );
}
