import type { RGB } from 'pdf-lib';
import type { Fonts } from './fonts';

import { rgb } from 'pdf-lib';

import { lightColors } from '@/assets/theme/colors';

/** Lengths are in points. The page is US Letter. */
export const PAGE = { width: 612, height: 792, margin: 40, contentTop: 80, contentBottom: 738 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const GAP = { line: 2, item: 8, column: 12, section: 16 };

export interface TextStyle {
  font: keyof Fonts;
  size: number;
  lineHeight: number;
  color: string;
  align?: 'left' | 'center' | 'right';
}

const { primary, textPrimary, textSecondary } = lightColors;

export const textStyles = {
  figure: { font: 'bold', size: 22, lineHeight: 26, color: textPrimary },
  headline: { font: 'bold', size: 18, lineHeight: 22, color: textPrimary },
  compactHeadline: { font: 'bold', size: 13, lineHeight: 16, color: textPrimary },
  heading: { font: 'bold', size: 11, lineHeight: 15, color: primary },
  strong: { font: 'bold', size: 9, lineHeight: 12, color: textPrimary },
  body: { font: 'medium', size: 9, lineHeight: 12, color: textPrimary },
  caption: { font: 'medium', size: 7.5, lineHeight: 10, color: textSecondary },
  hash: { font: 'monospace', size: 7.5, lineHeight: 12, color: textPrimary },
} satisfies Record<string, TextStyle>;

/** `hexColor` has the form `#RRGGBB`. */
export function parseColor(hexColor: string): RGB {
  const parseChannel = (offset: number) =>
    Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return rgb(parseChannel(1), parseChannel(3), parseChannel(5));
}
