import type { ReactElement, ReactNode } from 'react';

import { Anchor } from '@mantine/core';
import { Link } from 'react-router';

export function TextLink({ to, children }: { to: string; children: ReactNode }): ReactElement {
  return (
    <Anchor component={Link} to={to} fz="0.875rem">
      {children}
    </Anchor>
  );
}
