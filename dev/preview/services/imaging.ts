import type { Imaging } from '@/platform/services';
import type { PreviewFileSystem } from './files';

import { toBlob } from 'html-to-image';

const CAPTURE_QUALITY = 0.9;
const RESIZE_QUALITY = 0.75;

export function createImaging(files: PreviewFileSystem): Imaging {
  return {
    async captureView(view, { format, widthPx, heightPx }) {
      // react-native-web's view references are DOM elements.
      const blob = await toBlob(view as unknown as HTMLElement, {
        canvasHeight: heightPx,
        canvasWidth: widthPx,
        pixelRatio: 1,
        quality: CAPTURE_QUALITY,
        type: format === 'jpg' ? 'image/jpeg' : 'image/png',
      });
      if (!blob) throw new Error('The view capture produced no image.');
      return URL.createObjectURL(blob);
    },
    async resizeImage(path, maxSidePx) {
      const image = await createImageBitmap(files.getBlob(path));
      const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
      const canvas = new OffscreenCanvas(
        Math.round(image.width * scale),
        Math.round(image.height * scale),
      );
      const context = canvas.getContext('2d');
      if (!context) throw new Error('OffscreenCanvas has no 2d context.');
      context.fillStyle = 'white';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.imageSmoothingQuality = 'medium';
      context.drawImage(image, 0, 0, canvas.width, canvas.height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: RESIZE_QUALITY });
      return new Uint8Array(await jpeg.arrayBuffer());
    },
  };
}
