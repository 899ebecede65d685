import type { ReactNode } from 'react';
import type { Column } from '~/components/organisms';
import type { DeletionRequest } from '~/data/services/deletionRequests';
import type { Decision } from './DecisionModal';

import { Button, Group } from '@mantine/core';

import { formatDate } from '@/domain/formatting';
import { Detail, EmailText } from '~/components/atoms';
import { PersonLabel } from '~/components/molecules';

import { RequestStatus } from './RequestStatus';

function describeSubject({ subjectType, employeeNo, email }: DeletionRequest): ReactNode {
  if (subjectType === 'guard') return employeeNo ? `Guard · No. ${employeeNo}` : 'Guard';
  return email ? <EmailText email={email} /> : 'Team member';
}

export function buildRequestColumns(
  timeZone: string,
  onDecide: (decision: Decision) => void,
): Column<DeletionRequest>[] {
  const renderButton = (request: DeletionRequest, type: Decision['type'], label: string) => (
    <Button
      size="xs"
      variant={type === 'approve' ? 'light' : 'subtle'}
      aria-label={`${label} the request for ${request.subjectName}`}
      onClick={() => {
        onDecide({ type, request });
      }}
    >
      {label}
    </Button>
  );
  return [
    {
      header: 'Person',
      width: '32%',
      render: (request) => (
        <PersonLabel name={request.subjectName} detail={describeSubject(request)} />
      ),
    },
    {
      header: 'Requested',
      width: '26%',
      render: ({ createdAt, requesterName, note }) => (
        <>
          {formatDate(createdAt, timeZone)}
          {requesterName && <Detail>by {requesterName}</Detail>}
          {note && <Detail>“{note}”</Detail>}
        </>
      ),
    },
    { header: 'Status', render: (request) => <RequestStatus request={request} /> },
    {
      header: 'Actions',
      isActions: true,
      render: (request) =>
        ['pending', 'scheduled'].includes(request.status) && (
          <Group gap={4} justify="flex-end" wrap="nowrap">
            {renderButton(request, 'decline', 'Decline')}
            {request.status === 'pending' && renderButton(request, 'approve', 'Approve')}
          </Group>
        ),
    },
  ];
}
