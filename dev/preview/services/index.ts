import type { PlatformServices, RingDetector } from '@/platform/services';
import type { PreviewFileSystem } from './files';

import { lastDeviceEvent } from '../deviceSettings';
import { camera } from './camera';
import { documents } from './documents';
import { openFileSystem } from './files';
import { createImaging } from './imaging';
import { createHttpTransport, network } from './network';
import { computeSha256 } from './sha256';
import { credentials, storage } from './storage';

function createDetector(files: PreviewFileSystem): RingDetector {
  return {
    async detectRings(path, options) {
      const query = new URLSearchParams({ options: JSON.stringify(options) });
      const response = await fetch(`/device/detect-rings?${query}`, {
        method: 'POST',
        body: files.getBlob(path),
      });
      if (!response.ok) throw new Error(`The detector route answered ${response.status}.`);
      return response.json();
    },
  };
}

export async function createPreviewServices(): Promise<PlatformServices> {
  const files = await openFileSystem();
  return {
    camera,
    credentials,
    crypto: {
      createUuid: () => crypto.randomUUID(),
      hashText: (text) => computeSha256(new TextEncoder().encode(text)),
    },
    detector: createDetector(files),
    documents,
    files,
    http: createHttpTransport(files),
    imaging: createImaging(files),
    localization: {
      getLocale: () => navigator.language,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    network,
    rangeAids: {
      playSignal: (signal) => lastDeviceEvent.setValue(`Sounded the ${signal} signal`),
      setKeepAwake: (isEnabled) =>
        lastDeviceEvent.setValue(
          isEnabled ? 'Keeping the screen awake' : 'Letting the screen sleep',
        ),
    },
    storage,
  };
}
