import type { HttpTransport } from '../services';

import { getAdapter } from 'axios';

import { files } from './files';

export function createHttpTransport(baseUrl: string): HttpTransport {
  return {
    baseUrl,
    adapter: getAdapter('xhr'),
    // React Native's XMLHttpRequest reads the file natively, so the bytes never enter JavaScript.
    createFileBody: (path) => ({ uri: files.getUri(path) }),
  };
}
