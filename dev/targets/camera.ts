import type { RingTransform } from '../../src/domain/target';
import type { Random } from './random';
import type { Point, Shape, Sheet } from './shapes';

/** A pinhole view of the sheet. `transform` takes inches of the sheet's plane. */
export interface Camera {
  width: number;
  height: number;
  center: Point;
  transform: RingTransform;
  pixelsPerInch: number;
  /** The amplitude and phase of the paper's waviness. */
  warp: { inches: number; phase: number };
}

const DEGREE = Math.PI / 180;
const ASPECT_RATIO = 3 / 4;
const WARP_WAVELENGTH_INCHES = 17;

export function createCamera(
  random: Random,
  sheet: Sheet,
  longSidePx: number,
  isField: boolean,
): Camera {
  const shortSidePx = Math.round(longSidePx * ASPECT_RATIO);
  const isLandscape = isField && random.getBoolean(0.2);
  const [width, height] = isLandscape ? [longSidePx, shortSidePx] : [shortSidePx, longSidePx];
  const tilt = random.getUniform(0, isField ? 30 : 9) * DEGREE;
  const tiltAxis = random.getAngle();
  const isRolled = isField && random.getBoolean(0.4);
  const roll = isRolled ? random.getAngle() : random.getUniform(-3, 3) * DEGREE;

  // From the whole sheet with a margin to a close view that crops the outer ring.
  const ringHeight = 2 * (sheet.rings.at(-1)?.halfHeight ?? 1);
  const sheetHeight = sheet.bounds.bottom - sheet.bounds.top;
  const viewInches = isField
    ? random.getUniform(ringHeight * 0.9, sheetHeight * 1.2)
    : Math.max(sheetHeight * random.getUniform(1.02, 1.08), ringHeight * 1.6);
  const pixelsPerInch = height / viewInches;
  const distanceInches = (longSidePx * random.getUniform(0.75, 1.1)) / pixelsPerInch;

  // The first two columns of a rotation by `tilt` about an axis in the sheet's plane.
  const [axisX, axisY] = [Math.cos(tiltAxis), Math.sin(tiltAxis)];
  const versine = 1 - Math.cos(tilt);
  const shear = axisX * axisY * versine;
  const [scaleX, scaleY] = [1 - axisY ** 2 * versine, 1 - axisX ** 2 * versine];
  const [cosine, sine] = [pixelsPerInch * Math.cos(roll), pixelsPerInch * Math.sin(roll)];
  const transform = {
    xx: cosine * scaleX - sine * shear,
    xy: cosine * shear - sine * scaleY,
    yx: sine * scaleX + cosine * shear,
    yy: sine * shear + cosine * scaleY,
    wx: (-axisY * Math.sin(tilt)) / distanceInches,
    wy: (axisX * Math.sin(tilt)) / distanceInches,
  };
  const maxOffset = isField ? 0.1 : 0.015;
  const center = {
    x: width * (0.5 + random.getUniform(-maxOffset, maxOffset)),
    y: height * (0.5 + random.getUniform(-maxOffset, maxOffset)),
  };
  const warp = { inches: isField ? random.getUniform(0, 0.05) : 0, phase: random.getAngle() };
  return { width, height, center, transform, pixelsPerInch, warp };
}

export function projectPoint({ center, transform, warp }: Camera, point: Point): Point {
  const frequency = (2 * Math.PI) / WARP_WAVELENGTH_INCHES;
  const u = point.x + warp.inches * Math.sin(point.y * frequency + warp.phase);
  const v = point.y + warp.inches * Math.cos(point.x * frequency + warp.phase);
  const w = 1 + transform.wx * u + transform.wy * v;
  return {
    x: center.x + (transform.xx * u + transform.xy * v) / w,
    y: center.y + (transform.yx * u + transform.yy * v) / w,
  };
}

/** Returns the photo displacements of one inch along each axis of the sheet, at `point`. */
export function projectAxes(camera: Camera, point: Point): [Point, Point] {
  const origin = projectPoint(camera, point);
  const projectStep = (step: Point): Point => {
    const { x, y } = projectPoint(camera, step);
    return { x: x - origin.x, y: y - origin.y };
  };
  return [projectStep({ ...point, x: point.x + 1 }), projectStep({ ...point, y: point.y + 1 })];
}

/** Text is laid out at this size and scaled, since tiny font sizes lose precision. */
const LAYOUT_FONT_SIZE = 100;

function formatShape(camera: Camera, shape: Shape): string {
  if ('outlines' in shape) {
    const paths = shape.outlines.map((outline) => {
      const points = outline.map((point) => projectPoint(camera, point));
      return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`;
    });
    const opacity = String(shape.opacity ?? 1);
    return `<path d="${paths.join('')}" fill="${shape.color}" fill-opacity="${opacity}"/>`;
  }
  const scale = shape.fontSize / LAYOUT_FONT_SIZE;
  const axes = projectAxes(camera, shape.center).flatMap(({ x, y }) => [x * scale, y * scale]);
  const { x, y } = projectPoint(camera, shape.center);
  const [weight = '', family = ''] = shape.font.split(' ');
  return `<text transform="matrix(${[...axes, x, y].join(' ')})" y="36" fill="${shape.color}"
    font-weight="${weight}" font-family="${family}">${shape.text}</text>`;
}

export function renderSvg(camera: Camera, wallColor: string, shapes: Shape[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${String(camera.width)}"
    height="${String(camera.height)}" fill-rule="evenodd" text-anchor="middle"
    font-size="${String(LAYOUT_FONT_SIZE)}"><rect width="100%" height="100%" fill="${wallColor}"/>
    ${shapes.map((shape) => formatShape(camera, shape)).join('')}</svg>`;
}
