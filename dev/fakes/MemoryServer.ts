import type { AxiosAdapter, AxiosProgressEvent, InternalAxiosRequestConfig } from 'axios';
import type { Reply, Request } from './MemoryApi';

import axios, { AxiosError, CanceledError } from 'axios';

import { createErrorReply, MemoryApi } from './MemoryApi';

export type CallFault =
  /** Handles the call after `delayMs`. `Infinity` never answers. */
  | { type: 'delay'; delayMs: number }
  /** The request never arrives. */
  | { type: 'drop_request' }
  /** The server handles the request, and its reply is lost. */
  | { type: 'drop_reply' }
  | { type: 'refuse'; status: number }
  /** A Wi-Fi sign-in page answers in the server's place. */
  | { type: 'html'; status: number };

export interface Call {
  /** Such as `PUT /files/<hash>`. */
  route: string;
  /** The status with which the API handled the call; null when it did not. */
  status: number | null;
  atMs: number;
}

const MS_PER_SECOND = 1000;

function waitUnlessAborted(delayMs: number, { signal }: InternalAxiosRequestConfig): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = delayMs === Infinity ? undefined : setTimeout(resolve, delayMs);
    signal?.addEventListener?.('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

function parseRequest(config: InternalAxiosRequestConfig): Request {
  const data: unknown = config.data;
  return {
    method: config.method?.toUpperCase() ?? 'GET',
    url: new URL(axios.getUri(config)),
    token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    etag: config.headers.get('If-None-Match')?.toString(),
    body: typeof data === 'string' ? JSON.parse(data) : data,
  };
}

/** The API behind an axios adapter that records calls, and can delay, drop or refuse the next one. */
export class MemoryServer extends MemoryApi {
  readonly calls: Call[] = [];
  uploadBytesPerSecond = Infinity;
  private faults: { routePrefix: string; fault: CallFault }[] = [];

  /** Applies `fault` to the next `callCount` calls whose route starts with `routePrefix`. */
  injectFault(routePrefix: string, fault: CallFault, callCount = 1): void {
    this.faults.push(...Array.from({ length: callCount }, () => ({ routePrefix, fault })));
  }

  clearFaults(): void {
    this.faults = [];
  }

  listCalls(routePrefix: string): Call[] {
    return this.calls.filter((call) => call.route.startsWith(routePrefix));
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const { status, data = '', etag } = await this.answerCall(config);
    // Serializing keeps the app from sharing objects with the server's state.
    const body = typeof data === 'string' || ArrayBuffer.isView(data) ? data : JSON.stringify(data);
    return { status, statusText: '', data: body, headers: etag ? { etag } : {}, config };
  };

  private takeFault(route: string): CallFault | undefined {
    const index = this.faults.findIndex(({ routePrefix }) => route.startsWith(routePrefix));
    return index === -1 ? undefined : this.faults.splice(index, 1)[0]?.fault;
  }

  private async answerCall(config: InternalAxiosRequestConfig): Promise<Reply> {
    const request = parseRequest(config);
    const route = `${request.method} ${request.url.pathname}`;
    const call: Call = { route, status: null, atMs: Date.now() };
    this.calls.push(call);

    const fault = this.takeFault(route);
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (fault?.type === 'drop_request') throw networkError;
    if (fault?.type === 'refuse') return createErrorReply(fault.status, 'injected_fault');
    if (fault?.type === 'html') return { status: fault.status, data: '<html>Guest Wi-Fi</html>' };
    if (fault?.type === 'delay') await waitUnlessAborted(fault.delayMs, config);
    if (ArrayBuffer.isView(request.body)) await this.receiveBytes(request.body.byteLength, config);

    const reply = this.handleRequest(request);
    call.status = reply.status;
    if (fault?.type === 'drop_reply') throw networkError;
    return reply;
  }

  private async receiveBytes(total: number, config: InternalAxiosRequestConfig): Promise<void> {
    const bytes = this.uploadBytesPerSecond;
    for (let loaded = bytes; loaded < total; loaded += bytes) {
      await waitUnlessAborted(MS_PER_SECOND, config);
      const progress = loaded / total;
      const event: AxiosProgressEvent = { loaded, total, bytes, progress, lengthComputable: true };
      config.onUploadProgress?.(event);
    }
  }
}
