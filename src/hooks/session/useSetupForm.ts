import type { Course, Guard } from '@/domain/roster';
import type { Setup } from '@/domain/sessionSetup';
import type { Navigation } from '@/navigation/routes';

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  createSetupDrafts,
  findDefaultCourse,
  findLastFirearm,
  listRecentLocations,
  setupSchema,
} from '@/domain/sessionSetup';
import { useFeedback } from '@/hooks/feedback/useFeedback';
import { useLeaveConfirmation } from '@/hooks/feedback/useLeaveConfirmation';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useToday } from '@/hooks/ui/useToday';
import { getRunnerParams } from '@/navigation/sessionRoutes';
import { useServices } from '@/platform/ServicesContext';
import {
  createDrafts,
  getErrorMessage,
  selectDrafts,
  selectLicenses,
  selectProfile,
  selectRecordSummaries,
  selectUnreflectedRecords,
} from '@/store';

import { SAVE_ERROR_MESSAGE } from './useDraftEditor';

const SUGGESTED_LOCATION_COUNT = 3;

/** The setup of one session for each of `guards`, prefilled from their earlier sessions. */
export function useSetupForm(guards: Guard[], courses: Course[], repeatedRecordId?: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const { crypto, localization } = useServices();
  const { showToast } = useFeedback();
  const today = useToday();
  const profile = useAppSelector(selectProfile);
  const licenses = useAppSelector(selectLicenses);
  const records = useAppSelector(selectRecordSummaries);
  const unreflectedRecords = useAppSelector(selectUnreflectedRecords);
  const recentLocations = listRecentLocations(useAppSelector(selectDrafts), records);
  // Made once, so that a repeated submit names the same sessions and creates nothing new.
  const [ids] = useState(() => ({
    lineId: crypto.createUuid(),
    shooters: guards.map((guard) => ({ guard, sessionId: crypto.createUuid() })),
  }));

  const [defaultValues] = useState((): Setup => {
    const repeated = records.find(({ id }) => id === repeatedRecordId);
    const course =
      courses.find(({ id }) => id === repeated?.courseId) ??
      findDefaultCourse(courses, guards, records);
    const todaysLocation = recentLocations.find(({ date }) => date === today)?.location;
    return {
      courseId: course?.id ?? '',
      location: repeated?.details?.location ?? todaysLocation ?? '',
      lanes: guards.map((guard, index) => ({
        laneNumber: String(index + 1),
        firearm:
          repeated?.details?.firearm ??
          findLastFirearm(guard, course?.firearmType ?? 'handgun', unreflectedRecords),
      })),
    };
  });
  const form = useForm<Setup, unknown, Setup>({
    defaultValues,
    resolver: zodResolver(setupSchema),
  });
  const courseId = useWatch({ control: form.control, name: 'courseId' });
  const course = courses.find(({ id }) => id === courseId);

  const allowLeaving = useLeaveConfirmation(form.formState.isDirty, {
    title: 'Leave this setup?',
    message: 'What you entered here will be lost.',
    confirmLabel: 'Leave',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });

  /** Another firearm type brings each guard's last firearm of that type, unless one was typed. */
  function selectCourse({ id, firearmType }: Course): void {
    form.setValue('courseId', id, { shouldValidate: form.formState.isSubmitted });
    const previousType = course?.firearmType ?? 'handgun';
    if (firearmType === previousType) return;
    for (const [index, guard] of guards.entries()) {
      const name = `lanes.${index}.firearm` as const;
      if (form.getFieldState(name).isDirty) continue;
      const firearm = findLastFirearm(guard, firearmType, unreflectedRecords);
      for (const key of ['make', 'model', 'serial', 'caliber'] as const) {
        form.resetField(`${name}.${key}`, { defaultValue: firearm[key] });
      }
    }
  }

  async function startSessions(setup: Setup): Promise<void> {
    if (!course) return form.setError('courseId', { message: 'Choose a course.' });
    const drafts = createSetupDrafts(setup, {
      ...ids,
      profile,
      course,
      licenses,
      startedAt: new Date().toISOString(),
      timeZone: localization.getTimeZone(),
    });
    try {
      await dispatch(createDrafts(drafts));
    } catch (error) {
      return showToast(getErrorMessage(error, SAVE_ERROR_MESSAGE), 'error');
    }
    allowLeaving();
    const [params] = drafts.map((draft) => getRunnerParams(draft));
    navigation.reset({ routes: [{ name: 'Home' }, { name: 'StageRunner', params }] });
  }

  return {
    form,
    course,
    suggestedLocations: recentLocations
      .slice(0, SUGGESTED_LOCATION_COUNT)
      .map(({ location }) => location),
    selectCourse,
    submitSetup: form.handleSubmit(startSessions, (errors) => {
      // The form focuses an invalid text field by itself; the course list may be scrolled away.
      if (errors.courseId) showToast('Choose the course first.', 'warning');
    }),
  };
}
