/** Strokes are kept in these units, whatever the pad's size on screen, so they survive a resize. */
export const PAD_SIZE = { width: 600, height: 400 };

/** A stroke whose bounding box has a shorter diagonal, in pad units, is a dot. */
const MIN_STROKE_EXTENT = 30;

export interface PadPoint {
  x: number;
  y: number;
}

export type Stroke = PadPoint[];

/** Converts a touch on a pad that is `padWidth` wide, and keeps it inside the pad. */
export function convertToPadPoint({ x, y }: PadPoint, padWidth: number): PadPoint {
  const convertCoordinate = (value: number, limit: number): number =>
    Math.min(limit, Math.max(0, (value * PAD_SIZE.width) / padWidth));
  return { x: convertCoordinate(x, PAD_SIZE.width), y: convertCoordinate(y, PAD_SIZE.height) };
}

function measureExtent(stroke: Stroke): number {
  const measureRange = (values: number[]): number => Math.max(...values) - Math.min(...values);
  return Math.hypot(
    measureRange(stroke.map((point) => point.x)),
    measureRange(stroke.map((point) => point.y)),
  );
}

/** An empty pad, or one with only dots, holds no signature. */
export function isSignature(strokes: Stroke[]): boolean {
  return strokes.some((stroke) => measureExtent(stroke) >= MIN_STROKE_EXTENT);
}

function formatPoint({ x, y }: PadPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data that curves through the midpoints of the sampled points. */
export function createStrokePath(stroke: Stroke): string {
  return stroke
    .map((point, index) => {
      const next = stroke[index + 1] ?? point;
      const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
      const curve = `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
      return index === 0 ? `M${formatPoint(point)}${curve}` : curve;
    })
    .join('');
}
