import type { PlaywrightTestConfig } from '@playwright/test';

import path from 'node:path';

import { getLocalUrl, getPorts, portOffset } from '../../dev/ports';

/** The tests run their own stack, beside that of `npm run dev`. */
const testPortOffset = portOffset + 100;
const ports = getPorts(testPortOffset);

export const apiUrl = getLocalUrl(ports.api);
export const previewUrl = getLocalUrl(ports.preview);
export const dataDirectory = path.resolve(`build/e2e/data-${testPortOffset}`);

const consoleDirectory = path.resolve(`build/console-${testPortOffset}`);

const serverOptions = {
  env: {
    CONSOLE_DIRECTORY: consoleDirectory,
    PUBLIC_URL: apiUrl,
    RANGESEAL_DATA_DIR: dataDirectory,
    RANGESEAL_PORT_OFFSET: String(testPortOffset),
  },
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  timeout: 600_000,
} as const;

/** The real server with an empty database, and production builds of the console and the preview. */
export const webServers: PlaywrightTestConfig['webServer'] = [
  {
    ...serverOptions,
    command: `npm run -s build -w console -- --outDir "${consoleDirectory}" --emptyOutDir --logLevel warn && rm -rf "${dataDirectory}" && npm run -s dev:server`,
    url: `${apiUrl}/health`,
  },
  {
    ...serverOptions,
    command: 'npx tsx dev/preview/serve.ts --built',
    url: previewUrl,
  },
];
