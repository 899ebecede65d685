import type { Imaging } from '../services';

import { readFile } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'react-native-quick-base64';
import { captureRef } from 'react-native-view-shot';

import NativeImageResizer from '@/specs/NativeImageResizer';

import { getAbsolutePath, withTemporaryPath } from './paths';

const CAPTURE_JPEG_QUALITY = 0.9;

export const imaging: Imaging = {
  captureView: (view, { format, widthPx, heightPx }) =>
    captureRef(view, {
      format,
      quality: CAPTURE_JPEG_QUALITY,
      width: widthPx,
      height: heightPx,
      sizeUnit: 'px',
    }),

  resizeImage: (path, maxSidePx) =>
    withTemporaryPath(async (outputPath) => {
      await NativeImageResizer.resizeImage(getAbsolutePath(path), outputPath, maxSidePx);
      return toByteArray(await readFile(outputPath, 'base64'));
    }),
};
