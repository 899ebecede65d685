/** Drawing primitives in inches of the sheet's plane, whose origin is the ring center. */

export interface Point {
  x: number;
  y: number;
}

/** Outlines filled by the even-odd rule. */
interface Polygon {
  outlines: Point[][];
  color: string;
  opacity?: number;
}

interface Label {
  text: string;
  center: Point;
  fontSize: number;
  font: string;
  color: string;
}

export type Shape = Polygon | Label;

export interface RingSize {
  halfWidth: number;
  halfHeight: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A printed target before it is shot. */
export interface Sheet {
  bounds: Box;
  rings: RingSize[];
  /** The outline of the silhouette, or of a bullseye's outer ring. */
  figure: Point[];
  paperColor: string;
  inkColor: string;
  /** Real inches for one inch of the sheet's plane: below 1 for a reduced target. */
  printScale: number;
  shapes: Shape[];
}

const ARC_SEGMENT_COUNT = 60;

export function offsetPoint(origin: Point, angle: number, distance: number): Point {
  return { x: origin.x + distance * Math.cos(angle), y: origin.y + distance * Math.sin(angle) };
}

/** Returns a circle when the two half-sizes are equal. */
export function createStadium({ halfWidth, halfHeight }: RingSize, margin = 0): Point[] {
  const lowerArc = Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) =>
    offsetPoint(
      { x: 0, y: halfHeight - halfWidth },
      (index * Math.PI) / ARC_SEGMENT_COUNT,
      halfWidth + margin,
    ),
  );
  return [...lowerArc, ...lowerArc.map(({ x, y }) => ({ x: -x, y: -y }))];
}

export function createRectangle({ left, top, right, bottom }: Box): Point[] {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export function createRingLine(ring: RingSize, width: number, color: string): Shape {
  return { outlines: [createStadium(ring, width / 2), createStadium(ring, -width / 2)], color };
}

export function createLine(start: Point, end: Point, width: number, color: string): Polygon {
  const normal = Math.atan2(end.y - start.y, end.x - start.x) + Math.PI / 2;
  const outline = [
    offsetPoint(start, normal, width / 2),
    offsetPoint(end, normal, width / 2),
    offsetPoint(end, normal, -width / 2),
    offsetPoint(start, normal, -width / 2),
  ];
  return { outlines: [outline], color };
}

/** Returns a score table with one row for each of `rowNames`. */
export function createTable(box: Box, rowNames: string[], font: string, color: string): Shape[] {
  const { left, top, right, bottom } = box;
  const rowHeight = (bottom - top) / rowNames.length;
  const columnWidth = (right - left) / 3;
  const lineWidth = rowHeight / 22;
  const rowLines = Array.from({ length: rowNames.length + 1 }, (_, row) => {
    const y = top + row * rowHeight;
    return createLine({ x: left, y }, { x: right, y }, lineWidth, color);
  });
  const columnLines = [0, 1, 2, 3].map((column) => {
    const x = left + column * columnWidth;
    return createLine({ x, y: top }, { x, y: bottom }, lineWidth, color);
  });
  const labels = rowNames.map((text, row) => {
    const center = { x: left + columnWidth / 2, y: top + (row + 0.5) * rowHeight };
    return { text, center, fontSize: rowHeight * 0.6, font, color };
  });
  return [...rowLines, ...columnLines, ...labels];
}

/** Negative inside the ring. */
export function getRingDistance({ x, y }: Point, { halfWidth, halfHeight }: RingSize): number {
  return Math.hypot(x, Math.max(0, Math.abs(y) - (halfHeight - halfWidth))) - halfWidth;
}

export function isInsideOutline({ x, y }: Point, outline: Point[]): boolean {
  const crossings = outline.filter((start, index) => {
    const end = outline.at(index - 1) ?? start;
    const isSpanning = start.y > y !== end.y > y;
    return isSpanning && x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
  });
  return crossings.length % 2 === 1;
}
