import type { Camera } from '../services';

import { Image, Platform } from 'react-native';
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

    const uri = assets?.[0]?.uri;
    if (uri === undefined) throw new Error('launchCamera returned no photo.');
    // On Android, the picker's own width and height are exchanged for EXIF orientations 5 and 7.
    const { width, height } = await Image.getSize(uri);
    if (width <= 0 || height <= 0) {
      throw new Error(`Cannot decode the photo at ${uri}: width ${width}, height ${height}.`);
    }
    return { status: 'captured', temporaryUri: uri, width, height };
  },
};
