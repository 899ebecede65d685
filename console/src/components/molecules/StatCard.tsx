import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import { Text } from '@mantine/core';
import { Link } from 'react-router';

import classes from './StatCard.module.css';

interface StatCardProps {
  label: string;
  value: number | string;
  caption?: string;
  icon: LucideIcon;
  tone?: Tone;
  /** Makes the card a link to the list behind the figure. */
  to?: string;
}

export function StatCard({
  label,
  value,
  caption,
  icon: Icon,
  tone = 'neutral',
  to,
}: StatCardProps): ReactElement {
  const content = (
    <>
      <span className={classes.label}>
        {label}
        <Icon size={20} color={`var(--color-${tone})`} />
      </span>
      <span className={classes.value}>{value.toLocaleString('en-US')}</span>
      {caption && (
        <Text span size="sm" c="dimmed">
          {caption}
        </Text>
      )}
    </>
  );
  return to ? (
    <Link to={to} className={classes.card}>
      {content}
    </Link>
  ) : (
    <div className={classes.card}>{content}</div>
  );
}
