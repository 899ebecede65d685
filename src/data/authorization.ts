import type { ApiRequest, SendRequest } from './http';

import { ApiError, getApiFailure, hasResponseStatus } from './errors';
import { createBearerHeader, refreshAccessToken } from './services/auth';

const REFUSED_REFRESH_STATUSES = new Set([401, 403, 422]);

interface AuthorizationOptions {
  sendRequest: SendRequest;
  /** Null after a restart, because the access token is never stored. */
  accessToken: string | null;
  getRefreshToken: () => Promise<string | null>;
  /** Aborts every request. */
  signal: AbortSignal;
  /** Receives the API's error code. */
  onRefreshRefused: (code: string) => void;
}

/** Returns a sender that adds the Bearer header, and repeats a request once after a 401. */
export function createAuthorizedSender(options: AuthorizationOptions): SendRequest {
  const { sendRequest, getRefreshToken, signal, onRefreshRefused } = options;
  let { accessToken } = options;
  let pendingRefresh: Promise<string> | null = null;

  function requireSignIn(code: string): never {
    if (!signal.aborted) onRefreshRefused(code);
    throw new ApiError({ type: 'sign_in_required', code });
  }

  async function requestAccessToken(): Promise<string> {
    accessToken = null;
    const refreshToken = (await getRefreshToken()) ?? requireSignIn('token_missing');
    try {
      accessToken = await refreshAccessToken(sendRequest, refreshToken);
      return accessToken;
    } catch (error) {
      const failure = getApiFailure(error);
      if (failure?.type === 'rejected' && REFUSED_REFRESH_STATUSES.has(failure.status)) {
        requireSignIn(failure.code);
      }
      throw error;
    }
  }

  /** Concurrent callers share one refresh, and a late 401 uses the token that replaced its own. */
  async function getAccessToken(refusedToken?: string): Promise<string> {
    if (accessToken !== null && accessToken !== refusedToken) return accessToken;
    pendingRefresh ??= requestAccessToken().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  function authorizeRequest(request: ApiRequest, token: string): ApiRequest {
    return { ...request, signal, headers: { ...request.headers, ...createBearerHeader(token) } };
  }

  return async <Body>(request: ApiRequest) => {
    const token = await getAccessToken();
    try {
      return await sendRequest<Body>(authorizeRequest(request, token));
    } catch (error) {
      if (!hasResponseStatus(error, 401)) throw error;
      return sendRequest<Body>(authorizeRequest(request, await getAccessToken(token)));
    }
  };
}
