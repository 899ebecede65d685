import type { ReactNode } from 'react';

import { useQuery } from '@tanstack/react-query';
import { Eraser, FileWarning } from 'lucide-react';

import { formatDate } from '@/domain/formatting';
import { Card, EmptyState } from '~/components/molecules';
import { QueryState } from '~/components/organisms';
import { fetchSessions } from '~/data/services/sessions';
import { useProfile } from '~/hooks/auth/useProfile';

import { RecordLayout } from './RecordLayout';
import classes from './records.module.css';
import { SealCard } from './SealCard';

/** A record that was erased, or whose stored bytes are damaged. Only its summary is left. */
export function UnreadableRecord({ recordId }: { recordId: string }): ReactNode {
  const { timeZone } = useProfile().company;
  const filters = { id: [recordId] };
  const query = useQuery({
    queryKey: ['sessions', filters],
    queryFn: () => fetchSessions(filters),
  });

  return (
    <QueryState query={query}>
      {({ items: [session] }) =>
        session && (
          <RecordLayout session={session} isReadable={false}>
            <div className={classes.columns}>
              <Card>
                {session.erasedAt ? (
                  <EmptyState
                    icon={Eraser}
                    title="This record was erased"
                    description={`The guard’s data was erased on request on ${formatDate(session.erasedAt, timeZone)}. The seal hash remains, to show that the record existed.`}
                  />
                ) : (
                  <EmptyState
                    icon={FileWarning}
                    title="This record can’t be read"
                    description="The server’s copy was changed after sealing. Restore it from a backup. The evidence ZIP holds whatever is left."
                  />
                )}
              </Card>
              <SealCard session={session} />
            </div>
          </RecordLayout>
        )
      }
    </QueryState>
  );
}
