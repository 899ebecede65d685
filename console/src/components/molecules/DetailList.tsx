import type { ReactElement, ReactNode } from 'react';

import classes from './DetailList.module.css';

/** Labeled values in as many columns as fit. */
export function DetailList({
  items,
}: {
  items: { label: string; value: ReactNode }[];
}): ReactElement {
  return (
    <dl className={classes.list}>
      {items.map(({ label, value }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
