import type PDFParser from 'pdf2json';
import type { SessionContent } from '@/domain/record';
import type { PdfResources, RecordPdfInput } from '../types';

import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

import { listRecordFiles } from '@/domain/recordFiles';

import { buildSealedRecord } from '../../../dev/builders';
import { buildRecordPdf } from '../recordPdf';

/** pdf2json's unit of position is 16 points. */
const POINTS_PER_UNIT = 16;

// React Native's Jest preset defines `window`, so pdf2json expects a browser's `navigator` on import.
Object.defineProperty(globalThis, 'navigator', { value: { userAgent: '' }, configurable: true });
// It warns about each subset font's hinting program.
process.env.PDF2JSON_DISABLE_LOGS = '1';
const Parser = jest.requireActual<typeof PDFParser>('pdf2json');

export const resources: PdfResources = {
  readFont: (fontFamily) => readFile(`src/assets/fonts/${fontFamily}.ttf`),
  resizeImage: () =>
    sharp({ create: { width: 30, height: 40, channels: 3, background: 'gray' } })
      .jpeg()
      .toBuffer(),
};

export async function buildInput(
  content: Partial<SessionContent> = {},
  overrides: Partial<RecordPdfInput> = {},
): Promise<RecordPdfInput> {
  const sealedRecord = await buildSealedRecord(content);
  return {
    ...sealedRecord,
    verification: { status: 'intact', fileCount: listRecordFiles(sealedRecord.record).length },
    status: { voided: null, correctedBySessionId: null },
    exportedAt: '2027-01-11T14:00:00.000Z',
    ...overrides,
  };
}

interface TextLine {
  text: string;
  /** Points from the top of the page. */
  top: number;
}

export function extractLines(pdf: Uint8Array): Promise<TextLine[][]> {
  return new Promise((resolve, reject) => {
    const parser = new Parser();
    parser.on('pdfParser_dataError', ({ parserError }) => {
      reject(parserError);
    });
    parser.on('pdfParser_dataReady', ({ Pages }) => {
      resolve(
        Pages.map((page) =>
          page.Texts.map(({ R: runs, y }) => ({
            text: decodeURIComponent(runs.map((run) => run.T).join('')),
            top: y * POINTS_PER_UNIT,
          })),
        ),
      );
    });
    parser.parseBuffer(Buffer.from(pdf.slice().buffer));
  });
}

/** Builds the PDF and returns the text of each page. */
export async function exportPageTexts(
  input: RecordPdfInput,
  overrides: Partial<PdfResources> = {},
): Promise<string[]> {
  const pages = await extractLines(await buildRecordPdf(input, { ...resources, ...overrides }));
  return pages.map((lines) => lines.map((line) => line.text).join(' '));
}
