import type { Download } from '@playwright/test';
import type { Phone } from './phone';

import PDFParser from 'pdf2json';

/** Returns the text of each page of a downloaded PDF. */
export async function readPageTexts(download: Download): Promise<string[]> {
  const path = await download.path();
  const parser = new PDFParser();
  return new Promise((resolve, reject) => {
    parser.on('pdfParser_dataError', reject);
    parser.on('pdfParser_dataReady', ({ Pages: pages }) => {
      resolve(
        pages.map(({ Texts: texts }) =>
          texts.flatMap(({ R: runs }) => runs.map((run) => decodeURIComponent(run.T))).join(' '),
        ),
      );
    });
    void parser.loadPDF(path, 0);
  });
}

/** Presses Export PDF on the phone, and returns the text of each page. */
export async function exportPageTexts(phone: Phone): Promise<string[]> {
  const download = phone.page.waitForEvent('download');
  await phone.pressButton('Export PDF');
  return readPageTexts(await download);
}
