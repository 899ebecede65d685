import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '@/assets/theme';

import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';

import classes from './Notice.module.css';

const ICONS = { neutral: Info, success: CircleCheck, warning: TriangleAlert, error: CircleAlert };

interface NoticeProps {
  tone?: Tone;
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}

/** An inline message. An error is announced by screen readers. */
export function Notice({ tone = 'neutral', title, action, children }: NoticeProps): ReactElement {
  const Icon = ICONS[tone];
  return (
    <div
      role={tone === 'error' ? 'alert' : undefined}
      className={classes.notice}
      style={{ color: `var(--color-${tone})`, background: `var(--color-${tone}-container)` }}
    >
      <div className={classes.message}>
        <Icon size={18} />
        <div>
          {title && <strong className={classes.title}>{title}</strong>}
          {children}
        </div>
      </div>
      {action}
    </div>
  );
}
