import sharp from 'sharp';

import { generateBlankPhoto, generateTarget } from '../../../dev/targets/generateTarget';
import { isRenderComplete } from '../renderCheck';

const WIDTH = 120;
const PHOTO_HEIGHT = 160;
const HEIGHT = 180;
const CAPTION = Buffer.from(
  '<svg width="60" height="6"><rect width="60" height="6" fill="white"/></svg>',
);

function createFlatImage(background: string, height = HEIGHT) {
  return sharp({ create: { width: WIDTH, height, channels: 3, background } });
}

async function createRender(photo: Buffer, hasCaption = true): Promise<Buffer> {
  const layers = [{ input: photo, left: 0, top: 0 }];
  if (hasCaption) layers.push({ input: CAPTION, left: 4, top: 168 });
  return createFlatImage('#0F1428').composite(layers).jpeg().toBuffer();
}

function checkRender(raw: Buffer, render: Buffer): boolean {
  return isRenderComplete(raw, render, PHOTO_HEIGHT / HEIGHT);
}

let photo: Buffer;

beforeAll(async () => {
  const options = { seed: 1, targetType: 'silhouette', longSidePx: PHOTO_HEIGHT } as const;
  photo = (await generateTarget(options)).jpeg;
});

test('accepts the photo with a caption', async () => {
  expect(checkRender(photo, await createRender(photo))).toBe(true);
});

test('accepts a photo of a blank sheet', async () => {
  const blankPhoto = await generateBlankPhoto(0, PHOTO_HEIGHT);
  expect(checkRender(blankPhoto, await createRender(blankPhoto))).toBe(true);
});

test.each(['white', 'black'])('refuses an all-%s render, even of such a photo', async (color) => {
  const flatImage = await createFlatImage(color).jpeg().toBuffer();
  expect(checkRender(flatImage, flatImage)).toBe(false);
});

test('refuses a render without the photo', async () => {
  const backdrop = await createFlatImage('#7FD6FF', PHOTO_HEIGHT).jpeg().toBuffer();
  expect(checkRender(photo, await createRender(backdrop))).toBe(false);
});

test('refuses a render without the caption', async () => {
  expect(checkRender(photo, await createRender(photo, false))).toBe(false);
});
