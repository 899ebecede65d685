import type { Random } from './random';

import sharp from 'sharp';

import { exposeImage } from './exposure';

export type ExifOrientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

/** How to store upright pixels so that each orientation restores them. Sharp mirrors first. */
const STORAGE_TRANSFORMS = {
  1: { isMirrored: false, degrees: 0 },
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 270 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 90 },
};

/** Turns a drawn scene into a camera's JPEG: defocus, lighting, noise and compression. */
export async function photographScene(
  random: Random,
  svg: string,
  isField: boolean,
  orientation: ExifOrientation,
): Promise<Buffer> {
  const { data, info } = await sharp(Buffer.from(svg))
    .removeAlpha()
    .blur({ sigma: isField ? random.getUniform(0.5, 1.4) : 0.6, minAmplitude: 0.05 })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  exposeImage(random, { pixels, width, height }, isField);

  const { isMirrored, degrees } = STORAGE_TRANSFORMS[orientation];
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .flop(isMirrored)
    .rotate(degrees)
    .withMetadata({ orientation })
    .jpeg({ quality: isField ? random.getInteger(60, 92) : 88, optimiseCoding: false })
    .toBuffer();
}
