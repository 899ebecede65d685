import type { PlatformServices } from '../services';

import { camera } from './camera';
import { credentials } from './credentials';
import { crypto } from './crypto';
import { detector } from './detector';
import { documents } from './documents';
import { files } from './files';
import { createHttpTransport } from './http';
import { imaging } from './imaging';
import { localization } from './localization';
import { createNetwork } from './network';
import { rangeAids } from './rangeAids';
import { storage } from './storage';

export function createNativeServices(apiUrl: string): PlatformServices {
  return {
    camera,
    credentials,
    crypto,
    detector,
    documents,
    files,
    http: createHttpTransport(apiUrl),
    imaging,
    localization,
    network: createNetwork(),
    rangeAids,
    storage,
  };
}
