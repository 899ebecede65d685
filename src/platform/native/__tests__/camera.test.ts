import type { ImagePickerResponse } from 'react-native-image-picker';

import { Image, Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { camera } from '../camera';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

function takePhoto(response: ImagePickerResponse, uprightSize = { width: 3, height: 4 }) {
  jest.spyOn(Image, 'getSize').mockImplementation(async () => uprightSize);
  jest.mocked(launchCamera).mockResolvedValue(response);
  return camera.takePhoto();
}

describe('requestPermission', () => {
  it.each([
    ['android', 'android.permission.CAMERA'],
    ['ios', 'ios.permission.CAMERA'],
  ] as const)('requests the camera permission of %s', async (os, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', os);

    await camera.requestPermission();

    expect(request).toHaveBeenLastCalledWith(expectedPermission);
  });

  it.each([
    ['granted', true],
    ['denied', false],
    ['blocked', false],
    ['unavailable', false],
  ] as const)('maps %s to %s', async (status, expectedResult) => {
    jest.mocked(request).mockResolvedValue(status);

    expect(await camera.requestPermission()).toBe(expectedResult);
  });
});

describe('takePhoto', () => {
  it('returns the photo', async () => {
    const result = await takePhoto({ assets: [{ uri: 'file:///a.jpg', width: 3, height: 4 }] });

    expect(result).toEqual({
      status: 'captured',
      temporaryUri: 'file:///a.jpg',
      width: 3,
      height: 4,
    });
  });

  it('returns the upright size of a transposed photo, which the picker reports unrotated', async () => {
    const assets = [{ uri: 'file:///a.jpg', width: 4000, height: 3000 }];

    const result = await takePhoto({ assets }, { width: 3000, height: 4000 });

    expect(result).toMatchObject({ width: 3000, height: 4000 });
  });

  it('reports a cancellation', async () => {
    expect(await takePhoto({ didCancel: true })).toEqual({ status: 'cancelled' });
  });

  it('reports a device without a camera', async () => {
    expect(await takePhoto({ errorCode: 'camera_unavailable' })).toEqual({ status: 'unavailable' });
  });

  it('rejects with the message of any other error', async () => {
    const result = takePhoto({ errorCode: 'others', errorMessage: 'Activity error' });

    await expect(result).rejects.toThrow('Activity error');
  });

  it('rejects a file that cannot be decoded', async () => {
    const result = takePhoto({ assets: [{ uri: 'file:///a.jpg' }] }, { width: 0, height: 0 });

    await expect(result).rejects.toThrow('Cannot decode the photo');
  });

  it('rejects a response without a photo', async () => {
    await expect(takePhoto({ assets: [] })).rejects.toThrow('returned no photo');
  });
});
