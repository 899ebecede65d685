import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

import { getInitials } from '@/domain/formatting';

import classes from './Avatar.module.css';

type AvatarProps = { size?: number } & ({ name: string } | { icon: LucideIcon });

/** A tile with a person's initials, or with an icon. */
export function Avatar({ size = 40, ...content }: AvatarProps): ReactElement {
  return (
    <span className={classes.avatar} style={{ fontSize: size }} aria-hidden>
      {'icon' in content ? (
        <content.icon size={size * 0.46} />
      ) : (
        <span className={classes.initials}>{getInitials(content.name)}</span>
      )}
    </span>
  );
}
