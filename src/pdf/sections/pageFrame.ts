import type { PDFPage } from 'pdf-lib';
import type { Element } from '../layout/boxes';
import type { Fonts } from '../layout/fonts';
import type { RecordPdfInput } from '../types';

import { degrees } from 'pdf-lib';

import { logoGeometry } from '@/assets/logo';
import { evidenceColors, lightColors } from '@/assets/theme/colors';
import { formatDate, splitHash } from '@/domain/formatting';

import { createPanel, createRow, createRule, createStack } from '../layout/boxes';
import { MISSING_GLYPH } from '../layout/fonts';
import { CONTENT_WIDTH, GAP, PAGE, parseColor, textStyles } from '../layout/styles';
import { createText } from '../layout/text';

export const DOCUMENT_TITLE = 'Firearms qualification record';

const HEADER_TOP = 30;
const FOOTER_TOP = PAGE.contentBottom + GAP.item;
const LOGO_SIDE = 30;
const LOGO_SCALE = LOGO_SIDE / 64;
const STAMP_WIDTH = 84;
const PAGE_NUMBER_WIDTH = 70;
const WATERMARK = { size: 96, angleDegrees: 45, opacity: 0.1 };

/** Returns the words that mark every page of a record that cannot be relied on. */
export function listStamps({ status, verification }: RecordPdfInput): string[] {
  return [
    ...(verification.status === 'modified' ? ['MODIFIED'] : []),
    ...(status.voided ? ['VOIDED'] : []),
    ...(status.correctedBySessionId ? ['CORRECTED'] : []),
  ];
}

function drawLogo(page: PDFPage, left: number, top: number): void {
  const { shieldPath, center, ringRadius, ringStrokeWidth, dotRadius } = logoGeometry;
  const origin = { x: left, y: PAGE.height - top };
  const ringCenter = { x: origin.x + center.x * LOGO_SCALE, y: origin.y - center.y * LOGO_SCALE };
  page.drawSvgPath(shieldPath, {
    ...origin,
    scale: LOGO_SCALE,
    color: parseColor(lightColors.primary),
  });
  page.drawCircle({
    ...ringCenter,
    size: ringRadius * LOGO_SCALE,
    borderWidth: ringStrokeWidth * LOGO_SCALE,
    borderColor: parseColor(lightColors.onPrimary),
  });
  page.drawCircle({
    ...ringCenter,
    size: dotRadius * LOGO_SCALE,
    color: parseColor(evidenceColors.hitMarker),
  });
}

function createStamp(word: string): Element {
  const style = { ...textStyles.strong, color: lightColors.onPrimary, align: 'center' } as const;
  return createPanel(createText(word, style), lightColors.error, 2 * GAP.line);
}

function createHeader(input: RecordPdfInput): Element {
  const { company, guard, qualifiedOn } = input.record;
  const subtitle = `${formatDate(qualifiedOn)} · ${guard.fullName} · ${company.name}`;
  const titles = [
    createText(DOCUMENT_TITLE, textStyles.heading),
    createText(subtitle, textStyles.caption, 1),
  ];
  const columns = [
    { element: () => ({ height: LOGO_SIDE, draw: drawLogo }), width: LOGO_SIDE - GAP.line },
    { element: createStack(titles, 0) },
    ...listStamps(input).map((word) => ({ element: createStamp(word), width: STAMP_WIDTH })),
  ];
  return createStack([createRow(columns, 'center'), createRule(lightColors.primary)], GAP.item);
}

function createFooter(input: RecordPdfInput, pageLabel: string, fonts: Fonts): Element {
  const { record, sealHash } = input;
  const notes = [`RangeSeal record ${record.id}`, `Times are in ${record.timeZone}`];
  if (fonts.medium.hasMissingGlyphs || fonts.bold.hasMissingGlyphs) {
    notes.push(`${MISSING_GLYPH} is a character that this font lacks`);
  }
  const sealRow = createRow(
    [
      { element: createText(`Seal hash ${splitHash(sealHash).join(' ')}`, textStyles.hash) },
      {
        element: createText(pageLabel, { ...textStyles.caption, align: 'right' }),
        width: PAGE_NUMBER_WIDTH,
      },
    ],
    'center',
  );
  return createStack([createRule(), sealRow, createText(notes.join(' · '), textStyles.caption)]);
}

function drawWatermark(page: PDFPage, word: string, { bold }: Fonts): void {
  const { size, angleDegrees, opacity } = WATERMARK;
  const offset = (bold.measureWidth(word, size) / 2) * Math.SQRT1_2;
  page.drawText(word, {
    x: PAGE.width / 2 - offset + size / 4,
    y: PAGE.height / 2 - offset - size / 4,
    font: bold.pdfFont,
    size,
    rotate: degrees(angleDegrees),
    color: parseColor(lightColors.error),
    opacity,
  });
}

/** Draws the header, footer and watermark over the content of each page. */
export function drawPageFrames(pages: PDFPage[], input: RecordPdfInput, fonts: Fonts): void {
  const header = createHeader(input)(CONTENT_WIDTH, fonts);
  const [watermark] = listStamps(input);
  for (const [index, page] of pages.entries()) {
    const footer = createFooter(input, `Page ${index + 1} of ${pages.length}`, fonts);
    header.draw(page, PAGE.margin, HEADER_TOP);
    footer(CONTENT_WIDTH, fonts).draw(page, PAGE.margin, FOOTER_TOP);
    if (watermark) drawWatermark(page, watermark, fonts);
  }
}
