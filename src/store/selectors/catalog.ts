import type { Catalog } from '@/domain/roster';
import type { RootState } from '../rootReducer';

const EMPTY_CATALOG: Catalog = { guards: [], licenses: [], courses: [] };

function selectCatalog(state: RootState): Catalog {
  return state.catalog.cached ?? EMPTY_CATALOG;
}

export function selectGuards(state: RootState): Catalog['guards'] {
  return selectCatalog(state).guards;
}

export function selectLicenses(state: RootState): Catalog['licenses'] {
  return selectCatalog(state).licenses;
}

export function selectCourses(state: RootState): Catalog['courses'] {
  return selectCatalog(state).courses;
}

/** `unavailable` means that the catalog was never downloaded and no download is under way. */
export function selectCatalogStatus({
  catalog,
  connection,
}: RootState): 'loading' | 'unavailable' | 'ready' {
  if (catalog.cached) return 'ready';
  const isAwaitingFirstRefresh = connection.isOnline && catalog.refreshError === null;
  return catalog.isRefreshing || isAwaitingFirstRefresh ? 'loading' : 'unavailable';
}

export function selectIsRefreshing(state: RootState): boolean {
  return state.catalog.isRefreshing;
}

export function selectRefreshError(state: RootState): string | null {
  return state.catalog.refreshError;
}
