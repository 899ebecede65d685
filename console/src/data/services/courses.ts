import type { Page, Schemas } from '../apiTypes';

import { callApi } from '../api';

export type Course = Schemas['Course'];
export type CourseContent = Schemas['CourseContent'];
export type CourseHistory = Schemas['CourseHistory'];
export type CourseTemplate = Schemas['CourseTemplate'];

export function fetchCourses(): Promise<Page<Course>> {
  return callApi('get', '/courses');
}

export function fetchCourseHistory(courseId: string): Promise<CourseHistory> {
  return callApi('get', '/courses/{course_id}', { path: { course_id: courseId } });
}

export function fetchCourseTemplates(): Promise<Page<CourseTemplate>> {
  return callApi('get', '/course-templates');
}

export function createCourse(body: CourseContent): Promise<Course> {
  return callApi('post', '/courses', { body });
}

export function publishCourseVersion(
  courseId: string,
  body: Schemas['CourseRevision'],
): Promise<Course> {
  return callApi('post', '/courses/{course_id}/versions', { path: { course_id: courseId }, body });
}

export function setCourseArchived(courseId: string, isArchived: boolean): Promise<Course> {
  return callApi('patch', '/courses/{course_id}', {
    path: { course_id: courseId },
    body: { isArchived },
  });
}
