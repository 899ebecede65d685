import type { PlatformServices } from '@/platform/services';

import { useSyncExternalStore } from 'react';

import { App } from '@/App';

import { CameraDialog } from './CameraDialog';
import { deviceSettings, SCREEN_SIZES } from './deviceSettings';
import { DevPanel } from './DevPanel';
import { watchLargeText } from './largeText';

export function Preview({ services }: { services: PlatformServices }) {
  const settings = useSyncExternalStore(deviceSettings.subscribe, deviceSettings.getValue);
  const { width, height } = SCREEN_SIZES[settings.screenSize];

  return (
    <div className="preview">
      <div
        className={settings.isTextLarge ? 'phone large-text' : 'phone'}
        data-testid="phone"
        ref={settings.isTextLarge ? watchLargeText : undefined}
        style={{ width, height }}
      >
        <App services={services} />
        <CameraDialog />
      </div>
      <DevPanel settings={settings} />
    </div>
  );
}
