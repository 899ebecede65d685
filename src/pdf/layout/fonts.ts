import type { PDFDocument, PDFFont } from 'pdf-lib';
import type { PdfResources } from '../types';

import fontkit from '@pdf-lib/fontkit';

import { fontFamilies } from '@/assets/theme/typography';

/** Printed in place of a character that the font lacks. */
export const MISSING_GLYPH = '□';

const INVISIBLE_CHARACTERS = /[\p{Control}\p{Format}\p{Variation_Selector}]/gu;

// With no substitution or positioning, the width of a text is the sum of its characters' widths.
const DISABLED_FEATURES = {
  calt: false,
  ccmp: false,
  frac: false,
  kern: false,
  liga: false,
  locl: false,
  mark: false,
  mkmk: false,
};

export class EmbeddedFont {
  /** True once `toPrintable` has replaced a character with `MISSING_GLYPH`. */
  hasMissingGlyphs = false;

  readonly pdfFont: PDFFont;
  private readonly codePoints: Set<number | undefined>;
  private readonly unitWidths = new Map<string, number>();

  constructor(pdfFont: PDFFont) {
    this.pdfFont = pdfFont;
    this.codePoints = new Set(pdfFont.getCharacterSet());
  }

  /** Returns `word` with only characters that the font can draw. */
  toPrintable(word: string): string {
    let printableWord = '';
    for (const character of word.normalize('NFC').replaceAll(INVISIBLE_CHARACTERS, '')) {
      const hasGlyph = this.codePoints.has(character.codePointAt(0));
      this.hasMissingGlyphs ||= !hasGlyph;
      printableWord += hasGlyph ? character : MISSING_GLYPH;
    }
    return printableWord;
  }

  measureWidth(text: string, fontSize: number): number {
    let unitWidth = 0;
    for (const character of text) unitWidth += this.getUnitWidth(character);
    return unitWidth * fontSize;
  }

  private getUnitWidth(character: string): number {
    const unitWidth =
      this.unitWidths.get(character) ?? this.pdfFont.widthOfTextAtSize(character, 1);
    this.unitWidths.set(character, unitWidth);
    return unitWidth;
  }
}

export interface Fonts {
  medium: EmbeddedFont;
  bold: EmbeddedFont;
  monospace: EmbeddedFont;
}

export async function embedFonts(
  document: PDFDocument,
  readFont: PdfResources['readFont'],
): Promise<Fonts> {
  document.registerFontkit(fontkit);

  async function embedFont(fontFamily: string): Promise<EmbeddedFont> {
    const options = { subset: true, features: { ...DISABLED_FEATURES } };
    return new EmbeddedFont(await document.embedFont(await readFont(fontFamily), options));
  }

  const [medium, bold, monospace] = await Promise.all([
    embedFont(fontFamilies.medium),
    embedFont(fontFamilies.bold),
    embedFont(fontFamilies.monospace),
  ]);
  return { medium, bold, monospace };
}
