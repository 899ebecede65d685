import type { AxiosRequestConfig } from 'axios';
import type { ApiPath, HttpMethod, RequestArguments, ResponseBody } from './apiTypes';

import { sendAnonymousRequest, sendRequest } from './httpClient';

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
  timeoutMs?: number;
}

function buildRequestConfig(
  method: HttpMethod,
  pathTemplate: string,
  { path = {}, query, body, timeoutMs }: UntypedOptions = {},
): AxiosRequestConfig {
  const url = pathTemplate.replaceAll(/{(\w+)}/g, (_match, name: string) =>
    encodeURIComponent(path[name] ?? ''),
  );
  return { method, url, params: query, data: body, timeout: timeoutMs };
}

function createApiCaller(send: typeof sendRequest) {
  return async <Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    pathTemplate: Path,
    ...[options]: RequestArguments<Method, Path>
  ): Promise<ResponseBody<Method, Path>> => {
    const config = buildRequestConfig(method, pathTemplate, options);
    const response = await send<ResponseBody<Method, Path>>(config);
    return response.data;
  };
}

/** Calls a route of openapi.json as the signed-in admin. Rejects with an `ApiError`. */
export const callApi = createApiCaller(sendRequest);

/** Calls a route that takes no access token. Rejects with an `ApiError`. */
export const callAnonymousApi = createApiCaller(sendAnonymousRequest);

/** Fetches a binary response, named by its Content-Disposition header. Has no timeout. */
export async function fetchFile<Path extends ApiPath<'get'>>(
  pathTemplate: Path,
  ...[options]: RequestArguments<'get', Path>
): Promise<File> {
  const { data, headers } = await sendRequest<Blob>({
    ...buildRequestConfig('get', pathTemplate, options),
    responseType: 'blob',
    timeout: 0,
  });
  const fileName = /filename="?([^";]+)/.exec(String(headers['content-disposition']))?.[1];
  return new File([data], fileName ?? 'download', { type: data.type });
}
