import type { ReactElement, ReactNode } from 'react';

import { Text, Title } from '@mantine/core';

import classes from './Card.module.css';

interface CardProps {
  title?: string;
  subtitle?: ReactNode;
  /** Shown opposite the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Card({ title, subtitle, action, children }: CardProps): ReactElement {
  return (
    <section className={classes.card} aria-label={title}>
      {title && (
        <div className={classes.header}>
          <div className={classes.heading}>
            <Title order={2}>{title}</Title>
            {subtitle && (
              <Text size="sm" c="dimmed">
                {subtitle}
              </Text>
            )}
          </div>
          {action}
        </div>
      )}
      {children}
    </section>
  );
}
