import type { PDFImage, PDFPage } from 'pdf-lib';
import type { Fonts } from './fonts';

import { lightColors } from '@/assets/theme/colors';

import { GAP, PAGE, parseColor } from './styles';

const PANEL_RADIUS = 8;
const BORDER_WIDTH = 0.75;

/** Measured content. `top` is the distance from the top edge of the page. */
export interface Box {
  height: number;
  draw: (page: PDFPage, left: number, top: number) => void;
}

/** Content that is measured once its `width` is known. */
export type Element = (width: number, fonts: Fonts) => Box;

export interface Column {
  element: Element;
  /** Columns without a width share the remaining space equally. */
  width?: number;
}

export function stackBoxes(boxes: Box[], gap = 0): Box {
  return {
    height: boxes.reduce((height, box, index) => height + box.height + (index > 0 ? gap : 0), 0),
    draw(page, left, top) {
      let boxTop = top;
      for (const box of boxes) {
        box.draw(page, left, boxTop);
        boxTop += box.height + gap;
      }
    },
  };
}

export function createStack(elements: Element[], gap = GAP.line): Element {
  return (width, fonts) =>
    stackBoxes(
      elements.map((element) => element(width, fonts)),
      gap,
    );
}

export function createRow(columns: Column[], align: 'top' | 'center' = 'top'): Element {
  return (width, fonts) => {
    const fixedWidth = columns.reduce((sum, column) => sum + (column.width ?? 0), 0);
    const flexibleCount = columns.filter((column) => column.width === undefined).length;
    const flexibleWidth = (width - fixedWidth - GAP.column * (columns.length - 1)) / flexibleCount;
    const cells = columns.map(({ element, width: cellWidth = flexibleWidth }) => ({
      box: element(cellWidth, fonts),
      cellWidth,
    }));
    const height = Math.max(...cells.map(({ box }) => box.height));
    return {
      height,
      draw(page, left, top) {
        let cellLeft = left;
        for (const { box, cellWidth } of cells) {
          box.draw(page, cellLeft, align === 'center' ? top + (height - box.height) / 2 : top);
          cellLeft += cellWidth + GAP.column;
        }
      },
    };
  };
}

export function createEqualColumns(elements: Element[]): Element {
  return createRow(elements.map((element) => ({ element })));
}

/** Centers `element` vertically in a box of the given `height`. */
export function createFixedHeight(element: Element, height: number): Element {
  return (width, fonts) => {
    const box = element(width, fonts);
    return {
      height,
      draw(page, left, top) {
        box.draw(page, left, top + (height - box.height) / 2);
      },
    };
  };
}

export function createRule(color = lightColors.border): Element {
  return (width) => ({
    height: BORDER_WIDTH,
    draw(page, left, top) {
      const y = PAGE.height - top - BORDER_WIDTH;
      page.drawRectangle({ x: left, y, width, height: BORDER_WIDTH, color: parseColor(color) });
    },
  });
}

function getRoundedRectanglePath(width: number, height: number): string {
  const radius = Math.min(PANEL_RADIUS, height / 2);
  const [right, bottom] = [width - radius, height - radius];
  return [
    `M${radius} 0`,
    `H${right} Q${width} 0 ${width} ${radius}`,
    `V${bottom} Q${width} ${height} ${right} ${height}`,
    `H${radius} Q0 ${height} 0 ${bottom}`,
    `V${radius} Q0 0 ${radius} 0 Z`,
  ].join(' ');
}

/** Draws a rounded rectangle of `color` behind `element`. */
export function createPanel(element: Element, color: string, padding = GAP.item): Element {
  return (width, fonts) => {
    const box = element(width - 2 * padding, fonts);
    const height = box.height + 2 * padding;
    return {
      height,
      draw(page, left, top) {
        page.drawSvgPath(getRoundedRectanglePath(width, height), {
          x: left,
          y: PAGE.height - top,
          color: parseColor(color),
        });
        box.draw(page, left + padding, top + padding);
      },
    };
  };
}

/** Scales `image` to fit the available width and `maxHeight`, and centers it horizontally. */
export function createImage(image: PDFImage, maxHeight: number): Element {
  return (width) => {
    const size = image.scaleToFit(width, maxHeight);
    return {
      height: size.height,
      draw(page, left, top) {
        const x = left + (width - size.width) / 2;
        page.drawImage(image, { x, y: PAGE.height - top - size.height, ...size });
      },
    };
  };
}
