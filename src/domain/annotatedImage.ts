import type { Size } from './geometry';

const PHOTO_LONG_SIDE_PX = 2000;
/** The caption's height as a share of the image's width. */
export const CAPTION_ASPECT_RATIO = 0.15;

/** In pixels. The upright photo fills the width and the top `photoHeight`; the caption is below it. */
export function getAnnotatedImageSize(photo: Size): Size & { photoHeight: number } {
  const scale = PHOTO_LONG_SIDE_PX / Math.max(photo.width, photo.height);
  const width = Math.round(photo.width * scale);
  const photoHeight = Math.round(photo.height * scale);
  return { width, height: photoHeight + Math.round(width * CAPTION_ASPECT_RATIO), photoHeight };
}
