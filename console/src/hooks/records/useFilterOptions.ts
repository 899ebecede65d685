import type { ComboboxItem } from '@mantine/core';

import { useDebouncedValue } from '@mantine/hooks';
import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchGuard, fetchGuards } from '~/data/services/guards';
import { fetchUsers } from '~/data/services/users';

import { useCourses } from '../courses/useCourseQueries';
import { useListQuery } from '../lists/useListQuery';

const MAX_PAGE_SIZE = 200;
const SEARCH_DEBOUNCE_MS = 200;

export function useUserOptions(): ComboboxItem[] {
  const { data } = useListQuery('users', fetchUsers, { pageSize: MAX_PAGE_SIZE });
  return data?.items.map((user) => ({ value: user.id, label: user.displayName })) ?? [];
}

export function useCourseOptions(): ComboboxItem[] {
  const { data } = useCourses();
  return data?.items.map((course) => ({ value: course.id, label: course.name })) ?? [];
}

/** Returns the guards that match `searchText`, and the selected one, which the field must name. */
export function useGuardOptions(
  searchText: string,
  selectedId: string | undefined,
): ComboboxItem[] {
  const [search] = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS);
  const { data: matches } = useListQuery('guards', fetchGuards, { search, status: 'all' });
  const { data: selected } = useQuery({
    queryKey: ['guard', selectedId],
    queryFn: selectedId ? () => fetchGuard(selectedId) : skipToken,
  });
  const guards = [...(matches?.items ?? []), ...(selected ? [selected] : [])];
  // The label becomes the search text once chosen, so it holds only words that the server matches.
  const labels = new Map(
    guards.map((guard) => [guard.id, `${guard.fullName} ${guard.employeeNo}`]),
  );
  return [...labels].map(([value, label]) => ({ value, label }));
}
