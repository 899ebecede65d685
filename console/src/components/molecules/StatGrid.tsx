import type { ReactElement, ReactNode } from 'react';

import { SimpleGrid } from '@mantine/core';

/** Lays four `StatCard`s out in one row, or in two where that is too narrow. */
export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <SimpleGrid cols={{ base: 2, sm: 4 }} spacing="md">
      {children}
    </SimpleGrid>
  );
}
