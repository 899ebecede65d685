import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, hasStatus } from './apiError';

export const PROFILE_QUERY_KEY = ['profile'];

/** Drops every cached response. A null profile sends the router to the sign-in page. */
export function clearSignedInState(): void {
  queryClient.setQueryData(PROFILE_QUERY_KEY, null);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== PROFILE_QUERY_KEY[0] });
}

function handleError(error: Error): void {
  if (hasStatus(error, 401)) clearSignedInState();
}

function shouldRetry(failureCount: number, error: Error): boolean {
  const isClientError = error instanceof ApiError && error.status !== null && error.status < 500;
  return !isClientError && failureCount < 1;
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleError }),
  mutationCache: new MutationCache({
    onError: handleError,
    // A write can change any page, so every mounted query refetches, and the rest do on next use.
    onSuccess: () => void queryClient.invalidateQueries(),
  }),
  // 'always' makes a request fail visibly while offline, instead of pausing it.
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetry },
    mutations: { networkMode: 'always' },
  },
});
