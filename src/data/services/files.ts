import type { ApiSchemas } from '../apiTypes';
import type { SendRequest } from '../http';

import { checkBody } from '../http';

/** `body` comes from `HttpTransport.createFileBody`. A 409 means that the server has the file. */
export async function uploadFile(
  sendRequest: SendRequest,
  hash: string,
  body: unknown,
  onUploadProgress: (fraction: number) => void,
): Promise<void> {
  const response = await sendRequest<ApiSchemas['FileReceipt' | 'FileDuplicateError']>({
    method: 'PUT',
    url: `/files/${hash}`,
    data: body,
    // By default, axios would serialize the body's `{uri}` as JSON.
    transformRequest: [(data: unknown) => data],
    headers: { 'Content-Type': 'application/octet-stream' },
    acceptedStatus: 409,
    onUploadProgress,
  });
  checkBody(response, response.data.sha256 === hash);
}

export async function downloadFile(sendRequest: SendRequest, hash: string): Promise<Uint8Array> {
  const { data } = await sendRequest<ArrayBuffer>({
    url: `/files/${hash}`,
    responseType: 'arraybuffer',
  });
  return new Uint8Array(data);
}
