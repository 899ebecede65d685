import type { TargetType } from '@/domain/course';
import type { CourseSheet } from '@/domain/sheets';
import type { Hit, TargetImage } from '@/domain/target';
import type { ApiClient } from '../apiClient';
import type { GeneratedTarget, TargetOptions } from '../targets/generateTarget';

import sharp from 'sharp';

import { evidenceColors } from '@/assets/theme';
import { sumHitValues } from '@/domain/scoring';

import { buildTargetImage } from '../builders';
import { generateTarget } from '../targets/generateTarget';
import { Random } from '../targets/random';

const PHOTO_LONG_SIDE_PX = 1200;

export interface ShotPattern {
  seed: number;
  /** The shots' standard deviation, as a fraction of the outer ring. */
  spread: number;
}

const generatedTargets = new Map<string, Promise<GeneratedTarget>>();

/** Rendering is the slow part of seeding, so records with equal options share their photos. */
function generateCachedTarget(options: TargetOptions): Promise<GeneratedTarget> {
  const key = JSON.stringify(options);
  const target = generatedTargets.get(key) ?? generateTarget(options);
  generatedTargets.set(key, target);
  return target;
}

function drawHits(
  jpeg: Buffer,
  { width, height, hits }: Pick<TargetImage, 'width' | 'height' | 'hits'>,
): Promise<Buffer> {
  const markers = hits.map(
    ({ x, y, radius }) =>
      `<circle cx="${x}" cy="${y}" r="${radius + 8}" fill="none" stroke="${evidenceColors.hitMarker}" stroke-width="4"/>`,
  );
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${markers.join('')}</svg>`;
  return sharp(jpeg)
    .composite([{ input: Buffer.from(overlay) }])
    .jpeg()
    .toBuffer();
}

/** Generates a shot sheet, scores it from the generator's ground truth, and uploads its images. */
export async function uploadTarget(
  api: ApiClient,
  targetType: TargetType,
  { stage, stageOrder, sheetIndex, maxHitCount }: CourseSheet,
  shotPattern: ShotPattern,
): Promise<TargetImage> {
  const { jpeg, truth } = await generateCachedTarget({
    ...shotPattern,
    targetType,
    hitCount: maxHitCount,
    longSidePx: PHOTO_LONG_SIDE_PX,
  });
  const hits = truth.holes.map(({ ringIndex, ...hole }): Hit => {
    const figureValue = hole.isOnFigure ? stage.silhouetteValue : 0;
    const value = ringIndex === null ? figureValue : (stage.ringValues[ringIndex] ?? figureValue);
    return { ...hole, value, inputMethod: 'detected', isValueOverridden: false };
  });
  const { width, height, rings } = truth;
  return buildTargetImage({
    stageOrder,
    sheetIndex,
    width,
    height,
    rings,
    hits,
    score: sumHitValues(hits),
    rawHash: await api.uploadFile(jpeg),
    annotatedHash: await api.uploadFile(await drawHits(jpeg, { width, height, hits })),
  });
}

/** Uploads a scribble that differs for each `seed`, and returns its hash. */
export async function uploadSignature(api: ApiClient, seed: number): Promise<string> {
  const random = new Random(seed);
  const loops = Array.from({ length: 7 }, (_loop, index) => {
    const height = random.pickItem([40, 70, 110, 160]) * (index === 0 ? 1.3 : 1);
    return `c 50 ${-height} 70 ${-height} 45 ${-height / 3} s -5 ${height / 2} 35 ${height / 3}`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="360"><rect width="900" height="360" fill="${evidenceColors.paper}"/><path d="M 110 250 ${loops.join(' ')} q 50 10 130 -40" fill="none" stroke="${evidenceColors.ink}" stroke-width="6" stroke-linecap="round"/></svg>`;
  return api.uploadFile(await sharp(Buffer.from(svg)).png().toBuffer());
}
