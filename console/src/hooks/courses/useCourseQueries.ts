import type { UseQueryResult } from '@tanstack/react-query';
import type { CourseSnapshot } from '@/domain/course';
import type { Page } from '~/data/apiTypes';
import type { Course, CourseHistory, CourseTemplate } from '~/data/services/courses';

import { useQuery } from '@tanstack/react-query';
import { useParams, useSearchParams } from 'react-router';

import { fetchCourseHistory, fetchCourses, fetchCourseTemplates } from '~/data/services/courses';

interface CourseVersion {
  query: UseQueryResult<CourseHistory>;
  course: CourseSnapshot | undefined;
  latest: CourseSnapshot | undefined;
}

/** Loads the route's course at the URL's `version`, or at its latest one. */
export function useCourseVersion(): CourseVersion {
  const { courseId = '' } = useParams();
  const [searchParams] = useSearchParams();
  const query = useQuery({
    queryKey: ['course', courseId],
    queryFn: () => fetchCourseHistory(courseId),
    // An editor must not start from a cached, outdated version.
    gcTime: 0,
  });
  const snapshots = query.data?.versions.map(({ snapshot }) => snapshot) ?? [];
  const [latest] = snapshots;
  const course =
    snapshots.find(({ version }) => String(version) === searchParams.get('version')) ?? latest;
  return { query, course, latest };
}

export function useCourses(): UseQueryResult<Page<Course>> {
  return useQuery({ queryKey: ['courses'], queryFn: fetchCourses });
}

export function useCourseTemplates(): UseQueryResult<Page<CourseTemplate>> {
  return useQuery({ queryKey: ['courseTemplates'], queryFn: fetchCourseTemplates });
}
