import type { IncomingMessage } from 'node:http';
import type { Connect, Plugin } from 'vite';

import { buffer } from 'node:stream/consumers';

import { detectRingsInPhoto } from '../detector/detectRings';
import { generateBlankPhoto, generateTarget } from '../targets/generateTarget';

function readOptions(request: IncomingMessage): string {
  return new URL(request.url ?? '', 'http://localhost').searchParams.get('options') ?? '{}';
}

function addRoute(
  middlewares: Connect.Server,
  route: string,
  createBody: (request: IncomingMessage) => Promise<Buffer | string>,
): void {
  middlewares.use(route, (request, response, next) => {
    createBody(request).then((body) => response.end(body), next);
  });
}

function addDeviceRoutes({ middlewares }: { middlewares: Connect.Server }): void {
  addRoute(middlewares, '/device/detect-rings', async (request) => {
    const options = JSON.parse(readOptions(request));
    const { detection } = await detectRingsInPhoto(await buffer(request), options);
    return JSON.stringify(detection);
  });
  addRoute(middlewares, '/device/target-photo', async (request) => {
    const { jpeg } = await generateTarget(JSON.parse(readOptions(request)));
    return jpeg;
  });
  addRoute(middlewares, '/device/blank-photo', () => generateBlankPhoto());
}

/** Gives the preview the real C++ detector and the target generator. */
export function createDeviceRoutesPlugin(): Plugin {
  return {
    name: 'device-routes',
    configureServer: addDeviceRoutes,
    configurePreviewServer: addDeviceRoutes,
  };
}
