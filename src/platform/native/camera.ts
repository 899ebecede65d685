import type { Camera } from '../services';

import { Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

export const camera: Camera = {
  async requestPermission() {
    const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
    return (await request(permission)) === RESULTS.GRANTED;
  },

  openSystemSettings: () => openSettings('application'),

  async takePhoto() {
    // With no size or quality option, the picker returns the camera's image at full size.
    const { didCancel, errorCode, errorMessage, assets } = await launchCamera({
      mediaType: 'photo',
      presentationStyle: 'fullScreen',
    });
    if (didCancel) return { status: 'cancelled' };
    if (errorCode === 'camera_unavailable') return { status: 'unavailable' };
    if (errorCode) throw new Error(`launchCamera failed with ${errorCode}: ${errorMessage ?? ''}`);

    // Android reports a side of 0 or -1 for a file that it cannot decode.
    const { uri, width = 0, height = 0 } = assets?.[0] ?? {};
    if (uri === undefined || width <= 0 || height <= 0) {
      throw new Error(`launchCamera returned no readable photo: width ${width}, height ${height}.`);
    }
    return { status: 'captured', temporaryUri: uri, width, height };
  },
};
