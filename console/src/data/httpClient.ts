import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import axios from 'axios';

import { hasStatus, parseApiError } from './apiError';

const TIMEOUT_MS = 15_000;

const httpClient = axios.create({
  timeout: TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  xsrfCookieName: 'csrf_refresh_token',
  xsrfHeaderName: 'X-CSRF-TOKEN',
});

/** Kept in memory only. A reload gets a new one with the HttpOnly refresh cookie. */
let accessToken: string | null = null;
let pendingRefresh: Promise<string> | null = null;

/** Sends a request with no access token. Rejects with an `ApiError`. */
export async function sendAnonymousRequest<Data>(
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Data>> {
  try {
    return await httpClient.request<Data>(config);
  } catch (error) {
    throw await parseApiError(error);
  }
}

export function setAccessToken(token: string | null): void {
  accessToken = token;
}

/** Concurrent callers share one request. */
function refreshAccessToken(): Promise<string> {
  pendingRefresh ??= sendAnonymousRequest<{ token: string }>({
    method: 'post',
    url: '/auth/console/refresh',
  })
    .then(({ data }) => (accessToken = data.token))
    .finally(() => {
      pendingRefresh = null;
    });
  return pendingRefresh;
}

export async function getAccessToken(): Promise<string> {
  return accessToken ?? refreshAccessToken();
}

/** Sends a request as the signed-in admin, and repeats it once with a new token after a 401. */
export async function sendRequest<Data>(config: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
  const sendWithToken = (token: string): Promise<AxiosResponse<Data>> =>
    sendAnonymousRequest({ ...config, headers: { Authorization: `Bearer ${token}` } });

  const token = await getAccessToken();
  try {
    return await sendWithToken(token);
  } catch (error) {
    if (!hasStatus(error, 401)) throw error;
    if (accessToken === token) accessToken = null;
    return sendWithToken(await getAccessToken());
  }
}
