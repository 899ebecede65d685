import type { ReactElement, ReactNode } from 'react';

import { Avatar } from '../atoms';
import classes from './PersonLabel.module.css';

/** An avatar beside a name and one line of detail. */
export function PersonLabel({ name, detail }: { name: string; detail?: ReactNode }): ReactElement {
  return (
    <span className={classes.person}>
      <Avatar name={name} />
      <span className={classes.text}>
        <span className={classes.name}>{name}</span>
        {detail && <span className={classes.detail}>{detail}</span>}
      </span>
    </span>
  );
}
