import type { RequestBody, Schemas } from '../apiTypes';

import { callAnonymousApi, callApi } from '../api';
import { hasStatus } from '../apiError';
import { setAccessToken } from '../httpClient';

export type Profile = Schemas['Profile'];
export type LinkAccount = Schemas['LinkAccount'];

/** Resolves to null when nobody is signed in, or the user is no longer an admin. */
export async function fetchProfile(): Promise<Profile | null> {
  try {
    const profile = await callApi('get', '/me');
    return profile.user.role === 'admin' ? profile : null;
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

export function requestPasswordReset(
  body: Schemas['PasswordResetRequest'],
): Promise<Schemas['PasswordResetReceipt']> {
  return callAnonymousApi('post', '/auth/password-reset', { body });
}

export function fetchLinkAccount(token: string): Promise<LinkAccount> {
  return callAnonymousApi('post', '/auth/password-link/lookup', { body: { token } });
}

/** For an admin, the response also sets the cookies of a new sign-in. */
export function setPassword(token: string, password: string): Promise<undefined> {
  return callAnonymousApi('post', '/auth/password-link/redeem', { body: { token, password } });
}
