import type { TargetImage } from '@/domain/target';
import type { Phone } from '../support/phone';

import sharp from 'sharp';

import { getAnnotatedImageSize } from '@/domain/annotatedImage';
import { pairCircles } from '@/domain/sheetAlignment';

import { expect, test } from '../support/fixtures';
import {
  createSilhouette,
  EditorPage,
  readDraft,
  readEvidenceFiles,
  readLastTarget,
  startScoringSession,
} from '../support/scoringEditor';
import { saveScore } from '../support/sessionFlow';

const THUMBNAIL_SIDE_PX = 96;

async function readAnnotatedImage(phone: Phone): Promise<{ target: TargetImage; image: Buffer }> {
  const target = await readLastTarget(phone);
  return { target, image: (await readEvidenceFiles(phone))[target.annotatedHash] ?? Buffer.of() };
}

/** Returns the mean difference, out of 255, between the upright photo and the image's photo area. */
async function measurePhotoDifference(
  photo: Buffer,
  image: Buffer,
  target: TargetImage,
): Promise<number> {
  const { width, photoHeight } = getAnnotatedImageSize(target);
  const [expected = [], actual = []] = await Promise.all(
    [
      sharp(photo, { autoOrient: true }),
      sharp(image).extract({ left: 0, top: 0, width, height: photoHeight }),
    ].map(async (picture) => [
      ...(await picture
        .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, { fit: 'fill' })
        .raw()
        .toBuffer()),
    ]),
  );
  const sum = expected.reduce(
    (total, value, index) => total + Math.abs(value - (actual[index] ?? 0)),
    0,
  );
  return sum / expected.length;
}

/** Counts the hits that have the marker's orange within two radii of their center. */
async function countMarkedHits(image: Buffer, target: TargetImage): Promise<number> {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const scale = info.width / target.width;
  return target.hits.filter(({ x, y, radius }) => {
    const start = (Math.round(y * scale) * info.width + Math.round((x - 2 * radius) * scale)) * 3;
    const row = data.subarray(start, start + Math.round(radius * scale) * 3);
    return row.some((red, index) => index % 3 === 0 && red > 225 && (row[index + 2] ?? 0) < 130);
  }).length;
}

test.beforeEach(({ company, phone }) => startScoringSession(company, phone));

for (const exifOrientation of [1, 2, 3, 4, 5, 6, 7, 8] as const) {
  test(`photo, hits and annotated image agree for EXIF orientation ${exifOrientation}`, async ({
    phone,
  }) => {
    const generated = await createSilhouette({ exifOrientation });
    await EditorPage.open(phone, generated);
    await saveScore(phone);

    const { target, image } = await readAnnotatedImage(phone);
    expect(pairCircles(target.hits, generated.truth.holes)).toHaveLength(10);
    expect(await measurePhotoDifference(generated.jpeg, image, target)).toBeLessThan(5);
    expect(await countMarkedHits(image, target)).toBe(10);
  });
}

test.describe('on a screen with three pixels per dp', () => {
  test.use({ deviceScaleFactor: 3 });

  test('a small photo, saved while zoomed in, gives a whole image of at least 1600 px', async ({
    phone,
  }) => {
    const generated = await createSilhouette({ longSidePx: 1200 });
    await EditorPage.open(phone, generated);
    await phone.pressButton('Zoom in');
    await saveScore(phone);

    const { target, image } = await readAnnotatedImage(phone);
    expect((await sharp(image).metadata()).height).toBeGreaterThanOrEqual(1600);
    expect(await measurePhotoDifference(generated.jpeg, image, target)).toBeLessThan(5);
  });
});

test('a blank render is refused, and the photo stays for another try', async ({ phone }) => {
  await EditorPage.open(phone, await createSilhouette());
  // The preview captures a view by drawing it on a canvas element.
  await phone.page.evaluate(() => {
    CanvasRenderingContext2D.prototype.drawImage = () => {};
  });

  await phone.pressButton('Save score');

  await expect(phone.getText('The scored image came out blank. Save again.')).toBeVisible();
  const { content, pendingPhotos } = await readDraft(phone);
  expect(content.targetImages).toEqual([]);
  expect(Object.keys(await readEvidenceFiles(phone))).toEqual([pendingPhotos[0]?.rawHash]);
});
