import type { ReactElement, ReactNode } from 'react';

import { Text } from '@mantine/core';

/** A line of secondary text, such as the second line of a table cell. */
export function Detail({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text component="div" size="sm" c="dimmed">
      {children}
    </Text>
  );
}
