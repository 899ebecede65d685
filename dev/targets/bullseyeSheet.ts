import type { Random } from './random';
import type { Shape, Sheet } from './shapes';

import { pickPrintStyle } from './printStyle';
import { createRectangle, createRingLine, createStadium, createTable } from './shapes';

/** Ring diameters in inches, innermost first, and how many of the rings are inked. */
const B8 = { diameters: [1.695, 3.36, 5.54, 8, 11, 14.8, 19.68], inkedRingCount: 3 };
const EVENLY_SPACED = {
  diameters: [1, 2, 4, 6, 8, 10, 12, 14, 16, 18, 20],
  inkedRingCount: 5,
};
const BOUNDS = { left: -10.8, top: -12.5, right: 10.8, bottom: 11.5 };
const LINE_WIDTH_INCHES = 0.045;
const DIGIT_SIZE_INCHES = 0.45;

export function createBullseyeSheet(random: Random, isField: boolean): Sheet {
  const style = pickPrintStyle(random, isField);
  const { font, paperColor } = style;
  const { diameters, inkedRingCount } = isField ? random.pickItem([B8, EVENLY_SPACED]) : B8;
  const inkColor = isField ? random.pickItem(['#1d1e21', '#2b2a2a', '#1f4f9c']) : '#1d1e21';
  const rings = diameters.map((size) => ({ halfWidth: size / 2, halfHeight: size / 2 }));
  const outlines = rings.map((ring) => createStadium(ring));
  const fontSize = DIGIT_SIZE_INCHES * style.digitScale;
  const directions = [-1, 1].flatMap((sign) => [
    { x: sign, y: 0 },
    { x: 0, y: sign },
  ]);

  const ringShapes = rings.flatMap((ring, index): Shape[] => {
    const lineColor = index < inkedRingCount - 1 ? paperColor : inkColor;
    const line = createRingLine(ring, LINE_WIDTH_INCHES * style.lineScale, lineColor);
    const color = index < inkedRingCount ? paperColor : inkColor;
    const inner = rings[index - 1];
    if (!inner) return [line, { text: 'X', center: { x: 0, y: 0 }, fontSize, font, color }];
    if (index === 1) return [line];
    const distance = (inner.halfWidth + ring.halfWidth) / 2;
    const labels = directions.map(({ x, y }) => {
      const center = { x: x * distance, y: y * distance };
      return { text: String(11 - index), center, fontSize, font, color };
    });
    return [line, ...labels];
  });
  const tableBox = { left: 6.8, top: -11.9, right: 10.2, bottom: -9.2 };
  const shapes = [
    { outlines: [createRectangle(BOUNDS)], color: paperColor },
    { outlines: outlines.slice(inkedRingCount - 1, inkedRingCount), color: inkColor },
    ...ringShapes,
    ...createTable(tableBox, ['Name', 'Date', 'Hits', 'Total'], font, inkColor),
  ];
  const printScale = isField ? random.pickItem([1, 0.6]) : 1;
  const figure = outlines.at(-1) ?? [];
  return { bounds: BOUNDS, rings, figure, paperColor, inkColor, printScale, shapes };
}
