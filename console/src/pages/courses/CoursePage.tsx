import type { ReactElement } from 'react';
import type { CourseSnapshot } from '@/domain/course';
import type { Column } from '~/components/organisms';
import type { CourseHistory } from '~/data/services/courses';

import { Button, Stack } from '@mantine/core';
import { Archive, Pencil } from 'lucide-react';
import { Link } from 'react-router';

import { formatCount, formatDate } from '@/domain/formatting';
import { Detail, StatusPill, TextLink } from '~/components/atoms';
import { Card, DetailList, Notice } from '~/components/molecules';
import { QueryState, Table } from '~/components/organisms';
import { PageLayout } from '~/components/templates';
import { useProfile } from '~/hooks/auth/useProfile';
import { useCourseVersion } from '~/hooks/courses/useCourseQueries';
import { getCoursePath } from '~/navigation/paths';
import { formatRequirement } from '~/pages/guards/labels';

import { CourseActions } from './CourseActions';
import { formatCourseLength, formatPassMark } from './courseFacts';
import classes from './courses.module.css';
import { SheetList } from './SheetList';
import { StageList } from './StageList';
import { TargetDrawing } from './TargetDrawing';

type Version = CourseHistory['versions'][number];

function VersionsCard({
  history,
  shownVersion,
}: {
  history: CourseHistory;
  shownVersion: number;
}): ReactElement {
  const { timeZone } = useProfile().company;
  const columns: Column<Version>[] = [
    {
      header: 'Version',
      render: ({ snapshot: { version } }) =>
        `Version ${version}${version === shownVersion ? ' (shown)' : ''}`,
    },
    { header: 'Published', render: ({ publishedAt }) => formatDate(publishedAt, timeZone) },
    { header: 'Pass mark', render: ({ snapshot }) => formatPassMark(snapshot) },
  ];
  return (
    <Card title="Versions" subtitle="A session keeps the version that it started with">
      <Table
        label="Versions"
        columns={columns}
        rows={history.versions}
        getRowKey={({ snapshot }) => snapshot.version}
        getRowLink={({ snapshot }) => `${getCoursePath(history.id)}?version=${snapshot.version}`}
      />
    </Card>
  );
}

function CourseContent({
  course,
  history,
}: {
  course: CourseSnapshot;
  history: CourseHistory;
}): ReactElement {
  return (
    <div className={classes.columns}>
      <Stack gap="md">
        <Card>
          <DetailList
            items={[
              { label: 'Length', value: formatCourseLength(course.stages) },
              { label: 'Pass mark', value: formatPassMark(course) },
              { label: 'Valid for', value: formatCount(course.requalMonths, 'month') },
            ]}
          />
          {course.sourceCitation && <Detail>Source: {course.sourceCitation}</Detail>}
        </Card>
        <StageList course={course} />
        <VersionsCard history={history} shownVersion={course.version} />
      </Stack>
      <div className={classes.sidePanel}>
        <Card title="Target">
          <TargetDrawing course={course} stageIndex={0} />
          <SheetList course={course} />
        </Card>
      </div>
    </div>
  );
}

export default function CoursePage(): ReactElement {
  const { query, course, latest } = useCourseVersion();
  const isLatest = course === latest;
  const isArchived = query.data?.isArchived ?? false;

  return (
    <PageLayout
      title={course?.name ?? 'Course'}
      subtitle={course && `${formatRequirement(course)} · Version ${course.version}`}
      status={isArchived && <StatusPill tone="neutral" icon={Archive} label="Archived" />}
      backLink={{ to: '/courses', label: 'Courses' }}
      actions={
        course && (
          <>
            {isLatest && (
              <Button component={Link} to="edit" leftSection={<Pencil size={18} />}>
                Edit
              </Button>
            )}
            <CourseActions course={{ ...course, isArchived }} />
          </>
        )
      }
    >
      {course && !isLatest && (
        <Notice action={<TextLink to={getCoursePath(course.id)}>View the latest</TextLink>}>
          This is an earlier version. New sessions use the latest one.
        </Notice>
      )}
      <QueryState query={query} notFoundTitle="Course not found">
        {(history) => course && <CourseContent course={course} history={history} />}
      </QueryState>
    </PageLayout>
  );
}
