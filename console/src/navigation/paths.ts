export function getGuardPath(guardId: string): string {
  return `/guards/${guardId}`;
}

export function getCoursePath(courseId: string): string {
  return `/courses/${courseId}`;
}

export function getRecordPath(recordId: string): string {
  return `/records/${recordId}`;
}
