import type { Catalog } from '@/domain/roster';
import type { ApiSchemas } from '../apiTypes';
import type { CachedCatalog } from '../catalogCache';
import type { SendRequest } from '../http';

import { checkBody } from '../http';

const LIST_URLS: Record<keyof Catalog, string> = {
  guards: '/roster',
  licenses: '/licenses',
  courses: '/courses',
};

interface ListBodies {
  guards: ApiSchemas['GuardList'];
  licenses: ApiSchemas['LicenseList'];
  courses: ApiSchemas['CourseList'];
}

/** `items` is null when the list is unchanged since `cached`. */
async function downloadList<Name extends keyof Catalog>(
  sendRequest: SendRequest,
  name: Name,
  cached: CachedCatalog | null,
): Promise<{ items: ListBodies[Name]['items'] | null; etag: string | null }> {
  const cachedEtag = cached?.etags[name];
  const response = await sendRequest<ListBodies[Name]>({
    url: LIST_URLS[name],
    headers: cachedEtag ? { 'If-None-Match': cachedEtag } : {},
  });
  if (cachedEtag && response.status === 304) return { items: null, etag: cachedEtag };
  checkBody(response, Array.isArray(response.data.items));
  const etag: unknown = response.headers.etag;
  return { items: response.data.items, etag: typeof etag === 'string' ? etag : null };
}

export async function downloadCatalog(
  sendRequest: SendRequest,
  cached: CachedCatalog | null,
): Promise<{ catalog: CachedCatalog; isChanged: boolean }> {
  const requestedAt = new Date().toISOString();
  const [guards, licenses, courses] = await Promise.all([
    downloadList(sendRequest, 'guards', cached),
    downloadList(sendRequest, 'licenses', cached),
    downloadList(sendRequest, 'courses', cached),
  ]);
  return {
    catalog: {
      guards: guards.items ?? cached?.guards ?? [],
      licenses: licenses.items ?? cached?.licenses ?? [],
      courses: courses.items ?? cached?.courses ?? [],
      etags: { guards: guards.etag, licenses: licenses.etag, courses: courses.etag },
      requestedAt,
    },
    isChanged: [guards, licenses, courses].some((list) => list.items !== null),
  };
}
