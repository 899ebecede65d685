import type { Detection, DetectionOptions } from '../../src/domain/detection';

import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';

/** Relative to the repository root, which is the working directory of every npm script. */
const CLI_PATH = path.resolve('build/ring-detector/ring-detector');
/** `kMaxImageSidePx` of the detector's core. */
const MAX_IMAGE_SIDE_PX = 2048;

export interface DetectionResult {
  detection: Detection | null;
  /** From the decoded pixels to the result. */
  elapsedMs: number;
}

/**
 * Runs the C++ detector, built by `npm run build:detector`, on an encoded photo or a photo's path.
 * Rejects when the photo cannot be decoded.
 */
export async function detectRingsInPhoto(
  photo: Buffer | string,
  options: DetectionOptions,
): Promise<DetectionResult> {
  const image = sharp(photo, { autoOrient: true });
  const { autoOrient: photoSize } = await image.metadata();
  const { data, info } = await image
    .resize(MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  const parameters: Record<string, number | string | undefined> = {
    ...options,
    width: info.width,
    height: info.height,
    photoWidth: photoSize.width,
    photoHeight: photoSize.height,
  };
  const cliArguments = Object.entries(parameters).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${String(value)}`],
  );
  const execution = promisify(execFile)(CLI_PATH, cliArguments);
  // A CLI that exits before it reads stdin rejects `execution` with the cause; EPIPE adds nothing.
  execution.child.stdin?.on('error', () => undefined).end(data);
  const { stdout } = await execution;
  return JSON.parse(stdout) as DetectionResult;
}
