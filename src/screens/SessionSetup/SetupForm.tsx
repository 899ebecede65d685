import type { Course, Guard } from '@/domain/roster';

import Play from 'lucide-react-native/icons/play';

import { Button, SectionLabel } from '@/components/atoms';
import { FirearmFields, OfflinePill } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { formatCount } from '@/domain/formatting';
import { useSetupForm } from '@/hooks/session/useSetupForm';

import { CourseChoice } from './CourseChoice';
import { GuardCard } from './GuardCard';
import { GuardNotices } from './GuardNotices';
import { LaneSetupCard } from './LaneSetupCard';
import { LocationField } from './LocationField';
import { LowStorageNotice } from './LowStorageNotice';

interface Props {
  guards: Guard[];
  courses: Course[];
  repeatedRecordId?: string;
}

export function SetupForm({ guards, courses, repeatedRecordId }: Props) {
  const { form, course, suggestedLocations, selectCourse, submitSetup } = useSetupForm(
    guards,
    courses,
    repeatedRecordId,
  );

  const soleGuard = guards.length === 1 ? guards[0] : undefined;

  return (
    <Screen
      footer={
        <Button
          icon={Play}
          label={soleGuard ? 'Start session' : 'Start the line'}
          onPress={submitSetup}
        />
      }
      status={<OfflinePill />}
      subtitle={soleGuard ? undefined : `Firing line · ${formatCount(guards.length, 'guard')}`}
      title="Session setup"
    >
      {soleGuard && <GuardCard guard={soleGuard} state={course?.state} />}
      <LowStorageNotice />
      {guards.map((guard) => (
        <GuardNotices guard={guard} key={guard.id} state={course?.state} />
      ))}

      <SectionLabel>Course</SectionLabel>
      <CourseChoice
        courses={courses}
        error={form.formState.errors.courseId?.message}
        onSelect={selectCourse}
        selectedId={course?.id}
      />

      <LocationField form={form} suggestions={suggestedLocations} />

      <SectionLabel>{soleGuard ? 'Firearm' : 'Lanes and firearms'}</SectionLabel>
      {soleGuard ? (
        <FirearmFields
          control={form.control}
          getFieldName={(key) => `lanes.0.firearm.${key}` as const}
          setFocus={form.setFocus}
        />
      ) : (
        guards.map((guard, index) => (
          <LaneSetupCard form={form} guard={guard} index={index} key={guard.id} />
        ))
      )}
    </Screen>
  );
}
