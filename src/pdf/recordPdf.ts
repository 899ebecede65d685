import type { PdfResources, RecordPdfInput } from './types';

import { PDFDocument, utf8Encode } from 'pdf-lib';

import { serializeRecord } from '@/domain/seal';

import { embedEvidenceImages } from './evidenceImages';
import { paginateFlows } from './layout/flow';
import { embedFonts } from './layout/fonts';
import { PAGE } from './layout/styles';
import { createCourseOfFireSection } from './sections/courseOfFire';
import { ATTACHMENT_NAME, createIntegritySection } from './sections/integrity';
import { createInterruptionsSection } from './sections/interruptions';
import { createNotesSection, createNoticeBanners } from './sections/notices';
import { DOCUMENT_TITLE, drawPageFrames } from './sections/pageFrame';
import { createScoresSection } from './sections/scores';
import { createSignatures } from './sections/signatures';
import { createDetails, createTitle } from './sections/summary';
import { createTargetsSection } from './sections/targets';

async function createDocument({ record, exportedAt }: RecordPdfInput): Promise<PDFDocument> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(`${DOCUMENT_TITLE}: ${record.guard.fullName}`, { showInWindowTitleBar: true });
  document.setAuthor(record.company.name);
  document.setCreator('RangeSeal');
  document.setCreationDate(new Date(exportedAt));
  document.setLanguage('en-US');
  const canonicalBytes = utf8Encode(serializeRecord(record), /* byteOrderMark */ false);
  await document.attach(canonicalBytes, ATTACHMENT_NAME, { mimeType: 'application/json' });
  return document;
}

export async function buildRecordPdf(
  input: RecordPdfInput,
  { readFont, resizeImage }: PdfResources,
): Promise<Uint8Array> {
  const { record } = input;
  const document = await createDocument(input);
  const [images, fonts] = await Promise.all([
    embedEvidenceImages(document, input, resizeImage),
    embedFonts(document, readFont),
  ]);

  const summary = [
    createTitle(input),
    ...createNoticeBanners(input),
    ...createDetails(input),
    ...createScoresSection(record),
  ];
  const evidence = [
    ...createNotesSection(input),
    ...createCourseOfFireSection(record.course),
    ...createInterruptionsSection(record, images),
    ...createTargetsSection(record, images),
    ...createIntegritySection(input),
  ];
  const firstPageFooter = createSignatures(record, images);

  for (const boxes of paginateFlows(summary, evidence, { fonts, firstPageFooter })) {
    const page = document.addPage([PAGE.width, PAGE.height]);
    for (const { box, top } of boxes) box.draw(page, PAGE.margin, top);
  }
  drawPageFrames(document.getPages(), input, fonts);
  return document.save();
}
