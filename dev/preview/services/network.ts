import type { HttpTransport, Network } from '@/platform/services';
import type { PreviewFileSystem } from './files';

import { AxiosError, getAdapter } from 'axios';

import { deviceSettings } from '../deviceSettings';

function isNetworkOn(): boolean {
  return deviceSettings.getValue().isNetworkOn;
}

export const network: Network = {
  isConnected: async () => isNetworkOn(),
  subscribe(listener) {
    let wasNetworkOn = isNetworkOn();
    return deviceSettings.subscribe(() => {
      if (isNetworkOn() === wasNetworkOn) return;
      wasNetworkOn = isNetworkOn();
      if (deviceSettings.getValue().isNetworkEventDelivered) listener(wasNetworkOn);
    });
  },
};

export function createHttpTransport(files: PreviewFileSystem): HttpTransport {
  const sendRequest = getAdapter('xhr');
  return {
    baseUrl: '/api',
    async adapter(config) {
      if (!isNetworkOn()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return sendRequest(config);
    },
    createFileBody: files.getBlob,
  };
}
