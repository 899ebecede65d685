'worklet';

import type { Point, Size } from './geometry';

import { clampNumber } from './geometry';

/** Below 1, so that a ring that the photo crops can still be reached. */
const MIN_ZOOM = 0.4;
const MAX_ZOOM = 12;
/** How far the image can be panned past its edge, in dp, to come clear of controls that lie over it. */
const OVERSCROLL = 56;

/** What is shown of an image: the pixel in the middle of the frame, and the zoom, 1 being the whole image. */
export interface Viewport extends Point {
  zoom: number;
}

export interface ViewportBounds {
  imageSize: Size;
  frameSize: Size;
}

/** Maps image pixels to the frame: `position * scale + offset`. */
export interface FrameTransform {
  scale: number;
  offsetX: number;
  offsetY: number;
}

export function isSameViewport(first: Viewport, second: Viewport): boolean {
  return first.x === second.x && first.y === second.y && first.zoom === second.zoom;
}

function getFitScale({ imageSize, frameSize }: ViewportBounds): number {
  return Math.min(frameSize.width / imageSize.width, frameSize.height / imageSize.height);
}

export function getFrameTransform(viewport: Viewport, bounds: ViewportBounds): FrameTransform {
  const scale = viewport.zoom * getFitScale(bounds);
  return {
    scale,
    offsetX: bounds.frameSize.width / 2 - viewport.x * scale,
    offsetY: bounds.frameSize.height / 2 - viewport.y * scale,
  };
}

export function mapToFrame({ scale, offsetX, offsetY }: FrameTransform, point: Point): Point {
  return { x: point.x * scale + offsetX, y: point.y * scale + offsetY };
}

export function mapToImage({ scale, offsetX, offsetY }: FrameTransform, point: Point): Point {
  return { x: (point.x - offsetX) / scale, y: (point.y - offsetY) / scale };
}

export function clampViewport(viewport: Viewport, bounds: ViewportBounds): Viewport {
  const { imageSize, frameSize } = bounds;
  const zoom = clampNumber(viewport.zoom, MIN_ZOOM, MAX_ZOOM);
  const scale = zoom * getFitScale(bounds);
  const clampCenter = (center: number, imageLength: number, frameLength: number): number => {
    const range = Math.max(0, (imageLength - frameLength / scale) / 2 + OVERSCROLL / scale);
    return clampNumber(center, imageLength / 2 - range, imageLength / 2 + range);
  };
  return {
    zoom,
    x: clampCenter(viewport.x, imageSize.width, frameSize.width),
    y: clampCenter(viewport.y, imageSize.height, frameSize.height),
  };
}

/** `change` is in dp. */
export function panViewport(viewport: Viewport, bounds: ViewportBounds, change: Point): Viewport {
  const { scale } = getFrameTransform(viewport, bounds);
  const center = { x: viewport.x - change.x / scale, y: viewport.y - change.y / scale };
  return clampViewport({ ...center, zoom: viewport.zoom }, bounds);
}

/** Keeps the image pixel at `focus`, a position in the frame, where it is. */
export function zoomViewport(
  viewport: Viewport,
  bounds: ViewportBounds,
  factor: number,
  focus: Point,
): Viewport {
  const anchor = mapToImage(getFrameTransform(viewport, bounds), focus);
  const zoom = clampNumber(viewport.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const ratio = viewport.zoom / zoom;
  const x = anchor.x + (viewport.x - anchor.x) * ratio;
  const y = anchor.y + (viewport.y - anchor.y) * ratio;
  return clampViewport({ x, y, zoom }, bounds);
}

/** Returns the viewport that shows all of `points`, with `padding` dp around them. */
export function fitViewport(points: Point[], bounds: ViewportBounds, padding: number): Viewport {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(
    (bounds.frameSize.width - 2 * padding) / (right - left),
    (bounds.frameSize.height - 2 * padding) / (bottom - top),
  );
  const zoom = scale / getFitScale(bounds);
  return clampViewport({ x: (left + right) / 2, y: (top + bottom) / 2, zoom }, bounds);
}
