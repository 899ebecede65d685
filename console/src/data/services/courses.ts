import type { Page, Schemas } from '../apiTypes';

import { callApi } from '../api';

export function fetchCourses(): Promise<Page<Schemas['Course']>> {
  return callApi('get', '/courses');
}
