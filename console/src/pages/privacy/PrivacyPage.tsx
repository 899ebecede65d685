import type { ReactElement } from 'react';
import type { Decision } from './DecisionModal';

import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus, ShieldCheck } from 'lucide-react';
import { useState } from 'react';
import { useSearchParams } from 'react-router';
import { z } from 'zod';

import { formatCount } from '@/domain/formatting';
import { TextLink } from '~/components/atoms';
import { EmptyState, FilterSelect, Notice } from '~/components/molecules';
import { DataTable } from '~/components/organisms';
import { PageLayout } from '~/components/templates';
import { fetchDeletionRequests } from '~/data/services/deletionRequests';
import { useProfile } from '~/hooks/auth/useProfile';
import { buildOptions } from '~/hooks/forms/options';
import { useListParams } from '~/hooks/lists/useListParams';
import { useListQuery } from '~/hooks/lists/useListQuery';
import { useCompanySettings } from '~/hooks/team/useCompanySettings';

import { DecisionModal } from './DecisionModal';
import { FileRequestModal } from './FileRequestModal';
import { buildRequestColumns } from './requestColumns';
import { STATUS_PILLS } from './RequestStatus';

const STATUS_OPTIONS = Object.entries(STATUS_PILLS).map(([value, { label }]) => ({ value, label }));
const SUBJECT_OPTIONS = buildOptions({
  guard: 'Guards',
  user: 'Team members',
});

const PARAM_SCHEMAS = {
  status: z.enum(['pending', 'scheduled', 'declined', 'erased']),
  subjectType: z.enum(['guard', 'user']),
};

export default function PrivacyPage(): ReactElement {
  const { company } = useProfile();
  const { data: settings } = useCompanySettings();
  const [decision, setDecision] = useState<Decision | null>(null);
  // A guard's page links here to file a request for that guard.
  const [searchParams, setSearchParams] = useSearchParams();
  const linkedGuardId = searchParams.get('fileFor') ?? undefined;
  const [isFiling, filing] = useDisclosure(Boolean(linkedGuardId), {
    onClose: () => {
      if (linkedGuardId) setSearchParams({}, { replace: true });
    },
  });
  const list = useListParams(PARAM_SCHEMAS);
  const query = useListQuery('deletionRequests', fetchDeletionRequests, list.query, ({ items }) =>
    items.some(({ status, retentionEndsAt }) => status === 'scheduled' && !retentionEndsAt),
  );

  return (
    <PageLayout
      title="Privacy"
      subtitle="Requests to delete a guard’s or a team member’s data"
      actions={
        <Button leftSection={<Plus size={18} />} onClick={filing.open}>
          File a request
        </Button>
      }
    >
      <DataTable
        label="Deletion requests"
        columns={buildRequestColumns(company.timeZone, setDecision)}
        query={query}
        list={list}
        getRowKey={({ id }) => id}
        toolbar={
          <>
            <FilterSelect
              label="Status"
              placeholder="Any status"
              options={STATUS_OPTIONS}
              {...list.bindParam('status')}
            />
            <FilterSelect
              label="Person"
              placeholder="Everyone"
              options={SUBJECT_OPTIONS}
              {...list.bindParam('subjectType')}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title="No deletion requests"
            description="Instructors send theirs from the phone app’s Settings. When a guard asks, file the request for them here."
          />
        }
      />
      {settings && (
        <Notice action={<TextLink to="/team/settings">Change retention period</TextLink>}>
          Your retention period is {formatCount(settings.retentionMonths, 'month')}. An approved
          erasure waits until the guard’s newest record is that old.
        </Notice>
      )}
      {isFiling && <FileRequestModal guardId={linkedGuardId} onClose={filing.close} />}
      {decision && (
        <DecisionModal
          {...decision}
          onClose={() => {
            setDecision(null);
          }}
        />
      )}
    </PageLayout>
  );
}
