import type { RequestBody, ResponseBody } from '../apiTypes';

import { callAnonymousApi, callApi } from '../api';
import { hasStatus } from '../apiError';
import { setAccessToken } from '../httpClient';

export type Profile = ResponseBody<'get', '/me'>;

/** Resolves to null when nobody is signed in. */
export async function fetchProfile(): Promise<Profile | null> {
  try {
    return await callApi('get', '/me');
  } catch (error) {
    if (hasStatus(error, 401)) return null;
    throw error;
  }
}

export async function signIn(body: RequestBody<'post', '/auth/console/login'>): Promise<Profile> {
  const { token, ...profile } = await callAnonymousApi('post', '/auth/console/login', { body });
  setAccessToken(token);
  return profile;
}

export async function signOut(): Promise<void> {
  await callAnonymousApi('post', '/auth/console/logout');
  setAccessToken(null);
}
