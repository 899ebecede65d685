import type { PDFDocument, PDFImage } from 'pdf-lib';
import type { Verification } from '@/domain/verification';
import type { Element } from './layout/boxes';
import type { PdfResources, RecordPdfInput } from './types';

import { lightColors } from '@/assets/theme/colors';
import { listRecordFiles } from '@/domain/recordFiles';

import { createFixedHeight, createImage, createPanel } from './layout/boxes';
import { GAP, textStyles } from './layout/styles';
import { createText } from './layout/text';

/** About 250 dpi at the printed size, which keeps six targets under 3 MB. */
const MAX_IMAGE_SIDE_PX = 900;

/** Embedded images by file hash. A file of a modified record may be absent. */
export type EvidenceImages = Map<string, PDFImage>;

export function isFileModified(verification: Verification, fileHash: string): boolean {
  return 'files' in verification && verification.files.some(({ hash }) => hash === fileHash);
}

/** Rejects when a file of an intact record cannot be read. */
export async function embedEvidenceImages(
  document: PDFDocument,
  { record, verification }: RecordPdfInput,
  resizeImage: PdfResources['resizeImage'],
): Promise<EvidenceImages> {
  const images: EvidenceImages = new Map();

  async function embedImage(hash: string): Promise<void> {
    try {
      // pdf-lib ignores a typed array's `byteOffset`, so it gets a copy.
      const jpeg = new Uint8Array(await resizeImage(hash, MAX_IMAGE_SIDE_PX));
      images.set(hash, await document.embedJpg(jpeg));
    } catch (error) {
      if (verification.status === 'intact') throw error;
    }
  }

  const files = listRecordFiles(record).filter(({ hash }) => !isFileModified(verification, hash));
  await Promise.all(files.map(({ hash }) => embedImage(hash)));
  return images;
}

/** Returns the image, or a placeholder when the file is missing or modified. */
export function createEvidenceImage(
  images: EvidenceImages,
  fileHash: string,
  maxHeight: number,
): Element {
  const image = images.get(fileHash);
  if (image) return createImage(image, maxHeight);
  const message = createText('Image not shown: the file is missing or does not match the seal.', {
    ...textStyles.body,
    color: lightColors.error,
    align: 'center',
  });
  const content = createFixedHeight(message, maxHeight - 2 * GAP.item);
  return createPanel(content, lightColors.errorContainer);
}
