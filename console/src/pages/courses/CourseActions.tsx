import type { ReactElement } from 'react';
import type { Course } from '~/data/services/courses';

import { useDisclosure } from '@mantine/hooks';
import { Archive, ArchiveRestore, Copy, FileCheck, Pencil } from 'lucide-react';
import { useNavigate } from 'react-router';

import { ActionMenu } from '~/components/molecules';
import { ConfirmModal } from '~/components/organisms';
import { setCourseArchived } from '~/data/services/courses';
import { useAction } from '~/hooks/useAction';
import { getCoursePath } from '~/navigation/paths';

/** Duplicating copies `course.version`; editing always starts from the latest version. */
export function CourseActions({ course }: { course: Course }): ReactElement {
  const navigate = useNavigate();
  const [isArchiving, archiving] = useDisclosure();
  const restoration = useAction(() => setCourseArchived(course.id, false), 'Course restored.');
  const coursePath = getCoursePath(course.id);

  return (
    <>
      <ActionMenu
        label={`Actions for ${course.name}`}
        actions={[
          { label: 'Edit', icon: Pencil, onClick: () => void navigate(`${coursePath}/edit`) },
          {
            label: 'Duplicate',
            icon: Copy,
            onClick: () => void navigate(`${coursePath}/duplicate?version=${course.version}`),
          },
          {
            label: 'View records',
            icon: FileCheck,
            onClick: () => void navigate(`/records?courseId=${course.id}`),
          },
          course.isArchived
            ? {
                label: 'Restore',
                icon: ArchiveRestore,
                onClick: () => {
                  restoration.mutate();
                },
              }
            : { label: 'Archive', icon: Archive, onClick: archiving.open },
        ]}
      />
      {isArchiving && (
        <ConfirmModal
          title={`Archive ${course.name}?`}
          description="Instructors can no longer start it. Sessions under way still sync, its records and passes stay, and you can restore it."
          submitLabel="Archive"
          successMessage="Course archived."
          onConfirm={() => setCourseArchived(course.id, true)}
          onClose={archiving.close}
        />
      )}
    </>
  );
}
