import type { Profile } from '@/domain/roster';
import type { ApiSchemas } from '../apiTypes';
import type { SendRequest } from '../http';

export type LoginCredentials = ApiSchemas['Credentials'];

export function createBearerHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Keeps only the fields that a record's snapshots take. */
export function toProfile({ user, company }: ApiSchemas['Profile']): Profile {
  return { user, company: { id: company.id, name: company.name } };
}

export async function logIn(
  sendRequest: SendRequest,
  credentials: LoginCredentials,
): Promise<{ profile: Profile; accessToken: string; refreshToken: string }> {
  const { data } = await sendRequest<ApiSchemas['LoginResult']>({
    method: 'POST',
    url: '/auth/login',
    data: credentials,
  });
  return { profile: toProfile(data), accessToken: data.token, refreshToken: data.refreshToken };
}

/** The refresh token is not rotated, so a lost reply leaves it valid. */
export async function refreshAccessToken(
  sendRequest: SendRequest,
  refreshToken: string,
): Promise<string> {
  const { data } = await sendRequest<ApiSchemas['AccessToken']>({
    method: 'POST',
    url: '/auth/refresh',
    headers: createBearerHeader(refreshToken),
  });
  return data.token;
}

export async function logOut(sendRequest: SendRequest, refreshToken: string): Promise<void> {
  await sendRequest({
    method: 'POST',
    url: '/auth/logout',
    headers: createBearerHeader(refreshToken),
  });
}

export async function postPasswordReset(sendRequest: SendRequest, email: string): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/password-reset', data: { email } });
}
