import type { ReactElement } from 'react';

import { Switch } from '@mantine/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { Card, SkeletonRows } from '~/components/molecules';
import { QueryState } from '~/components/organisms';
import { fetchPreferences, updatePreferences } from '~/data/services/settings';
import { useProfile } from '~/hooks/auth/useProfile';
import { useAction } from '~/hooks/useAction';

const QUERY_KEY = ['preferences'];

export function DigestCard(): ReactElement {
  const { user } = useProfile();
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: fetchPreferences });
  const update = useAction(async (receivesDigest: boolean) => {
    queryClient.setQueryData(QUERY_KEY, await updatePreferences({ receivesDigest }));
  }, 'Preference saved.');

  return (
    <Card title="Your email" subtitle={user.email}>
      <QueryState query={query} skeleton={<SkeletonRows rowCount={1} />} isInsideCard>
        {({ receivesDigest }) => (
          <Switch
            size="md"
            label="Weekly digest"
            description="On Monday mornings: guards who are due or overdue, and licenses that are expiring."
            checked={update.isPending ? update.variables : receivesDigest}
            onChange={({ currentTarget }) => {
              update.mutate(currentTarget.checked);
            }}
          />
        )}
      </QueryState>
    </Card>
  );
}
