import type { Locator } from '@playwright/test';
import type { GeneratedTarget } from '../../dev/targets/generateTarget';

import { PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';
import sharp from 'sharp';

import { buildTargetImage } from '../../dev/builders';
import { generateTarget } from '../../dev/targets/generateTarget';
import { TestCompany } from '../support/company';
import { getButton } from '../support/console';
import { downloadBytes } from '../support/download';
import { expect, test } from '../support/fixtures';

const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
/** A field photo has perspective and uneven light, so no mirror image or rotation resembles it. */
const PHOTO_OPTIONS = {
  seed: 1,
  targetType: 'silhouette',
  difficulty: 'field',
  longSidePx: 400,
} as const;
const SAMPLE_SIDE_PX = 32;
/** Out of 255. Re-encoding gives less than 1, and a wrong orientation more than 20. */
const MAX_MEAN_DIFFERENCE = 8;

// The tests only read, so they share one record.
let company: TestCompany;
let recordId: string;
let uprightTarget: GeneratedTarget;

/** Stage n has the same photo, stored with EXIF orientation n. Every scored image is upright. */
async function addRecordWithEveryOrientation(): Promise<string> {
  const course = await company.addCourse({
    stages: EXIF_ORIENTATIONS.map(() => ({
      distanceYards: 7,
      rounds: 10,
      ringValues: [10, 10, 9, 8, 7],
    })),
  });
  const { jpeg: uprightPhoto, truth } = uprightTarget;
  const annotatedHash = await company.instructorApi.uploadFile(
    await sharp(uprightPhoto).jpeg().toBuffer(),
  );
  const targetImages = await Promise.all(
    EXIF_ORIENTATIONS.map(async (exifOrientation) => {
      const { jpeg } = await generateTarget({ ...PHOTO_OPTIONS, exifOrientation });
      return buildTargetImage({
        stageOrder: exifOrientation,
        width: truth.width,
        height: truth.height,
        hits: [],
        rawHash: await company.instructorApi.uploadFile(jpeg),
        annotatedHash,
      });
    }),
  );
  const guard = await company.addGuard();
  const { record } = await company.addRecord({ guard, course, content: { targetImages } });
  return record.id;
}

/** Ignores any EXIF tag, as a PDF reader does. */
function samplePixels(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .resize(SAMPLE_SIDE_PX, SAMPLE_SIDE_PX, { fit: 'fill' })
    .greyscale()
    .removeAlpha()
    .raw()
    .toBuffer();
}

async function isUprightPhoto(image: Buffer): Promise<boolean> {
  const [expected, actual] = await Promise.all([
    samplePixels(uprightTarget.jpeg),
    samplePixels(image),
  ]);
  const totalDifference = expected.reduce(
    (sum, value, index) => sum + Math.abs(value - (actual[index] ?? 0)),
    0,
  );
  return totalDifference / expected.length < MAX_MEAN_DIFFERENCE;
}

/** Returns a PNG of the image as the browser orients it. */
async function readDisplayedImage(image: Locator): Promise<Buffer> {
  const dataUrl = await image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    const canvas = document.createElement('canvas');
    canvas.width = element.naturalWidth;
    canvas.height = element.naturalHeight;
    canvas.getContext('2d')?.drawImage(element, 0, 0);
    return canvas.toDataURL();
  });
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

async function readEmbeddedJpegs(pdf: Buffer): Promise<Buffer[]> {
  const { context } = await PDFDocument.load(pdf);
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFRawStream)
    .filter(({ dict }) => dict.get(PDFName.of('Filter')) === PDFName.of('DCTDecode'))
    .map(({ contents }) => Buffer.from(contents));
}

test.describe.configure({ mode: 'default' });
test.use({ company: ({}, use) => use(company) });

test.beforeAll(async () => {
  company = await TestCompany.create();
  uprightTarget = await generateTarget(PHOTO_OPTIONS);
  recordId = await addRecordWithEveryOrientation();
});

test.beforeEach(({ adminPage }) => adminPage.goto(`/console/records/${recordId}`));

test('the record page shows the raw photo of every EXIF orientation like its scored image', async ({
  adminPage,
}) => {
  for (const orientation of EXIF_ORIENTATIONS) {
    for (const name of [`Stage ${orientation} raw photo`, `Stage ${orientation} scored image`]) {
      const image = await readDisplayedImage(adminPage.getByRole('img', { name }));

      expect(await isUprightPhoto(image), name).toBe(true);
    }
  }
});

test('the viewer shows the original file of every EXIF orientation upright', async ({
  adminPage,
}) => {
  for (const orientation of EXIF_ORIENTATIONS) {
    await getButton(adminPage, `Enlarge Stage ${orientation} raw photo`).click();
    const name = `Stage ${orientation} raw photo, original file`;

    const image = await readDisplayedImage(adminPage.getByRole('img', { name }));

    expect(await isUprightPhoto(image), name).toBe(true);
    await getButton(adminPage, 'Close').click();
    await expect(adminPage.getByRole('dialog')).toBeHidden();
  }
});

test('the PDF holds the photo of every EXIF orientation upright', async ({ adminPage }) => {
  const images = await readEmbeddedJpegs(await downloadBytes(adminPage, 'PDF'));

  const uprightFlags = await Promise.all(images.map((image) => isUprightPhoto(image)));

  // The stages share one scored image, which the PDF embeds once.
  expect(uprightFlags.filter(Boolean)).toHaveLength(EXIF_ORIENTATIONS.length + 1);
});
