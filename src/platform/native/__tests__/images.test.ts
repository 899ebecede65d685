import type { View } from 'react-native';

import { readdirSync, writeFileSync } from 'node:fs';
import { captureRef } from 'react-native-view-shot';

import NativeImageResizer from '@/specs/NativeImageResizer';
import NativeRingDetector from '@/specs/NativeRingDetector';

import { detector } from '../detector';
import { imaging } from '../imaging';
import { CachesDirectoryPath, DocumentDirectoryPath } from './fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fileSystemMock'));
jest.mock('react-native-quick-base64', () => jest.requireActual('./base64Mock'));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('@/specs/NativeImageResizer', () => ({ resizeImage: jest.fn() }));
jest.mock('@/specs/NativeRingDetector', () => ({ detectRings: jest.fn() }));

describe('resizeImage', () => {
  it('returns the bytes that the module wrote', async () => {
    jest.mocked(NativeImageResizer).resizeImage.mockImplementation(async (_path, outputPath) => {
      writeFileSync(outputPath, Uint8Array.of(255, 216));
    });

    expect(await imaging.resizeImage('a.jpg', 900)).toEqual(Uint8Array.of(255, 216));
  });

  it('removes a partial output when the module fails', async () => {
    jest.mocked(NativeImageResizer).resizeImage.mockImplementation(async (_path, outputPath) => {
      writeFileSync(outputPath, 'partial');
      throw new Error('Cannot write a JPEG');
    });

    await expect(imaging.resizeImage('a.jpg', 900)).rejects.toThrow('Cannot write a JPEG');

    expect(readdirSync(CachesDirectoryPath)).toEqual([]);
  });
});

it('sizes a view capture in pixels, which iOS would read as points', async () => {
  await imaging.captureView({} as View, { format: 'png', widthPx: 900, heightPx: 400 });

  expect(captureRef).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ width: 900, height: 400, sizeUnit: 'px' }),
  );
});

describe('detectRings', () => {
  const options = { targetType: 'bullseye' } as const;

  it('gives the module an absolute path and not a URI', async () => {
    await detector.detectRings('a.jpg', options);

    expect(jest.mocked(NativeRingDetector).detectRings.mock.lastCall).toEqual([
      `${DocumentDirectoryPath}/rangeseal/a.jpg`,
      options,
    ]);
  });

  it('rejects when the photo cannot be decoded', async () => {
    jest.mocked(NativeRingDetector).detectRings.mockRejectedValue(new Error('Cannot open'));

    await expect(detector.detectRings('a.jpg', options)).rejects.toThrow('Cannot open');
  });
});
