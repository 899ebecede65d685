import type { ReactElement } from 'react';
import type { SessionDetail } from '~/data/services/sessions';

import { Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import { EMPLOYER_RECORD_STATEMENT } from '@/domain/formatting';
import { hasStatus } from '~/data/apiError';
import { fetchSession } from '~/data/services/sessions';

import { DetailsCard } from './DetailsCard';
import { InterruptionsCard } from './InterruptionsCard';
import { RecordLayout } from './RecordLayout';
import { RecordPlaceholder } from './RecordPlaceholder';
import classes from './records.module.css';
import { ResultCard } from './ResultCard';
import { SealCard } from './SealCard';
import { SignaturesCard } from './SignaturesCard';
import { TargetsCard } from './TargetsCard';
import { UnreadableRecord } from './UnreadableRecord';

const DAMAGED_STATUS = 409;
const ERASED_STATUS = 410;

function ReadableRecord({ session }: { session: SessionDetail }): ReactElement {
  const { record } = session;
  return (
    <RecordLayout session={session} isReadable>
      <div className={classes.columns}>
        <Stack gap="md">
          <ResultCard session={session} />
          <DetailsCard record={record} />
          <TargetsCard record={record} />
        </Stack>
        <Stack gap="md">
          <SealCard session={session} recordTimeZone={record.timeZone} />
          <SignaturesCard record={record} />
          <InterruptionsCard record={record} />
        </Stack>
      </div>
      <Text size="xs" c="dimmed" ta="center">
        {EMPLOYER_RECORD_STATEMENT}
      </Text>
    </RecordLayout>
  );
}

export default function RecordPage(): ReactElement {
  const { recordId = '' } = useParams();
  const query = useQuery({
    queryKey: ['session', recordId],
    queryFn: () => fetchSession(recordId),
  });

  if (hasStatus(query.error, DAMAGED_STATUS) || hasStatus(query.error, ERASED_STATUS)) {
    return <UnreadableRecord recordId={recordId} />;
  }
  // The key discards one record's verification result when a link leads to another record.
  if (query.data) return <ReadableRecord key={recordId} session={query.data} />;
  return <RecordPlaceholder query={query} />;
}
