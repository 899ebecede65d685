import type { SealedRecord } from '@/domain/record';
import type { Verification } from '@/domain/verification';

/** What happened to a record after it was sealed. */
export interface RecordStatus {
  voided: { at: string; byName: string; reason: string } | null;
  correctedBySessionId: string | null;
  /** The due date that an admin set in place of the course's. */
  adjustedRequalDue?: string | null;
}

export interface RecordPdfInput extends SealedRecord {
  /** The result of verifying the record immediately before the export. */
  verification: Verification;
  status: RecordStatus;
  exportedAt: string;
}

export interface PdfResources {
  /** Reads a TrueType font; `fontFamily` is a value of `fontFamilies`. */
  readFont: (fontFamily: string) => Promise<Uint8Array>;
  /** Returns the file as an upright JPEG whose long side is at most `maxSidePx`. */
  resizeImage: (fileHash: string, maxSidePx: number) => Promise<Uint8Array>;
}
