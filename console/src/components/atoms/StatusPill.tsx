import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';

import classes from './StatusPill.module.css';

export interface StatusPillProps {
  tone: Tone;
  icon: LucideIcon;
  label: string;
}

export function StatusPill({ tone, icon: Icon, label }: StatusPillProps): ReactElement {
  return (
    <span
      className={classes.pill}
      style={{ color: `var(--color-${tone})`, background: `var(--color-${tone}-container)` }}
    >
      <Icon size={14} />
      {label}
    </span>
  );
}
