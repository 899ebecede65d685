import type { ReactElement } from 'react';

import { QueryState } from '~/components/organisms';
import { PageLayout } from '~/components/templates';
import { createCourse } from '~/data/services/courses';
import { useCourseVersion } from '~/hooks/courses/useCourseQueries';

import { convertToValues } from './conversion';
import { CourseEditor } from './CourseEditor';

export default function DuplicateCoursePage(): ReactElement {
  const { query, course } = useCourseVersion();
  return (
    <PageLayout
      title="New course"
      subtitle={course && `A copy of ${course.name}, version ${course.version}`}
      backLink={{ to: '/courses', label: 'Courses' }}
    >
      <QueryState query={query} notFoundTitle="Course not found">
        {() =>
          course && (
            <CourseEditor
              initialValues={convertToValues({ ...course, name: `${course.name} (copy)` })}
              submitLabel="Publish course"
              publish={createCourse}
            />
          )
        }
      </QueryState>
    </PageLayout>
  );
}
