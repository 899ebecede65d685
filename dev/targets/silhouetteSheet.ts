import type { PrintStyle } from './printStyle';
import type { Random } from './random';
import type { Point, RingSize, Shape, Sheet } from './shapes';

import { pickPrintStyle } from './printStyle';
import { createLine, createRectangle, createRingLine, createStadium, createTable } from './shapes';

/** Width and height in inches of the B-27's X, 10, 9, 8 and 7 rings. */
const B27_RING_SIZES = [
  [2.2, 3],
  [3.9, 5.9],
  [7.8, 11.8],
  [11.7, 17.7],
  [15.6, 23.6],
] as const;
const RING_NAMES = ['X', '10', '9', '8', '7'];
const BOUNDS = { left: -12, top: -22.8, right: 12, bottom: 22.2 };
const LINE_WIDTH_INCHES = 0.075;
const DIGIT_SIZE_INCHES = 0.9;
/** B-27, B-34 and B-29. */
const PRINT_SCALES = [1, 1, 0.5, 0.5, 0.33] as const;
const INK_COLORS = ['#1d1e21', '#1d1e21', '#2b2a2a', '#1f4f9c', '#2f78bd', '#1f6b45'] as const;

/** The right half of the figure, from the top of the head to the hip. */
const HALF_FIGURE = [
  [1.7, -21.5],
  [3, -20.2],
  [3.4, -18],
  [3.2, -15.8],
  [2.3, -14.4],
  [2.4, -13.2],
  [4.6, -12.3],
  [8.6, -11],
  [10.2, -9.2],
  [10.6, -5],
  [10.8, 3],
  [10.6, 12],
  [10.4, 20.6],
  [10.4, 21.1],
  [10, 21.1],
] as const;

/** Rounds the corners of a closed outline (one step of Chaikin's algorithm). */
function smoothOutline(outline: Point[]): Point[] {
  return outline.flatMap((end, index) => {
    const start = outline.at(index - 1) ?? end;
    return [0.25, 0.75].map((share) => ({
      x: start.x + (end.x - start.x) * share,
      y: start.y + (end.y - start.y) * share,
    }));
  });
}

function createFigure(): Point[] {
  const rightHalf = HALF_FIGURE.map(([x, y]) => ({ x, y }));
  const leftHalf = rightHalf.map(({ x, y }) => ({ x: -x, y })).reverse();
  return smoothOutline(smoothOutline([...rightHalf, ...leftHalf]));
}

function createRingLabels(rings: RingSize[], style: PrintStyle, random: Random): Shape[] {
  const { font, paperColor: color } = style;
  const fontSize = DIGIT_SIZE_INCHES * style.digitScale;
  const hasVerticalLabels = random.getBoolean(0.7);
  const hasTenLabel = random.getBoolean(0.4);
  return rings.flatMap((ring, index): Shape[] => {
    const text = RING_NAMES[index] ?? '';
    const inner = rings[index - 1];
    if (!inner) return [{ text, center: { x: 0, y: 0 }, fontSize, font, color }];
    const x = (inner.halfWidth + ring.halfWidth) / 2;
    const y = (inner.halfHeight + ring.halfHeight) / 2;
    const sides = [-x, x].map((sideX) => ({ x: sideX, y: 0 }));
    const ends = [-y, y].map((endY) => ({ x: 0, y: endY }));
    const hasEnds = index === 1 ? hasTenLabel : hasVerticalLabels;
    const centers = [...(index === 1 ? [] : sides), ...(hasEnds ? ends : [])];
    return centers.map((center) => ({ text, center, fontSize, font, color }));
  });
}

function createTickMarks(rings: RingSize[], width: number, color: string): Shape[] {
  return rings
    .slice(2)
    .flatMap(({ halfWidth, halfHeight }) =>
      [-1, 1].flatMap((sign) => [
        createLine(
          { x: 0, y: sign * (halfHeight - 0.7) },
          { x: 0, y: sign * (halfHeight - 0.2) },
          width,
          color,
        ),
        createLine(
          { x: sign * (halfWidth - 0.3), y: 0 },
          { x: sign * (halfWidth + 0.3), y: 0 },
          width,
          color,
        ),
      ]),
    );
}

function createMiniature(figure: Point[], rings: RingSize[], ink: string, paper: string): Shape[] {
  const shrink = (outline: Point[]): Point[] =>
    outline.map(({ x, y }) => ({ x: x * 0.17 - 8.6, y: y * 0.17 - 17.6 }));
  const ringLines = rings.map((ring) => ({
    outlines: [shrink(createStadium(ring, 0.07)), shrink(createStadium(ring, -0.07))],
    color: paper,
  }));
  return [{ outlines: [shrink(figure)], color: ink }, ...ringLines];
}

export function createSilhouetteSheet(random: Random, isField: boolean): Sheet {
  const style = pickPrintStyle(random, isField);
  const { font, paperColor } = style;
  const inkColor = random.pickItem(INK_COLORS);
  const deviation = isField ? 0.012 : 0;
  const stretch = 1 + random.getNormal(deviation);
  const rings = B27_RING_SIZES.map(([width, height]) => {
    const scale = (1 + random.getNormal(deviation)) / 2;
    return { halfWidth: width * scale, halfHeight: height * scale * stretch };
  });
  const figure = createFigure();
  const lineWidth = LINE_WIDTH_INCHES * style.lineScale;
  const tableBox = { left: 5.6, top: -21.4, right: 11.2, bottom: -14.8 };
  const hasFilledCenter = isField && random.getBoolean(0.12);
  const filledCenter = rings
    .slice(0, hasFilledCenter ? 1 : 0)
    .map((ring) => ({ outlines: [createStadium(ring)], color: '#e2572b' }));
  const shapes = [
    { outlines: [createRectangle(BOUNDS)], color: paperColor },
    { outlines: [figure], color: inkColor },
    ...filledCenter,
    ...rings.map((ring) => createRingLine(ring, lineWidth, paperColor)),
    ...createRingLabels(rings, style, random),
    ...(random.getBoolean() ? createTickMarks(rings, lineWidth, paperColor) : []),
    ...createMiniature(figure, rings, inkColor, paperColor),
    ...createTable(tableBox, [...RING_NAMES, 'Miss', 'Total'], font, inkColor),
    { text: 'POLICE SILHOUETTE', center: { x: 0, y: 21.65 }, fontSize: 0.5, font, color: inkColor },
  ];
  const printScale = isField ? random.pickItem(PRINT_SCALES) : 0.5;
  return { bounds: BOUNDS, rings, figure, paperColor, inkColor, printScale, shapes };
}
