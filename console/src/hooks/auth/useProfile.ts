import type { UseQueryResult } from '@tanstack/react-query';
import type { Profile } from '~/data/services/auth';

import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { PROFILE_QUERY_KEY } from '~/data/queryClient';
import { fetchProfile } from '~/data/services/auth';

export const ProfileContext = createContext<Profile | null>(null);

/** `data` is null when nobody is signed in. */
export function useProfileQuery(): UseQueryResult<Profile | null> {
  return useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: fetchProfile, staleTime: 60_000 });
}

/** Returns the signed-in admin and their company. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile must be called below AdminLayout.');
  return profile;
}
