import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { HttpTransport } from '@/platform/services';

import axios from 'axios';
import { z } from 'zod';

import { ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'params' | 'data' | 'responseType' | 'transformRequest'
> {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** An error status that the caller handles as a response. */
  acceptedStatus?: number;
  /** Receives the fraction of the request body that is sent, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

/** Rejects with `ApiError`. */
export type SendRequest = <Body>(request: ApiRequest) => Promise<AxiosResponse<Body>>;

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  missingHashes: z.array(z.string()).default([]),
});

/** `isExpected` tells whether the body holds what only the API would send, such as an echoed hash. */
export function checkBody({ status }: AxiosResponse<unknown>, isExpected: boolean): void {
  if (!isExpected) throw new ApiError({ type: 'unexpected_response', status });
}

function checkResponse(response: AxiosResponse<unknown>, request: ApiRequest): void {
  const { status, data } = response;
  if (status === 204 || status === 304) return;
  // A binary response type leaves the error body unparsed, but a 401 must still cause a refresh.
  if (request.responseType === 'arraybuffer' && status === 401) {
    throw new ApiError({ type: 'rejected', status, code: '', message: '', missingHashes: [] });
  }
  checkBody(response, typeof data === 'object' && data !== null);
  if (status < 300 || status === request.acceptedStatus) return;
  const errorBody = errorBodySchema.safeParse(data).data;
  if (errorBody) throw new ApiError({ type: 'rejected', status, ...errorBody });
  throw new ApiError({ type: 'unexpected_response', status });
}

/**
 * A request is aborted after `REQUEST_TIMEOUT_MS` without progress. The `timeout` option of axios
 * covers the whole call on Android, which would abort a large photo on a slow link.
 */
export function createRequestSender({ baseUrl, adapter }: HttpTransport): SendRequest {
  const client = axios.create({
    baseURL: baseUrl,
    adapter,
    validateStatus: null,
    // Repeats the name of an array parameter, without brackets.
    paramsSerializer: { indexes: null },
  });

  return async <Body>(request: ApiRequest) => {
    const { signal, onUploadProgress } = request;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    let isSettled = false;
    const restartTimer = (): void => {
      clearTimeout(timer);
      if (!isSettled) timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    };
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);

    let response: AxiosResponse<Body>;
    try {
      response = await client.request<Body>({
        ...request,
        signal: controller.signal,
        onDownloadProgress: restartTimer,
        onUploadProgress: ({ progress = 0 }) => {
          restartTimer();
          if (!isSettled) onUploadProgress?.(progress);
        },
      });
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      throw new ApiError({ type: axios.isCancel(error) ? 'timeout' : 'unreachable' });
    } finally {
      isSettled = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
    checkResponse(response, request);
    return response;
  };
}
