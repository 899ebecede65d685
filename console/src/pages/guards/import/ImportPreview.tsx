import type { ReactElement } from 'react';
import type { StatusPillProps } from '~/components/atoms';
import type { Column } from '~/components/organisms';
import type { ImportResult, ImportRow } from '~/data/services/guards';

import { Button, Group, Stack, Tabs, Text } from '@mantine/core';
import { Check, CircleAlert, Pencil, Plus } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';

import { formatCount, formatDate } from '@/domain/formatting';
import { DateText, Detail, StatusPill } from '~/components/atoms';
import { Card, Notice } from '~/components/molecules';
import { PageControls, Table } from '~/components/organisms';
import { importRoster } from '~/data/services/guards';
import { PAGE_SIZE } from '~/hooks/lists/useListParams';
import { useAction } from '~/hooks/useAction';
import { showSuccess } from '~/notifications';

import classes from './import.module.css';

export interface Preview {
  file: File;
  result: ImportResult;
}

type ImportAction = ImportRow['importAction'];

/** In the order of the preview's rows. */
const ACTIONS: ImportAction[] = ['error', 'update', 'create', 'unchanged'];

const ACTION_PILLS: Record<ImportAction, StatusPillProps> = {
  error: { tone: 'error', icon: CircleAlert, label: 'Wrong' },
  update: { tone: 'warning', icon: Pencil, label: 'Changed' },
  create: { tone: 'success', icon: Plus, label: 'New' },
  unchanged: { tone: 'neutral', icon: Check, label: 'Unchanged' },
};

function RowNotes({ row }: { row: ImportRow }): ReactElement {
  return (
    <ul className={classes.notes}>
      {row.errors.map((error) => (
        <li key={error} data-error>
          {error}
        </li>
      ))}
      {Object.entries(row.changes).map(([label, change]) => (
        <li key={label}>
          {label}: {change}
        </li>
      ))}
      {row.importAction === 'create' && (
        <li>
          {row.qualifiedOn
            ? `Last qualified ${formatDate(row.qualifiedOn)}`
            : 'No prior qualification'}
        </li>
      )}
    </ul>
  );
}

const COLUMNS: Column<ImportRow>[] = [
  {
    header: 'Guard',
    width: '24%',
    render: ({ fullName, employeeNo }) => (
      <>
        <Text inherit fw={600}>
          {fullName || '—'}
        </Text>
        {employeeNo && <Detail>No. {employeeNo}</Detail>}
      </>
    ),
  },
  { header: 'Row', render: (row) => row.rowNumber },
  {
    header: 'License',
    render: (row) => [row.licenseState, row.licenseNo].filter(Boolean).join(' · ') || '—',
  },
  { header: 'Expires', render: (row) => <DateText date={row.licenseExpiry} /> },
  { header: 'Result', render: (row) => <StatusPill {...ACTION_PILLS[row.importAction]} /> },
  { header: 'Details', width: '32%', render: (row) => <RowNotes row={row} /> },
];

function filterRows({ rows }: ImportResult, action: ImportAction): ImportRow[] {
  return rows.filter(({ importAction }) => importAction === action);
}

function PreviewRows({ result }: { result: ImportResult }): ReactElement {
  const [view, setView] = useState({ tab: 'all', page: 1 });
  const groups = ACTIONS.map((action) => ({ action, rows: filterRows(result, action) }));
  const rows = groups
    .filter(({ action }) => view.tab === 'all' || view.tab === action)
    .flatMap((group) => group.rows);

  return (
    <Tabs
      value={view.tab}
      onChange={(tab) => {
        setView({ tab: tab ?? 'all', page: 1 });
      }}
    >
      <Tabs.List mb="xs">
        <Tabs.Tab value="all">All ({result.rows.length.toLocaleString('en-US')})</Tabs.Tab>
        {groups.map(({ action, rows: { length } }) => (
          <Tabs.Tab key={action} value={action} disabled={length === 0}>
            {ACTION_PILLS[action].label} ({length.toLocaleString('en-US')})
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={view.tab}>
        <Stack gap="sm">
          <Table
            label="Import preview"
            columns={COLUMNS}
            rows={rows.slice((view.page - 1) * PAGE_SIZE, view.page * PAGE_SIZE)}
            getRowKey={(row) => row.rowNumber}
          />
          <PageControls
            totalCount={rows.length}
            page={view.page}
            onPageChange={(page) => {
              setView({ ...view, page });
            }}
          />
        </Stack>
      </Tabs.Panel>
    </Tabs>
  );
}

export function ImportPreview({
  file,
  result,
  onCancel,
}: Preview & { onCancel: () => void }): ReactElement {
  const navigate = useNavigate();
  const errorCount = filterRows(result, 'error').length;
  const changeCount = filterRows(result, 'create').length + filterRows(result, 'update').length;
  const rosterImport = useAction(async () => {
    const imported = await importRoster(file, { skipErrors: errorCount > 0 });
    showSuccess(
      `Roster imported: ${filterRows(imported, 'create').length} new, ${filterRows(imported, 'update').length} changed.`,
    );
    await navigate('/guards');
  });

  return (
    <Card
      title={file.name}
      subtitle={
        result.ignoredColumns.length > 0 &&
        `Columns not imported: ${result.ignoredColumns.join(', ')}`
      }
      action={
        <Group gap="xs">
          <Button variant="default" disabled={rosterImport.isPending} onClick={onCancel}>
            Choose another file
          </Button>
          {changeCount > 0 && (
            <Button
              loading={rosterImport.isPending}
              onClick={() => {
                rosterImport.mutate();
              }}
            >
              Import {formatCount(changeCount, 'row')}
              {errorCount > 0 && `, skip ${errorCount}`}
            </Button>
          )}
        </Group>
      }
    >
      {errorCount > 0 && (
        <Notice tone="warning">
          {formatCount(errorCount, 'row')} can’t be imported. Correct the file and choose it again
          {changeCount > 0 && ', or import the rest now'}.
        </Notice>
      )}
      {errorCount === 0 && changeCount === 0 && (
        <Notice tone="success">
          The roster already matches this file. There is nothing to import.
        </Notice>
      )}
      <PreviewRows result={result} />
    </Card>
  );
}
