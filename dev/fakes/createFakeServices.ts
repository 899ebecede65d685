import type { CredentialStore, HttpTransport, PlatformServices } from '@/platform/services';

import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { AxiosError } from 'axios';

import { hashText } from '../builders';
import { FakeNetwork } from './FakeNetwork';
import { createJpegBytes, MemoryFileSystem } from './MemoryFileSystem';
import { MemoryServer } from './MemoryServer';
import { MemoryStorage } from './MemoryStorage';
import { ScriptedDetector } from './ScriptedDetector';

export interface FakeServices extends PlatformServices {
  detector: ScriptedDetector;
  files: MemoryFileSystem;
  network: FakeNetwork;
  storage: MemoryStorage;
  server: MemoryServer;
}

function createCredentialStore(): CredentialStore {
  let storedToken: string | null = null;
  const storeToken = (token: string | null): Promise<void> => {
    storedToken = token;
    return Promise.resolve();
  };
  return {
    getRefreshToken: () => Promise.resolve(storedToken),
    setRefreshToken: storeToken,
    removeRefreshToken: () => storeToken(null),
  };
}

function createTransport(
  server: MemoryServer,
  network: FakeNetwork,
  files: MemoryFileSystem,
): HttpTransport {
  return {
    baseUrl: 'https://rangeseal.test',
    adapter: (config) =>
      network.hasConnection
        ? server.adapter(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
    createFileBody: (path) => files.readUri(files.getUri(path)),
  };
}

/** Returns a phone that is online, has nothing stored and grants the camera. */
export function createFakeServices(server = new MemoryServer()): FakeServices {
  const files = new MemoryFileSystem();
  const network = new FakeNetwork();
  return {
    camera: {
      requestPermission: () => Promise.resolve(true),
      openSystemSettings: () => Promise.resolve(),
      takePhoto: () =>
        Promise.resolve({
          status: 'captured',
          temporaryUri: files.createTemporaryFile(),
          width: 1500,
          height: 2000,
        }),
    },
    credentials: createCredentialStore(),
    crypto: { hashText, createUuid: () => randomUUID() },
    detector: new ScriptedDetector(),
    documents: {
      readFont: (fontFamily) => readFile(`src/assets/fonts/${fontFamily}.ttf`),
      sharePdf: () => Promise.resolve(),
      removeSharedPdf: () => Promise.resolve(),
    },
    files,
    http: createTransport(server, network, files),
    imaging: {
      captureView: () => Promise.resolve(files.createTemporaryFile()),
      resizeImage: (path) => Promise.resolve(createJpegBytes(path)),
    },
    localization: { getTimeZone: () => 'America/New_York', getLocale: () => 'en-US' },
    network,
    rangeAids: { setKeepAwake: () => undefined, playSignal: () => undefined },
    server,
    storage: new MemoryStorage(),
  };
}
