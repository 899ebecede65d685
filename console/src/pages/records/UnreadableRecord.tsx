import type { ReactElement } from 'react';

import { useQuery } from '@tanstack/react-query';
import { Eraser, FileWarning } from 'lucide-react';

import { formatDate } from '@/domain/formatting';
import { Card, EmptyState } from '~/components/molecules';
import { fetchSessions } from '~/data/services/sessions';
import { useProfile } from '~/hooks/auth/useProfile';

import { RecordLayout } from './RecordLayout';
import { RecordPlaceholder } from './RecordPlaceholder';
import classes from './records.module.css';
import { SealCard } from './SealCard';

/** A record that was erased, or whose stored bytes are damaged. Only its summary is left. */
export function UnreadableRecord({ recordId }: { recordId: string }): ReactElement {
  const { timeZone } = useProfile().company;
  const filters = { id: [recordId] };
  const query = useQuery({
    queryKey: ['sessions', filters],
    queryFn: () => fetchSessions(filters),
  });
  const session = query.data?.items[0];
  if (!session) return <RecordPlaceholder query={query} />;

  return (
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
  );
}
