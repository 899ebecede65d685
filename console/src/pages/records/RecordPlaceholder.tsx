import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryState } from '~/components/organisms';
import { PageLayout } from '~/components/templates';

import { BACK_LINK } from './RecordLayout';

/** The record page while `query` has no data: loading, failed or not found. */
export function RecordPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <PageLayout title="Record" backLink={BACK_LINK}>
      <QueryState query={query} notFoundTitle="Record not found">
        {() => null}
      </QueryState>
    </PageLayout>
  );
}
