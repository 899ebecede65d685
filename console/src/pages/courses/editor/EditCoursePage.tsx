import type { ReactElement } from 'react';
import type { CourseSnapshot } from '@/domain/course';

import { Button } from '@mantine/core';
import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { useParams } from 'react-router';

import { Notice } from '~/components/molecules';
import { QueryState } from '~/components/organisms';
import { PageLayout } from '~/components/templates';
import { publishCourseVersion } from '~/data/services/courses';
import { useCourseVersion } from '~/hooks/courses/useCourseQueries';
import { getCoursePath } from '~/navigation/paths';

import { convertToValues } from './conversion';
import { CourseEditor } from './CourseEditor';

/** `latest` follows live updates; the editor keeps the values that it opened with. */
function RevisionEditor({ latest }: { latest: CourseSnapshot }): ReactElement {
  const [baseVersion, setBaseVersion] = useState(latest.version);
  const isPublishing = useIsMutating() > 0;

  return (
    <>
      {latest.version > baseVersion && !isPublishing && (
        <Notice
          tone="warning"
          action={
            <Button
              size="xs"
              variant="default"
              onClick={() => {
                setBaseVersion(latest.version);
              }}
            >
              Keep my changes
            </Button>
          }
        >
          Another admin published version {latest.version} while you were editing. Reload the page
          to start from theirs, or keep your changes to publish over it.
        </Notice>
      )}
      <CourseEditor
        initialValues={convertToValues(latest)}
        submitLabel={`Publish version ${baseVersion + 1}`}
        publish={async (course) => {
          const published = await publishCourseVersion(latest.id, { ...course, baseVersion });
          setBaseVersion(published.version);
          return published;
        }}
      />
    </>
  );
}

export default function EditCoursePage(): ReactElement {
  const { courseId = '' } = useParams();
  const { query, latest } = useCourseVersion();
  return (
    <PageLayout
      title="Edit course"
      subtitle="Publishing adds a version. Sessions under way and sealed records keep theirs."
      backLink={{ to: getCoursePath(courseId), label: latest?.name ?? 'Course' }}
    >
      <QueryState query={query} notFoundTitle="Course not found">
        {() => latest && <RevisionEditor latest={latest} />}
      </QueryState>
    </PageLayout>
  );
}
