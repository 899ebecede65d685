import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { User } from '~/data/services/users';
import type { UserDialog } from './UserActions';

import { useState } from 'react';
import { z } from 'zod';

import { lineSchema } from '@/domain/fields';
import { formatDate, formatTime } from '@/domain/formatting';
import { Detail, EmailText } from '~/components/atoms';
import { FilterSelect, PersonLabel, SearchField } from '~/components/molecules';
import { DataTable } from '~/components/organisms';
import { fetchUsers } from '~/data/services/users';
import { useProfile } from '~/hooks/auth/useProfile';
import { buildOptions } from '~/hooks/forms/options';
import { createSortSchema, useListParams } from '~/hooks/lists/useListParams';
import { useListQuery } from '~/hooks/lists/useListQuery';

import { ROLE_LABELS, ROLE_OPTIONS } from './roles';
import { UserDialogModal, UserMenu } from './UserActions';
import { UserStatus } from './UserStatus';

const STATUS_OPTIONS = buildOptions({
  active: 'Active',
  invited: 'Invited',
  deactivated: 'Deactivated',
});

const PARAM_SCHEMAS = {
  search: lineSchema,
  role: z.enum(['instructor', 'admin']),
  status: z.enum(['active', 'invited', 'deactivated']),
  sort: createSortSchema(['name', 'role', 'lastSyncedAt']),
};

export function UserTable(): ReactElement {
  const profile = useProfile();
  const { timeZone } = profile.company;
  const [dialog, setDialog] = useState<UserDialog | null>(null);
  const list = useListParams(PARAM_SCHEMAS, { sort: 'name' });
  const query = useListQuery('users', fetchUsers, list.query, ({ items }) =>
    items.some(({ invitation }) => invitation?.isSent === false),
  );

  const columns: Column<User>[] = [
    {
      header: 'Name',
      sortKey: 'name',
      width: '40%',
      render: ({ id, displayName, email }) => (
        <PersonLabel
          name={displayName}
          detail={
            <>
              <EmailText email={email} />
              {id === profile.user.id && ' (you)'}
            </>
          }
        />
      ),
    },
    { header: 'Role', sortKey: 'role', render: ({ role }) => ROLE_LABELS[role] },
    { header: 'Certificate', render: (user) => user.instructorCertNo || <Detail>None</Detail> },
    {
      header: 'Last sync',
      sortKey: 'lastSyncedAt',
      render: ({ lastSyncedAt }) =>
        lastSyncedAt ? (
          <>
            {formatDate(lastSyncedAt, timeZone)}
            <Detail>{formatTime(lastSyncedAt, timeZone)}</Detail>
          </>
        ) : (
          <Detail>Never</Detail>
        ),
    },
    { header: 'Status', render: (user) => <UserStatus user={user} /> },
    {
      header: 'Actions',
      isActions: true,
      render: (user) => <UserMenu user={user} onOpenDialog={setDialog} />,
    },
  ];

  return (
    <>
      <DataTable
        label="Team"
        columns={columns}
        query={query}
        list={list}
        getRowKey={({ id }) => id}
        toolbar={
          <>
            <SearchField label="Search by name or email" {...list.bindParam('search')} />
            <FilterSelect
              label="Role"
              placeholder="All roles"
              options={ROLE_OPTIONS}
              {...list.bindParam('role')}
            />
            <FilterSelect
              label="Status"
              placeholder="Any status"
              options={STATUS_OPTIONS}
              {...list.bindParam('status')}
            />
          </>
        }
      />
      {dialog && (
        <UserDialogModal
          {...dialog}
          onClose={() => {
            setDialog(null);
          }}
        />
      )}
    </>
  );
}
