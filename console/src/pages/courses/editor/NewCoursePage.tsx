import type { ReactElement } from 'react';

import { SearchX } from 'lucide-react';
import { useSearchParams } from 'react-router';

import { Card, EmptyState } from '~/components/molecules';
import { QueryState } from '~/components/organisms';
import { PageLayout } from '~/components/templates';
import { createCourse } from '~/data/services/courses';
import { useCourseTemplates } from '~/hooks/courses/useCourseQueries';

import { BLANK_COURSE, convertToValues } from './conversion';
import { CourseEditor } from './CourseEditor';

const PUBLISH_PROPS = { submitLabel: 'Publish course', publish: createCourse };

function TemplateEditor({ templateId }: { templateId: string }): ReactElement {
  return (
    <QueryState query={useCourseTemplates()}>
      {({ items }) => {
        const template = items.find(({ id }) => id === templateId);
        return template ? (
          <CourseEditor
            initialValues={convertToValues(template.course)}
            template={template}
            {...PUBLISH_PROPS}
          />
        ) : (
          <Card>
            <EmptyState
              icon={SearchX}
              title="Template not found"
              description="Go back to Courses and choose one from the list."
            />
          </Card>
        );
      }}
    </QueryState>
  );
}

export default function NewCoursePage(): ReactElement {
  const templateId = useSearchParams()[0].get('template');
  return (
    <PageLayout
      title="New course"
      subtitle="Instructors see it once you publish"
      backLink={{ to: '/courses', label: 'Courses' }}
    >
      {templateId ? (
        <TemplateEditor key={templateId} templateId={templateId} />
      ) : (
        <CourseEditor initialValues={BLANK_COURSE} {...PUBLISH_PROPS} />
      )}
    </PageLayout>
  );
}
