import type { ReactElement } from 'react';
import type { Overview } from '~/data/services/overview';

import { DateTime } from 'luxon';
import { Link } from 'react-router';

import { formatCount } from '@/domain/formatting';
import { Card } from '~/components/molecules';

import classes from './overview.module.css';

/** A bar chart made of links, so that each month opens its guards by mouse or keyboard. */
export function DueMonthsCard({ months }: { months: Overview['dueMonths'] }): ReactElement {
  const highestCount = Math.max(1, ...months.map(({ guardCount }) => guardCount));
  return (
    <Card title="Requalifications due" subtitle="Next 12 months">
      <ol className={classes.months}>
        {months.map(({ startsOn, endsOn, guardCount }) => {
          const month = DateTime.fromISO(startsOn);
          return (
            <li key={startsOn}>
              <Link
                to={`/guards?dueFrom=${startsOn}&dueTo=${endsOn}&sort=requalDue`}
                aria-label={`${month.toFormat('LLLL yyyy')}: ${formatCount(guardCount, 'guard')} due`}
              >
                <span className={classes.barTrack}>
                  {guardCount}
                  <span
                    className={classes.bar}
                    style={{ height: `calc((100% - 1.5rem) * ${guardCount / highestCount})` }}
                  />
                </span>
                {month.toFormat('LLL')}
              </Link>
            </li>
          );
        })}
      </ol>
    </Card>
  );
}
