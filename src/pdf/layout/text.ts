import type { Box, Element } from './boxes';
import type { EmbeddedFont, Fonts } from './fonts';
import type { TextStyle } from './styles';

import { createStack, stackBoxes } from './boxes';
import { PAGE, parseColor, textStyles } from './styles';
import { appendEllipsis, wrapWords } from './wrapText';

/** The height of a capital letter as a fraction of the font size. */
const CAP_HEIGHT = 0.7;
const ALIGN_FACTORS = { left: 0, center: 0.5, right: 1 };

function createLineBox(line: string, style: TextStyle, width: number, font: EmbeddedFont): Box {
  const { size, lineHeight, align = 'left' } = style;
  return {
    height: lineHeight,
    draw(page, left, top) {
      page.drawText(line, {
        x: left + (width - font.measureWidth(line, size)) * ALIGN_FACTORS[align],
        y: PAGE.height - top - (lineHeight + size * CAP_HEIGHT) / 2,
        font: font.pdfFont,
        size,
        color: parseColor(style.color),
      });
    },
  };
}

/** Returns one box for each line of `text`. */
export function layOutLines(
  text: string,
  style: TextStyle,
  { width, fonts, maxLineCount = Infinity }: { width: number; fonts: Fonts; maxLineCount?: number },
): Box[] {
  const font = fonts[style.font];
  const measureWidth = (part: string) => font.measureWidth(part, style.size);
  const lines = text.split(/\r\n?|\n/).flatMap((paragraph) => {
    const words = paragraph.split(/\s+/).map((word) => font.toPrintable(word));
    return wrapWords(words.filter(Boolean), width, measureWidth);
  });
  return lines.slice(0, maxLineCount).map((line, index) => {
    const isTruncated = index === maxLineCount - 1 && lines.length > maxLineCount;
    const visibleLine = isTruncated ? appendEllipsis(line, width, measureWidth) : line;
    return createLineBox(visibleLine, style, width, font);
  });
}

/** Text that stays on one page. Use `createParagraph` for a multi-line field of the record. */
export function createText(
  text: string,
  style: TextStyle = textStyles.body,
  maxLineCount?: number,
): Element {
  // Collapsing line breaks bounds the height by the length of `text`.
  const singleParagraph = text.replaceAll(/\s+/g, ' ');
  return (width, fonts) =>
    stackBoxes(layOutLines(singleParagraph, style, { width, fonts, maxLineCount }));
}

/** A caption above one or more values. Empty values are left out. */
export function createField(label: string, ...values: string[]): Element {
  return createStack(
    [
      createText(label, textStyles.caption),
      ...values.filter(Boolean).map((value) => createText(value)),
    ],
    0,
  );
}
