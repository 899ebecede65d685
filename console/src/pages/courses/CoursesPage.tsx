import type { ReactElement } from 'react';
import type { Column } from '~/components/organisms';
import type { Course } from '~/data/services/courses';

import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { BookOpenCheck, ListOrdered, Plus, Target } from 'lucide-react';
import { Link } from 'react-router';

import { formatCount } from '@/domain/formatting';
import { Avatar, Detail } from '~/components/atoms';
import { Card, EmptyState } from '~/components/molecules';
import { QueryState, Table } from '~/components/organisms';
import { PageLayout } from '~/components/templates';
import { useCourses } from '~/hooks/courses/useCourseQueries';
import { getCoursePath } from '~/navigation/paths';
import { formatRequirement } from '~/pages/guards/labels';

import { CourseActions } from './CourseActions';
import { formatCourseLength, formatPassMark } from './courseFacts';
import classes from './courses.module.css';
import { TemplateModal } from './TemplateModal';

const COLUMNS: Column<Course>[] = [
  {
    header: 'Course',
    width: '34%',
    render: (course) => (
      <Group gap="sm" wrap="nowrap">
        <Avatar icon={Target} />
        <div className={classes.text}>
          {course.name}
          <Detail>{formatRequirement(course)}</Detail>
        </div>
      </Group>
    ),
  },
  { header: 'Length', width: '20%', render: (course) => formatCourseLength(course.stages) },
  { header: 'Pass mark', width: '20%', render: formatPassMark },
  { header: 'Valid for', render: (course) => formatCount(course.requalMonths, 'month') },
  { header: 'Version', render: (course) => course.version },
  { header: 'Actions', isActions: true, render: (course) => <CourseActions course={course} /> },
];

function CourseTable({ label, courses }: { label: string; courses: Course[] }): ReactElement {
  const rows = courses.toSorted((first, second) => first.name.localeCompare(second.name));
  return (
    <Table
      label={label}
      columns={COLUMNS}
      rows={rows}
      getRowKey={({ id }) => id}
      getRowLink={({ id }) => getCoursePath(id)}
    />
  );
}

export default function CoursesPage(): ReactElement {
  const query = useCourses();
  const [isChoosingTemplate, templateChoice] = useDisclosure();
  const activeCourses = query.data?.items.filter((course) => !course.isArchived) ?? [];
  const archivedCourses = query.data?.items.filter((course) => course.isArchived) ?? [];

  return (
    <PageLayout
      title="Courses"
      subtitle="What instructors can run at the range"
      actions={
        <>
          <Button
            variant="default"
            leftSection={<BookOpenCheck size={18} />}
            onClick={templateChoice.open}
          >
            Add from template
          </Button>
          <Button component={Link} to="/courses/new" leftSection={<Plus size={18} />}>
            New course
          </Button>
        </>
      }
    >
      <QueryState query={query}>
        {() => (
          <Card>
            {activeCourses.length > 0 ? (
              <CourseTable label="Courses" courses={activeCourses} />
            ) : (
              <EmptyState
                icon={ListOrdered}
                title="No courses to run"
                description="Instructors need a course for each state and firearm type that your guards are licensed for."
                action={
                  <Button variant="light" onClick={templateChoice.open}>
                    Browse the templates
                  </Button>
                }
              />
            )}
          </Card>
        )}
      </QueryState>
      {archivedCourses.length > 0 && (
        <Card title="Archived" subtitle="Hidden from new sessions. Their records and passes stay.">
          <CourseTable label="Archived courses" courses={archivedCourses} />
        </Card>
      )}
      {isChoosingTemplate && <TemplateModal onClose={templateChoice.close} />}
    </PageLayout>
  );
}
