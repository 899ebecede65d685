import type { TargetType } from './course';
import type { Rings } from './target';

export interface DetectionOptions {
  targetType: TargetType;
  /** The length of the stage's `ringValues`. */
  ringCount?: number;
  caliberInches?: number;
  /** A hint only: the detector returns every hole that it finds. */
  maxHitCount?: number;
}

/** `x`, `y` and `radius` are in pixels of the full-size upright photo. */
export interface DetectedHole {
  x: number;
  y: number;
  radius: number;
  /** From 0 to 1. */
  confidence: number;
  /** The innermost ring that the hole touches, or null outside the rings. */
  ringIndex: number | null;
  isOnFigure: boolean;
}

export interface Detection {
  rings: Rings;
  /** False when `rings.radii[0]` may not be the ring of `ringValues[0]`. */
  isRingOrderCertain: boolean;
  hits: DetectedHole[];
}
