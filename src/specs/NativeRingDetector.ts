import type { CodegenTypes, TurboModule } from 'react-native';

import { TurboModuleRegistry } from 'react-native';

// Codegen resolves no imported type, so these repeat the types of src/domain/detection.ts. The
// C++ compiler checks them against native/ring-detector/core/detector.h.

interface Options {
  targetType: 'silhouette' | 'bullseye';
  ringCount?: CodegenTypes.Int32;
  caliberInches?: number;
  maxHitCount?: CodegenTypes.Int32;
}

interface Transform {
  xx: number;
  xy: number;
  yx: number;
  yy: number;
  wx: number;
  wy: number;
}

interface Rings {
  shape: 'circle' | 'stadium';
  cx: number;
  cy: number;
  radii: number[];
  halfHeights: number[];
  transform: Transform;
}

interface Hole {
  x: number;
  y: number;
  radius: number;
  confidence: number;
  ringIndex: CodegenTypes.Int32 | null;
  isOnFigure: boolean;
}

interface Detection {
  rings: Rings;
  isRingOrderCertain: boolean;
  hits: Hole[];
}

export interface Spec extends TurboModule {
  /** `path` is absolute. Rejects when the photo cannot be decoded. */
  detectRings(path: string, options: Options): Promise<Detection | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeRingDetector');
