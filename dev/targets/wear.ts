import type { Random } from './random';
import type { Shape, Sheet } from './shapes';

import { createLine, createRectangle, isInsideOutline, offsetPoint } from './shapes';
import { createRaggedOutline } from './shots';

const STAPLE_LENGTH_INCHES = 0.5;
const STAPLE_WIDTH_INCHES = 0.05;
const PASTER_SIZE_INCHES = 0.9;
const BACKER_MARGIN_INCHES = 5;
const CORRUGATION_PITCH_INCHES = 0.7;

/** Returns the board behind the sheet, with the holes of earlier targets in its margin. */
export function drawBacker(random: Random, { bounds, printScale }: Sheet, color: string): Shape[] {
  const left = bounds.left - BACKER_MARGIN_INCHES;
  const right = bounds.right + BACKER_MARGIN_INCHES;
  const top = bounds.top - BACKER_MARGIN_INCHES;
  const bottom = bounds.bottom + BACKER_MARGIN_INCHES;
  const grooveCount = (right - left) / CORRUGATION_PITCH_INCHES;
  const grooves = Array.from({ length: grooveCount }, (_, index) => {
    const x = left + (index + 0.5) * CORRUGATION_PITCH_INCHES;
    return { ...createLine({ x, y: top }, { x, y: bottom }, 0.25, '#000'), opacity: 0.04 };
  });
  const oldHoles = Array.from({ length: random.getInteger(0, 40) }, () => {
    const center = { x: random.getUniform(left, right), y: random.getUniform(top, bottom) };
    return createRaggedOutline(random, { ...center, radius: 0.13 / printScale }, 0.25);
  });
  return [
    { outlines: [createRectangle({ left, top, right, bottom })], color },
    ...grooves,
    { outlines: oldHoles, color: '#1c1712', opacity: 0.85 },
  ];
}

export function drawStaples(random: Random, { bounds, printScale }: Sheet): Shape[] {
  return [bounds.left + 0.7, bounds.right - 0.7].flatMap((x) =>
    [bounds.top + 0.8, random.getUniform(-6, 6), bounds.bottom - 0.8].flatMap((y) => {
      const angle = random.getAngle();
      const start = offsetPoint({ x, y }, angle, STAPLE_LENGTH_INCHES / printScale / 2);
      const end = offsetPoint({ x, y }, angle, -STAPLE_LENGTH_INCHES / printScale / 2);
      const width = STAPLE_WIDTH_INCHES / printScale;
      return [
        createLine(start, end, width * 1.6, '#55524e'),
        createLine(start, end, width, '#b9bbbe'),
      ];
    }),
  );
}

/** Returns round or square patches over earlier holes, in about the color of what they cover. */
export function drawPasters(random: Random, sheet: Sheet): Shape[] {
  const isRound = random.getBoolean();
  const radius = PASTER_SIZE_INCHES / sheet.printScale / 2;
  const count = random.getBoolean(0.4) ? random.getInteger(1, 6) : 0;
  const mismatchedColor = random.getBoolean(0.3) ? random.pickItem(['#d9c59a', '#f1efe8']) : null;
  return Array.from({ length: count }, () => {
    const center = { x: random.getUniform(-9, 9), y: random.getUniform(-10, 10) };
    const angle = random.getAngle();
    const outline = isRound
      ? createRaggedOutline(random, { ...center, radius }, 0)
      : [0, 1, 2, 3].map((corner) =>
          offsetPoint(center, angle + (corner * Math.PI) / 2, radius * Math.SQRT2),
        );
    const isOnInk = sheet.rings.length <= 5 && isInsideOutline(center, sheet.figure);
    const color = mismatchedColor ?? (isOnInk ? sheet.inkColor : sheet.paperColor);
    return [
      { outlines: [outline], color },
      { outlines: [outline], color: '#888', opacity: random.getUniform(0.04, 0.16) },
    ];
  }).flat();
}

/** Returns folds across the sheet: a cracked line of ink beside a shaded band. */
export function drawCreases(random: Random, { bounds, paperColor }: Sheet): Shape[] {
  return Array.from({ length: random.getInteger(0, 3) }, () => {
    const isHorizontal = random.getBoolean(0.65);
    const [start, end] = isHorizontal
      ? [bounds.left, bounds.right].map((x) => ({ x, y: 0 }))
      : [bounds.top, bounds.bottom].map((y) => ({ x: 0, y }));
    if (!start || !end) return [];
    const normal = isHorizontal ? Math.PI / 2 : 0;
    const position = random.getUniform(-9, 9);
    const skew = random.getUniform(-1, 1);
    const createBand = (offset: number, width: number, color: string, opacity: number): Shape => {
      const bandStart = offsetPoint(start, normal, position + offset - skew);
      const bandEnd = offsetPoint(end, normal, position + offset + skew);
      return { ...createLine(bandStart, bandEnd, width, color), opacity };
    };
    const shade = random.getUniform(0.02, 0.07);
    return [
      ...[0.3, 0.8, 1.6].map((width) => createBand(width / 2, width, '#000', shade)),
      createBand(0, 0.05, paperColor, random.getUniform(0.1, 0.5)),
    ];
  }).flat();
}
