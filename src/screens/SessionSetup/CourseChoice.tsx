import type { Course } from '@/domain/roster';

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { spacing } from '@/assets/theme';
import { Column, FieldError, Icon } from '@/components/atoms';
import { ListCard, ListRow } from '@/components/molecules';
import { formatCount } from '@/domain/formatting';
import { computePassingScore } from '@/domain/scoring';

function describeCourse(course: Course): string {
  return [
    course.state,
    formatCount(course.stages.length, 'stage'),
    `pass ${computePassingScore(course)} of ${course.maxScore}`,
  ].join(' · ');
}

interface Props {
  courses: Course[];
  selectedId?: string;
  error?: string;
  onSelect(course: Course): void;
}

export function CourseChoice({ courses, selectedId, error, onSelect }: Props) {
  return (
    <Column aria-label="Course" gap={spacing.small} role="radiogroup">
      <ListCard>
        {courses.map((course) => {
          const isSelected = course.id === selectedId;
          return (
            <ListRow
              aria-checked={isSelected}
              key={course.id}
              leading={
                <Icon
                  color={isSelected ? 'primary' : 'textSecondary'}
                  icon={isSelected ? CircleCheck : Circle}
                />
              }
              onPress={() => onSelect(course)}
              role="radio"
              subtitle={describeCourse(course)}
              title={course.name}
            />
          );
        })}
      </ListCard>
      <FieldError message={error} />
    </Column>
  );
}
