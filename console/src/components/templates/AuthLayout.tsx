import type { ReactElement, ReactNode } from 'react';

import { Stack, Text, Title } from '@mantine/core';

import { DocumentTitle, Logo } from '../atoms';
import classes from './AuthLayout.module.css';

/** Half-widths of a silhouette target's rings, which are half again as tall as they are wide. */
const RING_RADII = [22, 39, 78, 117, 156];
const HITS = [
  [-8, -12],
  [13, 6],
  [-3, 21],
  [24, -31],
  [-27, 9],
  [5, -44],
];

function TargetIllustration(): ReactElement {
  return (
    <svg viewBox="-170 -250 340 500" className={classes.target} aria-hidden>
      {RING_RADII.map((radius) => (
        <rect
          key={radius}
          x={-radius}
          y={-1.5 * radius}
          width={2 * radius}
          height={3 * radius}
          rx={radius}
        />
      ))}
      {HITS.map(([x, y]) => (
        <circle key={x} cx={x} cy={y} r={5} />
      ))}
    </svg>
  );
}

interface AuthLayoutProps {
  title: string;
  description?: ReactNode;
  children?: ReactNode;
}

/** The layout of the pages that need no sign-in. */
export function AuthLayout({ title, description, children }: AuthLayoutProps): ReactElement {
  return (
    <div className={classes.layout}>
      <DocumentTitle title={title} />
      <header className={classes.brand}>
        <Logo />
        <TargetIllustration />
        <div className={classes.tagline}>
          <Text size="xl" fw={700}>
            Every qualification, sealed at the range.
          </Text>
          <Text c="var(--brand-text-secondary)" mt="xs">
            Rosters, licenses, courses and tamper-evident records for armed security teams.
          </Text>
        </div>
      </header>
      <main className={classes.content}>
        <Stack gap="xl" w="100%" maw={380}>
          <div>
            <Title order={1}>{title}</Title>
            {description && (
              <Text fz="0.875rem" c="dimmed" mt="xs">
                {description}
              </Text>
            )}
          </div>
          {children}
        </Stack>
      </main>
    </div>
  );
}
