import type { Verification } from '@/domain/verification';
import type { RecordStatus } from '@/pdf';
import type { SessionDetail, SessionVerification } from '~/data/services/sessions';

import { evidenceColors } from '@/assets/theme';
import { computeRequalDue } from '@/domain/seal';
import { buildRecordPdf, getRecordPdfFileName } from '@/pdf';
import { fetchImage } from '~/data/services/files';
import { fetchSession, preparePdfExport } from '~/data/services/sessions';

const JPEG_QUALITY = 0.75;

async function readFont(fontFamily: string): Promise<Uint8Array> {
  const url = new URL(`../../../../src/assets/fonts/${fontFamily}.ttf`, import.meta.url);
  const response = await fetch(url);
  return new Uint8Array(await response.arrayBuffer());
}

async function resizeImage(fileHash: string, maxSidePx: number): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(await fetchImage(fileHash, 'original'));
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context.');
  context.fillStyle = evidenceColors.paper;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

function convertVerification(verification: SessionVerification): Verification {
  if (verification.isRecordModified) return { status: 'modified', difference: 'record' };
  return verification.status === 'modified'
    ? { status: 'modified', difference: 'files', files: verification.modifiedFiles }
    : { status: 'intact', fileCount: verification.fileCount };
}

function getRecordStatus(session: SessionDetail): RecordStatus {
  const { voidedAt, voidedByName, voidReason, correctedBySessionId, requalDue, record } = session;
  return {
    voided: voidedAt
      ? { at: voidedAt, byName: voidedByName ?? '', reason: voidReason ?? '' }
      : null,
    correctedBySessionId,
    adjustedRequalDue: requalDue === computeRequalDue(record) ? null : requalDue,
  };
}

/** Reads the record again, so that the PDF shows the bytes that were just verified. */
export async function createRecordPdfFile(sessionId: string): Promise<File> {
  const verification = convertVerification(await preparePdfExport(sessionId));
  const session = await fetchSession(sessionId);
  const { record, sealHash } = session;
  const exportedAt = new Date().toISOString();
  const bytes = await buildRecordPdf(
    { record, sealHash, verification, status: getRecordStatus(session), exportedAt },
    { readFont, resizeImage },
  );
  return new File([new Uint8Array(bytes)], getRecordPdfFileName(record), {
    type: 'application/pdf',
  });
}
