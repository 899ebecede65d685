import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { SessionFilters, SessionSummary } from '~/data/services/sessions';

import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Download, FileCheck } from 'lucide-react';

import { formatCount } from '@/domain/formatting';
import { Detail } from '~/components/atoms';
import { EmptyState } from '~/components/molecules';
import { ConfirmModal, DataTable } from '~/components/organisms';
import { PageLayout } from '~/components/templates';
import { saveUrl } from '~/data/saveFile';
import { createExportLink, fetchSessions } from '~/data/services/sessions';
import { PAGE_SIZE } from '~/hooks/lists/useListParams';
import { useListQuery } from '~/hooks/lists/useListQuery';
import { useRecordListParams } from '~/hooks/records/useRecordListParams';
import { getRecordPath } from '~/navigation/paths';

import { RECORD_COLUMNS } from './recordColumns';
import { RecordFilters } from './RecordFilters';

const { guard, date, course, score, result, status, seal } = RECORD_COLUMNS;

const courseAndInstructor: Column<SessionSummary> = {
  header: 'Course and instructor',
  render: (session) =>
    session.courseId && (
      <>
        {course.render(session)}
        <Detail>{session.instructorName}</Detail>
      </>
    ),
};

const COLUMNS = [guard, date, courseAndInstructor, score, result, status, seal];

/** The browser streams the archive to disk, however large it is. */
async function startExport(filters: SessionFilters): Promise<void> {
  const { url } = await createExportLink(filters);
  saveUrl(url);
}

export default function RecordsPage(): ReactElement {
  const { list, filters } = useRecordListParams();
  const query = useListQuery('sessions', fetchSessions, {
    ...filters,
    page: list.page,
    pageSize: PAGE_SIZE,
  });
  const [isExportOpen, exportModal] = useDisclosure();
  const recordCount = query.data?.totalCount ?? 0;

  return (
    <PageLayout
      title="Records"
      subtitle="Sealed qualifications from your instructors’ phones"
      actions={
        recordCount > 0 && (
          <Button leftSection={<Download size={18} />} onClick={exportModal.open}>
            Export for audit
          </Button>
        )
      }
    >
      <DataTable
        label="Records"
        columns={COLUMNS}
        query={query}
        list={list}
        getRowKey={(session) => session.id}
        getRowLink={({ id }) => getRecordPath(id)}
        toolbar={<RecordFilters list={list} />}
        emptyState={
          <EmptyState
            icon={FileCheck}
            title="No records yet"
            description="A record appears here as soon as an instructor seals a qualification and their phone syncs."
          />
        }
      />
      {isExportOpen && (
        <ConfirmModal
          title={`Export ${formatCount(recordCount, 'record')}`}
          description={`One ZIP file with ${list.hasFilters ? 'every record that matches your filters' : 'every record'}: its photos, signatures and checksums, and a spreadsheet index. It holds personal information, and the export is written to the audit log.`}
          submitLabel="Download ZIP"
          successMessage="Download started."
          onConfirm={() => startExport(filters)}
          onClose={exportModal.close}
        />
      )}
    </PageLayout>
  );
}
