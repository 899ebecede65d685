import type { Camera } from '@/platform/services';

import { deviceSettings, lastDeviceEvent } from '../deviceSettings';
import { createObservable } from '../observable';

/** Set while the app waits for a photo; `CameraDialog` answers it, with null to cancel. */
export const photoRequest = createObservable<{ resolve(photo: Blob | null): void } | null>(null);

export const camera: Camera = {
  requestPermission: async () => deviceSettings.getValue().isCameraAllowed,
  openSystemSettings: async () => lastDeviceEvent.setValue('Opened the system settings'),
  async takePhoto() {
    const photo = await new Promise<Blob | null>((resolve) => photoRequest.setValue({ resolve }));
    photoRequest.setValue(null);
    if (!photo) return { status: 'cancelled' };
    const { width, height } = await createImageBitmap(photo);
    return { status: 'captured', temporaryUri: URL.createObjectURL(photo), width, height };
  },
};
