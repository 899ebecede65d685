import type { Size } from './geometry';

import { decode } from 'jpeg-js';

export const THUMBNAIL_SIDE_PX = 160;
const GRID_SIZE = 8;
const CHANNEL_COUNT = 4;
/** Out of 255. Markers, resampling and color management change a cell's mean color by less. */
const MAX_CELL_DIFFERENCE = 32;
const MIN_MATCHING_SHARE = 0.75;
/** Out of 255. The caption is light text on a dark band. */
const MIN_CAPTION_CONTRAST = 40;

interface Bitmap extends Size {
  data: Uint8Array;
}

function decodeJpeg(bytes: Uint8Array): Bitmap {
  return decode(bytes, { useTArray: true });
}

/** Returns the mean red, green and blue of each grid cell, over the first `rowCount` rows. */
function averageCells({ data, width }: Bitmap, rowCount: number): number[][] {
  const cells = Array.from({ length: GRID_SIZE ** 2 }, () => ({ sums: [0, 0, 0], pixelCount: 0 }));
  for (let y = 0; y < rowCount; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const row = Math.floor((y * GRID_SIZE) / rowCount);
      const cell = cells[row * GRID_SIZE + Math.floor((x * GRID_SIZE) / width)];
      if (!cell) continue;
      const offset = (y * width + x) * CHANNEL_COUNT;
      cell.sums = cell.sums.map((sum, channel) => sum + (data[offset + channel] ?? 0));
      cell.pixelCount += 1;
    }
  }
  return cells.map(({ sums, pixelCount }) => sums.map((sum) => sum / pixelCount));
}

function hasCaption({ data, width }: Bitmap, firstRow: number): boolean {
  const greens = data
    .subarray(firstRow * width * CHANNEL_COUNT)
    .filter((_, index) => index % CHANNEL_COUNT === 1);
  return Math.max(...greens) - Math.min(...greens) >= MIN_CAPTION_CONTRAST;
}

/**
 * Compares JPEG thumbnails of a raw photo and of its annotated image, whose top `photoShare` shows
 * the photo. Returns false when the photo or the caption is missing from the render.
 */
export function isRenderComplete(
  rawThumbnail: Uint8Array,
  renderThumbnail: Uint8Array,
  photoShare: number,
): boolean {
  const raw = decodeJpeg(rawThumbnail);
  const render = decodeJpeg(renderThumbnail);
  const photoRowCount = Math.floor(render.height * photoShare);
  const rawCells = averageCells(raw, raw.height);
  const differentCells = averageCells(render, photoRowCount).filter((color, index) =>
    color.some(
      (value, channel) => Math.abs(value - (rawCells[index]?.[channel] ?? 0)) > MAX_CELL_DIFFERENCE,
    ),
  );
  return (
    1 - differentCells.length / rawCells.length >= MIN_MATCHING_SHARE &&
    // The two rows after the photo still blend with it.
    hasCaption(render, photoRowCount + 2)
  );
}
