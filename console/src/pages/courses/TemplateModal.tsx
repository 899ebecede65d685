import type { ReactElement } from 'react';

import { Modal, Stack, Text } from '@mantine/core';
import { ChevronRight, Target } from 'lucide-react';
import { Link } from 'react-router';

import { Avatar, Detail } from '~/components/atoms';
import { QueryState } from '~/components/organisms';
import { useCourseTemplates } from '~/hooks/courses/useCourseQueries';
import { useFocusRestore } from '~/hooks/useFocusRestore';

import { formatCourseLength, formatPassMark } from './courseFacts';
import classes from './courses.module.css';

export function TemplateModal({ onClose }: { onClose: () => void }): ReactElement {
  const query = useCourseTemplates();
  useFocusRestore();

  return (
    <Modal opened onClose={onClose} title="Add from template" size="lg">
      <Stack gap="sm">
        <Text fz="0.875rem" c="dimmed">
          A template opens in the editor, where you check it against the state’s current rule before
          you publish it.
        </Text>
        <QueryState query={query} isInsideCard>
          {({ items }) =>
            items.map(({ id, course }) => (
              <Link key={id} to={`/courses/new?template=${id}`} className={classes.templateLink}>
                <Avatar icon={Target} />
                <div className={classes.text}>
                  <Text fw={600}>{course.name}</Text>
                  <Detail>
                    {formatCourseLength(course.stages)} · Pass {formatPassMark(course)}
                  </Detail>
                </div>
                <ChevronRight size={18} />
              </Link>
            ))
          }
        </QueryState>
      </Stack>
    </Modal>
  );
}
