/** @jest-environment node */
import sharp from 'sharp';

import { generateTarget } from '../generateTarget';

const OPTIONS = { seed: 3, targetType: 'silhouette', longSidePx: 320 } as const;

async function decodeUpright(jpeg: Buffer) {
  return sharp(jpeg, { autoOrient: true }).greyscale().raw().toBuffer();
}

describe('generateTarget', () => {
  it('gives equal bytes for equal options', async () => {
    const [first, second] = await Promise.all([generateTarget(OPTIONS), generateTarget(OPTIONS)]);

    expect(first.jpeg.equals(second.jpeg)).toBe(true);
  });

  it('keeps the earlier holes when hitCount grows', async () => {
    const earlier = await generateTarget({ ...OPTIONS, hitCount: 4 });
    const later = await generateTarget({ ...OPTIONS, hitCount: 9 });

    expect(later.truth.holes.slice(0, 4)).toEqual(earlier.truth.holes);
  });

  it.each([2, 3, 4, 5, 6, 7, 8] as const)(
    'shows the same upright photo under EXIF orientation %i',
    async (exifOrientation) => {
      const plain = await generateTarget(OPTIONS);
      const oriented = await generateTarget({ ...OPTIONS, exifOrientation });

      const expected = await decodeUpright(plain.jpeg);
      const actual = await decodeUpright(oriented.jpeg);
      const error = actual.reduce(
        (sum, level, index) => sum + Math.abs(level - (expected[index] ?? 0)),
        0,
      );
      expect(error / expected.length).toBeLessThan(3);
    },
  );
});
