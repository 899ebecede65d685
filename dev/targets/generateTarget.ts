import type { TargetType } from '../../src/domain/course';
import type { Rings } from '../../src/domain/target';
import type { Camera } from './camera';
import type { ExifOrientation } from './photograph';
import type { Point, Sheet } from './shapes';
import type { Shot } from './shots';

import { createBullseyeSheet } from './bullseyeSheet';
import { createCamera, projectAxes, projectPoint, renderSvg } from './camera';
import { photographScene } from './photograph';
import { Random } from './random';
import { createRectangle, createStadium, getRingDistance, isInsideOutline } from './shapes';
import { drawShots, placeShots } from './shots';
import { createSilhouetteSheet } from './silhouetteSheet';
import { drawBacker, drawCreases, drawPasters, drawStaples } from './wear';

export interface TargetOptions {
  /** Selects the paper and its sequence of shots. */
  seed: number;
  targetType: TargetType;
  /** The first `hitCount` shots of the sequence; a larger count keeps the earlier holes. */
  hitCount?: number;
  /** Selects the camera pose and the light, for another photo of the same paper. */
  cameraSeed?: number;
  /** `clean`: an upright, evenly lit sheet whose 9 mm holes touch no line, digit or other hole. */
  difficulty?: 'clean' | 'field';
  longSidePx?: number;
  /** The shots' standard deviation, as a fraction of the outer ring's half-size. */
  spread?: number;
  exifOrientation?: ExifOrientation;
}

/** In pixels of the upright photo. */
export interface TrueHole extends Point {
  radius: number;
  ringIndex: number | null;
  isOnFigure: boolean;
}

export interface GeneratedTarget {
  jpeg: Buffer;
  truth: { width: number; height: number; rings: Rings; caliberInches: number; holes: TrueHole[] };
}

const DEFAULT_LONG_SIDE_PX = 2000;
const NINE_MM_INCHES = 0.355;
/** .22, 00 buckshot, 9 mm, .40 and .45. */
const CALIBERS_INCHES = [0.223, 0.33, NINE_MM_INCHES, NINE_MM_INCHES, 0.4, 0.452] as const;
const CARDBOARD_COLOR = '#b08d5b';
const BACKING_COLORS = [CARDBOARD_COLOR, '#8a6c45', '#c9a877', '#171615', '#dcdcd6'] as const;
const WALL_COLORS = ['#4a4640', '#6f6a60', '#2a2b2e', '#8b7d66'] as const;
const STREAMS = { sheet: 0, shots: 1, holes: 2, wear: 3, camera: 4 };

function describeRings(camera: Camera, sheet: Sheet, targetType: TargetType): Rings {
  const { pixelsPerInch, transform } = camera;
  const center = projectPoint(camera, { x: 0, y: 0 });
  return {
    shape: targetType === 'silhouette' ? 'stadium' : 'circle',
    cx: center.x,
    cy: center.y,
    radii: sheet.rings.map(({ halfWidth }) => halfWidth * pixelsPerInch),
    halfHeights: sheet.rings.map(({ halfHeight }) => halfHeight * pixelsPerInch),
    transform: {
      xx: transform.xx / pixelsPerInch,
      xy: transform.xy / pixelsPerInch,
      yx: transform.yx / pixelsPerInch,
      yy: transform.yy / pixelsPerInch,
      wx: transform.wx / pixelsPerInch,
      wy: transform.wy / pixelsPerInch,
    },
  };
}

function describeHole(camera: Camera, sheet: Sheet, shot: Shot): TrueHole {
  const [axisU, axisV] = projectAxes(camera, shot);
  const pixelsPerInch = Math.sqrt(Math.abs(axisU.x * axisV.y - axisU.y * axisV.x));
  const ringIndex = sheet.rings.findIndex((ring) => getRingDistance(shot, ring) <= shot.radius);
  return {
    ...projectPoint(camera, shot),
    radius: shot.radius * pixelsPerInch,
    ringIndex: ringIndex === -1 ? null : ringIndex,
    isOnFigure: createStadium({ halfWidth: shot.radius, halfHeight: shot.radius }).some(
      ({ x, y }) => isInsideOutline({ x: shot.x + x, y: shot.y + y }, sheet.figure),
    ),
  };
}

function isInFrame(camera: Camera, point: Point, marginInches: number): boolean {
  const { x, y } = projectPoint(camera, point);
  const margin = marginInches * camera.pixelsPerInch;
  return Math.min(x, y, camera.width - x, camera.height - y) > margin;
}

/** Returns a photo of a shot target with its ground truth. Equal options give equal results. */
export async function generateTarget(options: TargetOptions): Promise<GeneratedTarget> {
  const { seed, targetType, hitCount = 10, cameraSeed = 0, spread = 0.36 } = options;
  const { longSidePx = DEFAULT_LONG_SIDE_PX, exifOrientation = 1 } = options;
  const isField = options.difficulty === 'field';

  const sheetRandom = new Random(seed, STREAMS.sheet);
  const createSheet = targetType === 'silhouette' ? createSilhouetteSheet : createBullseyeSheet;
  const sheet = createSheet(sheetRandom, isField);
  const caliberInches = isField ? sheetRandom.pickItem(CALIBERS_INCHES) : NINE_MM_INCHES;
  const backingColor = isField ? sheetRandom.pickItem(BACKING_COLORS) : CARDBOARD_COLOR;
  const radius = caliberInches / sheet.printScale / 2;

  // Shots are confined to the first camera's frame, so that they do not depend on `cameraSeed`.
  const firstCamera = createCamera(new Random(seed, STREAMS.camera), sheet, longSidePx, isField);
  const isVisible = (point: Point): boolean => isInFrame(firstCamera, point, 2 * radius);
  const group = { hitCount, radius, spread, isField, isVisible };
  const shots = placeShots(new Random(seed, STREAMS.shots), sheet, group);

  const wearRandom = new Random(seed, STREAMS.wear);
  const colors = { paperColor: sheet.paperColor, backingColor };
  const shapes = [
    ...drawBacker(wearRandom, sheet, backingColor),
    ...sheet.shapes,
    ...(isField ? [...drawCreases(wearRandom, sheet), ...drawPasters(wearRandom, sheet)] : []),
    ...drawStaples(wearRandom, sheet),
    ...drawShots(new Random(seed, STREAMS.holes), shots, colors, isField),
  ];

  const cameraRandom = new Random(seed, STREAMS.camera + cameraSeed);
  const camera = createCamera(cameraRandom, sheet, longSidePx, isField);
  const svg = renderSvg(camera, wearRandom.pickItem(WALL_COLORS), shapes);
  return {
    jpeg: await photographScene(cameraRandom, svg, isField, exifOrientation),
    truth: {
      width: camera.width,
      height: camera.height,
      rings: describeRings(camera, sheet, targetType),
      caliberInches,
      holes: shots
        .filter((shot) => isInFrame(camera, shot, 0))
        .map((shot) => describeHole(camera, sheet, shot)),
    },
  };
}

/** Returns a photo of an unprinted sheet on its backer. */
export async function generateBlankPhoto(
  seed = 0,
  longSidePx = DEFAULT_LONG_SIDE_PX,
): Promise<Buffer> {
  const random = new Random(seed);
  const sheet = createBullseyeSheet(random, false);
  const shapes = [
    ...drawBacker(random, sheet, CARDBOARD_COLOR),
    { outlines: [createRectangle(sheet.bounds)], color: sheet.paperColor },
    ...drawStaples(random, sheet),
  ];
  const camera = createCamera(random, sheet, longSidePx, false);
  return photographScene(random, renderSvg(camera, WALL_COLORS[0], shapes), false, 1);
}
